import { findInaccessibleControls } from "./support/accessibility";
import { addSampleSongs, openSong } from "./support/library";
import { getButton, waitForMedia } from "./support/player";
import { expect, test } from "./support/test";

async function chooseSetting(page, settingName, choiceName) {
  await page.getByRole("button", { name: settingName }).click();
  await page.getByRole("radio", { name: choiceName }).click();
}

function getTutorial(page) {
  return page.getByRole("dialog", { name: "Tutorial" });
}

test("applies a chosen language at once", async ({ page }) => {
  await page.goto("/settings");
  await chooseSetting(page, "Language", "Deutsch");
  await expect(page.getByRole("tab", { name: "Einstellungen" })).toBeVisible();
});

test.describe("on a Japanese phone", () => {
  test.use({ locale: "ja-JP" });

  test("follows the phone's language", async ({ page }) => {
    await page.goto("/");
    await expect(page.getByRole("tab", { name: "設定" })).toBeVisible();
  });
});

test("keeps the dark appearance after a restart", async ({ page }) => {
  await page.goto("/settings");
  await chooseSetting(page, "Appearance", "Dark");
  await page.reload();
  await expect(page.getByRole("tablist")).toHaveCSS(
    "background-color",
    "rgb(23, 32, 49)",
  );
});

test("colours the Player with the chosen palette", async ({ page }) => {
  await addSampleSongs(page);
  await page.getByRole("tab", { name: "Settings" }).click();
  await chooseSetting(page, "Count colours", "Colour-blind safe");
  await page.getByRole("tab", { name: "Library" }).click();
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await getButton(page, "Next bar").click();
  await expect(page.getByTestId("count-card")).toHaveCSS(
    "background-color",
    "rgb(0, 114, 178)",
  );
});

test("opens the full guide in the browser", async ({ page }) => {
  await page.goto("/settings");
  const [guide] = await Promise.all([
    page.context().waitForEvent("page"),
    getButton(page, "Full guide").click(),
  ]);
  await expect(guide).toHaveTitle(/guide/i);
});

test("reopens a tutorial from the ? button", async ({ page }) => {
  await page.goto("/settings");
  await getButton(page, "Show tutorial").click();
  await expect(getTutorial(page)).toContainText("Make the count yours");
});

test("shows tutorials again after a reset", async ({ page }) => {
  await page.goto("/settings");
  await getButton(page, "Show tutorials again").click();
  await page.getByRole("tab", { name: "Library" }).click();
  await expect(getTutorial(page)).toBeVisible();
});

test.describe("on a first visit", () => {
  test.use({ records: { "seen-tutorials": [] } });

  test("shows a screen's tutorial once", async ({ page }) => {
    await page.goto("/settings");
    await getTutorial(page).getByRole("button", { name: "Skip" }).click();
    await page.reload();
    await expect(getButton(page, "Full guide")).toBeVisible();
    await expect(getTutorial(page)).toBeHidden();
  });
});

test("gives each of the Player's controls a role, a label and a 44 pt target", async ({
  page,
}) => {
  await addSampleSongs(page);
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  expect(await findInaccessibleControls(page)).toEqual([]);
});
