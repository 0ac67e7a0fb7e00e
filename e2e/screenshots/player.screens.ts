import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";

import { createSongFile } from "../support/audio-fixtures";
import { addSampleSongs, importSong, openSong } from "../support/library";
import {
  getButton,
  jumpToBar,
  readGrid,
  waitForMedia,
} from "../support/player";
import { seedRecords, test } from "../support/test";
import { captureScreen, captureTutorial } from "./capture";
import { reloadWithRecords } from "./song-records";

test("sample song", async ({ page }) => {
  await addSampleSongs(page);
  const songId = await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await captureScreen(page, "player-start");
  await captureTutorial(page, "player");

  const { beatTimesMs, phraseStarts } = await readGrid(page, songId);
  const getTimeMs = (beatOffset) => beatTimesMs[phraseStarts[2] + beatOffset];
  const memos = [
    { beatIndex: phraseStarts[2] - 4, text: "Spot turn" },
    { beatIndex: phraseStarts[2], text: "Shadow hold" },
    { beatIndex: phraseStarts[2] + 12, text: "Side body wave" },
    { beatIndex: phraseStarts[2] + 16, text: "Cambré" },
  ];
  await reloadWithRecords(page, songId, {
    memos,
    playback: { positionMs: getTimeMs(12), speed: 1, loop: null },
  });
  await waitForMedia(page);
  await captureScreen(page, "player-playing");
  await getButton(page, "Full-screen count").click();
  await captureScreen(page, "player-fullscreen");
  await captureTutorial(page, "player-fullscreen");
  await getButton(page, "Leave full screen").click();
  await getButton(page, "More").click();
  await captureScreen(page, "player-menu");

  const loop = { startMs: getTimeMs(-16), endMs: getTimeMs(16) };
  await reloadWithRecords(page, songId, {
    playback: { positionMs: getTimeMs(-2), speed: 0.85, loop },
  });
  await waitForMedia(page);
  await captureScreen(page, "player-loop-warning");
  await getButton(page, "Full-screen count").click();
  await captureScreen(page, "player-fullscreen-warning");

  await getButton(page, "Leave full screen").click();
  await getButton(page, "Practice").click();
  await captureScreen(page, "practice-top");
  await captureTutorial(page, "practice");
  await page.getByRole("switch", { name: "Count click" }).click();
  await page.getByRole("radio", { name: "Salsa On2" }).click();
  await page.getByRole("switch", { name: "Speed ramp" }).click();
  await page.getByRole("switch", { name: "Vibrate on the 1" }).click();
  await captureScreen(page, "practice-bottom");
  await getButton(page, "Measure by tapping").click();
  await captureScreen(page, "practice-calibration");
});

test("uncertain count and missing file", async ({ page }) => {
  await page.goto("/");
  const songId = await importSong(
    page,
    createSongFile("Timbal de Medianoche (en vivo desde el Malecón).mp3"),
  );
  await reloadWithRecords(page, songId, { "is-count-uncertain": true });
  await waitForMedia(page);
  await captureScreen(page, "player-uncertain");
  await seedRecords(page, {
    "song:lost:summary": createSong({ id: "lost" }),
    "song:lost:grid": createGrid(),
  });
  await page.goto("/song/lost");
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "player-failed");
});

test("video file", async ({ page }) => {
  await page.goto("/");
  await importSong(page, createSongFile("Sensual turn combo.webm"));
  await waitForMedia(page);
  await jumpToBar(page, 3);
  await captureScreen(page, "player-video");
  await captureTutorial(page, "player-video");
  await getButton(page, "Practice").click();
  await captureScreen(page, "practice-video-top");
  await captureTutorial(page, "practice-video");
  await page.getByRole("radio", { name: "Salsa On1" }).click();
  await page.getByRole("switch", { name: "Mirror the video" }).click();
  await captureScreen(page, "practice-video");
  await getButton(page, "Close").click();
  await getButton(page, "Full-screen count").click();
  await captureScreen(page, "player-video-fullscreen");
});
