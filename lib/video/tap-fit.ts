import { clampValue, computeMedian } from "@/lib/analysis/statistics";
import { MIN_TAP_COUNT } from "@/lib/grid/tap-tempo";

/** The gaps of 240 BPM less some jitter, and of 40 BPM. */
const MIN_GAP_MS = 200;
const MAX_GAP_MS = 1500;
/** The tempo is estimated again after this many taps, from twice as many on each side. */
const TEMPO_BLOCK_LENGTH = 8;
/** A tap further than this from every expected beat is a stray one. In beats. */
const MAX_OFFSET = 0.3;
/** The share of a tap's offset by which the expected beats move toward it. */
const PHASE_GAIN = 0.35;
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

/** Returns the beat's duration around `tapIndex`, or null if no gap there is a plausible beat. */
function estimateBeatMs(tapTimesMs: number[], tapIndex: number): number | null {
  const nearbyMs = tapTimesMs.slice(
    Math.max(0, tapIndex - 2 * TEMPO_BLOCK_LENGTH),
    tapIndex + 2 * TEMPO_BLOCK_LENGTH,
  );
  const gapsMs = nearbyMs
    .slice(1)
    .map((timeMs, index) => timeMs - nearbyMs[index])
    .filter((gapMs) => gapMs >= MIN_GAP_MS && gapMs <= MAX_GAP_MS);
  if (gapsMs.length < MIN_TAP_COUNT - 1) return null;
  // The median ignores missed and doubled taps; the mean of the gaps near it cancels jitter.
  const medianMs = computeMedian(gapsMs);
  const singleGapsMs = gapsMs.filter(
    (gapMs) => Math.abs(gapMs / medianMs - 1) <= MAX_OFFSET,
  );
  return singleGapsMs.reduce((sum, gapMs) => sum + gapMs) / singleGapsMs.length;
}

/** Gives each tap its beat. A missed beat is skipped; of two taps on a beat the closer one stays. */
function numberTaps(tapTimesMs: number[]): NumberedTap[] {
  let beatMs = estimateBeatMs(tapTimesMs, 0);
  if (beatMs === null) return [];
  const taps = [{ beatIndex: 0, timeMs: tapTimesMs[0] }];
  let beatIndex = 0;
  let phaseMs = tapTimesMs[0];

  for (let tapIndex = 1; tapIndex < tapTimesMs.length; tapIndex++) {
    if (tapIndex % TEMPO_BLOCK_LENGTH === 0) {
      beatMs = estimateBeatMs(tapTimesMs, tapIndex) ?? beatMs;
    }
    const timeMs = tapTimesMs[tapIndex];
    const stepCount = Math.round((timeMs - phaseMs) / beatMs);
    const expectedMs = phaseMs + stepCount * beatMs;
    const offsetMs = timeMs - expectedMs;
    const nextOffsetMs = (tapTimesMs[tapIndex + 1] ?? Infinity) - expectedMs;
    if (stepCount < 1 || Math.abs(nextOffsetMs) < Math.abs(offsetMs)) continue;

    // A stray tap still pulls the phase, so that the beats follow a dancer who has shifted.
    const maxOffsetMs = MAX_OFFSET * beatMs;
    beatIndex += stepCount;
    phaseMs =
      expectedMs + PHASE_GAIN * clampValue(offsetMs, -maxOffsetMs, maxOffsetMs);
    if (Math.abs(offsetMs) <= maxOffsetMs) taps.push({ beatIndex, timeMs });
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
  const beatMs = (totalWeight * sumXY - sumX * sumY) / (totalWeight * sumXX - sumX * sumX);
  return { timeMs: center.timeMs + (sumY - beatMs * sumX) / totalWeight, beatMs };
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
