import { readFileSync } from "node:fs";

import { createTestFormation } from "@/test-support/create-note";

import { createMediaFile, createSongFile } from "./support/audio-fixtures";
import {
  addSampleSongs,
  chooseFile,
  importSong,
  openSong,
  waitForPlayer,
} from "./support/library";
import {
  closeSheet,
  createSampleNoteFile,
  exportNote,
  getRow,
  getSheet,
  openNoteSlots,
  pickNoteFile,
  readSongRecord,
  saveSlot,
  VERSION_1_NOTE_PATH,
  writeMemo,
} from "./support/notes";
import { getButton, getCell } from "./support/player";
import { expect, test } from "./support/test";

const IMPORT_TIMEOUT_MS = 120_000;

async function openSample(page) {
  await addSampleSongs(page);
  return openSong(page, "Luna de Papel");
}

async function importAndLoad(page, file, slotNumber) {
  await page.goto("/");
  await pickNoteFile(page, file);
  await getButton(page, `Save to slot ${slotNumber}`).click();
  await getButton(page, "Load and practise").click();
}

test("acceptance 9: an exported slot becomes the receiver's own copy", async ({
  page: sender,
  createDevice,
}) => {
  const senderSongId = await openSample(sender);
  await writeMemo(sender, 2, 3, "Cambré 💃");
  await openNoteSlots(sender);
  await saveSlot(sender, 2, "Social / routine");
  const filePath = await exportNote(sender, getButton(sender, "Export"));
  expect(filePath).toMatch(/Luna-de-Papel-Social-routine\.dancenote$/);
  const sentLayout = await readSongRecord(sender, senderSongId, "note-slot-2");

  const receiver = await createDevice();
  await addSampleSongs(receiver);
  await pickNoteFile(receiver, filePath);
  await expect(
    receiver.getByRole("heading", { name: "Social / routine" }),
  ).toBeVisible();
  await expect(
    receiver.getByRole("radio", { name: /^Luna de Papel/ }),
  ).toBeChecked();
  await getButton(receiver, "Save to slot 1").click();
  await getButton(receiver, "Load and practise").click();
  const receiverSongId = await waitForPlayer(receiver);
  await expect(getCell(receiver, 2, 3)).toHaveAccessibleName(/Cambré 💃/);

  await writeMemo(receiver, 2, 3, "My own turn");
  await getButton(await openNoteSlots(receiver), "Save").click();
  await getButton(receiver, "Save over it").click();
  const { memos } = await readSongRecord(
    receiver,
    receiverSongId,
    "note-slot-1",
  );
  expect(memos.map(({ text }) => text)).toContain("My own turn");

  await sender.reload();
  await expect(getCell(sender, 2, 3)).toHaveAccessibleName(/Cambré 💃/);
  expect(await readSongRecord(sender, senderSongId, "note-slot-2")).toEqual(
    sentLayout,
  );
});

test("acceptance 10: importing into ten full slots asks which to replace", async ({
  page,
}) => {
  const songId = await openSample(page);
  const slotsSheet = await openNoteSlots(page);
  const names = Array.from({ length: 10 }, (_, index) => `Take ${index + 1}`);
  for (const [index, name] of names.entries())
    await saveSlot(page, index + 1, name);
  await chooseFile(
    page,
    getButton(slotsSheet, "Import a note file"),
    createSampleNoteFile(),
  );
  await getButton(page, "Save over a slot").click();

  const prompt = getSheet(page, "Which slot do you want to replace?");
  await expect(prompt.getByRole("radio")).toHaveCount(10);
  await prompt.getByRole("radio", { name: /^Take 7,/ }).click();
  await getButton(prompt, "Replace slot 7").click();
  await expect(
    page.getByRole("heading", { name: "Saved to slot 7" }),
  ).toBeVisible();
  const slots = await readSongRecord(page, songId, "note-slots");
  expect(slots.map(({ name }) => name)).toEqual(
    names.with(6, "Footwork drill"),
  );
});

test("a slot can be renamed, loaded, unloaded with Undo and deleted", async ({
  page,
}) => {
  await openSample(page);
  const sheet = await openNoteSlots(page);
  await saveSlot(page, 1, "First pass");
  await getButton(sheet, "Rename").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Showcase");
  await page.keyboard.press("Enter");
  await closeSheet(sheet);
  await writeMemo(page, 2, 3, "Not in the slot");

  await getRow(await openNoteSlots(page), "Showcase").click();
  await getRow(page, "Load without saving").click();
  await expect(getCell(page, 2, 3)).toHaveAccessibleName("Bar 2, count 3");
  await getButton(page, "More").click();
  const menu = getSheet(page, "More");
  await getButton(menu, "Undo").click();
  await closeSheet(menu);
  await expect(getCell(page, 2, 3)).toHaveAccessibleName(/Not in the slot/);

  await getButton(await openNoteSlots(page), "Actions for Showcase").click();
  await getButton(sheet, "Delete").click();
  await getButton(page, "Delete note").click();
  await expect(getButton(sheet, "Slot 1, empty")).toBeVisible();
});

test("loading a shared note first offers to save the user's own memos", async ({
  page,
}) => {
  await openSample(page);
  await writeMemo(page, 2, 3, "My own turn");
  await importAndLoad(page, createSampleNoteFile(), 1);
  await getRow(page, "Save to slot 2, then load").click();
  await expect(getCell(page, 2, 3)).toHaveAccessibleName("Bar 2, count 3");

  await page.reload();
  await getRow(await openNoteSlots(page), "Version 2").click();
  await expect(getCell(page, 2, 3)).toHaveAccessibleName(/My own turn/);
});

test("loading a note asks before it replaces the formation", async ({
  page,
}) => {
  const [first, second] = [
    createTestFormation([0]),
    createTestFormation([8, 16]),
  ];
  await addSampleSongs(page);
  await importAndLoad(page, createSampleNoteFile({ formation: first }), 1);
  const songId = await waitForPlayer(page);
  await importAndLoad(
    page,
    createSampleNoteFile({ formation: second, slotName: "Team" }),
    2,
  );
  await getRow(page, "Keep my formation").click();
  await waitForPlayer(page);
  expect(await readSongRecord(page, songId, "formation")).toEqual(first);

  await getRow(await openNoteSlots(page), "Team").click();
  await getRow(page, "Use the note’s formation").click();
  expect(await readSongRecord(page, songId, "formation")).toEqual(second);
});

test("without the song, the user adds another copy and the note is shifted to fit it", async ({
  page: sender,
  createDevice,
}) => {
  const songPath = createSongFile("Dímelo Bajito.mp3", { durationSeconds: 60 });
  const delayedPath = createMediaFile("Track 01.m4a", [
    "-i",
    songPath,
    "-af",
    "adelay=3200:all=1",
  ]);
  await sender.goto("/");
  await importSong(sender, songPath);
  await openNoteSlots(sender);
  await saveSlot(sender, 1, "Routine");
  const filePath = await exportNote(sender, getButton(sender, "Export"));

  const receiver = await createDevice();
  await receiver.goto("/");
  await pickNoteFile(receiver, filePath);
  await chooseFile(receiver, getRow(receiver, "Add the song"), delayedPath);
  await expect(receiver.getByRole("radio", { name: /^Track 01/ })).toBeChecked({
    timeout: IMPORT_TIMEOUT_MS,
  });
  await expect(
    receiver.getByText(/shifted by 3\.(1[7-9]|2[0-3]) s/),
  ).toBeVisible();
});

test("a truncated note can't be opened, and another file can be picked", async ({
  page,
}) => {
  await page.goto("/");
  await pickNoteFile(page, {
    name: "drill.dancenote",
    mimeType: "application/json",
    buffer: readFileSync(VERSION_1_NOTE_PATH).subarray(0, 500),
  });
  await expect(
    page.getByRole("heading", { name: "This note can't be opened" }),
  ).toBeVisible();
  await chooseFile(
    page,
    getButton(page, "Pick another file"),
    VERSION_1_NOTE_PATH,
  );
  await expect(
    page.getByRole("heading", { name: "Footwork drill" }),
  ).toBeVisible();
});
