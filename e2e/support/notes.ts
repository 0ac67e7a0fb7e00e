import { readFileSync } from "node:fs";
import path from "node:path";

import { chooseFile, openAddSheet } from "./library";
import { getButton, getCell } from "./player";
import { expect, test } from "./test";

export const VERSION_1_NOTE_PATH = path.join(
  __dirname,
  "../../test-support/fixtures/version-1.dancenote",
);

/** Returns what the app has saved under `song:<songId>:<name>`. */
export function readSongRecord(page, songId, name) {
  return page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key))?.value,
    `conteo\\song:${songId}:${name}`,
  );
}

export function getSheet(page, title) {
  return page.getByRole("dialog", { name: title, exact: true });
}

/** Returns a list row, whose label is its title and then its details. */
export function getRow(pageOrSheet, title) {
  return pageOrSheet.getByRole("button", {
    name: new RegExp(`^${title}(,|$)`),
  });
}

export async function closeSheet(sheet) {
  await getButton(sheet, "Close").click();
  await expect(sheet).toBeHidden();
}

export async function openTempoSheet(page) {
  await page.getByRole("button", { name: /^Tempo, / }).click();
  return getSheet(page, "Tempo");
}

export async function writeMemo(page, barNumber, count, text) {
  await getCell(page, barNumber, count).click();
  await page.getByRole("textbox", { name: "Memo" }).fill(text);
  await getButton(page, "Save").click();
}

/** Opens the slots sheet from the Player. */
export async function openNoteSlots(page) {
  await getButton(page, "Notes").click();
  return getSheet(page, "Note slots");
}

/** Saves the current layout from the open slots sheet. */
export async function saveSlot(page, slotNumber, name) {
  await getButton(page, `Slot ${slotNumber}, empty`).click();
  const prompt = getSheet(page, "Name this note");
  await prompt.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(prompt, "Save").click();
  await expect(prompt).toBeHidden();
}

/** Clicks `button`, and returns the path of the file that it shares. */
export async function exportNote(page, button) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button.click(),
  ]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** Picks a note file from the Library. `file` is a path or a Playwright file payload. */
export async function pickNoteFile(page, file) {
  await openAddSheet(page);
  await chooseFile(page, getRow(page, "Open a note file"), file);
}

/** Returns a file payload of a sample song's own grid, as a messenger would pass it on. */
export function createSampleNoteFile(overrides = {}) {
  const samplePath = path.join(
    __dirname,
    "../../assets/samples/luna-de-papel.json",
  );
  const { fingerprint, title, style, durationMs, grid, memos } = JSON.parse(
    readFileSync(samplePath, "utf8"),
  );
  const note = {
    format: "dancenote",
    version: 1,
    slotName: "Footwork drill",
    fingerprint,
    title,
    style,
    durationMs,
    grid,
    memos,
    ...overrides,
  };
  return {
    name: "DOC-0001",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(JSON.stringify(note)),
  };
}
