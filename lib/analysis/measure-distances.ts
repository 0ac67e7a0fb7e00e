import type { Scheduler } from "./scheduler";
import { addWeighted } from "./statistics";
import { EIGHTHS_PER_MEASURE } from "./style-templates";

/** The patterns of both styles are two measures long. */
export const PATTERN_MEASURE_COUNT = 2;
export const MAX_DISTANCE_LAG = 12;
const PATTERN_EIGHTH_COUNT = PATTERN_MEASURE_COUNT * EIGHTHS_PER_MEASURE;
/** Keeps a perfectly steady band from taking all the weight. */
const VARIATION_FLOOR = 0.05;
const MEASURES_PER_RANGE = 256;

/** How different two measures sound. They must be an even number apart, up to MAX_DISTANCE_LAG. */
export type DistanceReader = (
  earlierMeasure: number,
  laterMeasure: number,
) => number;

/** Weights a band by how exactly it repeats, so that steady percussion outvotes the singer. */
export function scaleBySteadiness(levels: Float32Array): Float32Array {
  const count = levels.length;
  let variation = 0;
  for (let eighth = PATTERN_EIGHTH_COUNT; eighth < count; eighth++) {
    const difference = levels[eighth] - levels[eighth - PATTERN_EIGHTH_COUNT];
    variation += difference < 0 ? -difference : difference;
  }
  const meanVariation = variation / Math.max(1, count - PATTERN_EIGHTH_COUNT);
  const scaled = new Float32Array(count);
  addWeighted(scaled, levels, (meanVariation + VARIATION_FLOOR) ** -2);
  return scaled;
}

function computeDistance(
  bandLevels: Float32Array[],
  first: number,
  second: number,
): number {
  let squareSum = 0;
  for (let band = 0, bandCount = bandLevels.length; band < bandCount; band++) {
    const levels = bandLevels[band];
    for (let offset = 0; offset < EIGHTHS_PER_MEASURE; offset++) {
      const difference = levels[first + offset] - levels[second + offset];
      squareSum += difference * difference;
    }
  }
  return Math.sqrt(squareSum);
}

/** `measureStarts` holds the first eighth of each whole measure. */
export async function computeMeasureDistances(
  scaledLevels: Float32Array[],
  measureStarts: number[],
  scheduler: Scheduler,
): Promise<DistanceReader> {
  const count = measureStarts.length;
  const rowSize = MAX_DISTANCE_LAG + 1;
  const distances = new Float32Array(count * rowSize);
  await scheduler.forEachRange(count, MEASURES_PER_RANGE, (start, end) => {
    for (let measure = start; measure < end; measure++) {
      const maxLag = Math.min(MAX_DISTANCE_LAG, count - 1 - measure);
      for (
        let lag = PATTERN_MEASURE_COUNT;
        lag <= maxLag;
        lag += PATTERN_MEASURE_COUNT
      ) {
        distances[measure * rowSize + lag] = computeDistance(
          scaledLevels,
          measureStarts[measure],
          measureStarts[measure + lag],
        );
      }
    }
  });
  return (earlier, later) => distances[earlier * rowSize + later - earlier];
}
