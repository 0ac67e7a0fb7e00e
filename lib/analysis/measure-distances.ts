import type { Scheduler } from "./scheduler";
import { addWeighted, sumRange } from "./statistics";
import {
  EIGHTHS_PER_HALF_MEASURE,
  EIGHTHS_PER_MEASURE,
} from "./style-templates";

/** The patterns of both styles are two measures long. */
export const PATTERN_MEASURE_COUNT = 2;
/** The farthest apart that two measures of one phrase can be. */
const MAX_LAG = 11;
const PATTERN_EIGHTH_COUNT = PATTERN_MEASURE_COUNT * EIGHTHS_PER_MEASURE;
/** Keeps a perfectly steady band from taking all the weight. */
const VARIATION_FLOOR = 0.05;
const MEASURES_PER_RANGE = 64;

/** How different two measures, at most MAX_LAG apart, sound. */
export type DistanceReader = (
  earlierMeasure: number,
  laterMeasure: number,
) => number;

export interface MeasureDistances {
  measureCount: number;
  /** Compares eighth by eighth, so the measures must be an even number apart. */
  getPatternDistance: DistanceReader;
  /** As `getPatternDistance`, over beats 3 and 4 only, where a fill is played. */
  getEndingDistance: DistanceReader;
  /** Compares each band's mean level, which shows the instruments that are playing. */
  getTimbreDistance: DistanceReader;
}

/** Weights a band by how exactly it repeats, so that steady percussion outvotes the singer. */
function scaleBySteadiness(levels: Float32Array): Float32Array {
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

/** Sums, over all bands, the squared differences of `length` values from two indices. */
function sumSquaredDifferences(
  bands: Float32Array[],
  first: number,
  second: number,
  length: number,
): number {
  const lag = second - first;
  const end = first + length;
  let sum = 0;
  for (let band = 0, bandCount = bands.length; band < bandCount; band++) {
    const values = bands[band];
    for (let index = first; index < end; index++) {
      const difference = values[index] - values[index + lag];
      sum += difference * difference;
    }
  }
  return sum;
}

function createReader(distances: Float32Array): DistanceReader {
  return (earlier, later) => distances[earlier * MAX_LAG + later - earlier - 1];
}

/** `measureStarts` holds the first eighth of each whole measure. */
export async function computeMeasureDistances(
  bandLevels: Float32Array[],
  measureStarts: number[],
  scheduler: Scheduler,
): Promise<MeasureDistances> {
  const measureCount = measureStarts.length;
  const levels = await scheduler.mapItems(bandLevels, scaleBySteadiness);
  const timbres = await scheduler.mapItems(levels, (values) =>
    Float32Array.from(measureStarts, (start) =>
      sumRange(values, start, start + EIGHTHS_PER_MEASURE),
    ),
  );
  const patternDistances = new Float32Array(measureCount * MAX_LAG);
  const endingDistances = new Float32Array(measureCount * MAX_LAG);
  const timbreDistances = new Float32Array(measureCount * MAX_LAG);

  function comparePair(earlier: number, later: number): void {
    const index = earlier * MAX_LAG + later - earlier - 1;
    timbreDistances[index] = Math.sqrt(
      sumSquaredDifferences(timbres, earlier, later, 1),
    );
    if ((later - earlier) % PATTERN_MEASURE_COUNT !== 0) return;
    const first = measureStarts[earlier];
    const second = measureStarts[later];
    const half = EIGHTHS_PER_HALF_MEASURE;
    const opening = sumSquaredDifferences(levels, first, second, half);
    const ending = sumSquaredDifferences(
      levels,
      first + half,
      second + half,
      half,
    );
    patternDistances[index] = Math.sqrt(opening + ending);
    endingDistances[index] = Math.sqrt(ending);
  }

  await scheduler.forEachRange(
    measureCount,
    MEASURES_PER_RANGE,
    (start, end) => {
      for (let earlier = start; earlier < end; earlier++) {
        const last = Math.min(measureCount - 1, earlier + MAX_LAG);
        for (let later = earlier + 1; later <= last; later++)
          comparePair(earlier, later);
      }
    },
  );
  return {
    measureCount,
    getPatternDistance: createReader(patternDistances),
    getEndingDistance: createReader(endingDistances),
    getTimbreDistance: createReader(timbreDistances),
  };
}
