import { computeMedian, findMaximumIndex } from "@/lib/analysis/statistics";
import { MIN_TAP_COUNT } from "@/lib/grid/tap-tempo";

/** The gaps of 240 BPM less some jitter, and of 40 BPM. */
const MIN_GAP_MS = 200;
const MAX_GAP_MS = 1500;
/** The initial tempo comes from this many taps. */
const SEARCH_TAP_COUNT = 24;
/** It is searched this many steps to each side of their median gap, in fractions of that gap. */
const SEARCH_STEP_COUNT = 50;
const SEARCH_STEP = 0.004;
/** A tap further than this from every expected beat is a stray one. In beats. */
const MAX_OFFSET = 0.35;
/** The shares of a tap's offset by which the expected beats move, and their duration changes. */
const PHASE_GAIN = 0.25;
const TEMPO_GAIN = 0.02;
/** Taps at another tempo lie 0.25 beats off on average. Above this, the tempo is searched again. */
const MAX_MEAN_OFFSET = 0.21;
const MEAN_OFFSET_GAIN = 0.12;
/** Two bars of taps on each side average out a dancer's jitter and still follow a band. */
const SMOOTHING_RADIUS = 16;
const STEADINESS_TAP_COUNT = 8;
/** The mean distance from their beats below which taps are steady. In beats. */
const MAX_STEADY_OFFSET = 0.09;

type NumberedTap = { beatIndex: number; timeMs: number };

export type TapFit = {
  /** One integer time for each beat from the first tap to the last, missed beats included. */
  beatTimesMs: number[];
  /** Whether the latest taps lie close to their beats. */
  isSteady: boolean;
};

/** Measures how well the taps share one phase of `beatMs`. Missed and doubled taps barely lower it. */
function computeCoherence(tapTimesMs: number[], beatMs: number): number {
  let real = 0;
  let imaginary = 0;
  for (const timeMs of tapTimesMs) {
    real += Math.cos((2 * Math.PI * timeMs) / beatMs);
    imaginary += Math.sin((2 * Math.PI * timeMs) / beatMs);
  }
  return Math.hypot(real, imaginary);
}

/** Returns the beat's duration from `tapIndex` on, or null if too few gaps are plausible beats. */
function searchBeatMs(tapTimesMs: number[], tapIndex: number): number | null {
  const windowMs = tapTimesMs.slice(tapIndex, tapIndex + SEARCH_TAP_COUNT);
  const gapsMs = windowMs
    .slice(1)
    .map((timeMs, index) => timeMs - windowMs[index])
    .filter((gapMs) => gapMs >= MIN_GAP_MS && gapMs <= MAX_GAP_MS);
  if (gapsMs.length < MIN_TAP_COUNT - 1) return null;
  const medianMs = computeMedian(gapsMs);
  const candidatesMs = Array.from(
    { length: 2 * SEARCH_STEP_COUNT + 1 },
    (_, index) => medianMs * (1 + (index - SEARCH_STEP_COUNT) * SEARCH_STEP),
  );
  const scores = candidatesMs.map((beatMs) =>
    computeCoherence(windowMs, beatMs),
  );
  return candidatesMs[findMaximumIndex(scores)];
}

/**
 * Gives each tap its beat, by following phase and tempo with an alpha-beta filter. A missed beat
 * is skipped; of two taps on one beat the closer one stays.
 */
function numberTaps(tapTimesMs: number[]): NumberedTap[] {
  const initialBeatMs = searchBeatMs(tapTimesMs, 0);
  if (initialBeatMs === null) return [];
  const taps = [{ beatIndex: 0, timeMs: tapTimesMs[0] }];
  let beatMs = initialBeatMs;
  let beatIndex = 0;
  let phaseMs = tapTimesMs[0];
  let meanOffset = 0;

  for (let tapIndex = 1; tapIndex < tapTimesMs.length; tapIndex++) {
    const timeMs = tapTimesMs[tapIndex];
    const stepCount = Math.round((timeMs - phaseMs) / beatMs);
    const expectedMs = phaseMs + stepCount * beatMs;
    const offsetMs = timeMs - expectedMs;
    const nextOffsetMs = (tapTimesMs[tapIndex + 1] ?? Infinity) - expectedMs;
    if (stepCount < 1 || Math.abs(nextOffsetMs) < Math.abs(offsetMs)) continue;

    const offset = Math.abs(offsetMs) / beatMs;
    beatIndex += stepCount;
    phaseMs = expectedMs;
    meanOffset += MEAN_OFFSET_GAIN * (offset - meanOffset);
    if (meanOffset > MAX_MEAN_OFFSET) {
      beatMs = searchBeatMs(tapTimesMs, tapIndex) ?? beatMs;
      phaseMs = timeMs;
      meanOffset = 0;
    } else if (offset <= MAX_OFFSET) {
      phaseMs += PHASE_GAIN * offsetMs;
      beatMs += TEMPO_GAIN * offsetMs;
      taps.push({ beatIndex, timeMs });
    }
  }
  return taps;
}

/** Fits a line through the taps around `taps[centerIndex]`, weighted toward it. */
function fitLocalLine(
  taps: NumberedTap[],
  centerIndex: number,
): { timeMs: number; beatMs: number } {
  const center = taps[centerIndex];
  const endIndex = Math.min(taps.length, centerIndex + SMOOTHING_RADIUS);
  let totalWeight = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumXY = 0;
  for (
    let index = Math.max(0, centerIndex - SMOOTHING_RADIUS + 1);
    index < endIndex;
    index++
  ) {
    const distance = index - centerIndex;
    const weight = SMOOTHING_RADIUS * SMOOTHING_RADIUS - distance * distance;
    const x = taps[index].beatIndex - center.beatIndex;
    const y = taps[index].timeMs - center.timeMs;
    totalWeight += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
  }
  const beatMs =
    (totalWeight * sumXY - sumX * sumY) / (totalWeight * sumXX - sumX * sumX);
  return {
    timeMs: center.timeMs + (sumY - beatMs * sumX) / totalWeight,
    beatMs,
  };
}

/** Fits smooth beats through ascending song times. Returns null until 4 taps agree on a tempo. */
export function fitTaps(tapTimesMs: number[]): TapFit | null {
  const taps = numberTaps(tapTimesMs);
  if (taps.length < MIN_TAP_COUNT) return null;
  const lines = taps.map((_tap, index) => fitLocalLine(taps, index));

  const beatTimesMs = [Math.max(0, Math.round(lines[0].timeMs))];
  for (let index = 1; index < taps.length; index++) {
    const stepCount = taps[index].beatIndex - taps[index - 1].beatIndex;
    const startMs = beatTimesMs[beatTimesMs.length - 1];
    const stepMs = Math.max(
      (lines[index].timeMs - startMs) / stepCount,
      MIN_GAP_MS,
    );
    for (let step = 1; step <= stepCount; step++) {
      beatTimesMs.push(Math.round(startMs + step * stepMs));
    }
  }

  const { beatMs } = lines[lines.length - 1];
  const latestTaps = taps.slice(-STEADINESS_TAP_COUNT);
  const totalOffsetMs = latestTaps.reduce(
    (sum, tap) => sum + Math.abs(tap.timeMs - beatTimesMs[tap.beatIndex]),
    0,
  );
  const isSteady =
    totalOffsetMs / latestTaps.length <= MAX_STEADY_OFFSET * beatMs;
  return { beatTimesMs, isSteady };
}
