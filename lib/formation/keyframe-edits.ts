// An edit that changes nothing returns the formation itself, and so adds no undo step.
import type { Formation, Keyframe } from "./formation";
import { findKeyframeAt, findKeyframeBefore, getPointsAt } from "./keyframes";
import { assignPresetPoints, type PresetId } from "./presets";
import { constrainPoint, isSameShape, type Point } from "./stage";

export type TransferType = "move" | "duplicate";

export function deleteKeyframe(
  formation: Formation,
  beatIndex: number,
): Formation {
  const keyframe = findKeyframeAt(formation, beatIndex);
  if (!keyframe) return formation;
  const keyframes = formation.keyframes.filter((other) => other !== keyframe);
  return { ...formation, keyframes };
}

/** Creates or updates the keyframe at `beatIndex`. `points` has one entry per dancer. */
function setKeyframe(
  formation: Formation,
  beatIndex: number,
  points: readonly Point[],
): Formation {
  const positions = formation.dancers.map(({ id }, index) => ({
    dancerId: id,
    ...constrainPoint(points[index]),
  }));
  const existing = findKeyframeAt(formation, beatIndex);
  if (existing && isSameShape(existing.positions, positions)) return formation;
  const keyframes = [
    ...formation.keyframes.filter((other) => other.beatIndex < beatIndex),
    { beatIndex, positions },
    ...formation.keyframes.filter((other) => other.beatIndex > beatIndex),
  ];
  return { ...formation, keyframes };
}

/** Adds a keyframe where the dancers already are at `beatIndex`. */
export function addKeyframe(
  formation: Formation,
  beatIndex: number,
): Formation {
  return setKeyframe(formation, beatIndex, getPointsAt(formation, beatIndex));
}

/** The other dancers stay where they are at `beatIndex`. */
export function moveDancer(
  formation: Formation,
  beatIndex: number,
  dancerIndex: number,
  point: Point,
): Formation {
  const points = getPointsAt(formation, beatIndex);
  points[dancerIndex] = point;
  return setKeyframe(formation, beatIndex, points);
}

export function applyPreset(
  formation: Formation,
  beatIndex: number,
  presetId: PresetId,
): Formation {
  const points = getPointsAt(formation, beatIndex);
  return setKeyframe(
    formation,
    beatIndex,
    assignPresetPoints(presetId, points),
  );
}

/** Repeats the previous keyframe, so that the move to the next one starts at `beatIndex`. */
export function holdShapeUntil(
  formation: Formation,
  beatIndex: number,
): Formation {
  const previous = findKeyframeBefore(formation, beatIndex);
  if (!previous) return formation;
  return setKeyframe(formation, beatIndex, previous.positions);
}

/** Swaps left and right. */
export function mirrorKeyframe(
  formation: Formation,
  beatIndex: number,
): Formation {
  const points = getPointsAt(formation, beatIndex);
  const mirrored = points.map(({ x, y }) => ({ x: 1 - x, y }));
  return setKeyframe(formation, beatIndex, mirrored);
}

/** Moves or duplicates `keyframe` to `beatIndex`, unless that beat has a keyframe. */
export function transferKeyframe(
  formation: Formation,
  beatIndex: number,
  { type, keyframe }: { type: TransferType; keyframe: Keyframe },
): Formation {
  if (findKeyframeAt(formation, beatIndex)) return formation;
  const duplicated = setKeyframe(formation, beatIndex, keyframe.positions);
  return type === "move"
    ? deleteKeyframe(duplicated, keyframe.beatIndex)
    : duplicated;
}
