import { createSongFile } from "./support/audio-fixtures";
import { addSampleSongs, importSong, openSong } from "./support/library";
import {
  getRow,
  openTempoSheet,
  readSongRecord,
  writeMemo,
} from "./support/notes";
import {
  getButton,
  getCell,
  longPressCell,
  waitForMedia,
} from "./support/player";
import { expect, test } from "./support/test";

const ANALYSIS_TIMEOUT_MS = 120_000;

let songId;

const readGrid = (page) => readSongRecord(page, songId, "grid");

test("acceptance 3: Count from here makes the cell a 1 and the grid manual", async ({
  page,
}) => {
  await page.goto("/");
  songId = await importSong(page, createSongFile("Dímelo Bajito.mp3"));
  expect((await readGrid(page)).source).toBe("auto");
  // The memo identifies the cell after its label has changed.
  await writeMemo(page, 2, 3, "The real 1");
  await longPressCell(page, 2, 3);
  await getRow(page, "Count from here").click();

  await expect(
    page.getByRole("button", { name: /count 1, memo: The real 1$/ }),
  ).toBeVisible();
  expect((await readGrid(page)).source).toBe("manual");
});

test.describe("on a sample song", () => {
  test.beforeEach(async ({ page }) => {
    await addSampleSongs(page);
    songId = await openSong(page, "Luna de Papel");
    await waitForMedia(page);
  });

  test("a phrase can be started, named and removed", async ({ page }) => {
    const { phraseStarts } = await readGrid(page);
    await longPressCell(page, 2, 1);
    await getRow(page, "Start phrase here").click();
    await longPressCell(page, 2, 1);
    await getRow(page, "Name this phrase").click();
    await getButton(page, "Montuno").click();
    await expect(getButton(page, "Loop Montuno")).toBeVisible();

    await longPressCell(page, 2, 1);
    await getRow(page, "Remove phrase start").click();
    await expect(getButton(page, "Loop Montuno")).toBeHidden();
    expect((await readGrid(page)).phraseStarts).toEqual(phraseStarts);
  });

  test("the cell menu sets a loop", async ({ page }) => {
    await longPressCell(page, 2, 1);
    await getButton(page, "Loop from here").click();
    await longPressCell(page, 3, 5);
    await getButton(page, "Loop to here").click();
    await expect(getButton(page, "Bar 2, count 1, loop start")).toBeVisible();
    await expect(getButton(page, "Bar 3, count 4, loop end")).toBeVisible();
  });

  test("a memo of 200 emoji survives a restart, and a longer one is refused", async ({
    page,
  }) => {
    const text = "💃".repeat(200);
    await writeMemo(page, 2, 3, text);
    await page.reload();
    await getCell(page, 2, 3).click();
    const field = page.getByRole("textbox", { name: "Memo" });
    await expect(field).toHaveValue(text);
    await field.fill(`${text}!`);
    await expect(getButton(page, "Save")).toBeDisabled();
  });

  test("a typed BPM is saved at once, and can be undone and redone", async ({
    page,
  }) => {
    const originalGrid = await readGrid(page);
    const sheet = await openTempoSheet(page);
    const field = sheet.getByRole("textbox", { name: "BPM" });
    await field.fill("");
    await field.pressSequentially("450");
    await expect(
      sheet.getByText("Enter a tempo from 40 to 240."),
    ).toBeVisible();
    expect(await readGrid(page)).toEqual(originalGrid);
    await field.fill("");
    await field.pressSequentially("128,5");
    await expect.poll(async () => (await readGrid(page)).bpm).toBe(128.5);

    await getButton(sheet, "Undo").click();
    await expect(field).toHaveValue("126.0");
    expect(await readGrid(page)).toEqual(originalGrid);
    await getButton(sheet, "Redo").click();
    await expect(field).toHaveValue(/^128[.,]5$/);
  });

  test("Fit to the music is free, and Re-analyse uses an analysis", async ({
    page,
  }) => {
    const sheet = await openTempoSheet(page);
    await sheet.getByRole("textbox", { name: "BPM" }).fill("120");
    await getRow(sheet, "Fit to the music").click();
    await expect
      .poll(async () => (await readGrid(page)).bpm, {
        timeout: ANALYSIS_TIMEOUT_MS,
      })
      .toBeCloseTo(126, 0);

    await getButton(
      sheet,
      "Re-analyse song, Uses 1 of your 10 analyses left",
    ).click();
    await expect(sheet.getByText("Uses 1 of your 9 analyses left")).toBeVisible(
      {
        timeout: ANALYSIS_TIMEOUT_MS,
      },
    );
    expect((await readGrid(page)).source).toBe("auto");
  });
});
