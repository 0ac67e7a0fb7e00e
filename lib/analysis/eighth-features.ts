import type { AudioFeatures } from "./audio-features";
import { PITCH_CLASS_COUNT, type Chroma } from "./chroma";
import type { Onsets } from "./onsets";
import type { Scheduler } from "./scheduler";
import {
  clampValue,
  computeMean,
  standardizeValues,
  subtractLocalMean,
  sumRange,
} from "./statistics";

/** A stroke belongs to an eighth from 23 ms before it to 46 ms after it. */
const ACCENT_LEAD_FRAME_COUNT = 2;
const ACCENT_LAG_FRAME_COUNT = 4;
const LEVEL_FLOOR_RATIO = 0.1;
/** A cue is compared with the measure on each side, not with the whole song. */
const CONTRAST_RADIUS = 8;
const CUE_Z_SCORE_LIMIT = 3;
/** The pulse is firm while the onsets within PULSE_RADIUS eighths reach this share of their mean. */
const FIRM_PULSE_RATIO = 1 / 3;
const PULSE_RADIUS = 4;
const MIN_PULSE_CERTAINTY = 0.15;
const EIGHTHS_PER_RANGE = 2048;

type Band = 0 | 1 | 2 | 3 | 4 | 5 | 6;
export type CueName =
  `accent${Band}` | `level${Band}` | `chordChange${4 | 8}` | "bassChange4";

export interface EighthFeatures {
  frames: number[];
  /** The onset envelope at each eighth. */
  onsetStrengths: Float32Array;
  /** Log energy, by band and then by eighth. */
  levels: Float32Array[];
  chroma: Chroma;
  /** How much each eighth stands out from its neighbours in each cue, as a z-score. */
  cues: Record<CueName, Float32Array>;
  /** How surely the tracker kept count through each eighth, up to 1. */
  pulseCertainties: Float32Array;
}

function computeAccents(flux: Float32Array, frames: number[]): Float32Array {
  const frameCount = flux.length;
  const accents = new Float32Array(frames.length);
  for (let eighth = 0, count = frames.length; eighth < count; eighth++) {
    const start = frames[eighth] - ACCENT_LEAD_FRAME_COUNT;
    const end = frames[eighth] + ACCENT_LAG_FRAME_COUNT;
    accents[eighth] = sumRange(
      flux,
      start < 0 ? 0 : start,
      end > frameCount ? frameCount : end,
    );
  }
  return accents;
}

function computeLevels(
  energies: Float32Array,
  bandMean: number,
  frames: number[],
): Float32Array {
  const count = frames.length;
  const levels = new Float32Array(count);
  for (let eighth = 0; eighth < count; eighth++) {
    const start = frames[eighth];
    const end =
      eighth + 1 < count
        ? frames[eighth + 1] - ACCENT_LEAD_FRAME_COUNT
        : Math.min(energies.length, 2 * start - frames[eighth - 1]);
    const meanEnergy = sumRange(energies, start, end) / (end - start);
    levels[eighth] = Math.log(meanEnergy / bandMean + LEVEL_FLOOR_RATIO);
  }
  return levels;
}

/** Returns running totals per pitch class, with a leading row of zeros. */
function accumulateChroma(chroma: Float32Array): Float64Array {
  const totals = new Float64Array(chroma.length + PITCH_CLASS_COUNT);
  for (let index = 0, count = chroma.length; index < count; index++) {
    totals[index + PITCH_CLASS_COUNT] = totals[index] + chroma[index];
  }
  return totals;
}

/** Returns 1 − cosine between the chroma of the `span` eighths before an eighth and from it. */
async function computeChanges(
  totals: Float64Array,
  span: number,
  scheduler: Scheduler,
): Promise<Float32Array> {
  const count = totals.length / PITCH_CLASS_COUNT - 1;
  const changes = new Float32Array(count);
  await scheduler.forEachRange(count, EIGHTHS_PER_RANGE, (start, end) => {
    for (let eighth = start; eighth < end; eighth++) {
      changes[eighth] = measureChange(
        totals,
        Math.max(0, eighth - span) * PITCH_CLASS_COUNT,
        eighth * PITCH_CLASS_COUNT,
        Math.min(count, eighth + span) * PITCH_CLASS_COUNT,
      );
    }
  });
  return changes;
}

function measureChange(
  totals: Float64Array,
  startOffset: number,
  middleOffset: number,
  endOffset: number,
): number {
  let product = 0;
  let beforeSquares = 0;
  let afterSquares = 0;
  for (let pitchClass = 0; pitchClass < PITCH_CLASS_COUNT; pitchClass++) {
    const middle = totals[middleOffset + pitchClass];
    const before = middle - totals[startOffset + pitchClass];
    const after = totals[endOffset + pitchClass] - middle;
    product += before * after;
    beforeSquares += before * before;
    afterSquares += after * after;
  }
  const norm = Math.sqrt(beforeSquares * afterSquares);
  return norm > 0 ? 1 - product / norm : 0;
}

/** Returns 1 where the eighths fall on onsets, down to MIN_PULSE_CERTAINTY in a pause. */
function computePulseCertainties(strengths: Float32Array): Float32Array {
  const firmStrength = FIRM_PULSE_RATIO * Math.abs(computeMean(strengths)) || 1;
  const deviations = subtractLocalMean(strengths, PULSE_RADIUS);
  return strengths.map((strength, eighth) =>
    clampValue(
      (strength - deviations[eighth]) / firmStrength,
      MIN_PULSE_CERTAINTY,
      1,
    ),
  );
}

export async function computeEighthFeatures(
  { bandEnergies }: AudioFeatures,
  { bandFluxes, bandMeans, envelope }: Onsets,
  frames: number[],
  chroma: Chroma,
  scheduler: Scheduler,
): Promise<EighthFeatures> {
  const accents = await scheduler.mapItems(bandFluxes, (flux) =>
    computeAccents(flux, frames),
  );
  const levels = await scheduler.mapItems(bandEnergies, (energies, band) =>
    computeLevels(energies, bandMeans[band], frames),
  );
  const [mid, bass] = await scheduler.mapItems(
    [chroma.mid, chroma.bass],
    accumulateChroma,
  );
  const rawCues = [
    ...accents.map((values, band) => [`accent${band}`, values] as const),
    ...levels.map((values, band) => [`level${band}`, values] as const),
    ["chordChange4", await computeChanges(mid, 4, scheduler)] as const,
    ["chordChange8", await computeChanges(mid, 8, scheduler)] as const,
    ["bassChange4", await computeChanges(bass, 4, scheduler)] as const,
  ];
  const cues = await scheduler.mapItems(rawCues, ([name, values]) => [
    name,
    standardizeValues(
      subtractLocalMean(values, CONTRAST_RADIUS),
      CUE_Z_SCORE_LIMIT,
    ),
  ]);
  const onsetStrengths = Float32Array.from(frames, (frame) => envelope[frame]);
  return {
    frames,
    onsetStrengths,
    levels,
    chroma,
    cues: Object.fromEntries(cues),
    pulseCertainties: computePulseCertainties(onsetStrengths),
  };
}
