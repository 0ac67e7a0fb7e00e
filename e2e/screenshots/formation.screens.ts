import { createFormation } from "@/lib/formation/dancer-edits";
import { applyPreset } from "@/lib/formation/keyframe-edits";

import { createSongFile } from "../support/audio-fixtures";
import {
  dragDancer,
  getDot,
  openEditor,
  stepBeats,
} from "../support/formation";
import { addSampleSongs, importSong, openSong } from "../support/library";
import { readSongRecord } from "../support/notes";
import { getButton, waitForMedia } from "../support/player";
import { test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";
import { reloadWithRecords } from "./song-records";

const LABELS = ["LU", "DI", "MA", "NU", "AN", "TE", "RA", "SO"];
const PRESET_IDS = ["line", "v", "rueda", "diagonal"];

/** Opens the editor on the second of four keyframes that are a bar apart. */
async function openRoutine(page, songId, dancerCount) {
  const { beatTimesMs, phraseStarts } = await readSongRecord(
    page,
    songId,
    "grid",
  );
  const startIndex = phraseStarts[Math.min(3, phraseStarts.length - 2)];
  const { dancers } = createFormation(dancerCount);
  const formation = PRESET_IDS.reduce(
    (current, presetId, index) =>
      applyPreset(current, startIndex + 8 * index, presetId),
    {
      dancers: dancers.map((dancer, index) => ({
        ...dancer,
        label: LABELS[index] ?? dancer.label,
      })),
      keyframes: [],
    },
  );
  await reloadWithRecords(page, songId, {
    formation,
    playback: { positionMs: beatTimesMs[startIndex + 8], speed: 1, loop: null },
  });
  await waitForMedia(page);
  await openEditor(page);
}

test("formation of a sample song", async ({ page }) => {
  await addSampleSongs(page);
  const songId = await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await getButton(page, "Formation").click();
  await captureScreen(page, "formation-empty");
  await getButton(page, "Start a formation").click();
  await captureScreen(page, "formation-new");

  await openRoutine(page, songId, 8);
  await dragDancer(page, "RA", [0.83, 0.4]);
  await captureScreen(page, "formation");
  await captureTutorial(page, "formation");
  await getButton(page, "Dancers").click();
  await captureScreen(page, "formation-dancers");
  await captureTutorial(page, "formation-dancers");
  await getButton(page, "Edit dancer MA").click();
  await captureScreen(page, "formation-dancer");
  await getButton(page, "Save").click();
  await getButton(page, "Done").click();

  await getButton(page, "Mirror the keyframe").click();
  await captureScreen(page, "formation-collision");
  await getButton(page, "Undo").click();
  await page.getByRole("button", { name: /^Keyframe options/ }).click();
  await captureScreen(page, "formation-keyframe");
  await getButton(page, "Duplicate to another count").click();
  await stepBeats(page, 4);
  await captureScreen(page, "formation-duplicate");
  await getButton(page, "Cancel").click();
  await getButton(page, "Play").click();
  await page.getByText("in 6 beats").waitFor();
  await captureScreen(page, "formation-playing");
  await getButton(page, "Pause").click();

  await getButton(page, "Stage and playback").click();
  await page.getByRole("radio", { name: "The dancers’ side" }).click();
  await page.getByRole("switch", { name: "Follow dancer MA" }).click();
  await captureScreen(page, "formation-options");
  await getButton(page, "Close").click();
  await getDot(page, "MA").click();
  await captureScreen(page, "formation-follow");

  await openRoutine(page, songId, 24);
  await getButton(page, "Dancers").click();
  await captureScreen(page, "formation-24-dancers");
});

test("formation under a video", async ({ page }) => {
  await page.goto("/");
  const songId = await importSong(page, createSongFile("Team rehearsal.webm"));
  await getButton(page, "Formation").click();
  await captureScreen(page, "formation-video-empty");
  await openRoutine(page, songId, 8);
  await captureScreen(page, "formation-video");
  await captureTutorial(page, "formation-video");
  await openRoutine(page, songId, 24);
  await stepBeats(page, 11);
  await getButton(page, "Play").click();
  await captureScreen(page, "formation-video-playing");
});
