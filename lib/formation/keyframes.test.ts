import { createFormationFromShapes } from "@/test-support/create-formation";

import { findFreeBeatIndex, findNextShape } from "./keyframes";

const BACK_SHAPE = [
  [0, 0],
  [1, 0],
];
const FRONT_SHAPE = [
  [0, 1],
  [1, 1],
];
const formation = createFormationFromShapes({
  0: BACK_SHAPE,
  8: BACK_SHAPE,
  16: FRONT_SHAPE,
  40: BACK_SHAPE,
});

test("skips occupied bars to find a free beat", () => {
  expect(findFreeBeatIndex(formation, 8, 64)).toBe(24);
});

test("finds no free beat past the song's end", () => {
  expect(findFreeBeatIndex(formation, 40, 44)).toBeNull();
});

test("counts down to the next shape across a hold", () => {
  expect(findNextShape(formation, 3, null)).toEqual({
    keyframe: formation.keyframes[2],
    remainingBeatCount: 13,
  });
});

test("counts down to a loop's first shape across its wrap", () => {
  expect(
    findNextShape(formation, 20, { countInIndex: 4, endIndex: 24 }),
  ).toEqual({
    keyframe: formation.keyframes[1],
    remainingBeatCount: 8,
  });
});

test("has no next shape from the last keyframe on", () => {
  expect(findNextShape(formation, 40, null)).toBeNull();
});
