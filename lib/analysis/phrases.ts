import type { EighthFeatures } from "./eighth-features";
import {
  computeMeasureDistances,
  PATTERN_MEASURE_COUNT,
  type DistanceReader,
} from "./measure-distances";
import { computeNovelty } from "./novelty";
import type { Scheduler } from "./scheduler";
import { computeMedian } from "./statistics";

// All lengths are in measures, and all scores in standard deviations of the novelty.
const MAX_PHRASE_LENGTH = 12;
const MAX_PICKUP_LENGTH = 7;
const MAX_LAST_PHRASE_LENGTH = 10;
const BOUNDARY_COST = 1.5;
/**
 * A phrase is usually four 8-counts, or two. An odd length swaps the 1 and the 5, and most
 * often comes from one added measure: a break of its own, or a tag on a full phrase.
 */
const LENGTH_SCORES: Partial<Record<number, number>> = {
  8: 1,
  4: -0.5,
  9: -2.5,
  1: -3,
};
const EVEN_LENGTH_SCORE = -1.5;
const ODD_LENGTH_SCORE = -4;
/** The last chord of a song is no phrase of its own. */
const MIN_FULL_ENDING_LENGTH = 4;
const SHORT_ENDING_SCORE = -1.5;
/** Most songs begin on a 1. */
const NO_PICKUP_SCORE = 1.5;
const PICKUP_SCORE = -1;
const SPREAD_WEIGHT = 4;
/** A break is one odd measure, however different it sounds. */
const MAX_RELATIVE_DISTANCE = 3;
const MEASURES_PER_RANGE = 64;

function scoreLength(length: number): number {
  const fallback =
    length % PATTERN_MEASURE_COUNT === 0 ? EVEN_LENGTH_SCORE : ODD_LENGTH_SCORE;
  return LENGTH_SCORES[length] ?? fallback;
}

function scoreEnding(length: number): number {
  if (length > MAX_LAST_PHRASE_LENGTH) return -Infinity;
  return length < MIN_FULL_ENDING_LENGTH ? SHORT_ENDING_SCORE : 0;
}

function computeTypicalDistance(
  getDistance: DistanceReader,
  measureCount: number,
): number {
  const distances = [];
  for (const lag of [PATTERN_MEASURE_COUNT, 2 * PATTERN_MEASURE_COUNT]) {
    for (let measure = 0; measure + lag < measureCount; measure++) {
      distances.push(getDistance(measure, measure + lag));
    }
  }
  return computeMedian(distances) || 1;
}

/** Returns, by length, how alike the measures of the phrase that begins at `start` are. */
function scoreUniformity(
  getDistance: DistanceReader,
  typicalDistance: number,
  start: number,
  maxLength: number,
): number[] {
  const scores = [0];
  const excessSums = [0, 0];
  const spreads = [0, 0];
  for (let offset = 0; offset < maxLength; offset++) {
    const parity = offset % PATTERN_MEASURE_COUNT;
    for (
      let earlier = parity;
      earlier < offset;
      earlier += PATTERN_MEASURE_COUNT
    ) {
      const distance =
        getDistance(start + earlier, start + offset) / typicalDistance;
      excessSums[parity] += Math.min(MAX_RELATIVE_DISTANCE, distance) - 1;
    }
    spreads[parity] =
      excessSums[parity] / ((offset - parity) / PATTERN_MEASURE_COUNT + 1);
    scores.push(-SPREAD_WEIGHT * (spreads[0] + spreads[1]));
  }
  return scores;
}

/** Returns the measures that start a phrase, by dynamic programming over phrase lengths. */
async function choosePhraseStarts(
  novelty: Float32Array,
  getDistance: DistanceReader,
  scheduler: Scheduler,
): Promise<number[]> {
  const count = novelty.length;
  const typicalDistance = computeTypicalDistance(getDistance, count);
  // Index `count` stands for the end of the song.
  const scores = new Float64Array(count + 1).fill(-Infinity);
  const previousStarts = new Int32Array(count + 1).fill(-1);

  function offerPath(end: number, previousStart: number, score: number): void {
    const total = end < count ? score + novelty[end] - BOUNDARY_COST : score;
    if (total <= scores[end]) return;
    scores[end] = total;
    previousStarts[end] = previousStart;
  }

  scores[0] = NO_PICKUP_SCORE;
  await scheduler.forEachRange(
    count,
    MEASURES_PER_RANGE,
    (rangeStart, rangeEnd) => {
      for (let start = rangeStart; start < rangeEnd; start++) {
        const maxLength = Math.min(MAX_PHRASE_LENGTH, count - start);
        const uniformity = scoreUniformity(
          getDistance,
          typicalDistance,
          start,
          maxLength,
        );
        for (let length = 1; length <= maxLength; length++) {
          const end = start + length;
          const score = scores[start] + uniformity[length];
          if (end === count) {
            offerPath(end, start, score + scoreEnding(length));
            continue;
          }

          offerPath(end, start, score + scoreLength(length));
          if (start === 0 && length <= MAX_PICKUP_LENGTH) {
            offerPath(end, -1, PICKUP_SCORE + uniformity[length]);
          }
        }
      }
    },
  );

  const starts = [];
  for (
    let start = previousStarts[count];
    start >= 0;
    start = previousStarts[start]
  ) {
    starts.push(start);
  }
  return starts.reverse();
}

/** Returns the indices into `measureStarts` at which a phrase, and so a count of 1, starts. */
export async function findPhrases(
  { levels, chroma }: EighthFeatures,
  measureStarts: number[],
  scheduler: Scheduler,
): Promise<number[]> {
  const distances = await computeMeasureDistances(
    levels,
    measureStarts,
    scheduler,
  );
  const novelty = await computeNovelty(
    distances,
    chroma,
    measureStarts,
    scheduler,
  );
  return choosePhraseStarts(novelty, distances.getPatternDistance, scheduler);
}
