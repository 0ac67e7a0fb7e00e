import { getBeatIndexAt, getPhraseIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";

import type { TimeRange } from "./playback-memory";

/** A zoomed waveform shows one loop length on each side of the loop. */
const ZOOMED_LOOP_LENGTH_COUNT = 3;

export type WaveformBar = {
  /** From 0 to 1. */
  level: number;
  timeMs: number;
  phraseIndex: number;
};

/** Returns the stretch of the song that the waveform shows. */
export function getShownRange(
  durationMs: number,
  loop: TimeRange | null,
): TimeRange {
  if (!loop) return { startMs: 0, endMs: durationMs };
  const lengthMs = Math.min(
    durationMs,
    (loop.endMs - loop.startMs) * ZOOMED_LOOP_LENGTH_COUNT,
  );
  const centeredStartMs = (loop.startMs + loop.endMs - lengthMs) / 2;
  const startMs = Math.max(0, Math.min(durationMs - lengthMs, centeredStartMs));
  return { startMs, endMs: startMs + lengthMs };
}

/** Returns where `timeMs` lies in `range`, clamped to 0 to 1. */
export function getRangeFraction(range: TimeRange, timeMs: number): number {
  "worklet";
  const fraction =
    (timeMs - range.startMs) / (range.endMs - range.startMs || 1);
  return Math.min(1, Math.max(0, fraction));
}

/** Averages the song's `peaks` into `barCount` bars, scaled so that the loudest is 1. */
export function listWaveformBars(
  song: { peaks: number[]; durationMs: number; grid: Grid },
  shownRange: TimeRange,
  barCount: number,
): WaveformBar[] {
  const { peaks, durationMs, grid } = song;
  const barDurationMs = (shownRange.endMs - shownRange.startMs) / barCount;
  const getPeakIndex = (timeMs: number) =>
    Math.floor((timeMs / durationMs) * peaks.length);
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const startMs = shownRange.startMs + barIndex * barDurationMs;
    const firstIndex = getPeakIndex(startMs);
    const endIndex = Math.max(
      firstIndex + 1,
      getPeakIndex(startMs + barDurationMs),
    );
    const sum = peaks
      .slice(firstIndex, endIndex)
      .reduce((total, peak) => total + peak, 0);
    const timeMs = startMs + barDurationMs / 2;
    return {
      level: sum / (endIndex - firstIndex),
      timeMs,
      phraseIndex: getPhraseIndex(grid, getBeatIndexAt(grid, timeMs)),
    };
  });
  const maxLevel = Math.max(...bars.map(({ level }) => level)) || 1;
  return bars.map((bar) => ({ ...bar, level: bar.level / maxLevel }));
}
