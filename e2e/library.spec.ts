import {
  addSampleSongs,
  getSongButton,
  openAddSheet,
  openSong,
  openSongMenu,
} from "./support/library";
import { getButton, jumpToBar, waitForMedia } from "./support/player";
import { createSongRecords } from "./support/song-records";
import { expect, seedRecords, test } from "./support/test";

test("the resume card continues the last song where it was left", async ({
  page,
}) => {
  await page.goto("/");
  await openSong(page, "Café y Canela");
  await waitForMedia(page);
  await jumpToBar(page, 5);
  await getButton(page, "Back").click();
  await expect(getSongButton(page, "Café y Canela")).toContainText(
    /Keep practising · .*Bar 5/,
  );

  await getButton(page, "Keep practising").click();
  await expect(getButton(page, "Pause")).toBeVisible();
  await waitForMedia(page);
  // Bar 5 of this 132 BPM song starts after 32 beats.
  await expect
    .poll(() =>
      page
        .locator("audio")
        .first()
        .evaluate((audio) => audio.played.length && audio.played.start(0)),
    )
    .toBeGreaterThan(14);
});

test("a renamed song keeps its title after a restart", async ({ page }) => {
  await addSampleSongs(page);
  await openSongMenu(page, "Café y Canela");
  await page.getByRole("button", { name: "Rename" }).click();
  await page
    .getByRole("textbox", { name: "Title" })
    .fill("  Tuesday   <b>class</b> ");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(getSongButton(page, "Tuesday <b>class</b>")).toBeVisible();
  await page.reload();
  await expect(getSongButton(page, "Tuesday <b>class</b>")).toBeVisible();
});

test("a sample is deleted after confirmation, and can be brought back", async ({
  page,
}) => {
  const sample = getSongButton(page, "Luna de Papel");
  await addSampleSongs(page);
  await openSongMenu(page, "Luna de Papel");
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Cancel" }).click();
  await expect(sample).toBeVisible();

  await openSongMenu(page, "Luna de Papel");
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(
    page.getByRole("heading", { name: "Delete this song?" }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(getSongButton(page, "Café y Canela")).toBeVisible();
  await expect(sample).toBeHidden();

  await openAddSheet(page);
  await page
    .getByRole("button", { name: "Try sample songs, Luna de Papel" })
    .click();
  await expect(page.getByRole("status")).toContainText("Luna de Papel");
  await expect(sample).toBeVisible();
});

test("a Library of 500 songs renders one screenful, and search finds the last", async ({
  page,
}) => {
  const titles = Array.from({ length: 499 }, (_, index) => `Song ${index}`);
  await seedRecords(page, createSongRecords([...titles, "Corazón de Cuerda"]));
  await page.goto("/");
  await expect(getSongButton(page, "Song 1")).toBeVisible();
  const rows = page.getByRole("button", { name: /^Options for / });
  expect(await rows.count()).toBeLessThan(30);

  const searchField = page.getByRole("textbox", { name: "Search songs" });
  await searchField.fill("CORAZON");
  await expect(getSongButton(page, "Corazón de Cuerda")).toBeVisible();
  await expect(rows).toHaveCount(1);
  await searchField.fill("merengue");
  await expect(
    page.getByRole("heading", { name: "No songs found" }),
  ).toBeVisible();
  await page.getByRole("button", { name: "Clear search" }).click();
  await expect(getSongButton(page, "Song 1")).toBeVisible();
});
