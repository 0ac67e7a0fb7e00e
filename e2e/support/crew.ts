import { callApi, createIdentity, createUser, seedSession } from "./account";
import { getButton } from "./player";
import { expect } from "./test";
import { API_URL } from "./urls";

/** The credential in server/dev/settings.py. */
export const ADMIN_TOKEN = "development-admin-token-0123456789";
export const OFFLINE_BANNER = "Offline — showing saved posts";

/** Creates a crew whose members have accepted the rules. The first user is the owner. */
export async function createCrew(memberCount, name = "Los Timberos") {
  const users = [];
  for (let index = 0; index < memberCount; index++) {
    const { token } = await createUser(createIdentity());
    const account = await callApi("POST", "/account/rules", { token });
    users.push({ token, ...account });
  }
  const [owner, ...members] = users;
  const crew = await callApi("POST", "/crews", {
    token: owner.token,
    body: { name },
  });
  for (const { token } of members) {
    await callApi("POST", "/crews/join", {
      token,
      body: { inviteCode: crew.inviteCode },
    });
  }
  return { crew, users };
}

export function createPost(crew, { token }, body, fields = {}) {
  return callApi("POST", `/crews/${crew.id}/posts`, {
    token,
    body: { body, ...fields },
  });
}

export async function openCrewTab(page, user) {
  await seedSession(page, user);
  await page.goto("/crew");
  await expect(page.getByRole("tab", { name: "Boards" })).toBeVisible();
}

export function openSection(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export function getPost(page, text) {
  return page.getByRole("article").filter({ hasText: text });
}

export function getComposer(page) {
  return page.getByRole("textbox", { name: /^Write / });
}

export async function writePost(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, "Send").click();
}

export function openPostMenu(page, text) {
  return getPost(page, text)
    .getByRole("button", { name: /^Options for/ })
    .click();
}

export function openCrewSwitcher(page) {
  return page.getByRole("button", { name: /, switch crew$/ }).click();
}

/**
 * Cuts the app off from the server, from the next page load on. Unlike the browser's offline
 * mode, this still lets the page itself load. Returns a function that restores the connection.
 */
export async function disconnectServer(page) {
  let isDisconnected = true;
  await page.route(`${API_URL}/**`, (route) =>
    isDisconnected ? route.abort() : route.fallback(),
  );
  await page.routeWebSocket(/\/socket$/, (socket) =>
    isDisconnected ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isDisconnected = false;
  };
}

export function readSavedCache(page) {
  return page.evaluate(() => localStorage.getItem("conteo\\query-cache") ?? "");
}
