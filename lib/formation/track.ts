import { findLastIndexAtMost } from "@/lib/grid/counting";

import type { Formation } from "./formation";
import { getDefaultPoints } from "./presets";
import type { Point } from "./stage";

/** A formation packed for the UI thread, which receives a typed array as one block of memory. */
export type Track = {
  dancerCount: number;
  /** One entry per keyframe, and never empty. */
  beatIndices: number[];
  /** x and y of each dancer, keyframe after keyframe. */
  coordinates: Float64Array;
};

export function createTrack({ dancers, keyframes }: Formation): Track {
  const dancerCount = dancers.length;
  const shapes =
    keyframes.length > 0
      ? keyframes
      : [{ beatIndex: 0, positions: getDefaultPoints(dancerCount) }];
  const coordinates = new Float64Array(shapes.length * dancerCount * 2);
  let offset = 0;
  for (const { positions } of shapes) {
    for (const { x, y } of positions) {
      coordinates[offset++] = x;
      coordinates[offset++] = y;
    }
  }
  const beatIndices = shapes.map(({ beatIndex }) => beatIndex);
  return { dancerCount, beatIndices, coordinates };
}

/**
 * Returns the index of `value` among the ascending `values`, with a fraction where it lies
 * between two of them. A value outside their range takes the first or the last index.
 */
export function getFractionalIndex(
  values: readonly number[],
  value: number,
): number {
  "worklet";
  const index = findLastIndexAtMost(values, value);
  if (index < 0) return 0;
  if (index === values.length - 1) return index;
  return index + (value - values[index]) / (values[index + 1] - values[index]);
}

function interpolateKeyframes(
  { dancerCount, coordinates }: Track,
  keyframePosition: number,
): Point[] {
  "worklet";
  const fraction = keyframePosition % 1;
  const points: Point[] = [];
  for (let index = 0; index < dancerCount; index++) {
    const from = (Math.floor(keyframePosition) * dancerCount + index) * 2;
    const to = (Math.ceil(keyframePosition) * dancerCount + index) * 2;
    const fromX = coordinates[from];
    const fromY = coordinates[from + 1];
    points.push({
      x: fromX + (coordinates[to] - fromX) * fraction,
      y: fromY + (coordinates[to + 1] - fromY) * fraction,
    });
  }
  return points;
}

/** Returns each dancer's point at `beatPosition`, a beat index that may have a fraction. */
export function sampleTrack(track: Track, beatPosition: number): Point[] {
  "worklet";
  const keyframePosition = getFractionalIndex(track.beatIndices, beatPosition);
  return interpolateKeyframes(track, keyframePosition);
}

/** Returns each dancer's point in the last keyframe before `beatPosition`, or none without one. */
export function sampleTrackOrigins(
  track: Track,
  beatPosition: number,
): Point[] {
  "worklet";
  const previousBeatIndex = Math.ceil(beatPosition) - 1;
  const index = findLastIndexAtMost(track.beatIndices, previousBeatIndex);
  return index < 0 ? [] : interpolateKeyframes(track, index);
}
