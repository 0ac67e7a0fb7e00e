import type { Chroma } from "./chroma";
import {
  PATTERN_MEASURE_COUNT,
  type DistanceReader,
} from "./measure-distances";
import { computeRepetitionEdges } from "./repetition";
import type { Scheduler } from "./scheduler";
import { addWeighted, standardizeValues, sumRange } from "./statistics";
import { EIGHTHS_PER_MEASURE } from "./style-templates";

const LEVEL_STEP_WEIGHT = 0.5;
const CHECKERBOARD_WEIGHT = 1.5;
const FILL_WEIGHT = 0.7;
const REPETITION_WEIGHT = 0.7;
const LEVEL_STEP_EIGHTH_COUNT = PATTERN_MEASURE_COUNT * EIGHTHS_PER_MEASURE;
const CHECKERBOARD_RADIUS = 4;
/** Share of each neighbour subtracted from a cue, so that its peak falls on one measure line. */
const SHARPENING_WEIGHT = 0.25;
const MEASURES_PER_RANGE = 256;

export interface MeasureFeatures {
  /** The first eighth of each whole measure. */
  measureStarts: number[];
  scaledLevels: Float32Array[];
  chroma: Chroma;
  getDistance: DistanceReader;
}

/** The band gets louder or softer, or an instrument enters. */
function measureLevelStep(
  { measureStarts, scaledLevels }: MeasureFeatures,
  line: number,
): number {
  const middle = measureStarts[line];
  const start = Math.max(0, middle - LEVEL_STEP_EIGHTH_COUNT);
  const end = Math.min(
    scaledLevels[0].length,
    middle + LEVEL_STEP_EIGHTH_COUNT,
  );
  if (line === 0) return 0;
  return Math.hypot(
    ...scaledLevels.map(
      (levels) =>
        sumRange(levels, middle, end) / (end - middle) -
        sumRange(levels, start, middle) / (middle - start),
    ),
  );
}

/** The measures on each side resemble each other more than those across the line. */
function measureCheckerboard(
  { measureStarts, getDistance }: MeasureFeatures,
  line: number,
): number {
  const start = Math.max(0, line - CHECKERBOARD_RADIUS);
  const end = Math.min(measureStarts.length, line + CHECKERBOARD_RADIUS);
  const across = { sum: 0, count: 0 };
  const within = { sum: 0, count: 0 };
  for (let earlier = start; earlier < end; earlier++) {
    for (
      let later = earlier + PATTERN_MEASURE_COUNT;
      later < end;
      later += PATTERN_MEASURE_COUNT
    ) {
      const pairs = earlier < line && later >= line ? across : within;
      pairs.sum += getDistance(earlier, later);
      pairs.count++;
    }
  }
  if (across.count === 0 || within.count === 0) return 0;
  return across.sum / across.count - within.sum / within.count;
}

/** The measure before the line breaks the pattern, as a drum fill does. */
function measureFill(
  { measureStarts, getDistance }: MeasureFeatures,
  line: number,
): number {
  if (line < 4 || line + 2 >= measureStarts.length) return 0;
  return (
    getDistance(line - 3, line - 1) +
    getDistance(line - 1, line + 1) -
    getDistance(line - 4, line - 2) -
    getDistance(line, line + 2)
  );
}

function sharpenPeaks(values: Float32Array): Float32Array {
  return values.map(
    (value, index) =>
      value -
      SHARPENING_WEIGHT *
        ((values[index - 1] ?? value) + (values[index + 1] ?? value)),
  );
}

/** Returns the evidence that a section starts at each measure, as a z-score. */
export async function computeNovelty(
  features: MeasureFeatures,
  scheduler: Scheduler,
): Promise<Float32Array> {
  const { measureStarts, chroma } = features;
  const count = measureStarts.length;
  const levelSteps = new Float32Array(count);
  const checkerboard = new Float32Array(count);
  const fills = new Float32Array(count);
  await scheduler.forEachRange(count, MEASURES_PER_RANGE, (start, end) => {
    for (let line = start; line < end; line++) {
      levelSteps[line] = measureLevelStep(features, line);
      checkerboard[line] = measureCheckerboard(features, line);
      fills[line] = measureFill(features, line);
    }
  });
  const chordEdges = await computeRepetitionEdges(
    chroma.mid,
    measureStarts,
    scheduler,
  );
  const bassEdges = await computeRepetitionEdges(
    chroma.bass,
    measureStarts,
    scheduler,
  );

  const novelty = new Float32Array(count);
  const addCue = (values: Float32Array, weight: number): void =>
    addWeighted(novelty, standardizeValues(values), weight);
  addCue(sharpenPeaks(levelSteps), LEVEL_STEP_WEIGHT);
  addCue(sharpenPeaks(checkerboard), CHECKERBOARD_WEIGHT);
  addCue(fills, FILL_WEIGHT);
  addCue(sharpenPeaks(chordEdges), REPETITION_WEIGHT);
  addCue(sharpenPeaks(bassEdges), REPETITION_WEIGHT);
  return standardizeValues(novelty);
}
