import {
  convertToPoints,
  createFormationFromShapes,
} from "@/test-support/create-formation";

import { createFormation } from "./dancer-edits";
import { getDefaultPoints } from "./presets";
import {
  createTrack,
  getFractionalIndex,
  sampleTrack,
  sampleTrackOrigins,
} from "./track";

const FIRST_SHAPE = [
  [0, 0],
  [1, 0.5],
];
const SECOND_SHAPE = [
  [1, 0.5],
  [0.5, 1],
];
const LAST_SHAPE = [
  [0, 1],
  [0.5, 0],
];
const track = createTrack(
  createFormationFromShapes({
    4: FIRST_SHAPE,
    12: SECOND_SHAPE,
    14: LAST_SHAPE,
  }),
);

test.each([
  ["before the first keyframe", 0, FIRST_SHAPE],
  ["on a keyframe", 12, SECOND_SHAPE],
  [
    "halfway through a move",
    8,
    [
      [0.5, 0.25],
      [0.75, 0.75],
    ],
  ],
  [
    "between two beats",
    12.5,
    [
      [0.75, 0.625],
      [0.5, 0.75],
    ],
  ],
  ["after the last keyframe", 500, LAST_SHAPE],
])("samples the points %s", (_, beatPosition, expectedShape) => {
  expect(sampleTrack(track, beatPosition)).toEqual(
    convertToPoints(expectedShape),
  );
});

test("samples the default points without a keyframe", () => {
  expect(sampleTrack(createTrack(createFormation(5)), 7)).toEqual(
    getDefaultPoints(5),
  );
});

test("measures progress in beats, however uneven their times are", () => {
  const beatTimesMs = [1000, 1200, 2200];
  const beatPositions = [0, 1100, 1450, 9000].map((timeMs) =>
    getFractionalIndex(beatTimesMs, timeMs),
  );
  expect(beatPositions).toEqual([0, 0.5, 1.25, 2]);
});

test("keeps a move's origin up to and including its last beat", () => {
  expect(sampleTrackOrigins(track, 12)).toEqual(convertToPoints(FIRST_SHAPE));
  expect(sampleTrackOrigins(track, 12.1)).toEqual(
    convertToPoints(SECOND_SHAPE),
  );
});

test("has no origin on the first keyframe", () => {
  expect(sampleTrackOrigins(track, 4)).toEqual([]);
});
