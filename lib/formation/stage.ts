/** A location in stage coordinates (0 to 1 on both axes), or in points on the screen. */
export type Point = { x: number; y: number };

/** The floor is marked out in square cells. */
export const STAGE_COLUMN_COUNT = 12;
export const STAGE_ROW_COUNT = 10;
/** The same on every screen, so that a rueda is a circle on every phone. */
export const STAGE_ASPECT_RATIO = STAGE_COLUMN_COUNT / STAGE_ROW_COUNT;

/** Snapping and nudging move by half a cell. */
const X_STEP_COUNT = 2 * STAGE_COLUMN_COUNT;
const Y_STEP_COUNT = 2 * STAGE_ROW_COUNT;
/** Three decimals are finer than a point on any phone, and keep a note file small. */
const COORDINATE_STEP_COUNT = 1000;

function roundCoordinate(value: number, stepCount: number): number {
  "worklet";
  return Math.round(Math.min(1, Math.max(0, value)) * stepCount) / stepCount;
}

/** Returns the nearest point that is on the stage, at the precision that is saved. */
export function constrainPoint({ x, y }: Point): Point {
  "worklet";
  return {
    x: roundCoordinate(x, COORDINATE_STEP_COUNT),
    y: roundCoordinate(y, COORDINATE_STEP_COUNT),
  };
}

export function snapPoint({ x, y }: Point): Point {
  "worklet";
  return constrainPoint({
    x: roundCoordinate(x, X_STEP_COUNT),
    y: roundCoordinate(y, Y_STEP_COUNT),
  });
}

/** Moves `point` by `steps.x` and `steps.y` snapping steps. */
export function offsetPoint(point: Point, steps: Point): Point {
  return constrainPoint({
    x: point.x + steps.x / X_STEP_COUNT,
    y: point.y + steps.y / Y_STEP_COUNT,
  });
}

/** Returns the point as it appears from the opposite side of the stage. */
export function rotatePoint({ x, y }: Point): Point {
  return { x: 1 - x, y: 1 - y };
}

/** The unit of distance is the stage's depth. */
export function getSquaredDistance(a: Point, b: Point): number {
  return ((a.x - b.x) * STAGE_ASPECT_RATIO) ** 2 + (a.y - b.y) ** 2;
}

export function isSamePoint(a: Point, b: Point): boolean {
  return a.x === b.x && a.y === b.y;
}

/** Whether every dancer stands at the same point in both lists. */
export function isSameShape(a: readonly Point[], b: readonly Point[]): boolean {
  return a.every((point, index) => isSamePoint(point, b[index]));
}
