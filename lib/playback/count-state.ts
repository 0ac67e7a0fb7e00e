import {
  getBarNumber,
  getCount,
  getPhraseEndIndex,
  getPhraseIndex,
} from "@/lib/grid/counting";
import { BEATS_PER_BAR, type Grid } from "@/lib/grid/grid";
import type { Memo } from "@/lib/grid/memo";

import type { Loop } from "./loop";

/** A memo stays up this long unless the next one replaces it. */
const MEMO_HOLD_BEAT_COUNT = 2 * BEATS_PER_BAR;

export type PhraseWarning = {
  /** The beat on which the change arrives, and its phrase. */
  beatIndex: number;
  phraseIndex: number;
  remainingBeatCount: number;
};

/** Everything that the count card and the full-screen count show for one beat. */
export type CountState = {
  /** Before the first beat, the other fields describe that beat. */
  isBeforeFirstBeat: boolean;
  beatIndex: number;
  count: number;
  phraseIndex: number;
  barNumber: number;
  /** The bar's number within its phrase, from 1. */
  phraseBarNumber: number;
  phraseBarCount: number;
  isCountIn: boolean;
  warning: PhraseWarning | null;
  currentMemo: string | null;
  nextMemo: { text: string; remainingBeatCount: number } | null;
};

type CountContext = {
  grid: Grid;
  memos: Memo[];
  loop: Loop | null;
  warningBeatCount: number;
};

/** A loop's end is the next change if it comes first, since the music continues at its start. */
function getPhraseWarning(
  { grid, loop, warningBeatCount }: CountContext,
  beatIndex: number,
): PhraseWarning | null {
  const currentPhraseIndex = getPhraseIndex(grid, beatIndex);
  const phraseEndIndex = getPhraseEndIndex(grid, currentPhraseIndex);
  const isWrapNext = loop !== null && loop.endIndex <= phraseEndIndex;
  const targetIndex = isWrapNext ? loop.countInIndex : phraseEndIndex;
  const phraseIndex = getPhraseIndex(grid, targetIndex);
  const remainingBeatCount =
    (isWrapNext ? loop.endIndex : phraseEndIndex) - beatIndex;
  return phraseIndex !== currentPhraseIndex &&
    remainingBeatCount <= warningBeatCount
    ? { beatIndex: targetIndex, phraseIndex, remainingBeatCount }
    : null;
}

function getNextMemo(
  { memos, loop }: CountContext,
  beatIndex: number,
): CountState["nextMemo"] {
  const endIndex = loop?.endIndex ?? Infinity;
  const findMemoFrom = (startIndex: number) =>
    memos.find(
      (memo) => memo.beatIndex >= startIndex && memo.beatIndex < endIndex,
    );
  const memo =
    findMemoFrom(beatIndex + 1) ?? (loop && findMemoFrom(loop.countInIndex));
  if (!memo) return null;
  const passBeatCount =
    loop && memo.beatIndex <= beatIndex ? loop.endIndex - loop.countInIndex : 0;
  return {
    text: memo.text,
    remainingBeatCount: memo.beatIndex + passBeatCount - beatIndex,
  };
}

function getCurrentMemo(memos: Memo[], beatIndex: number): string | null {
  const memo = memos.findLast((memo) => memo.beatIndex <= beatIndex);
  return memo && beatIndex - memo.beatIndex < MEMO_HOLD_BEAT_COUNT
    ? memo.text
    : null;
}

export function getCountState(
  songContext: CountContext,
  heardIndex: number,
): CountState {
  const { grid, memos } = songContext;
  const beatIndex = Math.min(
    Math.max(heardIndex, 0),
    grid.beatTimesMs.length - 1,
  );
  const isLoopAhead = beatIndex < (songContext.loop?.endIndex ?? 0);
  const loop = isLoopAhead ? songContext.loop : null;
  const context = { ...songContext, loop };
  const phraseIndex = getPhraseIndex(grid, beatIndex);
  const barNumber = getBarNumber(grid, beatIndex);
  const firstBarNumber = getBarNumber(
    grid,
    grid.phraseStarts[phraseIndex] ?? 0,
  );
  const lastBarNumber = getBarNumber(
    grid,
    getPhraseEndIndex(grid, phraseIndex) - 1,
  );
  return {
    isBeforeFirstBeat: heardIndex < 0,
    beatIndex,
    count: getCount(grid, beatIndex),
    phraseIndex,
    barNumber,
    phraseBarNumber: barNumber - firstBarNumber + 1,
    phraseBarCount: lastBarNumber - firstBarNumber + 1,
    isCountIn:
      loop !== null &&
      beatIndex >= loop.countInIndex &&
      beatIndex < loop.startIndex,
    warning: heardIndex < 0 ? null : getPhraseWarning(context, beatIndex),
    currentMemo: getCurrentMemo(memos, heardIndex),
    nextMemo: getNextMemo(context, heardIndex),
  };
}
