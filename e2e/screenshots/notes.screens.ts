import { createTestFormation } from "@/test-support/create-note";

import { addSampleSongs, chooseFile, openSong } from "../support/library";
import {
  closeSheet,
  createSampleNoteFile,
  getRow,
  getSheet,
  openNoteSlots,
  openTempoSheet,
  pickNoteFile,
  saveSlot,
  VERSION_1_NOTE_PATH,
} from "../support/notes";
import {
  getButton,
  getCell,
  jumpToBar,
  longPressCell,
  waitForMedia,
} from "../support/player";
import { test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";

async function openSample(page) {
  await addSampleSongs(page);
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
}

test("corrections", async ({ page }) => {
  await openSample(page);
  await jumpToBar(page, 10);
  await longPressCell(page, 10, 3);
  await captureScreen(page, "notes-cell-menu");
  await getRow(page, "Name this phrase").click();
  await captureScreen(page, "notes-phrase-name");
  await closeSheet(page.getByRole("dialog"));
  await getCell(page, 10, 3).click();
  await page
    .getByRole("textbox", { name: "Memo" })
    .fill("Side body wave, then cambré");
  await captureScreen(page, "notes-memo");
  await getButton(page, "Save").click();
  const sheet = await openTempoSheet(page);
  await captureScreen(page, "notes-tempo");
  await captureTutorial(page, "notes-tempo");
  await sheet.getByRole("textbox", { name: "BPM" }).fill("128");
  await getButton(sheet, "Increase Fine timing").click();
  await getRow(sheet, "Re-analyse song").scrollIntoViewIfNeeded();
  await captureScreen(page, "notes-tempo-edited");
  await getRow(sheet, "Re-analyse song").click();
  await captureScreen(page, "notes-reanalysis");
});

test("slots", async ({ page }) => {
  await openSample(page);
  const sheet = await openNoteSlots(page);
  await captureScreen(page, "notes-slots-empty");
  await saveSlot(page, 1, "First pass");
  await saveSlot(page, 3, "Showcase with the long intro and the dip");
  await saveSlot(page, 2, "Social routine");
  await page.reload();
  await openNoteSlots(page);
  await captureScreen(page, "notes-slots");
  await captureTutorial(page, "notes-slots");
  for (let slotNumber = 4; slotNumber <= 10; slotNumber++)
    await saveSlot(page, slotNumber, `Take ${slotNumber}`);
  await captureScreen(page, "notes-slots-full");
  await chooseFile(
    page,
    getButton(sheet, "Import a note file"),
    createSampleNoteFile(),
  );
  await getButton(page, "Save over a slot").click();
  await getSheet(page, "Which slot do you want to replace?")
    .getByRole("radio")
    .nth(1)
    .click();
  await captureScreen(page, "notes-import-full");
});

test("import", async ({ page }) => {
  await page.goto("/import-note");
  await captureScreen(page, "notes-import-empty");
  await chooseFile(
    page,
    getButton(page, "Pick a file"),
    createSampleNoteFile({ version: 2 }),
  );
  await captureScreen(page, "notes-import-invalid");
  await chooseFile(
    page,
    getButton(page, "Pick another file"),
    VERSION_1_NOTE_PATH,
  );
  await captureScreen(page, "notes-import-no-song");
  await addSampleSongs(page);
  await pickNoteFile(page, VERSION_1_NOTE_PATH);
  await page.getByRole("radio", { name: /^Luna de Papel/ }).click();
  await captureScreen(page, "notes-import-other-song");
  await captureTutorial(page, "notes-import");
  for (const slotNumber of [1, 2]) {
    await page.goto("/");
    await pickNoteFile(
      page,
      createSampleNoteFile({ formation: createTestFormation([slotNumber]) }),
    );
    await captureScreen(page, "notes-import");
    await getButton(page, `Save to slot ${slotNumber}`).click();
    await captureScreen(page, "notes-import-saved");
    await getButton(page, "Load and practise").click();
  }
  await captureScreen(page, "notes-formation-prompt");
});
