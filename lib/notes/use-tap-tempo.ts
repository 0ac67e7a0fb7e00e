import { useStore } from "jotai";
import { useEffect, useRef, useState } from "react";

import {
  addTap,
  getTappedBpm,
  TAP_RESET_TIMEOUT_MS,
  type Tap,
  type TapRun,
} from "@/lib/grid/tap-tempo";
import { usePlayback } from "@/lib/playback/use-playback";

/** `firstTap` is the same for every call of one run, and marks a 1. */
export type TempoListener = (bpm: number, firstTap: Tap) => void;

type TapTempo = {
  /** Null before the first tap, and 2 s after the last. */
  run: TapRun | null;
  /** `clockTimeMs` is the touch event's timestamp, which a busy JavaScript thread cannot delay. */
  recordTap: (clockTimeMs: number) => void;
};

/** Measures taps against the open song, and reports the tempo from the fourth tap on. */
export function useTapTempo(onTempo: TempoListener): TapTempo {
  const { isPlayingAtom, speedAtom, getSongTimeMs } = usePlayback();
  const store = useStore();
  const [run, setRun] = useState<TapRun | null>(null);
  // The next tap can arrive before React has rendered the previous one.
  const latestRunRef = useRef<TapRun>(null);

  useEffect(() => {
    const timer = setTimeout(() => setRun(null), TAP_RESET_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [run]);

  function recordTap(clockTimeMs: number): void {
    const isPlaying = store.get(isPlayingAtom);
    const nextRun = addTap(latestRunRef.current, {
      clockTimeMs,
      songTimeMs: isPlaying ? getSongTimeMs() : null,
      speed: isPlaying ? store.get(speedAtom) : 1,
    });
    latestRunRef.current = nextRun;
    setRun(nextRun);
    const bpm = getTappedBpm(nextRun);
    if (bpm !== null) onTempo(bpm, nextRun.firstTap);
  }

  return { run, recordTap };
}
