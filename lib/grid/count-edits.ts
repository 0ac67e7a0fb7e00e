import { getCount, getNearestBeatIndex } from "./counting";
import { BEATS_PER_BAR, BEATS_PER_MEASURE, type Grid } from "./grid";
import {
  anchorGridAt,
  getPhrases,
  markGridManual,
  setPhrases,
  shiftPhrases,
  type Phrase,
} from "./phrases";

function editPhrases(grid: Grid, phrases: Phrase[], anchorMs: number): Grid {
  return markGridManual(anchorGridAt(setPhrases(grid, phrases), anchorMs));
}

/** Moves all phrase starts by the fewest beats that make `beatIndex` a 1; a tie moves forward. */
export function countFromBeat(grid: Grid, beatIndex: number): Grid {
  const phrases = getPhrases(grid);
  // An offset can move the beat into another phrase, so each one is tested on its result.
  for (let distance = 0; distance < grid.beatTimesMs.length; distance++) {
    for (const beatOffset of [distance, -distance]) {
      const edited = editPhrases(
        grid,
        shiftPhrases(phrases, beatOffset),
        grid.beatTimesMs[beatIndex],
      );
      if (getCount(edited, beatIndex) === 1) return edited;
    }
  }
  throw new RangeError(`beatIndex ${beatIndex} is outside the grid`);
}

/** Moves every 1 later by `beatOffset` beats, or earlier if it is negative. */
export function shiftCount(grid: Grid, beatOffset: number): Grid {
  const anchorIndex = getNearestBeatIndex(grid, grid.firstBeatMs) + beatOffset;
  return editPhrases(
    grid,
    shiftPhrases(getPhrases(grid), beatOffset),
    grid.beatTimesMs[anchorIndex] ?? grid.firstBeatMs,
  );
}

export function swapOneAndFive(grid: Grid): Grid {
  return shiftCount(grid, BEATS_PER_MEASURE);
}

/**
 * False on a phrase start, and inside a partial pickup bar: that bar is counted backwards from
 * the first phrase start, so a start inside it would change the earlier counts.
 */
export function canStartPhraseAt(grid: Grid, beatIndex: number): boolean {
  const firstOneIndex = grid.phraseStarts[0] % BEATS_PER_BAR;
  const isInsidePartialBar = beatIndex > 0 && beatIndex < firstOneIndex;
  return !isInsidePartialBar && !grid.phraseStarts.includes(beatIndex);
}

/** Adds a phrase start. Earlier counts stay; later phrase starts move with the new count. */
export function startPhraseAt(grid: Grid, beatIndex: number): Grid {
  if (!canStartPhraseAt(grid, beatIndex)) return grid;
  const beatsPastOne = getCount(grid, beatIndex) - 1;
  const beatOffset =
    beatsPastOne <= BEATS_PER_MEASURE
      ? beatsPastOne
      : beatsPastOne - BEATS_PER_BAR;
  const phrases = getPhrases(grid);
  const earlier = phrases.filter(({ startIndex }) => startIndex < beatIndex);
  const later = shiftPhrases(phrases.slice(earlier.length), beatOffset).map(
    ({ startIndex, name }) => ({
      startIndex: Math.max(startIndex, beatIndex),
      name,
    }),
  );
  // The pickup keeps its counts only if it becomes a phrase of its own.
  if (earlier.length === 0 && beatIndex > 0 && beatsPastOne > 0) {
    const startIndex = grid.phraseStarts[0] % BEATS_PER_BAR;
    earlier.push({ startIndex, name: null });
  }
  return editPhrases(
    grid,
    [...earlier, { startIndex: beatIndex, name: null }, ...later],
    grid.firstBeatMs,
  );
}

/** A grid keeps at least one phrase start. */
export function canRemovePhraseStart(grid: Grid, beatIndex: number): boolean {
  return grid.phraseStarts.length > 1 && grid.phraseStarts.includes(beatIndex);
}

/** Joins the phrase that starts at `beatIndex` to the one before it. Other starts stay. */
export function removePhraseStart(grid: Grid, beatIndex: number): Grid {
  if (!canRemovePhraseStart(grid, beatIndex)) return grid;
  return editPhrases(
    grid,
    getPhrases(grid).filter(({ startIndex }) => startIndex !== beatIndex),
    grid.firstBeatMs,
  );
}

/** A blank `name` restores the default label. */
export function renamePhrase(
  grid: Grid,
  phraseIndex: number,
  name: string,
): Grid {
  const phraseName = name.trim() || null;
  if (phraseName === grid.phraseNames[phraseIndex]) return grid;
  const phraseNames = grid.phraseNames.map((currentName, index) =>
    index === phraseIndex ? phraseName : currentName,
  );
  return markGridManual({ ...grid, phraseNames });
}
