import type { Grid } from "@/lib/grid/grid";
import { TAP_RESET_TIMEOUT_MS } from "@/lib/grid/tap-tempo";

import { fitTaps, type TapFit } from "./tap-fit";
import { createTappedGrid, extendToEnd, replaceStretch } from "./tapped-grid";

/** From two bars on, a run is tapping along: it survives a longer rest and is kept after one. */
const MIN_TAP_ALONG_COUNT = 16;
const TAP_ALONG_TIMEOUT_MS = 4000;

/** Taps in song time, so that speed, pauses and buffering do not distort them. */
export type TapSession = {
  /** The fitted beats of the finished runs, in the order tapped. */
  stretches: number[][];
  /** The current run. Its first tap is a 1. */
  tapTimesMs: number[];
  fit: TapFit | null;
};

export const EMPTY_TAP_SESSION: TapSession = {
  stretches: [],
  tapTimesMs: [],
  fit: null,
};

function isTappingAlong({ tapTimesMs }: TapSession): boolean {
  return tapTimesMs.length >= MIN_TAP_ALONG_COUNT;
}

/** Whether a tap at `timeMs` would continue the current run, and so need not be a 1. */
export function isRunActive(session: TapSession, timeMs: number): boolean {
  const gapMs =
    timeMs - (session.tapTimesMs[session.tapTimesMs.length - 1] ?? Infinity);
  const timeoutMs = isTappingAlong(session)
    ? TAP_ALONG_TIMEOUT_MS
    : TAP_RESET_TIMEOUT_MS;
  return gapMs >= 0 && gapMs < timeoutMs;
}

export function listStretches({ stretches, fit }: TapSession): number[][] {
  return fit ? [...stretches, fit.beatTimesMs] : stretches;
}

/** After a rest or a seek the tap starts a new run, and a short earlier run is discarded. */
export function addSessionTap(session: TapSession, timeMs: number): TapSession {
  if (isRunActive(session, timeMs)) {
    const tapTimesMs = [...session.tapTimesMs, timeMs];
    return { ...session, tapTimesMs, fit: fitTaps(tapTimesMs) };
  }
  const stretches = isTappingAlong(session)
    ? listStretches(session)
    : session.stretches;
  return { stretches, tapTimesMs: [timeMs], fit: null };
}

/** Returns `savedGrid` with the session's stretches applied, or null while it has none. */
export function buildSessionGrid(
  session: TapSession,
  savedGrid: Grid | null,
  durationMs: number,
): Grid | null {
  const stretches = listStretches(session);
  if (stretches.length === 0) return null;
  let grid = savedGrid;
  // Later beats are only an extrapolation, which the latest taps replace.
  let knownUntilMs = savedGrid ? Infinity : 0;
  for (const tappedMs of stretches) {
    const lastMs = tappedMs[tappedMs.length - 1];
    if (!grid) grid = createTappedGrid(tappedMs, durationMs);
    else if (lastMs < knownUntilMs) grid = replaceStretch(grid, tappedMs);
    else grid = replaceStretch(grid, extendToEnd(tappedMs, durationMs));
    knownUntilMs = Math.max(knownUntilMs, lastMs);
  }
  return grid;
}
