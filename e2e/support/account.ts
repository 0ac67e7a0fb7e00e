import { randomUUID } from "node:crypto";

import { expect, seedRecords } from "./test";
import { API_URL } from "./urls";

/** Calls the real server, and fails the test on any status but success. */
export async function callApi(method, path, { token, body } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${path}: ${text}`).toBe(true);
  return text ? JSON.parse(text) : null;
}

/** Tests share one database, so each identity is unique. The suffix has digits only, to pass the word filter. */
export function createIdentity(name = "dancer") {
  const handle = `${name}_${parseInt(randomUUID().slice(0, 8), 16)}`;
  return { handle, email: `${handle}@example.com` };
}

export async function readMailedCode(email) {
  const path = `/dev/mail?email=${encodeURIComponent(email)}`;
  return (await callApi("GET", path)).code;
}

/** Creates an account through the API. Returns its token and profile, as `{token, id, email, handle, …}`. */
export async function createUser({ email, handle } = createIdentity()) {
  await callApi("POST", "/auth/code", { body: { email } });
  const body = { email, code: await readMailedCode(email) };
  const { token } = await callApi("POST", "/auth/verify", { body });
  const account = await callApi("PATCH", "/account", {
    token,
    body: { handle },
  });
  return { token, ...account };
}

/** Starts the app signed in as `user`, with no UI steps. Call it before the first `page.goto`. */
export async function seedSession(page, { token, ...account }) {
  await page.addInitScript((sessionToken) => {
    if (window !== window.top || location.protocol !== "http:") return;
    if (localStorage.getItem("conteo\\account") !== null) return;
    localStorage.setItem("session-token", sessionToken);
  }, token);
  await seedRecords(page, {
    account,
    "account-analyses-used": account.analysesUsed,
  });
}

export async function requestCode(page, email) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send me a code" }).click();
  await expect(
    page.getByRole("textbox", { name: "6-digit code" }),
  ).toBeVisible();
}

/** Completes the open welcome or sign-in screen. Pass `handle` only for a new account. */
export async function signIn(page, { email, handle }) {
  await requestCode(page, email);
  await page
    .getByRole("textbox", { name: "6-digit code" })
    .fill(await readMailedCode(email));
  if (handle) {
    await page.getByRole("textbox", { name: "Handle" }).fill(handle);
    await page.getByRole("button", { name: "Continue" }).click();
  }
  await expect(page).not.toHaveURL(/sign-in|welcome/);
}

export async function openSettings(page) {
  await page.getByRole("tab", { name: "Settings" }).click();
}

/** Signs out from the Settings tab. */
export async function signOut(page) {
  await page.getByRole("button", { name: "Sign out" }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .click();
  await expect(page.getByRole("button", { name: /^Sign in, / })).toBeVisible();
}
