import { findLastIndexAtMost } from "@/lib/grid/counting";

import { PITCH_SAMPLE_RATE, PITCH_SAMPLES_PER_FRAME } from "./audio-features";
import { createPowerSpectrum, WINDOW_SIZE } from "./power-spectrum";
import type { Scheduler } from "./scheduler";

export const PITCH_CLASS_COUNT = 12;
const BIN_WIDTH_HZ = PITCH_SAMPLE_RATE / WINDOW_SIZE;
const BASS_BINS = createBinRange(45, 160);
const MID_BINS = createBinRange(160, 1300);
/** Under C4 a bin is too wide to show how far a note is out of tune. */
const TUNING_BINS = createBinRange(262, 1300);
const TUNING_WINDOW_COUNT = 40;
/** The tuning is measured in steps of 5 cents. */
const TUNING_STEP_COUNT = 20;
/** Entries per bin in a table that classifies frequencies. */
const TABLE_RESOLUTION = 8;
const WINDOWS_PER_RANGE = 32;

/** The strength of each pitch class, PITCH_CLASS_COUNT values per eighth. */
export interface Chroma {
  bass: Float32Array;
  /** Unit length per eighth, so that a loud note does not outvote a chord. */
  mid: Float32Array;
}

/** Gives the chroma of the window that starts at each of `eighthFrames`. */
type ChromaReader = (eighthFrames: number[]) => Promise<Chroma>;

interface BinRange {
  firstBin: number;
  endBin: number;
}

function createBinRange(minHz: number, maxHz: number): BinRange {
  return {
    firstBin: Math.round(minHz / BIN_WIDTH_HZ),
    endBin: Math.round(maxHz / BIN_WIDTH_HZ),
  };
}

/** Returns a table of `classify(MIDI pitch)` by frequency, which saves a logarithm per peak. */
function createClassTable(classify: (pitch: number) => number): Uint8Array {
  return new Uint8Array(MID_BINS.endBin * TABLE_RESOLUTION).map((_, index) =>
    classify(
      69 +
        12 *
          Math.log2((((index + 0.5) / TABLE_RESOLUTION) * BIN_WIDTH_HZ) / 440),
    ),
  );
}

/** Adds the magnitude of each spectral peak to the class of its interpolated frequency. */
function addPeaks(
  histogram: Float32Array,
  offset: number,
  classTable: Uint8Array,
  powers: Float64Array,
  { firstBin, endBin }: BinRange,
): void {
  const { sqrt } = Math;
  const resolution = TABLE_RESOLUTION;
  let lowerPower = powers[firstBin - 1];
  let power = powers[firstBin];
  for (let bin = firstBin; bin < endBin; bin++) {
    const upperPower = powers[bin + 1];
    if (power > lowerPower && power >= upperPower) {
      const lower = sqrt(lowerPower);
      const center = sqrt(power);
      const upper = sqrt(upperPower);
      const peakBin =
        bin + (0.5 * (upper - lower)) / (2 * center - lower - upper);
      histogram[offset + classTable[(peakBin * resolution) | 0]] += center;
    }
    lowerPower = power;
    power = upperPower;
  }
}

/** Returns the song's offset from A = 440 Hz in semitones: the circular mean over its peaks. */
function estimateTuning(
  getPowers: (startSample: number) => Float64Array,
  sampleCount: number,
): number {
  const stepTable = createClassTable(
    (pitch) => Math.round(pitch * TUNING_STEP_COUNT) % TUNING_STEP_COUNT,
  );
  const histogram = new Float32Array(TUNING_STEP_COUNT);
  for (let index = 0; index < TUNING_WINDOW_COUNT; index++) {
    const powers = getPowers(
      Math.floor((index * sampleCount) / TUNING_WINDOW_COUNT),
    );
    addPeaks(histogram, 0, stepTable, powers, TUNING_BINS);
  }
  let cosineSum = 0;
  let sineSum = 0;
  histogram.forEach((magnitude, step) => {
    const angle = (2 * Math.PI * step) / TUNING_STEP_COUNT;
    cosineSum += magnitude * Math.cos(angle);
    sineSum += magnitude * Math.sin(angle);
  });
  return Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
}

function normalizeLength(chroma: Float32Array, offset: number): void {
  const end = offset + PITCH_CLASS_COUNT;
  let squareSum = 0;
  for (let index = offset; index < end; index++) {
    const value = chroma[index];
    squareSum += value * value;
  }
  const length = Math.sqrt(squareSum) || 1;
  for (let index = offset; index < end; index++) chroma[index] /= length;
}

function createChroma(eighthCount: number): Chroma {
  return {
    bass: new Float32Array(eighthCount * PITCH_CLASS_COUNT),
    mid: new Float32Array(eighthCount * PITCH_CLASS_COUNT),
  };
}

export function createChromaReader(
  pitchSignal: Float32Array,
  scheduler: Scheduler,
): ChromaReader {
  const computePowers = createPowerSpectrum();
  const getPowers = (startSample: number): Float64Array =>
    computePowers(pitchSignal.subarray(startSample, startSample + WINDOW_SIZE));
  const tuning = estimateTuning(getPowers, pitchSignal.length);
  const pitchClassTable = createClassTable(
    (pitch) => Math.round(pitch - tuning) % PITCH_CLASS_COUNT,
  );
  let previous = { chroma: createChroma(0), frames: [] as number[] };

  /** A salsa and a bachata at half its tempo share their windows, to within a frame. */
  function copyFromPrevious(
    chroma: Chroma,
    offset: number,
    frame: number,
  ): boolean {
    const eighth = findLastIndexAtMost(previous.frames, frame + 1);
    if (eighth < 0 || previous.frames[eighth] < frame - 1) return false;
    const source = eighth * PITCH_CLASS_COUNT;
    const end = source + PITCH_CLASS_COUNT;
    chroma.bass.set(previous.chroma.bass.subarray(source, end), offset);
    chroma.mid.set(previous.chroma.mid.subarray(source, end), offset);
    return true;
  }

  function writeWindow(
    { bass, mid }: Chroma,
    offset: number,
    frame: number,
  ): void {
    const powers = getPowers(frame * PITCH_SAMPLES_PER_FRAME);
    addPeaks(bass, offset, pitchClassTable, powers, BASS_BINS);
    addPeaks(mid, offset, pitchClassTable, powers, MID_BINS);
    normalizeLength(mid, offset);
  }

  return async (eighthFrames) => {
    const chroma = createChroma(eighthFrames.length);
    await scheduler.forEachRange(
      eighthFrames.length,
      WINDOWS_PER_RANGE,
      (start, end) => {
        for (let eighth = start; eighth < end; eighth++) {
          const frame = eighthFrames[eighth];
          const offset = eighth * PITCH_CLASS_COUNT;
          if (!copyFromPrevious(chroma, offset, frame))
            writeWindow(chroma, offset, frame);
        }
      },
    );
    previous = { chroma, frames: eighthFrames };
    return chroma;
  };
}
