import {
  createIdentity,
  createUser,
  readMailedCode,
  requestCode,
  seedSession,
} from "../support/account";
import { addVirtualAuthenticator } from "../support/passkeys";
import { getButton } from "../support/player";
import { test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";

test.describe("first launch", () => {
  test.use({ records: { "is-onboarded": false } });

  test("welcome and sign-in", async ({ page }) => {
    const { email } = createIdentity("lucia");
    await page.goto("/");
    await getButton(page, "Skip for now").waitFor();
    await captureScreen(page, "account-welcome");
    await captureTutorial(page, "account-welcome");
    await requestCode(page, email);
    const code = await readMailedCode(email);
    const codeField = page.getByRole("textbox", { name: "6-digit code" });
    await codeField.fill(code === "482917" ? "482918" : "482917");
    await page.getByText("Code not valid").waitFor();
    await captureScreen(page, "account-code");
    await codeField.fill(code);
    await getButton(page, "Continue").waitFor();
    await captureScreen(page, "account-handle");
  });
});

test("sign-in while offline", async ({ page, context }) => {
  await page.goto("/sign-in");
  await page.getByRole("textbox", { name: "E-mail" }).fill("lucia@example.com");
  await captureScreen(page, "account-sign-in");
  await captureTutorial(page, "account-sign-in");
  await context.setOffline(true);
  await getButton(page, "Send me a code").click();
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "account-sign-in-offline");
});

test("account", async ({ page }) => {
  await addVirtualAuthenticator(page);
  await seedSession(page, await createUser(createIdentity("lucia")));
  await page.goto("/settings");
  await getButton(page, "Delete account").click();
  await captureScreen(page, "account-delete");
  await getButton(page, "Keep my account").click();
  await getButton(page, /^@lucia/).click();
  await getButton(page, "Add a passkey").click();
  await getButton(page, /^Remove passkey/).waitFor();
  await captureScreen(page, "account-profile");
  await captureTutorial(page, "account-profile");
  await getButton(page, /^Handle/).click();
  await captureScreen(page, "account-edit-handle");
});
