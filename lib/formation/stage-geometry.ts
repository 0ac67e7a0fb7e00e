import { STAGE_ASPECT_RATIO, type Point } from "./stage";

export type Size = { width: number; height: number };

/** Maps stage coordinates to points in the stage's view. A rotated view has negative scales. */
export type StageGeometry = {
  origin: Point;
  scale: Point;
  dotDiameter: number;
};

/** The margin above and below the floor, in view heights. It holds a label and half a dot. */
const VERTICAL_MARGIN_RATIO = 0.115;
const HORIZONTAL_MARGIN = 24;
/** A dot's diameter in floor heights, which shrinks from this size for more than 8 dancers. */
const DOT_DIAMETER_RATIO = 0.142;
const FULL_SIZE_DANCER_COUNT = 8;
const DOT_SHRINK_EXPONENT = 0.36;
/** The smallest dot that holds a legible label. */
const MIN_DOT_DIAMETER = 22;
/** A touch this close to a dot's centre takes it, which gives every dot a target of 56 pt. */
const HIT_RADIUS = 28;

export function getStageGeometry(
  { width, height }: Size,
  dancerCount: number,
  isRotated: boolean,
): StageGeometry {
  const floorHeight = Math.min(
    height * (1 - 2 * VERTICAL_MARGIN_RATIO),
    (width - 2 * HORIZONTAL_MARGIN) / STAGE_ASPECT_RATIO,
  );
  const scaleY = isRotated ? -floorHeight : floorHeight;
  const scaleX = scaleY * STAGE_ASPECT_RATIO;
  const dotScale =
    Math.min(1, FULL_SIZE_DANCER_COUNT / dancerCount) ** DOT_SHRINK_EXPONENT;
  return {
    origin: { x: (width - scaleX) / 2, y: (height - scaleY) / 2 },
    scale: { x: scaleX, y: scaleY },
    dotDiameter: Math.max(
      MIN_DOT_DIAMETER,
      Math.round(floorHeight * DOT_DIAMETER_RATIO * dotScale),
    ),
  };
}

export function convertToViewPoint(
  { origin, scale }: StageGeometry,
  { x, y }: Point,
): Point {
  "worklet";
  return { x: origin.x + x * scale.x, y: origin.y + y * scale.y };
}

export function convertToStagePoint(
  { origin, scale }: StageGeometry,
  { x, y }: Point,
): Point {
  "worklet";
  return { x: (x - origin.x) / scale.x, y: (y - origin.y) / scale.y };
}

/** Returns the index of the dot nearest to `touch`, or -1. A tie goes to the dot drawn on top. */
export function findDotIndexAt(
  viewPoints: readonly Point[],
  touch: Point,
): number {
  "worklet";
  let nearestIndex = -1;
  let nearestDistance = HIT_RADIUS;
  for (let index = 0; index < viewPoints.length; index++) {
    const { x, y } = viewPoints[index];
    const distance = Math.hypot(x - touch.x, y - touch.y);
    if (distance > nearestDistance) continue;
    nearestIndex = index;
    nearestDistance = distance;
  }
  return nearestIndex;
}
