import { getBarStartIndex, getCount } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";

/** While the music runs, the first counts of a bar pass before a second press can land. */
const REPEATED_PRESS_BEAT_COUNT = 2;

/** Returns the next count of 1, or null in the last bar. */
export function findNextBarStart(grid: Grid, beatIndex: number): number | null {
  for (let index = beatIndex + 1; index < grid.beatTimesMs.length; index++) {
    if (getCount(grid, index) === 1) return index;
  }
  return null;
}

/**
 * Returns the 1 of the current bar, or of the bar before if the current one has only just
 * started. Returns null if the song has no 1 that early.
 */
export function findPreviousBarStart(
  grid: Grid,
  beatIndex: number,
  isPlaying: boolean,
): number | null {
  const skippedBeatCount = isPlaying ? REPEATED_PRESS_BEAT_COUNT : 1;
  if (beatIndex < skippedBeatCount) return null;
  const barStartIndex = getBarStartIndex(grid, beatIndex - skippedBeatCount);
  return getCount(grid, barStartIndex) === 1 ? barStartIndex : null;
}
