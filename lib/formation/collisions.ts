import { STAGE_ASPECT_RATIO, type Point } from "./stage";

/** In stage depths: about half a metre on a stage that is 8 metres deep. */
const COLLISION_DISTANCE = 0.06;
/**
 * A pair collides only if its distance falls below this fraction of its distance at both ends of
 * the move. Partners keep theirs, and lose less than this by turning up to 120° on the way.
 */
const APPROACH_RATIO = 0.5;

export type Collision = { dancerIndices: [number, number]; point: Point };

/** Returns the fraction of the move at which dancers `a` and `b` collide, or null. */
function findCollisionFraction(
  from: readonly Point[],
  to: readonly Point[],
  a: number,
  b: number,
): number | null {
  // The offset from b to a changes linearly, so its length has one minimum.
  const startX = (from[a].x - from[b].x) * STAGE_ASPECT_RATIO;
  const startY = from[a].y - from[b].y;
  const endX = (to[a].x - to[b].x) * STAGE_ASPECT_RATIO;
  const endY = to[a].y - to[b].y;
  // An offset that turns by 90° or less keeps at least 0.71 of its shorter length.
  if (startX * endX + startY * endY >= 0) return null;

  const changeX = endX - startX;
  const changeY = endY - startY;
  const fraction =
    -(startX * changeX + startY * changeY) /
    (changeX * changeX + changeY * changeY);
  const minDistance = Math.hypot(
    startX + changeX * fraction,
    startY + changeY * fraction,
  );
  if (minDistance >= COLLISION_DISTANCE) return null;
  const endDistance = Math.min(
    Math.hypot(startX, startY),
    Math.hypot(endX, endY),
  );
  return minDistance < APPROACH_RATIO * endDistance ? fraction : null;
}

/** Lists the pairs who reach the same point at the same time, between two consecutive keyframes. */
export function findCollisions(
  from: readonly Point[],
  to: readonly Point[],
): Collision[] {
  const collisions: Collision[] = [];
  for (let a = 0; a < from.length; a++) {
    for (let b = a + 1; b < from.length; b++) {
      const fraction = findCollisionFraction(from, to, a, b);
      if (fraction === null) continue;
      const point = {
        x: from[a].x + (to[a].x - from[a].x) * fraction,
        y: from[a].y + (to[a].y - from[a].y) * fraction,
      };
      collisions.push({ dancerIndices: [a, b], point });
    }
  }
  return collisions;
}
