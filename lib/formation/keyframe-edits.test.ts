import {
  convertToPoints,
  createFormationFromShapes,
} from "@/test-support/create-formation";

import {
  addKeyframe,
  deleteKeyframe,
  holdShapeUntil,
  mirrorKeyframe,
  moveDancer,
  transferKeyframe,
} from "./keyframe-edits";
import { getPointsAt } from "./keyframes";

const BACK_SHAPE = [
  [0.25, 0],
  [1, 0],
];
const FRONT_SHAPE = [
  [0.25, 1],
  [1, 1],
];
const formation = createFormationFromShapes({ 0: BACK_SHAPE, 8: FRONT_SHAPE });

function expectShapes(edited, shapesByBeatIndex) {
  expect(edited).toEqual(createFormationFromShapes(shapesByBeatIndex));
}

test("moving a dancer between keyframes creates one and leaves the others in mid-move", () => {
  expectShapes(moveDancer(formation, 2, 0, { x: 0.5, y: 0.9 }), {
    0: BACK_SHAPE,
    2: [
      [0.5, 0.9],
      [1, 0.25],
    ],
    8: FRONT_SHAPE,
  });
});

test("moving a dancer on a keyframe updates it", () => {
  expectShapes(moveDancer(formation, 8, 1, { x: 0.5, y: 0.5 }), {
    0: BACK_SHAPE,
    8: [
      [0.25, 1],
      [0.5, 0.5],
    ],
  });
});

test("dropping a dancer on the same point returns the same formation", () => {
  expect(moveDancer(formation, 8, 1, { x: 1, y: 1 })).toBe(formation);
});

test("adding a keyframe does not change the motion", () => {
  expect(getPointsAt(addKeyframe(formation, 4), 6)).toEqual(
    getPointsAt(formation, 6),
  );
});

test("a hold keeps the shape, and then moves in the remaining beats", () => {
  const held = holdShapeUntil(formation, 6);
  expect(getPointsAt(held, 5)).toEqual(convertToPoints(BACK_SHAPE));
  expect(getPointsAt(held, 7)).toEqual(
    convertToPoints([
      [0.25, 0.5],
      [1, 0.5],
    ]),
  );
});

test("mirroring swaps left and right in one keyframe", () => {
  expectShapes(mirrorKeyframe(formation, 8), {
    0: BACK_SHAPE,
    8: [
      [0.75, 1],
      [0, 1],
    ],
  });
});

test("deleting removes one keyframe", () => {
  expectShapes(deleteKeyframe(formation, 0), { 8: FRONT_SHAPE });
});

describe("transferKeyframe", () => {
  const [keyframe] = formation.keyframes;

  test("moves a keyframe past its neighbour", () => {
    expectShapes(transferKeyframe(formation, 12, { type: "move", keyframe }), {
      8: FRONT_SHAPE,
      12: BACK_SHAPE,
    });
  });

  test("duplicates a keyframe", () => {
    expectShapes(
      transferKeyframe(formation, 12, { type: "duplicate", keyframe }),
      {
        0: BACK_SHAPE,
        8: FRONT_SHAPE,
        12: BACK_SHAPE,
      },
    );
  });

  test("never overwrites another keyframe", () => {
    expect(transferKeyframe(formation, 8, { type: "move", keyframe })).toBe(
      formation,
    );
  });
});
