import { getNearestBeatIndex } from "./counting";
import type { Grid } from "./grid";
import type { Memo } from "./memo";

/**
 * A moment midway between two beats takes the later one. Without this bias, timing jitter would
 * scatter memos to both sides after a half-beat shift or a halved tempo.
 */
export const TIE_BIAS_MS = 10;

type BeatItem = { beatIndex: number };

type BeatLayout = {
  grid: Grid | null;
  memos: Memo[];
  formation: { keyframes: BeatItem[] } | null;
};

/** The new grid has fewer beats than the song has memos or keyframes. */
export class GridCapacityError extends Error {
  constructor(itemCount: number, beatCount: number) {
    super(`itemCount ${itemCount} exceeds beatCount ${beatCount}`);
  }
}

/** Moves each of the sorted `items` to its nearest beat of `target`, or the next free one. */
function moveToNearestBeats<Item extends BeatItem>(
  items: Item[],
  source: Grid,
  target: Grid,
): Item[] {
  const beatCount = target.beatTimesMs.length;
  if (items.length > beatCount) {
    throw new GridCapacityError(items.length, beatCount);
  }
  let firstFreeIndex = 0;
  const movedItems = items.map((item, itemIndex) => {
    const timeMs = source.beatTimesMs[item.beatIndex] + TIE_BIAS_MS;
    // The upper bound leaves one beat for each of the remaining items.
    const beatIndex = Math.min(
      Math.max(getNearestBeatIndex(target, timeMs), firstFreeIndex),
      beatCount - (items.length - itemIndex),
    );
    firstFreeIndex = beatIndex + 1;
    return beatIndex === item.beatIndex ? item : { ...item, beatIndex };
  });
  // An unchanged list keeps its identity, so that it is not saved again.
  return movedItems.every((item, index) => item === items[index])
    ? items
    : movedItems;
}

/**
 * Returns the layout on `grid`, with memos and keyframes at their moments in the music.
 * Throws `GridCapacityError` instead of dropping any.
 */
export function replaceGrid<Layout extends BeatLayout>(
  layout: Layout,
  grid: Grid,
): Layout {
  const { grid: source, formation } = layout;
  if (source === grid) return layout;
  if (!source || source.beatTimesMs === grid.beatTimesMs) {
    return { ...layout, grid };
  }
  const memos = moveToNearestBeats(layout.memos, source, grid);
  if (!formation) return { ...layout, grid, memos };
  const keyframes = moveToNearestBeats(formation.keyframes, source, grid);
  return {
    ...layout,
    grid,
    memos,
    formation:
      keyframes === formation.keyframes
        ? formation
        : { ...formation, keyframes },
  };
}
