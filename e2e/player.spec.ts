import { getBarNumber, getNearestBeatIndex } from "@/lib/grid/counting";

import { createSongFile } from "./support/audio-fixtures";
import { addSampleSongs, importSong, openSong } from "./support/library";
import {
  getButton,
  getCell,
  jumpToBar,
  readGrid,
  readMedia,
  recordCounts,
  waitForMedia,
} from "./support/player";
import { expect, test } from "./support/test";

test("acceptance 2: the count follows a 128 BPM bachata and warns 2 beats before a phrase", async ({
  page,
}) => {
  await page.goto("/");
  const songId = await importSong(
    page,
    createSongFile("Dímelo Bajito.mp3", { bpm: 128, durationSeconds: 60 }),
  );
  await waitForMedia(page);
  await expect(getButton(page, "Tempo, 128 BPM")).toBeVisible();
  const grid = await readGrid(page, songId);
  const changeIndex = grid.phraseStarts.find((start) => start >= 16);
  const changeBarNumber = getBarNumber(grid, changeIndex);
  await jumpToBar(page, changeBarNumber - 1);
  for (let step = 0; step < 10; step++)
    await getButton(page, "Decrease speed").click();
  const readCounts = await recordCounts(page);

  // A loaded machine can stall for a whole beat even at half speed, so the bar may be replayed.
  await expect(async () => {
    await getButton(page, `Go to bar ${changeBarNumber - 1}`).click();
    await expect(page.getByTestId("count-card")).toContainText(
      `Bar ${changeBarNumber - 1} `,
    );
    const firstIndex = (await readCounts()).length;
    await getButton(page, "Play").click();
    await expect
      .poll(async () => (await readCounts()).length)
      .toBeGreaterThanOrEqual(firstIndex + 8);
    await getButton(page, "Pause").click();
    const counts = (await readCounts()).slice(firstIndex, firstIndex + 8);

    expect(counts.map(({ count }) => count)).toEqual([2, 3, 4, 5, 6, 7, 8, 1]);
    const nearestBeatIndices = counts.map(({ mediaTimeMs }) =>
      getNearestBeatIndex(grid, mediaTimeMs),
    );
    expect(nearestBeatIndices).toEqual(
      counts.map((_, index) => changeIndex - 7 + index),
    );
    const nextColor = counts[7].color;
    expect(counts.map(({ color }) => color === nextColor)).toEqual([
      ...Array(5).fill(false),
      true,
      true,
      true,
    ]);
    expect(counts[5].text).toContain("in 2 beats");
  }).toPass();
});

test("acceptance 4: a loop from bar 5 to bar 9 returns to bar 5", async ({
  page,
}) => {
  await addSampleSongs(page);
  await openSong(page, "Fuego en el Malecón");
  await waitForMedia(page);
  await jumpToBar(page, 5);
  await getButton(page, "Set loop start A").click();
  await jumpToBar(page, 9);
  await getButton(page, "Set loop end B").click();
  await expect(page.getByText("Bars 5–8 · pass 1")).toBeVisible();

  const readCounts = await recordCounts(page);
  await getButton(page, "Play").click();
  const readBars = async () =>
    (await readCounts())
      .map(({ text }) => Number(/Bar (\d+) /.exec(text)?.[1]))
      .filter(Boolean);
  await expect
    .poll(async () => (await readBars()).join(), { timeout: 90_000 })
    .toContain("8,5");
  expect(new Set(await readBars())).toEqual(new Set([5, 6, 7, 8]));
  expect(await readMedia(page)).toMatchObject({ loop: true, paused: false });
});

test("reopens a song at its position, speed and loop", async ({ page }) => {
  await addSampleSongs(page);
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await getButton(page, "Loop Derecho").click();
  await getButton(page, "Go to bar 6").click();
  await getButton(page, "Decrease speed").click();
  await expect(page.getByText("0.95×")).toBeVisible();

  await page.reload();
  await waitForMedia(page);
  await expect(page.getByTestId("count-card")).toContainText("Bar 6 ");
  await expect(page.getByText("Bars 5–8 · pass 1")).toBeVisible();
  await expect
    .poll(() => readMedia(page))
    .toMatchObject({ playbackRate: 0.95, preservesPitch: true, loop: true });
});

test("a tap on the waveform seeks, and the grid follows", async ({ page }) => {
  await addSampleSongs(page);
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  const waveform = page.getByRole("slider", { name: "Song position" });
  const { width, height } = await waveform.boundingBox();
  await waveform.click({ position: { x: width * 0.8, y: height / 2 } });

  await expect
    .poll(async () => {
      const { currentTime, duration } = await readMedia(page);
      return currentTime / duration;
    })
    .toBeCloseTo(0.8, 1);
  await expect(getCell(page, 20, 1)).toBeInViewport();
});

test("stops the music on leaving the Player", async ({ page }) => {
  await addSampleSongs(page);
  await openSong(page, "Luna de Papel");
  await waitForMedia(page);
  await getButton(page, "Play").click();
  const audio = await page.locator("audio").elementHandle();
  await expect.poll(() => audio.evaluate(({ paused }) => paused)).toBe(false);
  await getButton(page, "Back").click();
  await expect.poll(() => audio.evaluate(({ paused }) => paused)).toBe(true);
});

test("a video file loops by seeking, and no sheet covers it", async ({
  page,
}) => {
  await page.goto("/");
  await importSong(page, createSongFile("Turn combo.webm"));
  await waitForMedia(page);
  await jumpToBar(page, 2);
  await getButton(page, "Set loop start A").click();
  await jumpToBar(page, 3);
  await getButton(page, "Set loop end B").click();
  await getButton(page, "Play").click();
  await expect(page.getByText(/^Bar 2 · pass [2-9]$/)).toBeVisible();

  await getButton(page, "Practice").click();
  const video = await page.locator("video").boundingBox();
  const sheet = await page.getByRole("dialog").boundingBox();
  expect(sheet.y).toBeGreaterThanOrEqual(video.y + video.height);
  await expect(
    page.getByRole("switch", { name: "Count click" }),
  ).toBeDisabled();
  await expect(page.getByText(/can’t be mixed into a video/)).toBeAttached();
});
