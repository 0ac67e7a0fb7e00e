import {
  getNearestBeatIndex,
  getPhraseEndIndex,
  getPhraseIndex,
} from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import type { Store } from "@/lib/storage/record-atom";

import { getTimeRange, type BeatRange } from "./loop";
import type { PlaybackAtoms } from "./playback-atoms";
import { getPlaybackMemoryAtom } from "./playback-memory";

export type LoopActions = {
  /** Sets A. It moves the A of a loop whose B is later, and otherwise waits for a B. */
  setLoopStart: (beatIndex: number) => void;
  /**
   * Sets B: playback returns to A when `endIndex` would begin. Without an A, the loop starts
   * with the phrase. Returns false, and changes nothing, unless B is at least one beat after A.
   */
  setLoopEnd: (endIndex: number) => boolean;
  /** Loops the phrase, or clears the loop if it is that phrase already. */
  togglePhraseLoop: (phraseIndex: number) => void;
  clearLoop: () => void;
};

export function createLoopActions(
  store: Store,
  songId: string,
  { gridAtom, loopAtom, pendingLoopStartMsAtom }: PlaybackAtoms,
  onLoopChange: () => void,
): LoopActions {
  const getGrid = () => store.get(gridAtom);

  function setLoop(range: BeatRange | null): void {
    const grid = getGrid();
    const loop = grid && range && getTimeRange(grid, range);
    store.set(pendingLoopStartMsAtom, null);
    store.set(getPlaybackMemoryAtom(songId), (memory) => ({ ...memory, loop }));
    onLoopChange();
  }

  function getStartIndex(grid: Grid, endIndex: number): number {
    const pendingStartMs = store.get(pendingLoopStartMsAtom);
    if (pendingStartMs !== null)
      return getNearestBeatIndex(grid, pendingStartMs);
    const phraseStart = grid.phraseStarts[getPhraseIndex(grid, endIndex - 1)];
    return store.get(loopAtom)?.startIndex ?? phraseStart ?? 0;
  }

  return {
    clearLoop: () => setLoop(null),

    setLoopStart(startIndex) {
      const loop = store.get(loopAtom);
      if (loop && startIndex < loop.endIndex) {
        return setLoop({ startIndex, endIndex: loop.endIndex });
      }
      if (loop) setLoop(null);
      const startMs = getGrid()?.beatTimesMs[startIndex];
      store.set(pendingLoopStartMsAtom, startMs ?? null);
    },

    setLoopEnd(endIndex) {
      const grid = getGrid();
      if (!grid) return false;
      const startIndex = getStartIndex(grid, endIndex);
      if (endIndex <= startIndex) return false;
      setLoop({ startIndex, endIndex });
      return true;
    },

    togglePhraseLoop(phraseIndex) {
      const grid = getGrid();
      if (!grid) return;
      const startIndex = grid.phraseStarts[phraseIndex];
      const endIndex = getPhraseEndIndex(grid, phraseIndex);
      const loop = store.get(loopAtom);
      const isLooped =
        loop?.startIndex === startIndex && loop.endIndex === endIndex;
      setLoop(isLooped ? null : { startIndex, endIndex });
    },
  };
}
