import type { Bar } from "@/lib/playback/bars";

export const ROW_HEIGHT = 44;
export const LABEL_HEIGHT = 26;
/** The column of bar numbers, which reaches the screen's edge. */
export const GUTTER_WIDTH = 33;
export const GRID_RIGHT_MARGIN = 10.5;
/** Leaves room for the cursor's ring and the loop's flags on the first and last rows. */
export const GRID_PADDING = 6;
/** How much of the viewport's spare height may show rows that have been played. */
const EARLIER_ROWS_FRACTION = 0.45;
/** Shows the cursor's ring on the top row, and nothing of the row before. */
const SCROLL_MARGIN = 2;

/** Returns the y of each bar's top, including its phrase label, and then of the last bar's bottom. */
export function getBarOffsets(bars: Bar[]): number[] {
  const offsets = [GRID_PADDING];
  for (const { isPhraseStart } of bars) {
    const height = ROW_HEIGHT + (isPhraseStart ? LABEL_HEIGHT : 0);
    offsets.push(offsets[offsets.length - 1] + height);
  }
  return offsets;
}

export type RowSpan = { top: number; bottom: number };

/** Returns the extent of the cells from the bar of `firstIndex` to the bar of `lastIndex`. */
export function getRowSpan(
  bars: Bar[],
  offsets: number[],
  firstIndex: number,
  lastIndex: number,
): RowSpan {
  const getBottom = (beatIndex: number) =>
    offsets[bars.findIndex((bar) => beatIndex < bar.endIndex) + 1];
  return {
    top: getBottom(firstIndex) - ROW_HEIGHT,
    bottom: getBottom(lastIndex),
  };
}

/**
 * Returns a scroll offset, at the top of a bar, that shows the cursor's row with a little of what
 * came before it. A loop that fits is shown whole, so that the grid stays still through its passes.
 */
export function getFollowOffset(
  offsets: number[],
  cursorRow: RowSpan,
  loopRows: RowSpan | null,
  viewportHeight: number,
): number {
  const usableHeight = viewportHeight - GRID_PADDING;
  const isLoopShown =
    loopRows !== null &&
    cursorRow.top >= loopRows.top &&
    cursorRow.bottom <= loopRows.bottom &&
    loopRows.bottom - loopRows.top <= usableHeight;
  const { top, bottom } = isLoopShown ? loopRows : cursorRow;
  const spareHeight = Math.max(0, usableHeight - (bottom - top));
  const minOffset = top - spareHeight * EARLIER_ROWS_FRACTION;
  const barTop = offsets.find((offset) => offset >= minOffset) ?? top;
  return Math.min(barTop, top) - SCROLL_MARGIN;
}
