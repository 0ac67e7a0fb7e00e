import { test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";

test("settings", async ({ page }) => {
  await page.goto("/settings");
  await page
    .getByRole("button", { name: "Show tutorial", exact: true })
    .waitFor();
  await captureScreen(page, "settings");
  await captureTutorial(page, "settings");
  await page.getByRole("button", { name: "Count colours" }).click();
  await captureScreen(page, "settings-colours");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await captureScreen(page, "settings-language");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByText(/^Conteo \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, "settings-end");
});

test("unknown link", async ({ page }) => {
  await page.goto("/unknown");
  await page
    .getByRole("heading", { name: "This link leads nowhere" })
    .waitFor();
  await captureScreen(page, "not-found");
});

test("crash", async ({ page }) => {
  // The Paywall formats a price while it renders.
  await page.addInitScript(() => {
    Intl.NumberFormat = function throwError() {
      throw new RangeError("Incorrect locale information provided");
    };
  });
  await page.goto("/paywall");
  await page.getByText("Incorrect locale information provided").waitFor();
  await captureScreen(page, "crash");
});
