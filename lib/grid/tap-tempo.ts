import { roundBpm } from "./bpm";
import { MS_PER_MINUTE } from "./even-grid";

export const MIN_TAP_COUNT = 4;
export const MAX_TAP_COUNT = 8;
export const TAP_RESET_TIMEOUT_MS = 2000;
const MIN_GAP_MS = 250;
const MAX_GAP_MS = 1500;
/** A second contact this soon is not a tap, and must not shorten the next gap. */
const DEBOUNCE_MS = 100;

export type Tap = {
  /** Monotonic wall-clock time. Unlike song time, it does not jump when a loop wraps. */
  clockTimeMs: number;
  /** Null while playback is paused. */
  songTimeMs: number | null;
  /** Playback speed; 1 while paused. */
  speed: number;
};

export type TapRun = {
  firstTap: Tap;
  lastTap: Tap;
  /** The accepted gaps between the last 8 taps, in song time. */
  gapsMs: number[];
};

/** Returns `run` with `tap` added, or a new run after 2 s without a tap. */
export function addTap(run: TapRun | null, tap: Tap): TapRun {
  const elapsedMs = run ? tap.clockTimeMs - run.lastTap.clockTimeMs : Infinity;
  if (!run || elapsedMs >= TAP_RESET_TIMEOUT_MS) {
    return { firstTap: tap, lastTap: tap, gapsMs: [] };
  }
  if (elapsedMs < DEBOUNCE_MS) return run;
  const gapMs = elapsedMs * tap.speed;
  if (gapMs < MIN_GAP_MS || gapMs > MAX_GAP_MS) return { ...run, lastTap: tap };
  const gapsMs = [...run.gapsMs, gapMs].slice(1 - MAX_TAP_COUNT);
  return { ...run, lastTap: tap, gapsMs };
}

/** Returns the number of taps that the average uses, 1 to 8. */
export function getTapCount(run: TapRun): number {
  return run.gapsMs.length + 1;
}

/** Returns the song's tempo at normal speed, or null before the fourth tap. */
export function getTappedBpm(run: TapRun): number | null {
  if (getTapCount(run) < MIN_TAP_COUNT) return null;
  const totalMs = run.gapsMs.reduce((sum, gapMs) => sum + gapMs, 0);
  return roundBpm((MS_PER_MINUTE * run.gapsMs.length) / totalMs);
}
