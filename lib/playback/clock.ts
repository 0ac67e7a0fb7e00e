import type { MediaStatus } from "@/lib/services/media-player";

import type { TimeRange } from "./playback-memory";

/** A report that is further than this behind the previous one is a seek, not jitter. */
const MAX_JITTER_MS = 250;
/** Reports arrive late by a varying time, so one that lags is only partly believed. */
const LAGGING_REPORT_WEIGHT = 0.2;
/** The clock stops this long after the last report that advanced. */
const MAX_EXTRAPOLATION_MS = 1500;
/** How far past a seek's target a player may land. */
const MAX_SEEK_OVERSHOOT_MS = 100;
/** After this long, a player that has not reached a seek's target is believed anyway. */
const SEEK_TIMEOUT_MS = 2000;

/**
 * Turns a player's sparse and noisy reports into a continuous song time. It is immutable and
 * small, so that a copy can be read on the UI thread.
 *
 * "Unwrapped" times are song times plus one loop length for each wrap, and so never step back.
 */
export type Clock = {
  /** The song time at which the loaded source starts. */
  sourceStartMs: number;
  /** Whether the source is a clip of `loop` that the player repeats by itself. */
  isRepeating: boolean;
  loop: TimeRange | null;
  wrapCount: number;
  /** The song time of the last accepted report. */
  reportedMs: number;
  /** The player's unwrapped time at the wall time `anchoredAtMs`. */
  anchorMs: number;
  anchoredAtMs: number;
  rate: number;
  isRunning: boolean;
  /** The latest unwrapped time that has been shown. */
  floorMs: number;
  /** The wall time that sound takes from the player to the ear. */
  delayMs: number;
  /** The wall time of a seek from which the player has not moved on yet. */
  soughtAtMs: number | null;
};

export const INITIAL_CLOCK: Clock = {
  sourceStartMs: 0,
  isRepeating: false,
  loop: null,
  wrapCount: 0,
  reportedMs: 0,
  anchorMs: 0,
  anchoredAtMs: 0,
  rate: 1,
  isRunning: false,
  floorMs: 0,
  delayMs: 0,
  soughtAtMs: null,
};

// A worklet captures the functions that it calls when it is defined, so callees come first.

function getUnwrappedPlayerMs(clock: Clock, nowMs: number): number {
  "worklet";
  if (!clock.isRunning) return clock.anchorMs;
  const elapsedMs = Math.min(nowMs - clock.anchoredAtMs, MAX_EXTRAPOLATION_MS);
  return clock.anchorMs + elapsedMs * clock.rate;
}

function getUnwrappedHeardMs(clock: Clock, nowMs: number): number {
  "worklet";
  const playerMs = getUnwrappedPlayerMs(clock, nowMs);
  return Math.max(clock.floorMs, playerMs - clock.delayMs * clock.rate);
}

function wrapIntoLoop({ loop }: Clock, unwrappedMs: number): number {
  "worklet";
  if (!loop || unwrappedMs < loop.endMs) return unwrappedMs;
  const lengthMs = loop.endMs - loop.startMs;
  return loop.startMs + ((unwrappedMs - loop.startMs) % lengthMs);
}

/** Returns the song time that the user hears at the wall time `nowMs`, plus `leadMs`. */
export function getHeardTimeMs(
  clock: Clock,
  nowMs: number,
  leadMs = 0,
): number {
  "worklet";
  return wrapIntoLoop(clock, getUnwrappedHeardMs(clock, nowMs) + leadMs);
}

/** Returns the song time that the player has reached, which leads the heard time by the delay. */
export function getPlayerTimeMs(clock: Clock, nowMs: number): number {
  return wrapIntoLoop(clock, getUnwrappedPlayerMs(clock, nowMs));
}

function getWrappedLengthMs({ loop }: Clock, wrapCount: number): number {
  return loop ? wrapCount * (loop.endMs - loop.startMs) : 0;
}

/** Returns the wall time until the player reaches the loop's end; Infinity if it never will. */
export function getTimeToLoopEndMs(clock: Clock, nowMs: number): number {
  if (!clock.loop || !clock.isRunning) return Infinity;
  const endMs = clock.loop.endMs + getWrappedLengthMs(clock, clock.wrapCount);
  return (endMs - getUnwrappedPlayerMs(clock, nowMs)) / clock.rate;
}

/** Applies `changes` from `nowMs` on, without altering what was shown before. */
export function updateClock(
  clock: Clock,
  nowMs: number,
  changes: Partial<Clock>,
): Clock {
  return {
    ...clock,
    anchorMs: getUnwrappedPlayerMs(clock, nowMs),
    anchoredAtMs: nowMs,
    floorMs: getUnwrappedHeardMs(clock, nowMs),
    ...changes,
  };
}

/** Holds the clock at `timeMs` until the player reports that it advances from there. */
export function seekClock(clock: Clock, nowMs: number, timeMs: number): Clock {
  return {
    ...clock,
    wrapCount: 0,
    reportedMs: timeMs,
    anchorMs: timeMs,
    floorMs: timeMs,
    isRunning: false,
    soughtAtMs: nowMs,
  };
}

/** Records a seek from the loop's end to its start. Sound that is still delayed plays out. */
export function wrapClock(clock: Clock, nowMs: number, loop: TimeRange): Clock {
  const wrapCount = clock.wrapCount + 1;
  return {
    ...seekClock(clock, nowMs, loop.startMs),
    wrapCount,
    anchorMs: loop.startMs + getWrappedLengthMs(clock, wrapCount),
    floorMs: getUnwrappedHeardMs(clock, nowMs),
  };
}

/** Changes the loop of a player that keeps playing the same source. */
export function setClockLoop(
  clock: Clock,
  nowMs: number,
  loop: TimeRange | null,
): Clock {
  const updated = updateClock(clock, nowMs, { loop, wrapCount: 0 });
  const wrappedMs = getWrappedLengthMs(clock, clock.wrapCount);
  return {
    ...updated,
    anchorMs: updated.anchorMs - wrappedMs,
    floorMs: updated.floorMs - wrappedMs,
  };
}

/** After a seek, a report that the player cannot have reached from the target is an old one. */
function isFromBeforeSeek(
  clock: Clock,
  nowMs: number,
  stepMs: number,
): boolean {
  const elapsedMs = nowMs - (clock.soughtAtMs ?? -Infinity);
  return (
    elapsedMs <= SEEK_TIMEOUT_MS &&
    (stepMs < -MAX_JITTER_MS ||
      stepMs > MAX_SEEK_OVERSHOOT_MS + elapsedMs * clock.rate)
  );
}

/** A repeating player emits no event at its wrap: only the position steps back. */
function isWrap({ isRepeating, loop }: Clock, stepMs: number): boolean {
  return (
    isRepeating && loop !== null && -stepMs > (loop.endMs - loop.startMs) / 2
  );
}

export function applyStatus(
  clock: Clock,
  nowMs: number,
  { state, positionMs, rate }: MediaStatus,
): Clock {
  const timeMs = clock.sourceStartMs + positionMs;
  const newWrapCount = isWrap(clock, timeMs - clock.reportedMs) ? 1 : 0;
  const stepMs =
    timeMs + getWrappedLengthMs(clock, newWrapCount) - clock.reportedMs;
  if (isFromBeforeSeek(clock, nowMs, stepMs)) return clock;
  if (stepMs < -MAX_JITTER_MS) {
    // The user moved the position from the lock screen or the embedded player's controls.
    return { ...seekClock(clock, nowMs, timeMs), rate, soughtAtMs: null };
  }
  if (state === "playing" && stepMs <= 0) return clock;

  const wrapCount = clock.wrapCount + newWrapCount;
  const unwrappedMs = timeMs + getWrappedLengthMs(clock, wrapCount);
  const isRunning = state === "playing";
  const lagMs =
    isRunning && clock.isRunning
      ? Math.max(0, getUnwrappedPlayerMs(clock, nowMs) - unwrappedMs)
      : 0;
  return updateClock(clock, nowMs, {
    wrapCount,
    reportedMs: timeMs,
    anchorMs: unwrappedMs + lagMs * (1 - LAGGING_REPORT_WEIGHT),
    rate,
    isRunning,
    soughtAtMs: isRunning ? null : clock.soughtAtMs,
  });
}
