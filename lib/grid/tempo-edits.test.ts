import { createGrid } from "@/test-support/create-grid";

import { parseBpm } from "./bpm";
import { copyPhraseNames } from "./phrases";
import {
  applyTappedTempo,
  doubleTempo,
  fitToTrackedBeats,
  halveTempo,
  setBpm,
  shiftBeatTimes,
  shiftByHalfBeat,
} from "./tempo-edits";

const DURATION_MS = 64_000;
const unevenGrid = createGrid({
  beatTimesMs: [0, 500, 1040, 1600, 2200],
  phraseStarts: [0],
});

test("setBpm spaces beats evenly on both sides of firstBeatMs", () => {
  const edited = setBpm(createGrid({ phraseStarts: [3] }), 100, 3000);
  expect(edited.beatTimesMs).toEqual([300, 900, 1500, 2100, 2700]);
});

test("setBpm moves each phrase start to the nearest multiple of 4 beats", () => {
  const edited = setBpm(createGrid(), 132, DURATION_MS);
  expect(edited.phraseStarts).toEqual([0, 36, 72, 104]);
});

test("applyTappedTempo puts phrase starts on multiples of 8 from the first tap", () => {
  const options = { bpm: 120, firstBeatMs: 5000, durationMs: DURATION_MS };
  const edited = applyTappedTempo(
    createGrid({ phraseStarts: [0, 36] }),
    options,
  );
  expect(edited).toMatchObject({ firstBeatMs: 5000, phraseStarts: [2, 34] });
});

test("applyTappedTempo creates 32-beat phrases when there is no grid", () => {
  const options = { bpm: 120, firstBeatMs: 20_000.4, durationMs: DURATION_MS };
  expect(applyTappedTempo(null, options)).toMatchObject({
    firstBeatMs: 20_000,
    phraseStarts: [8, 40, 72, 104],
    source: "manual",
  });
});

test("halveTempo keeps every second beat of an uneven grid", () => {
  expect(halveTempo(unevenGrid)).toMatchObject({
    bpm: 60,
    beatTimesMs: [0, 1040, 2200],
  });
});

test("doubleTempo adds the midpoints of an uneven grid", () => {
  expect(doubleTempo(unevenGrid).beatTimesMs).toEqual([
    0, 250, 500, 770, 1040, 1320, 1600, 1900, 2200,
  ]);
});

test("doubleTempo does not exceed 240 BPM", () => {
  const grid = createGrid({ bpm: 121 });
  expect(doubleTempo(grid)).toBe(grid);
});

test("shiftByHalfBeat moves each beat to the following off-beat", () => {
  expect(shiftByHalfBeat(unevenGrid, DURATION_MS).beatTimesMs).toEqual([
    250, 770, 1320, 1900, 2500,
  ]);
});

test("shiftBeatTimes keeps the counts when it drops a beat before the song", () => {
  expect(shiftBeatTimes(createGrid(), -20, DURATION_MS)).toMatchObject({
    firstBeatMs: 3980,
    phraseStarts: [7, 31, 63, 95],
  });
});

test("fitToTrackedBeats takes the tracked beats and keeps the user's phrases", () => {
  const grid = createGrid({ phraseStarts: [3, 39], phraseNames: ["A", "B"] });
  const tracked = createGrid({ bpm: 121 });
  expect(fitToTrackedBeats(grid, tracked)).toMatchObject({
    beatTimesMs: tracked.beatTimesMs,
    phraseStarts: [3, 39],
    phraseNames: ["A", "B"],
  });
});

test("copyPhraseNames gives each name to the nearest unnamed phrase", () => {
  const source = createGrid({
    phraseStarts: [0, 28, 40],
    phraseNames: [null, "Break", "Mambo"],
  });
  expect(copyPhraseNames(source, createGrid()).phraseNames).toEqual([
    null,
    "Break",
    "Mambo",
    null,
  ]);
});

test.each([
  ["128,5", 128.5],
  [" 128.5 ", 128.5],
  ["１２８．５", 128.5],
  ["128 BPM", 128],
  ["128,", 128],
  ["40", 40],
  ["240", 240],
  ["39.9", null],
  ["240,1", null],
  ["", null],
  ["1e2", null],
  ["12,8,5", null],
])("parseBpm(%p) returns %p", (text, expected) => {
  expect(parseBpm(text)).toBe(expected);
});
