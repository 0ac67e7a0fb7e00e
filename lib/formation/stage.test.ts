import { constrainPoint, offsetPoint, snapPoint } from "./stage";
import {
  convertToStagePoint,
  convertToViewPoint,
  findDotIndexAt,
  getStageGeometry,
} from "./stage-geometry";

const SIZE = { width: 366, height: 330 };

test("keeps a point on the stage", () => {
  expect(constrainPoint({ x: -0.4, y: 1.7 })).toEqual({ x: 0, y: 1 });
});

test("snaps to half a floor cell", () => {
  expect(snapPoint({ x: 0.26, y: 0.43 })).toEqual({ x: 0.25, y: 0.45 });
});

test("stops a nudge at the edge", () => {
  expect(offsetPoint({ x: 0.99, y: 0.5 }, { x: 1, y: -1 })).toEqual({
    x: 1,
    y: 0.45,
  });
});

test.each([SIZE, { width: 336, height: 170 }, { width: 296, height: 420 }])(
  "fits the floor and its edge dots into a view of %o",
  (size) => {
    const { origin, scale, dotDiameter } = getStageGeometry(size, 2, false);
    expect(scale.x / scale.y).toBeCloseTo(1.2);
    expect(Math.min(origin.x, origin.y)).toBeGreaterThanOrEqual(
      dotDiameter / 2,
    );
  },
);

test("turns the stage by 180 degrees for the dancers' side", () => {
  const rotated = convertToViewPoint(getStageGeometry(SIZE, 4, true), {
    x: 0.25,
    y: 1,
  });
  const point = convertToStagePoint(getStageGeometry(SIZE, 4, false), rotated);
  expect(point).toEqual({ x: expect.closeTo(0.75), y: expect.closeTo(0) });
});

test("gives a touch to the nearest of two crowded dots", () => {
  const dots = [
    { x: 100, y: 100 },
    { x: 112, y: 100 },
  ];
  expect(findDotIndexAt(dots, { x: 104, y: 110 })).toBe(0);
});

test("gives a touch on the empty floor to no dot", () => {
  expect(findDotIndexAt([{ x: 100, y: 100 }], { x: 140, y: 100 })).toBe(-1);
});
