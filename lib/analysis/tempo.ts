import FFT from "fft.js";

import type { DanceStyle } from "@/lib/grid/grid";

import { FRAME_RATE } from "./audio-features";
import type { Scheduler } from "./scheduler";

const FFT_SIZE = 2048;
/** The zero padding after a block keeps lags up to MAX_LAG free of wrap-around. */
const BLOCK_FRAME_COUNT = 1536;
const MAX_LAG = FFT_SIZE - BLOCK_FRAME_COUNT;
/** A true tempo repeats at the eighth, the beat, the half measure, the measure and the bar. */
const LAGS_IN_BEATS = [0.5, 1, 2, 4, 8];
const SEARCH_STEP_RATIO = 1.001;
/**
 * A tempo outside the style's range must be this much clearer than the best inside it. The
 * ratio is under 5 / 4, because two thirds of a true tempo also meets four of the five lags.
 */
const OUT_OF_RANGE_CLARITY_RATIO = 1.12;
/** How far a tapped or typed tempo may be from the music's. */
const TARGET_TOLERANCE = 0.04;

type BpmRange = readonly [min: number, max: number];

/** `usual` is the style's range with a 3% margin; `octave` holds every tempo, folded. */
const STYLE_RANGES: Record<DanceStyle, { usual: BpmRange; octave: BpmRange }> =
  {
    bachata: { usual: [90 * 0.97, 160 * 1.03], octave: [85, 170] },
    salsa: { usual: [150 * 0.97, 220 * 1.03], octave: [120, 240] },
  };

export interface Tempo {
  bpm: number;
  /** Mean autocorrelation at the tempo's lags: 0 for noise, near 1 for a metronome. */
  clarity: number;
  isInUsualRange: boolean;
}

/** Returns the envelope's autocorrelation by lag in frames, with 1 at lag 0. */
export async function computeAutocorrelation(
  envelope: Float32Array,
  scheduler: Scheduler,
): Promise<Float32Array> {
  const fft = new FFT(FFT_SIZE);
  const block = new Float32Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  const power = new Float64Array(2 * FFT_SIZE);
  await scheduler.forEachRange(
    envelope.length,
    BLOCK_FRAME_COUNT,
    (start, end) => {
      block.set(envelope.subarray(start, end));
      block.fill(0, end - start);
      fft.realTransform(spectrum, block);
      // Starts after bin 0, to leave out the block's mean.
      for (let index = 2; index <= FFT_SIZE; index += 2) {
        const real = spectrum[index];
        const imaginary = spectrum[index + 1];
        power[index] += real * real + imaginary * imaginary;
      }
    },
  );
  fft.completeSpectrum(power);
  fft.inverseTransform(spectrum, power);
  return Float32Array.from(
    { length: MAX_LAG + 1 },
    (_, lag) => spectrum[2 * lag] / spectrum[0] || 0,
  );
}

function measureClarity(autocorrelation: Float32Array, bpm: number): number {
  const beatPeriod = (60 * FRAME_RATE) / bpm;
  let sum = 0;
  for (let index = 0; index < LAGS_IN_BEATS.length; index++) {
    const lag = LAGS_IN_BEATS[index] * beatPeriod;
    if (lag >= MAX_LAG) break;
    const lower = Math.floor(lag);
    const fraction = lag - lower;
    sum +=
      (1 - fraction) * autocorrelation[lower] +
      fraction * autocorrelation[lower + 1];
  }
  return sum / LAGS_IN_BEATS.length;
}

function searchTempo(
  autocorrelation: Float32Array,
  [minBpm, maxBpm]: BpmRange,
): Tempo {
  let best = { bpm: minBpm, clarity: -Infinity, isInUsualRange: true };
  for (let bpm = minBpm; bpm <= maxBpm; bpm *= SEARCH_STEP_RATIO) {
    const clarity = measureClarity(autocorrelation, bpm);
    if (clarity > best.clarity) best = { ...best, bpm, clarity };
  }
  return best;
}

/** Returns the song's tempo if it is in `style`, or the tempo nearest to `targetBpm`. */
export function estimateTempo(
  autocorrelation: Float32Array,
  style: DanceStyle,
  targetBpm?: number,
): Tempo {
  if (targetBpm !== undefined) {
    return searchTempo(autocorrelation, [
      targetBpm * (1 - TARGET_TOLERANCE),
      targetBpm * (1 + TARGET_TOLERANCE),
    ]);
  }
  const usual = searchTempo(autocorrelation, STYLE_RANGES[style].usual);
  const folded = searchTempo(autocorrelation, STYLE_RANGES[style].octave);
  return folded.clarity > OUT_OF_RANGE_CLARITY_RATIO * Math.abs(usual.clarity)
    ? { ...folded, isInUsualRange: false }
    : usual;
}
