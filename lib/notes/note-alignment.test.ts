import { swapOneAndFive } from "@/lib/grid/count-edits";
import { doubleTempo } from "@/lib/grid/tempo-edits";
import { createGrid } from "@/test-support/create-grid";
import {
  createTestFormation,
  createTestNote,
} from "@/test-support/create-note";
import { createSong } from "@/test-support/create-song";

import { fitNoteToSong } from "./note-alignment";

const DURATION_MS = 66_000;

function shiftGrid(grid, getOffsetMs) {
  const beatTimesMs = grid.beatTimesMs.map((ms, i) => ms + getOffsetMs(i));
  return { ...grid, beatTimesMs, firstBeatMs: beatTimesMs[0] };
}

const evenGrid = shiftGrid(createGrid(), () => 1000);
const driftingGrid = shiftGrid(evenGrid, (index) =>
  Math.round(index ** 2 / 20 + 40 * Math.sin(index / 2)),
);

function fitToCopy(grid, copyGrid, durationMs, overrides) {
  const note = createTestNote({ grid, durationMs: DURATION_MS, ...overrides });
  const song = createSong({ fingerprint: "other", durationMs });
  return fitNoteToSong(note, song, copyGrid);
}

test("leaves a note for the same file unchanged", () => {
  const note = createTestNote();
  const { layout } = fitNoteToSong(note, createSong(), driftingGrid);
  expect(layout.grid).toBe(note.grid);
});

test.each([
  ["encoder delay", 26, 50],
  ["a longer start", 3210, 3210],
  ["a longer end", 0, 7000],
  ["silence at both ends", 2130, 9000],
  ["a trimmed start", -800, -800],
])("finds the offset of a copy with %s", (_name, offsetMs, extraMs) => {
  const copyGrid = shiftGrid(evenGrid, () => offsetMs);
  const fitted = fitToCopy(evenGrid, copyGrid, DURATION_MS + extraMs);
  expect(fitted.shift).toEqual({ offsetMs, isConfident: true });
});

test("keeps the sender's correction of the count", () => {
  const copyGrid = shiftGrid(evenGrid, () => 3210);
  const corrected = swapOneAndFive(evenGrid);
  const { layout } = fitToCopy(corrected, copyGrid, DURATION_MS + 3210);
  expect(layout.grid).toMatchObject({
    beatTimesMs: copyGrid.beatTimesMs,
    phraseStarts: corrected.phraseStarts,
  });
});

test("finds the offset from tempo drift when lengths and phrases mislead", () => {
  const shifted = shiftGrid(driftingGrid, (index) => 12_345 + (index % 3) - 1);
  const copyGrid = { ...shifted, beatTimesMs: shifted.beatTimesMs.slice(5) };
  const { shift } = fitToCopy(driftingGrid, copyGrid, 99_000);
  expect(Math.abs(shift.offsetMs - 12_345)).toBeLessThanOrEqual(1);
  expect(shift.isConfident).toBe(true);
});

test.each([
  ["that no length predicts", 3250],
  ["that puts its beats on the note's by chance", 3000],
])(
  "is not confident about a constant-tempo copy with both ends cut, by an offset %s",
  (_name, cutMs) => {
    const beatTimesMs = evenGrid.beatTimesMs
      .slice(6, 110)
      .map((ms) => ms - cutMs);
    const copyGrid = { ...evenGrid, beatTimesMs, phraseStarts: [26, 58, 90] };
    expect(fitToCopy(evenGrid, copyGrid, 53_000).shift.isConfident).toBe(false);
  },
);

test("aligns a note that counts at double tempo", () => {
  const copyGrid = shiftGrid(evenGrid, () => 1700);
  const fitted = fitToCopy(doubleTempo(evenGrid), copyGrid, DURATION_MS + 1700);
  expect(fitted.shift.offsetMs).toBe(1700);
});

test("memos and keyframes follow their beats when the copy starts later in the music", () => {
  const copyGrid = createGrid({ beatCount: 124, phraseStarts: [28, 60, 92] });
  const { layout } = fitToCopy(evenGrid, copyGrid, DURATION_MS - 3000, {
    formation: createTestFormation([8, 16]),
  });
  expect(layout).toMatchObject({
    memos: [{ beatIndex: 36 }],
    formation: createTestFormation([4, 12]),
  });
});

test("does not shift a note onto a song with another tempo", () => {
  const fitted = fitToCopy(evenGrid, createGrid({ bpm: 137 }), DURATION_MS);
  expect(fitted.shift).toBeNull();
  expect(fitted.layout.grid.beatTimesMs).toEqual(evenGrid.beatTimesMs);
});

test("refuses a song that has fewer beats than the note has memos", () => {
  const memos = [...Array(100).keys()].map((beatIndex) => ({
    beatIndex,
    text: "Step",
  }));
  expect(fitToCopy(evenGrid, null, 20_000, { memos })).toBeNull();
});
