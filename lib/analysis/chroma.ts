import { PITCH_SAMPLES_PER_FRAME } from "./audio-features";
import type { Scheduler } from "./scheduler";
import {
  BIN_WIDTH_HZ,
  createPeakFinder,
  WINDOW_SIZE,
  type PeakFinder,
  type SpectralPeaks,
} from "./spectral-peaks";

export const PITCH_CLASS_COUNT = 12;
/** Peaks under 160 Hz belong to the bass line, and the rest to the chords. */
const BASS_LIMIT_BIN = 160 / BIN_WIDTH_HZ;
/** Under C4 a bin is too wide to show how far a note is out of tune. */
const TUNING_MIN_BIN = 261.6 / BIN_WIDTH_HZ;
const TUNING_WINDOW_COUNT = 48;
/** Entries per bin in the table from frequency to pitch class. */
const TABLE_RESOLUTION = 16;
const WINDOWS_PER_RANGE = 16;

/** The strength of each pitch class, PITCH_CLASS_COUNT values per eighth. */
export interface Chroma {
  bass: Float32Array;
  /** Unit length per eighth, so that a loud note does not outvote a chord. */
  mid: Float32Array;
}

export type ChromaReader = (eighthFrames: number[]) => Promise<Chroma>;

function convertBinToSemitones(bin: number): number {
  return 69 + 12 * Math.log2((bin * BIN_WIDTH_HZ) / 440);
}

/** Returns the song's offset from A = 440 Hz in semitones: the circular mean over its peaks. */
function estimateTuning(findPeaks: PeakFinder, sampleCount: number): number {
  let cosineSum = 0;
  let sineSum = 0;
  for (let index = 0; index < TUNING_WINDOW_COUNT; index++) {
    const startSample = Math.floor((index * sampleCount) / TUNING_WINDOW_COUNT);
    const { count, bins, magnitudes } = findPeaks(startSample);
    for (let peak = 0; peak < count; peak++) {
      if (bins[peak] < TUNING_MIN_BIN) continue;
      const angle = 2 * Math.PI * convertBinToSemitones(bins[peak]);
      cosineSum += magnitudes[peak] * Math.cos(angle);
      sineSum += magnitudes[peak] * Math.sin(angle);
    }
  }
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}

/** Replaces a logarithm per peak with a look-up. */
function createPitchClassTable(tuning: number): Uint8Array {
  const table = new Uint8Array((WINDOW_SIZE / 2) * TABLE_RESOLUTION);
  for (let index = 0, count = table.length; index < count; index++) {
    const semitones = convertBinToSemitones((index + 0.5) / TABLE_RESOLUTION);
    table[index] = Math.round(semitones - tuning) % PITCH_CLASS_COUNT;
  }
  return table;
}

function writeChroma(
  { bass, mid }: Chroma,
  offset: number,
  { count, bins, magnitudes }: SpectralPeaks,
  pitchClassTable: Uint8Array,
): void {
  for (let peak = 0; peak < count; peak++) {
    const bin = bins[peak];
    const target = bin < BASS_LIMIT_BIN ? bass : mid;
    target[offset + pitchClassTable[(bin * TABLE_RESOLUTION) | 0]] +=
      magnitudes[peak];
  }
  const end = offset + PITCH_CLASS_COUNT;
  let squareSum = 0;
  for (let index = offset; index < end; index++)
    squareSum += mid[index] * mid[index];
  const length = Math.sqrt(squareSum) || 1;
  for (let index = offset; index < end; index++) mid[index] /= length;
}

/** Returns a function that gives the chroma of the window that starts at each eighth. */
export function createChromaReader(
  pitchSignal: Float32Array,
  scheduler: Scheduler,
): ChromaReader {
  const findPeaks = createPeakFinder(pitchSignal);
  const pitchClassTable = createPitchClassTable(
    estimateTuning(findPeaks, pitchSignal.length),
  );
  return async (eighthFrames) => {
    const chroma = {
      bass: new Float32Array(eighthFrames.length * PITCH_CLASS_COUNT),
      mid: new Float32Array(eighthFrames.length * PITCH_CLASS_COUNT),
    };
    await scheduler.forEachRange(
      eighthFrames.length,
      WINDOWS_PER_RANGE,
      (start, end) => {
        for (let eighth = start; eighth < end; eighth++) {
          const peaks = findPeaks(
            eighthFrames[eighth] * PITCH_SAMPLES_PER_FRAME,
          );
          writeChroma(
            chroma,
            eighth * PITCH_CLASS_COUNT,
            peaks,
            pitchClassTable,
          );
        }
      },
    );
    return chroma;
  };
}
