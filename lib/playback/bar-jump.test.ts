import { createGrid } from "@/test-support/create-grid";

import { findNextBarStart, findPreviousBarStart } from "./bar-jump";

const GRID = createGrid({ beatCount: 30, phraseStarts: [3, 15] });

test.each([
  ["before the first beat", -1, 3],
  ["on a 1", 3, 11],
  ["in a short bar", 12, 15],
  ["in the last bar", 25, null],
])("the next 1 from a position %s", (_name, beatIndex, expected) => {
  expect(findNextBarStart(GRID, beatIndex)).toBe(expected);
});

test.each([
  ["inside a bar", 18, false, 15],
  ["on a 1", 15, false, 11],
  ["on a 2 while paused", 16, false, 15],
  ["on a 2 while playing", 16, true, 11],
  ["on the first 1", 3, false, null],
])(
  "the previous 1 from a position %s",
  (_name, beatIndex, isPlaying, expected) => {
    expect(findPreviousBarStart(GRID, beatIndex, isPlaying)).toBe(expected);
  },
);
