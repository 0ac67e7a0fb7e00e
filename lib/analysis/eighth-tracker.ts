import { findLastIndexAtMost } from "@/lib/grid/counting";

import { FRAME_RATE, type AudioFeatures } from "./audio-features";
import type { Onsets } from "./onsets";
import type { Scheduler } from "./scheduler";
import { findMaximumIndex, sumRange } from "./statistics";

/** The shortest and longest step from one eighth to the next, in periods. */
const MIN_STEP_RATIO = 0.82;
const MAX_STEP_RATIO = 1.22;
/** Cost of a step per squared log ratio to the period; higher follows the onsets less. */
const TIGHTNESS = 200;
/** An eighth at either end is dropped under this energy, relative to the band means. */
const SILENT_EIGHTH_RATIO = 0.01;
const SILENCE_WINDOW_FRAME_COUNT = 6;
/** The expected step is constant for 6 s at a time. */
const FRAMES_PER_PERIOD = 512;
/** The local tempo is the mean over two 8-counts on each side. */
const LOCAL_PERIOD_RADIUS = 32;
const DRIFT_TOLERANCE = 0.01;
const MAX_RETRACK_COUNT = 2;

interface StepCosts {
  minStep: number;
  maxStep: number;
  /** Indexed by the step in frames. */
  costs: Float32Array;
}

interface Paths {
  /** Score of the best path that ends on each frame. */
  scores: Float64Array;
  /** That path's last step in frames, or 0 where it starts. */
  steps: Uint8Array;
}

function createStepCosts(period: number): StepCosts {
  const maxStep = Math.round(MAX_STEP_RATIO * period);
  return {
    minStep: Math.round(MIN_STEP_RATIO * period),
    maxStep,
    costs: Float32Array.from(
      { length: maxStep + 1 },
      (_, step) => TIGHTNESS * Math.log(step / period) ** 2,
    ),
  };
}

function extendPaths(
  { scores, steps }: Paths,
  envelope: Float32Array,
  { minStep, maxStep, costs }: StepCosts,
  start: number,
  end: number,
): void {
  for (let frame = start; frame < end; frame++) {
    let bestScore = frame < maxStep ? 0 : -Infinity;
    let bestStep = 0;
    const lastStep = frame < maxStep ? frame : maxStep;
    for (let step = minStep; step <= lastStep; step++) {
      const score = scores[frame - step] - costs[step];
      if (score > bestScore) {
        bestScore = score;
        bestStep = step;
      }
    }
    scores[frame] = bestScore + envelope[frame];
    steps[frame] = bestStep;
  }
}

function traceBestPath({ scores, steps }: Paths, lastPeriod: number): number[] {
  const tailStart = Math.max(0, scores.length - lastPeriod);
  let frame = tailStart + findMaximumIndex(scores.subarray(tailStart));
  const frames = [frame];
  while (steps[frame] > 0) {
    frame -= steps[frame];
    frames.push(frame);
  }
  return frames.reverse();
}

function trimSilentEighths(
  frames: number[],
  { bandEnergies, frameCount }: AudioFeatures,
  bandMeans: number[],
): number[] {
  function isSilent(frame: number): boolean {
    const end = Math.min(frameCount, frame + SILENCE_WINDOW_FRAME_COUNT);
    const relativeEnergy = bandEnergies.reduce(
      (sum, energies, band) =>
        sum + sumRange(energies, frame, end) / bandMeans[band],
      0,
    );
    return (
      relativeEnergy / (bandEnergies.length * (end - frame)) <
      SILENT_EIGHTH_RATIO
    );
  }
  let start = 0;
  let end = frames.length;
  while (start < end && isSilent(frames[start])) start++;
  while (start < end && isSilent(frames[end - 1])) end--;
  return frames.slice(start, end);
}

/** Returns the mean step of `frames` around each range of FRAMES_PER_PERIOD frames. */
function measureLocalPeriods(frames: number[], rangeCount: number): number[] {
  return Array.from({ length: rangeCount }, (_, range) => {
    const center = findLastIndexAtMost(
      frames,
      (range + 0.5) * FRAMES_PER_PERIOD,
    );
    const first = Math.max(0, center - LOCAL_PERIOD_RADIUS);
    const last = Math.min(frames.length - 1, center + LOCAL_PERIOD_RADIUS);
    return (frames[last] - frames[first]) / (last - first);
  });
}

/** `periods` holds the expected step for each range of FRAMES_PER_PERIOD frames. */
async function findBestPath(
  envelope: Float32Array,
  periods: number[],
  scheduler: Scheduler,
): Promise<number[]> {
  const paths = {
    scores: new Float64Array(envelope.length),
    steps: new Uint8Array(envelope.length),
  };
  await scheduler.forEachRange(
    envelope.length,
    FRAMES_PER_PERIOD,
    (start, end) =>
      extendPaths(
        paths,
        envelope,
        createStepCosts(periods[start / FRAMES_PER_PERIOD]),
        start,
        end,
      ),
  );
  return traceBestPath(paths, Math.ceil(periods[periods.length - 1]));
}

/**
 * Returns the frame of every eighth note, by dynamic programming. Tracking eighths lets
 * off-beat accents support the pulse, where tracking beats would make them compete with it.
 * Bands speed up, so it tracks again at the local tempo of the last path if that has drifted.
 */
export async function trackEighths(
  features: AudioFeatures,
  { envelope, bandMeans }: Onsets,
  bpm: number,
  scheduler: Scheduler,
): Promise<number[]> {
  const rangeCount = Math.ceil(envelope.length / FRAMES_PER_PERIOD);
  let periods = new Array<number>(rangeCount).fill((30 * FRAME_RATE) / bpm);
  let frames = await findBestPath(envelope, periods, scheduler);
  for (let pass = 0; pass < MAX_RETRACK_COUNT; pass++) {
    const localPeriods = measureLocalPeriods(frames, rangeCount);
    const hasDrift = periods.some(
      (period, range) =>
        Math.abs(localPeriods[range] / period - 1) > DRIFT_TOLERANCE,
    );
    if (!hasDrift) break;
    periods = localPeriods;
    frames = await findBestPath(envelope, periods, scheduler);
  }
  return trimSilentEighths(frames, features, bandMeans);
}
