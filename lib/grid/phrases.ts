import { getBarStartIndex, getCount, getNearestBeatIndex } from "./counting";
import { BEATS_PER_BAR, type Grid } from "./grid";

/** While an edit is in progress, `startIndex` may lie outside the grid. */
export type Phrase = { startIndex: number; name: string | null };

export function getPhrases(grid: Grid): Phrase[] {
  return grid.phraseStarts.map((startIndex, phraseIndex) => ({
    startIndex,
    name: grid.phraseNames[phraseIndex],
  }));
}

export function shiftPhrases(phrases: Phrase[], beatOffset: number): Phrase[] {
  return phrases.map(({ startIndex, name }) => ({
    startIndex: startIndex + beatOffset,
    name,
  }));
}

/** Moves an index that is outside the grid inward by whole bars. */
function moveIndexInward(beatIndex: number, beatCount: number): number {
  const lastIndex = beatCount - 1;
  const overflow = Math.min(beatIndex, 0) + Math.max(beatIndex - lastIndex, 0);
  const barCount = Math.ceil(Math.abs(overflow) / BEATS_PER_BAR);
  const movedIndex = beatIndex - Math.sign(overflow) * barCount * BEATS_PER_BAR;
  // A grid shorter than one bar may have no beat with the same count.
  return Math.min(Math.max(movedIndex, 0), lastIndex);
}

/**
 * Returns the grid with `phrases`. A start outside the grid moves inward by whole bars. Of two
 * starts that meet, one remains: the one that was inside the grid, with the first name of the two.
 */
export function setPhrases(grid: Grid, phrases: Phrase[]): Grid {
  const phraseStarts: number[] = [];
  const phraseNames: (string | null)[] = [];
  phrases.forEach(({ startIndex, name }, phraseIndex) => {
    const movedIndex = moveIndexInward(startIndex, grid.beatTimesMs.length);
    const nextStartIndex = phrases[phraseIndex + 1]?.startIndex ?? Infinity;
    if (startIndex < 0 && movedIndex >= nextStartIndex) return;
    const lastIndex = phraseStarts.length - 1;
    if (lastIndex >= 0 && movedIndex <= phraseStarts[lastIndex]) {
      phraseNames[lastIndex] ??= name;
      return;
    }
    phraseStarts.push(movedIndex);
    phraseNames.push(name);
  });
  return { ...grid, phraseStarts, phraseNames };
}

/** Sets `firstBeatMs` to the 1 of the bar at `timeMs`; a partial pickup bar uses the next 1. */
export function anchorGridAt(grid: Grid, timeMs: number): Grid {
  const barStartIndex = getBarStartIndex(
    grid,
    getNearestBeatIndex(grid, timeMs),
  );
  const anchorIndex =
    getCount(grid, barStartIndex) === 1
      ? barStartIndex
      : grid.phraseStarts[0] % BEATS_PER_BAR;
  return { ...grid, firstBeatMs: grid.beatTimesMs[anchorIndex] };
}

export function markGridManual(grid: Grid): Grid {
  return { ...grid, source: "manual", communityGridId: null };
}

/** Gives each phrase name of `source` to the unnamed phrase of `target` that starts nearest to it. */
export function copyPhraseNames(source: Grid, target: Grid): Grid {
  const phraseNames = [...target.phraseNames];
  for (const { startIndex, name } of getPhrases(source)) {
    if (name === null) continue;
    const timeMs = source.beatTimesMs[startIndex];
    const distancesMs = target.phraseStarts.map((start, phraseIndex) =>
      phraseNames[phraseIndex] === null
        ? Math.abs(target.beatTimesMs[start] - timeMs)
        : Infinity,
    );
    phraseNames[distancesMs.indexOf(Math.min(...distancesMs))] ??= name;
  }
  return { ...target, phraseNames };
}
