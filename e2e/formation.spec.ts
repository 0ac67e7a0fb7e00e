import { createSongFile } from "./support/audio-fixtures";
import {
  dragDancer,
  dragShape,
  expectDotAt,
  expectShape,
  getDot,
  getKeyframeTiles,
  openEditor,
  startFormation,
  stepBeats,
} from "./support/formation";
import {
  addSampleSongs,
  importSong,
  openSong,
  waitForPlayer,
} from "./support/library";
import {
  closeSheet,
  exportNote,
  getSheet,
  openNoteSlots,
  openTempoSheet,
  pickNoteFile,
  readSongRecord,
  saveSlot,
} from "./support/notes";
import { getButton, getCell, waitForMedia } from "./support/player";
import { expect, test } from "./support/test";

/** Every coordinate of the two keyframes is a snapping step. */
const SHAPE_AT_BEAT_1 = [
  [0.125, 0.1],
  [0.375, 0.2],
  [0.625, 0.2],
  [0.875, 0.1],
];
const SHAPE_AT_BEAT_9 = [
  [0, 0.9],
  [0.25, 0.6],
  [0.75, 0.8],
  [1, 0.5],
];
const HALFWAY_SHAPE = [
  [0.0625, 0.5],
  [0.3125, 0.4],
  [0.6875, 0.5],
  [0.9375, 0.3],
];

/** Opens a sample's editor with four dancers, and returns the song's ID. */
async function startSampleFormation(page) {
  await addSampleSongs(page);
  const songId = await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await startFormation(page);
  return songId;
}

/** Drags keyframes onto beats 1 and 9, and stays on beat 9. */
async function dragRoutine(page) {
  await dragShape(page, SHAPE_AT_BEAT_1);
  await stepBeats(page, 8);
  await dragShape(page, SHAPE_AT_BEAT_9);
}

async function readKeyframeIndices(page, songId) {
  const { keyframes } = await readSongRecord(page, songId, "formation");
  return keyframes.map(({ beatIndex }) => beatIndex);
}

async function chooseKeyframeOption(page, name) {
  await page.getByRole("button", { name: /^Keyframe options/ }).click();
  await getButton(page.getByRole("dialog"), name).click();
}

/** Plays from the current beat, and returns each position at which dancer 1 was drawn until it arrived. */
async function recordPlayback(page, endShape) {
  const recording = await getDot(page, "1").evaluateHandle((dot) => {
    const transforms = [];
    new MutationObserver(() => transforms.push(dot.style.transform)).observe(
      dot,
      { attributeFilter: ["style"] },
    );
    return transforms;
  });
  await getButton(page, "Play").click();
  await page.getByText("Hold the shape").waitFor();
  await expectShape(page, endShape);
  await getButton(page, "Pause").click();
  const transforms = await recording.jsonValue();
  return transforms.map((transform) => transform.match(/[\d.]+/g).map(Number));
}

test("acceptance 12: at beat 5 four dancers stand halfway between their keyframes at beats 1 and 9", async ({
  page,
}) => {
  const songId = await startSampleFormation(page);
  await dragRoutine(page);
  expect(await readKeyframeIndices(page, songId)).toEqual([0, 8]);

  await stepBeats(page, -4);
  await expectShape(page, HALFWAY_SHAPE);

  await page.reload();
  await waitForMedia(page);
  await openEditor(page);
  await expectShape(page, HALFWAY_SHAPE);
});

test("a formation exported on one device plays the same on another", async ({
  page: sender,
  createDevice,
}) => {
  const senderSongId = await startSampleFormation(sender);
  await dragRoutine(sender);
  await getButton(sender, "Back").click();
  await openNoteSlots(sender);
  await saveSlot(sender, 1, "Show");
  const filePath = await exportNote(sender, getButton(sender, "Export"));

  const receiver = await createDevice();
  await receiver.setViewportSize({ width: 360, height: 640 });
  await addSampleSongs(receiver);
  await pickNoteFile(receiver, filePath);
  await getButton(receiver, "Save to slot 1").click();
  await getButton(receiver, "Load and practise").click();
  const receiverSongId = await waitForPlayer(receiver);
  expect(await readSongRecord(receiver, receiverSongId, "formation")).toEqual(
    await readSongRecord(sender, senderSongId, "formation"),
  );

  await waitForMedia(receiver);
  await openEditor(receiver);
  await expectShape(receiver, SHAPE_AT_BEAT_1);
  await stepBeats(receiver, 4);
  await expectShape(receiver, HALFWAY_SHAPE);
  await stepBeats(receiver, -4);

  // The dot passes between the two shapes, and never turns back.
  const drawnYs = (await recordPlayback(receiver, SHAPE_AT_BEAT_9)).map(
    ([, y]) => y,
  );
  expect(new Set(drawnYs).size).toBeGreaterThan(2);
  expect(drawnYs).toEqual(drawnYs.toSorted((a, b) => a - b));
});

test("keyframes are held, moved, duplicated, deleted and restored", async ({
  page,
}) => {
  const songId = await startSampleFormation(page);
  await dragShape(page, [SHAPE_AT_BEAT_1[0]]);
  await getButton(page, "Add a keyframe").click();
  await dragShape(page, [SHAPE_AT_BEAT_9[0]]);
  await stepBeats(page, -2);
  await getButton(page, "Hold until here").click();
  await expectShape(page, [SHAPE_AT_BEAT_1[0]]);

  await chooseKeyframeOption(page, "Move to another count");
  await stepBeats(page, -1);
  await getButton(page, "Move here").click();
  await chooseKeyframeOption(page, "Duplicate to another count");
  await getCell(page, 2, 7).click();
  await getButton(page, "Duplicate here").click();
  await expect(getCell(page, 2, 7)).toHaveAccessibleName(/keyframe/);
  await expect(getKeyframeTiles(page)).toHaveCount(4);

  await getButton(page, "Delete the keyframe").click();
  await getButton(page, "Undo").click();
  await expect(getKeyframeTiles(page)).toHaveCount(4);
  await getButton(page, "Redo").click();
  await expect(getCell(page, 2, 7)).not.toHaveAccessibleName(/keyframe/);
  expect(await readKeyframeIndices(page, songId)).toEqual([0, 5, 8]);
});

test("a mirrored shape warns of collisions, and a preset resolves them", async ({
  page,
}) => {
  await startSampleFormation(page);
  await getButton(page, "Add a keyframe").click();
  await getButton(page, "Add a keyframe").click();
  await getButton(page, "Mirror the keyframe").click();
  await expect(page.getByText("6 pairs collide")).toBeVisible();
  await expect(getKeyframeTiles(page).last()).toHaveAccessibleName(/collide/);

  await getButton(page, "Undo").click();
  await getButton(page, "Dancers").click();
  await getButton(page, "Increase dancers").click();
  await page.getByRole("radio", { name: "Rueda" }).click();
  await expect(page.getByRole("radio", { name: "Rueda" })).toBeChecked();
  await getButton(page, "Done").click();
  await expect(getDot(page, "5")).toBeVisible();
  await expect(page.getByText(/collide/)).toBeHidden();
});

test("a dancer is renamed, moved with buttons and followed from the dancers' side", async ({
  page,
}) => {
  await startSampleFormation(page);
  await getDot(page, "1").click();
  await getButton(page, "Edit dancer 1").click();
  await page.getByRole("textbox", { name: "Label" }).fill("LUNA");
  await expect(getButton(page, "Save")).toBeDisabled();
  await page.getByRole("textbox", { name: "Label" }).fill(" LÚ ");
  await getButton(page, "Save").click();

  await getButton(page, "Move up").click();
  await expectDotAt(page, "LÚ", [0.25, 0.45]);
  await page.getByRole("switch", { name: "Follow dancer LÚ" }).click();
  await expect(getDot(page, "2")).toHaveCSS("opacity", "0.35");

  await getButton(page, "Stage and playback").click();
  await page.getByRole("radio", { name: "The dancers’ side" }).click();
  await closeSheet(getSheet(page, "Stage and playback"));
  await expectDotAt(page, "LÚ", [0.75, 0.55]);
  await dragDancer(page, "LÚ", [1.02, -0.1]);
  await expectDotAt(page, "LÚ", [1, 0]);
});

test("keyframes keep their moments when the tempo is corrected", async ({
  page,
}) => {
  const songId = await startSampleFormation(page);
  await getButton(page, "Add a keyframe").click();
  await getButton(page, "Add a keyframe").click();
  await dragShape(page, [SHAPE_AT_BEAT_9[0]]);
  const { bpm, beatTimesMs } = await readSongRecord(page, songId, "grid");

  await getButton(page, "Back").click();
  const sheet = await openTempoSheet(page);
  await sheet.getByRole("textbox", { name: "BPM" }).fill(String(bpm * 1.5));
  await expect
    .poll(() => readKeyframeIndices(page, songId))
    .not.toEqual([0, 8]);
  await closeSheet(sheet);
  const grid = await readSongRecord(page, songId, "grid");
  const [, beatIndex] = await readKeyframeIndices(page, songId);
  expect(Math.abs(grid.beatTimesMs[beatIndex] - beatTimesMs[8])).toBeLessThan(
    30_000 / grid.bpm,
  );

  await openEditor(page);
  await getCell(page, 2, 1).click();
  await getKeyframeTiles(page).last().click();
  await expectShape(page, [SHAPE_AT_BEAT_9[0]]);
});

test("under a video on a small phone, the editor sets the speed and plays a loop", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto("/");
  await importSong(page, createSongFile("Team rehearsal.webm"));
  await waitForMedia(page);
  await startFormation(page);
  const videoBox = await page.getByTestId("video-slot").boundingBox();
  const stageBox = await page.getByTestId("stage").boundingBox();
  expect(videoBox.height).toBeGreaterThanOrEqual(200);
  expect(stageBox.y).toBeGreaterThanOrEqual(videoBox.y + videoBox.height);

  await dragShape(page, [SHAPE_AT_BEAT_1[0]]);
  await getButton(page, "Stage and playback").click();
  const sheet = getSheet(page, "Stage and playback");
  await getButton(sheet, "Set loop start A").click();
  await getButton(sheet, "Increase speed").click();
  await closeSheet(sheet);
  await stepBeats(page, 4);
  await getButton(page, "Stage and playback").click();
  await getButton(sheet, "Set loop end B").click();
  await closeSheet(sheet);

  await getButton(page, "Play").click();
  await page.getByText(/pass (?!1$)\d+$/).waitFor();
  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 1.05);
});
