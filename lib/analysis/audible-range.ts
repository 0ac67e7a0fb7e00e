import { AnalysisError } from "./analysis-error";
import {
  FRAME_DURATION_MS,
  PITCH_SAMPLES_PER_FRAME,
  type AudioFeatures,
} from "./audio-features";
import type { Scheduler } from "./scheduler";
import { computeMean } from "./statistics";

/** -80 dBFS: a few steps of 16-bit audio. */
const SILENT_MEAN_ENERGY = 1e-8;
/** 40 dB under the song's mean. */
const AUDIBLE_ENERGY_RATIO = 1e-4;
/** Silence kept on each side, so that the first note still has an onset. */
const MARGIN_FRAME_COUNT = 8;

interface AudibleRange {
  /** The range's features; its frame 0 is at `startMs` in the song. */
  features: AudioFeatures;
  startMs: number;
}

/**
 * Cuts the silence at both ends, so that it shifts none of the means and deviations of
 * the later stages. Throws an AnalysisError if all of the audio is silent.
 */
export async function findAudibleRange(
  { frameCount, bandEnergies, pitchSignal }: AudioFeatures,
  scheduler: Scheduler,
): Promise<AudibleRange> {
  const bandMeans = await scheduler.mapItems(bandEnergies, computeMean);
  const meanEnergy = bandMeans.reduce((sum, mean) => sum + mean);
  if (!(meanEnergy > SILENT_MEAN_ENERGY)) {
    throw new AnalysisError(
      "silent",
      `mean energy ${meanEnergy} is not above ${SILENT_MEAN_ENERGY}`,
    );
  }
  const threshold = meanEnergy * AUDIBLE_ENERGY_RATIO;
  const isAudible = (frame: number): boolean =>
    bandEnergies.some((energies) => energies[frame] > threshold);
  let first = 0;
  while (!isAudible(first)) first++;
  let last = frameCount - 1;
  while (!isAudible(last)) last--;

  const start = Math.max(0, first - MARGIN_FRAME_COUNT);
  const end = Math.min(frameCount, last + MARGIN_FRAME_COUNT);
  return {
    startMs: start * FRAME_DURATION_MS,
    features: {
      durationMs: (end - start) * FRAME_DURATION_MS,
      frameCount: end - start,
      bandEnergies: bandEnergies.map((band) => band.subarray(start, end)),
      pitchSignal: pitchSignal.subarray(
        start * PITCH_SAMPLES_PER_FRAME,
        end * PITCH_SAMPLES_PER_FRAME,
      ),
    },
  };
}
