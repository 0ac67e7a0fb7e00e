import { createGrid } from "@/test-support/create-grid";

import {
  getBarNumber,
  getBarStartIndex,
  getBeatIndexAt,
  getCount,
  getNearestBeatIndex,
  getPhraseBeatCounts,
} from "./counting";

test("counts 1 to 8 and starts again", () => {
  const grid = createGrid();
  const counts = [0, 1, 7, 8].map((beatIndex) => getCount(grid, beatIndex));
  expect(counts).toEqual([1, 2, 8, 1]);
});

test("restarts the count at a phrase start that follows a short bar", () => {
  expect(getCount(createGrid({ phraseStarts: [0, 36] }), 36)).toBe(1);
});

test("counts the pickup backwards from the first phrase start", () => {
  expect(getCount(createGrid({ phraseStarts: [3] }), 0)).toBe(6);
});

test("starts a partial pickup bar at beat 0", () => {
  expect(getBarStartIndex(createGrid({ phraseStarts: [3] }), 2)).toBe(0);
});

test("numbers pickup rows and short rows as bars", () => {
  const grid = createGrid({ phraseStarts: [11, 47] });
  const barNumbers = [0, 3, 11, 46, 47].map((beatIndex) =>
    getBarNumber(grid, beatIndex),
  );
  expect(barNumbers).toEqual([1, 2, 3, 7, 8]);
});

test("has no beat before the first beat time", () => {
  expect(getBeatIndexAt(createGrid(), -1)).toBe(-1);
});

test("keeps a beat until the next one begins", () => {
  expect(getBeatIndexAt(createGrid(), 999)).toBe(1);
});

test.each([
  [-100, 0],
  [740, 1],
  [760, 2],
  [999_999, 127],
])("finds the beat nearest to %i ms", (timeMs, expected) => {
  expect(getNearestBeatIndex(createGrid(), timeMs)).toBe(expected);
});

test("runs the last phrase to the last beat", () => {
  const grid = createGrid({ phraseStarts: [4, 40] });
  expect(getPhraseBeatCounts(grid)).toEqual([36, 88]);
});
