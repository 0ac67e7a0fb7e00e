import { test } from "../support/test";
import { captureScreen } from "./capture";

test("settings", async ({ page }) => {
  await page.goto("/settings");
  await page
    .getByRole("button", { name: "Show tutorial", exact: true })
    .waitFor();
  await captureScreen(page, "settings");
  await page
    .getByRole("button", { name: "Show tutorial", exact: true })
    .click();
  await captureScreen(page, "settings-tutorial");
  await page.getByRole("button", { name: "Skip" }).click();
  await page.getByRole("button", { name: "Count colours" }).click();
  await captureScreen(page, "settings-colours");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await captureScreen(page, "settings-language");
});

test("unknown link", async ({ page }) => {
  await page.goto("/unknown");
  await page
    .getByRole("heading", { name: "This link leads nowhere" })
    .waitFor();
  await captureScreen(page, "not-found");
});
