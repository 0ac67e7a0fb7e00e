import { createEvenGrid } from "@/lib/grid/even-grid";
import { applyTappedTempo, setBpm } from "@/lib/grid/tempo-edits";
import { usePlayback } from "@/lib/playback/use-playback";

import { adjustGridAtom } from "./grid-editing";
import { useNoteAction } from "./use-note-action";
import type { TempoListener } from "./use-tap-tempo";

type TempoEdits = {
  changeBpm: (bpm: number) => void;
  /** A run is one undo step. Taps without music mark no moment, so they only change the BPM. */
  applyTaps: TempoListener;
};

/** Sets the open song's tempo. A song without a grid gets one, with its 1 at the current time. */
export function useTempoEdits(): TempoEdits {
  const { songId, getSongTimeMs } = usePlayback();
  const runAction = useNoteAction(songId);

  function changeBpm(bpm: number): void {
    runAction((store) =>
      store.set(
        adjustGridAtom,
        songId,
        { key: "bpm", value: bpm },
        (grid, durationMs) =>
          grid
            ? setBpm(grid, bpm, durationMs)
            : createEvenGrid({ bpm, durationMs, firstBeatMs: getSongTimeMs() }),
      ),
    );
  }

  const applyTaps: TempoListener = (bpm, { clockTimeMs, songTimeMs }) => {
    if (songTimeMs === null) return changeBpm(bpm);
    const adjustment = { key: `tap:${clockTimeMs}`, value: bpm };
    runAction((store) =>
      store.set(adjustGridAtom, songId, adjustment, (grid, durationMs) =>
        applyTappedTempo(grid, { bpm, durationMs, firstBeatMs: songTimeMs }),
      ),
    );
  };

  return { changeBpm, applyTaps };
}
