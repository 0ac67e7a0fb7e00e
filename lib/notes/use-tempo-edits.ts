import { createEvenGrid } from "@/lib/grid/even-grid";
import { applyTappedTempo, setBpm } from "@/lib/grid/tempo-edits";
import { usePlayback } from "@/lib/playback/use-playback";

import { adjustGridAtom } from "./grid-editing";
import { useNoteAction } from "./use-note-action";
import type { TempoListener } from "./use-tap-tempo";

type TempoEdits = {
  changeBpm: (bpm: number) => void;
  /** A null `bpm` restores the grid from before typing began, so that "450" does not leave 45. */
  applyTypedBpm: (bpm: number | null, initialBpm: number | undefined) => void;
  /** A run is one undo step. Taps without music mark no moment, so they only change the BPM. */
  applyTaps: TempoListener;
};

/** Sets the open song's tempo. A song without a grid gets one, with its 1 at the current time. */
export function useTempoEdits(): TempoEdits {
  const { songId, getSongTimeMs } = usePlayback();
  const runAction = useNoteAction(songId);

  function adjustBpm(key: string, bpm: number | null): void {
    runAction((store) =>
      store.set(adjustGridAtom, songId, { key }, (grid, durationMs) => {
        if (bpm === null) return grid;
        return grid
          ? setBpm(grid, bpm, durationMs)
          : createEvenGrid({ bpm, durationMs, firstBeatMs: getSongTimeMs() });
      }),
    );
  }

  const changeBpm = (bpm: number) => adjustBpm("bpm", bpm);

  const applyTaps: TempoListener = (bpm, { clockTimeMs, songTimeMs }) => {
    if (songTimeMs === null) return changeBpm(bpm);
    const adjustment = { key: `tap:${clockTimeMs}` };
    runAction((store) =>
      store.set(adjustGridAtom, songId, adjustment, (grid, durationMs) =>
        applyTappedTempo(grid, { bpm, durationMs, firstBeatMs: songTimeMs }),
      ),
    );
  };

  return {
    changeBpm,
    applyTypedBpm: (bpm, initialBpm) => adjustBpm(`typed:${initialBpm}`, bpm),
    applyTaps,
  };
}
