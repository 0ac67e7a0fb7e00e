import type { Chroma } from "./chroma";
import {
  PATTERN_MEASURE_COUNT,
  type DistanceReader,
  type MeasureDistances,
} from "./measure-distances";
import { computeRepetitionEdges } from "./repetition";
import type { Scheduler } from "./scheduler";
import { addWeighted, standardizeValues } from "./statistics";
const PATTERN_CHANGE_WEIGHT = 0.8;
const TIMBRE_CHANGE_WEIGHT = 0.8;
const BREAK_WEIGHT = 0.4;
const FILL_WEIGHT = 0.6;
const REPETITION_WEIGHT = 1;
const CHECKERBOARD_RADIUS = 4;
/** A measure's ending is compared with those one and two patterns away. */
const FILL_LAGS = [-4, -2, 2, 4];
/** Keeps the logarithm finite for a loop that repeats sample for sample. */
const DISTANCE_FLOOR = 0.03;
/** Share of each neighbour subtracted from a cue, so that its peak falls on one measure line. */
const SHARPENING_WEIGHT = 0.25;
const MEASURES_PER_RANGE = 256;

/** The measures on each side of `line` resemble each other more than those across it. */
function measureChange(
  getDistance: DistanceReader,
  lagStep: number,
  measureCount: number,
  line: number,
): number {
  const start = Math.max(0, line - CHECKERBOARD_RADIUS);
  const end = Math.min(measureCount, line + CHECKERBOARD_RADIUS);
  const across = { sum: 0, count: 0 };
  const within = { sum: 0, count: 0 };
  for (let earlier = start; earlier < end; earlier++) {
    for (let later = earlier + lagStep; later < end; later += lagStep) {
      const pairs = earlier < line && later >= line ? across : within;
      pairs.sum += getDistance(earlier, later);
      pairs.count++;
    }
  }
  if (across.count === 0 || within.count === 0) return 0;
  return across.sum / across.count - within.sum / within.count;
}

/** The whole measure before `line` leaves the pattern. */
function measureBreak(
  { measureCount, getPatternDistance }: MeasureDistances,
  line: number,
): number {
  if (line < 4 || line + 2 >= measureCount) return 0;
  return (
    getPatternDistance(line - 3, line - 1) +
    getPatternDistance(line - 1, line + 1) -
    getPatternDistance(line - 4, line - 2) -
    getPatternDistance(line, line + 2)
  );
}

/** How unlike the endings around it the ending of `measure` is. */
function measureEndingDeviation(
  { measureCount, getEndingDistance }: MeasureDistances,
  measure: number,
): number {
  let sum = 0;
  let count = 0;
  for (const lag of FILL_LAGS) {
    const other = measure + lag;
    if (other < 0 || other >= measureCount) continue;
    const distance =
      lag < 0
        ? getEndingDistance(other, measure)
        : getEndingDistance(measure, other);
    sum += Math.log(distance + DISTANCE_FLOOR);
    count++;
  }
  return sum / Math.max(1, count);
}

/** A percussionist announces a section with a fill that ends the measure before it. */
function findFills(deviations: Float32Array): Float32Array {
  return deviations.map((deviation, line) =>
    line < 2
      ? 0
      : deviations[line - 1] - (deviations[line - 2] + deviation) / 2,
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
  distances: MeasureDistances,
  chroma: Chroma,
  measureStarts: number[],
  scheduler: Scheduler,
): Promise<Float32Array> {
  const { measureCount, getPatternDistance, getTimbreDistance } = distances;
  const patternChanges = new Float32Array(measureCount);
  const timbreChanges = new Float32Array(measureCount);
  const breaks = new Float32Array(measureCount);
  const endingDeviations = new Float32Array(measureCount);
  await scheduler.forEachRange(
    measureCount,
    MEASURES_PER_RANGE,
    (start, end) => {
      for (let line = start; line < end; line++) {
        patternChanges[line] = measureChange(
          getPatternDistance,
          PATTERN_MEASURE_COUNT,
          measureCount,
          line,
        );
        timbreChanges[line] = measureChange(
          getTimbreDistance,
          1,
          measureCount,
          line,
        );
        breaks[line] = measureBreak(distances, line);
        endingDeviations[line] = measureEndingDeviation(distances, line);
      }
    },
  );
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

  const novelty = new Float32Array(measureCount);
  const addCue = (values: Float32Array, weight: number): void =>
    addWeighted(novelty, standardizeValues(values), weight);
  addCue(sharpenPeaks(patternChanges), PATTERN_CHANGE_WEIGHT);
  addCue(sharpenPeaks(timbreChanges), TIMBRE_CHANGE_WEIGHT);
  addCue(breaks, BREAK_WEIGHT);
  addCue(findFills(endingDeviations), FILL_WEIGHT);
  addCue(sharpenPeaks(chordEdges), REPETITION_WEIGHT);
  addCue(sharpenPeaks(bassEdges), REPETITION_WEIGHT);
  return standardizeValues(novelty);
}
