import { getNearestBeatIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";

import type { TimeRange } from "./playback-memory";

/** A loop turns back this long before the song ends, because a player that ends stops itself. */
const SONG_END_MARGIN_MS = 100;

/** The beats from `startIndex` (A) up to, but not including, `endIndex` (B). */
export type BeatRange = { startIndex: number; endIndex: number };

export type Loop = BeatRange & {
  /** The first beat of each pass: A, or the start of the count-in before it. */
  countInIndex: number;
  /** The song time that each pass plays, including the count-in. */
  passRange: TimeRange;
};

export function isInRange(range: TimeRange, timeMs: number): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function isSameRange(a: TimeRange | null, b: TimeRange | null): boolean {
  return a?.startMs === b?.startMs && a?.endMs === b?.endMs;
}

/** Returns when the beat starts. The index after the last beat gives that beat's end. */
function getBoundaryTimeMs(grid: Grid, beatIndex: number): number {
  const { beatTimesMs } = grid;
  const lastIndex = beatTimesMs.length - 1;
  if (beatIndex <= lastIndex) return beatTimesMs[beatIndex];
  return 2 * beatTimesMs[lastIndex] - beatTimesMs[lastIndex - 1];
}

/** Returns the nearest beat, or the index after the last beat if that beat's end is nearer. */
export function getNearestBoundaryIndex(grid: Grid, timeMs: number): number {
  const beatCount = grid.beatTimesMs.length;
  const lastBeatMiddleMs =
    (grid.beatTimesMs[beatCount - 1] + getBoundaryTimeMs(grid, beatCount)) / 2;
  return timeMs > lastBeatMiddleMs
    ? beatCount
    : getNearestBeatIndex(grid, timeMs);
}

export function getTimeRange(grid: Grid, range: BeatRange): TimeRange {
  return {
    startMs: getBoundaryTimeMs(grid, range.startIndex),
    endMs: getBoundaryTimeMs(grid, range.endIndex),
  };
}

/**
 * Snaps a remembered loop to the grid, keeping at least one beat. The count-in is as much of
 * `countInBeatCount` as the song has before A.
 */
export function resolveLoop(
  grid: Grid,
  savedRange: TimeRange,
  options: { countInBeatCount: number; durationMs: number },
): Loop {
  const startIndex = getNearestBeatIndex(grid, savedRange.startMs);
  const endIndex = Math.max(
    startIndex + 1,
    getNearestBoundaryIndex(grid, savedRange.endMs),
  );
  const countInIndex = Math.max(0, startIndex - options.countInBeatCount);
  const { startMs, endMs } = getTimeRange(grid, {
    startIndex: countInIndex,
    endIndex,
  });
  const lastPlayableMs = options.durationMs - SONG_END_MARGIN_MS;
  const maxEndMs = lastPlayableMs > startMs ? lastPlayableMs : endMs;
  return {
    startIndex,
    endIndex,
    countInIndex,
    passRange: { startMs, endMs: Math.min(endMs, maxEndMs) },
  };
}
