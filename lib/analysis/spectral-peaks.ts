import FFT from "fft.js";

import { PITCH_SAMPLE_RATE } from "./audio-features";

/** 186 ms: about one eighth note, and long enough to separate bass semitones. */
export const WINDOW_SIZE = 512;
export const BIN_WIDTH_HZ = PITCH_SAMPLE_RATE / WINDOW_SIZE;
const FIRST_BIN = Math.round(45 / BIN_WIDTH_HZ);
const LAST_BIN = Math.round(1300 / BIN_WIDTH_HZ);

/** The peaks of one window, in rising frequency. The arrays are reused by the next call. */
export interface SpectralPeaks {
  count: number;
  /** Interpolated position of each peak, in bins. */
  bins: Float32Array;
  magnitudes: Float32Array;
}

export type PeakFinder = (startSample: number) => SpectralPeaks;

function pickPeaks(spectrum: Float64Array, peaks: SpectralPeaks): void {
  const { bins, magnitudes } = peaks;
  let count = 0;
  let lowerPower = Infinity;
  let power = Infinity;
  for (let bin = FIRST_BIN - 1; bin <= LAST_BIN + 1; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    const upperPower = real * real + imaginary * imaginary;
    if (power > lowerPower && power >= upperPower && power < Infinity) {
      const lower = Math.sqrt(lowerPower);
      const center = Math.sqrt(power);
      const upper = Math.sqrt(upperPower);
      bins[count] =
        bin - 1 + (0.5 * (upper - lower)) / (2 * center - lower - upper);
      magnitudes[count++] = center;
    }
    lowerPower = power;
    power = upperPower;
  }
  peaks.count = count;
}

/** Returns a function that finds the peaks between 45 and 1,300 Hz in a window of `pitchSignal`. */
export function createPeakFinder(pitchSignal: Float32Array): PeakFinder {
  const fft = new FFT(WINDOW_SIZE);
  const window = Float32Array.from({ length: WINDOW_SIZE }, (_, index) =>
    Math.sin((Math.PI * (index + 0.5)) / WINDOW_SIZE),
  );
  const windowed = new Float64Array(WINDOW_SIZE);
  const spectrum = new Float64Array(2 * WINDOW_SIZE);
  const peaks = {
    count: 0,
    bins: new Float32Array(LAST_BIN),
    magnitudes: new Float32Array(LAST_BIN),
  };
  return (startSample) => {
    const length = Math.min(WINDOW_SIZE, pitchSignal.length - startSample);
    for (let index = 0; index < length; index++) {
      windowed[index] = window[index] * pitchSignal[startSample + index];
    }
    windowed.fill(0, length);
    fft.realTransform(spectrum, windowed);
    pickPeaks(spectrum, peaks);
    return peaks;
  };
}
