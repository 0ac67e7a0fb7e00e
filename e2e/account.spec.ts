import {
  callApi,
  createIdentity,
  createUser,
  openSettings,
  readMailedCode,
  requestCode,
  seedSession,
  signIn,
  signOut,
} from "./support/account";
import { addSampleSongs, getSongButton } from "./support/library";
import { addVirtualAuthenticator } from "./support/passkeys";
import { getButton } from "./support/player";
import { expect, test } from "./support/test";
import { API_URL } from "./support/urls";

const SAMPLE_TITLE = "Luna de Papel";

const getSignInPrompt = (page) => getButton(page, /^Sign in, /);
const getProfileRow = (page, { handle }) =>
  getButton(page, new RegExp(`^@${handle}, `));
const readToken = (page) =>
  page.evaluate(() => localStorage.getItem("session-token"));

async function getAccountStatus(token) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await fetch(`${API_URL}/account`, { headers })).status;
}

async function expectSongsKept(page) {
  await page.goto("/");
  await expect(getSongButton(page, SAMPLE_TITLE).first()).toBeVisible();
}

async function startSignedInWithSongs(page) {
  const user = await createUser();
  await seedSession(page, user);
  await addSampleSongs(page);
  await openSettings(page);
  return user;
}

test.describe("first launch", () => {
  test.use({ records: { "is-onboarded": false } });

  test("signs in, restarts, signs out and keeps its songs", async ({
    page,
  }) => {
    const identity = createIdentity();
    await page.goto("/");
    await signIn(page, identity);
    await expect(page.getByText("Add your first song")).toBeVisible();
    await addSampleSongs(page);

    await page.goto("/settings");
    await expect(getProfileRow(page, identity)).toBeVisible();
    const token = await readToken(page);
    expect(await getAccountStatus(token)).toBe(200);

    await signOut(page);
    await expect.poll(() => readToken(page)).toBeNull();
    expect(await getAccountStatus(token)).toBe(401);
    await expectSongsKept(page);
  });

  test("Skip leads to the Library, also after a restart", async ({ page }) => {
    await page.goto("/");
    await getButton(page, "Skip for now").click();
    await expect(page.getByText("Add your first song")).toBeVisible();
    await page.reload();
    await expect(page.getByText("Add your first song")).toBeVisible();
  });
});

test("refuses a wrong code, then takes one pasted with spaces", async ({
  page,
}) => {
  const { email, handle } = await createUser();
  await page.goto("/settings");
  await getSignInPrompt(page).click();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readMailedCode(email);
  const codeField = page.getByRole("textbox", { name: "6-digit code" });

  await codeField.fill(code === "000000" ? "000001" : "000000");
  await expect(page.getByText("Code not valid")).toBeVisible();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getProfileRow(page, { handle })).toBeVisible();
  await expect(page).toHaveURL(/settings/);
});

test("offers a retry with no network, and keeps the address", async ({
  page,
  context,
}) => {
  const { email } = createIdentity();
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await context.setOffline(true);
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Couldn’t reach Conteo")).toBeVisible();

  await context.setOffline(false);
  await getButton(page, "Try again").click();
  await expect(page.getByText(email)).toBeVisible();
});

test("changes the handle, but not to one that is taken", async ({ page }) => {
  const otherUser = await createUser();
  const user = await createUser();
  const { handle } = createIdentity("lucía");
  await seedSession(page, user);
  await page.goto("/account");
  await getButton(page, /^Handle, /).click();
  const handleField = page.getByRole("textbox", { name: "Handle" });

  await handleField.fill(otherUser.handle.toUpperCase());
  await getButton(page, "Save").click();
  await expect(page.getByText("That handle is taken")).toBeVisible();
  await handleField.fill(`@${handle} `);
  await getButton(page, "Save").click();

  await expect(getButton(page, `Handle, @${handle}`)).toBeVisible();
  expect((await callApi("GET", "/account", user)).handle).toBe(handle);
});

test("a passkey signs in until it is removed", async ({ page }) => {
  const user = await createUser();
  await addVirtualAuthenticator(page);
  await seedSession(page, user);
  await page.goto("/account");
  await getButton(page, "Add a passkey").click();
  await expect(page.getByText(/^Added /)).toBeVisible();
  await page.goto("/settings");
  await signOut(page);

  await getSignInPrompt(page).click();
  await getButton(page, "Sign in with a passkey").click();
  await getProfileRow(page, user).click();
  await expect(page.getByText(/^Last used /)).toBeVisible();

  await getButton(page, /^Remove passkey: /).click();
  await getButton(page.getByRole("dialog"), "Remove passkey").click();
  await expect(page.getByText("No passkeys yet")).toBeVisible();
  await page.goto("/settings");
  await signOut(page);
  await getSignInPrompt(page).click();
  await getButton(page, "Sign in with a passkey").click();
  await expect(page.getByText("That passkey wasn’t accepted")).toBeVisible();
});

test("a 401 signs the user out and keeps the songs", async ({ page }) => {
  const user = await startSignedInWithSongs(page);
  await callApi("POST", "/auth/sign-out", user);
  await page.reload();
  await expect(getSignInPrompt(page)).toBeVisible();
  expect(await readToken(page)).toBeNull();
  await expectSongsKept(page);
});

test("a sign-out made offline revokes the token on reconnecting", async ({
  page,
  context,
}) => {
  const { token } = await startSignedInWithSongs(page);
  await context.setOffline(true);
  await signOut(page);
  expect(await getAccountStatus(token)).toBe(200);
  await context.setOffline(false);
  await expect.poll(() => getAccountStatus(token)).toBe(401);
});

test("deleting the account removes the profile and keeps the songs", async ({
  page,
}) => {
  const user = await startSignedInWithSongs(page);
  await getButton(page, "Delete account").click();
  await getButton(page.getByRole("dialog"), "Delete account").click();
  await expect(getSignInPrompt(page)).toBeVisible();

  expect(await getAccountStatus(user.token)).toBe(401);
  expect((await createUser(user)).id).not.toBe(user.id);
  await expectSongsKept(page);
});
