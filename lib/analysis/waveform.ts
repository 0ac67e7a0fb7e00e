import type { AudioFeatures } from "./audio-features";
import { findMaximumIndex } from "./statistics";

/** The height of the song's loudest peak. */
export const MAX_WAVEFORM_PEAK = 99;
/** 46 ms a peak: a 16-beat loop of the fastest salsa still has 86 peaks. */
const FRAMES_PER_PEAK = 4;
/** Draws digital silence flat. */
const ENERGY_FLOOR = 1e-12;

/** Returns the loudness as integers from 0 to MAX_WAVEFORM_PEAK, evenly spread over the song. */
export function computeWaveform(features: AudioFeatures): number[] {
  const peakCount = Math.floor(features.frameCount / FRAMES_PER_PEAK);
  const energies = new Float32Array(peakCount);
  for (const band of features.bandEnergies) {
    for (
      let peak = 0, frame = 0;
      peak < peakCount;
      peak++, frame += FRAMES_PER_PEAK
    ) {
      energies[peak] +=
        band[frame] + band[frame + 1] + band[frame + 2] + band[frame + 3];
    }
  }
  const maxEnergy = energies[findMaximumIndex(energies)];
  const peaks: number[] = [];
  for (let peak = 0; peak < peakCount; peak++) {
    const amplitude = Math.sqrt(energies[peak] / (maxEnergy + ENERGY_FLOOR));
    peaks.push(Math.round(amplitude * MAX_WAVEFORM_PEAK));
  }
  return peaks;
}
