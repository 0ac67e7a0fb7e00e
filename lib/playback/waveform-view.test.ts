import { createGrid } from "@/test-support/create-grid";

import { getShownRange, listWaveformBars } from "./waveform-view";

const WHOLE_SONG = { startMs: 0, endMs: 64_000 };

test.each([
  [
    "around the loop",
    { startMs: 20_000, endMs: 24_000 },
    { startMs: 16_000, endMs: 28_000 },
  ],
  [
    "without leaving the song",
    { startMs: 0, endMs: 4000 },
    { startMs: 0, endMs: 12_000 },
  ],
  [
    "no further out than the song",
    { startMs: 1000, endMs: 60_000 },
    WHOLE_SONG,
  ],
])("zooms %s", (_name, loop, expected) => {
  expect(getShownRange(64_000, loop)).toEqual(expected);
});

test("gives each bar its level and its phrase", () => {
  const song = {
    peaks: [10, 30, 40, 40],
    durationMs: 64_000,
    grid: createGrid(),
  };
  expect(listWaveformBars(song, WHOLE_SONG, 2)).toMatchObject([
    { level: 0.5, phraseIndex: 1 },
    { level: 1, phraseIndex: 3 },
  ]);
});

test("draws a song without peaks flat", () => {
  const song = { peaks: [], durationMs: 64_000, grid: createGrid() };
  expect(
    listWaveformBars(song, WHOLE_SONG, 2).map(({ level }) => level),
  ).toEqual([0, 0]);
});
