import { BEATS_PER_BAR } from "@/lib/grid/grid";
import type { Loop } from "@/lib/playback/loop";

import type { Formation, Keyframe } from "./formation";
import { isSameShape, type Point } from "./stage";
import { createTrack, sampleTrack } from "./track";

export function getPointsAt(formation: Formation, beatIndex: number): Point[] {
  return sampleTrack(createTrack(formation), beatIndex);
}

export function findKeyframeAt(
  { keyframes }: Formation,
  beatIndex: number,
): Keyframe | undefined {
  return keyframes.find((keyframe) => keyframe.beatIndex === beatIndex);
}

export function findKeyframeBefore(
  { keyframes }: Formation,
  beatIndex: number,
): Keyframe | undefined {
  return keyframes.findLast((keyframe) => keyframe.beatIndex < beatIndex);
}

export function findKeyframeFrom(
  { keyframes }: Formation,
  beatIndex: number,
): Keyframe | undefined {
  return keyframes.find((keyframe) => keyframe.beatIndex >= beatIndex);
}

/** Returns the first beat without a keyframe, in steps of 8 from `beatIndex`, or null. */
export function findFreeBeatIndex(
  formation: Formation,
  beatIndex: number,
  beatCount: number,
): number | null {
  for (let index = beatIndex; index < beatCount; index += BEATS_PER_BAR) {
    if (!findKeyframeAt(formation, index)) return index;
  }
  return null;
}

export type NextShape = { keyframe: Keyframe; remainingBeatCount: number };

/** Returns the next keyframe that playback reaches, apart from holds, or null after the last. */
export function findNextShape(
  { keyframes }: Formation,
  beatIndex: number,
  loop: Pick<Loop, "countInIndex" | "endIndex"> | null,
): NextShape | null {
  const isLoopAhead = loop !== null && beatIndex < loop.endIndex;
  const lastIndex = isLoopAhead ? loop.endIndex : Infinity;
  const next = keyframes.find(
    (keyframe, index) =>
      keyframe.beatIndex > beatIndex &&
      keyframe.beatIndex <= lastIndex &&
      index > 0 &&
      !isSameShape(keyframe.positions, keyframes[index - 1].positions),
  );
  if (next) {
    return { keyframe: next, remainingBeatCount: next.beatIndex - beatIndex };
  }
  if (!isLoopAhead) return null;
  const first = keyframes.find(
    (keyframe) =>
      keyframe.beatIndex >= loop.countInIndex && keyframe.beatIndex < lastIndex,
  );
  if (!first) return null;
  const remainingBeatCount =
    loop.endIndex - beatIndex + first.beatIndex - loop.countInIndex;
  return { keyframe: first, remainingBeatCount };
}
