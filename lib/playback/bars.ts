import { getCount, getPhraseEndIndex } from "@/lib/grid/counting";
import { BEATS_PER_BAR, type Grid } from "@/lib/grid/grid";

/** One row of the grid. */
export type Bar = {
  barNumber: number;
  startIndex: number;
  endIndex: number;
  /** Above 1 only in the pickup's first bar. */
  firstCount: number;
  /** -1 in the pickup. */
  phraseIndex: number;
  isPhraseStart: boolean;
  /** Whether the next phrase starts before this bar reaches count 8. */
  isCutShort: boolean;
};

export function listBars(grid: Grid): Bar[] {
  const bars: Bar[] = [];
  let startIndex = 0;
  for (
    let phraseIndex = -1;
    phraseIndex < grid.phraseStarts.length;
    phraseIndex++
  ) {
    const phraseStartIndex = startIndex;
    const phraseEndIndex = getPhraseEndIndex(grid, phraseIndex);
    while (startIndex < phraseEndIndex) {
      const firstCount = phraseIndex < 0 ? getCount(grid, startIndex) : 1;
      const fullEndIndex = startIndex + BEATS_PER_BAR - firstCount + 1;
      const endIndex = Math.min(fullEndIndex, phraseEndIndex);
      bars.push({
        barNumber: bars.length + 1,
        startIndex,
        endIndex,
        firstCount,
        phraseIndex,
        isPhraseStart: startIndex === phraseStartIndex,
        isCutShort:
          endIndex < fullEndIndex && endIndex < grid.beatTimesMs.length,
      });
      startIndex = endIndex;
    }
  }
  return bars;
}

export function isInBar(bar: Bar, beatIndex: number): boolean {
  return beatIndex >= bar.startIndex && beatIndex < bar.endIndex;
}
