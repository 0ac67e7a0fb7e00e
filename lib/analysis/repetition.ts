import { PITCH_CLASS_COUNT } from "./chroma";
import type { Scheduler } from "./scheduler";
import { computeMean, findMaximumIndex } from "./statistics";
import { EIGHTHS_PER_HALF_MEASURE } from "./style-templates";

/** A measure is described by the chroma of its two halves. */
const DESCRIPTOR_SIZE = 2 * PITCH_CLASS_COUNT;
const HALF_MEASURE_SIZE = EIGHTHS_PER_HALF_MEASURE * PITCH_CLASS_COUNT;
const MIN_LAG = 2;
/** A verse or chorus returns within 128 measures: 2.7 minutes of salsa, 4 of bachata. */
const MAX_LAG = 128;
/** A repeat counts as starting or ending when it holds for this many measures. */
const EDGE_SPAN = 4;
const MEASURES_PER_RANGE = 256;

/** Writes the harmony of the measure at `firstEighth` as a centred vector of unit length. */
function describeMeasure(
  descriptor: Float32Array,
  chroma: Float32Array,
  firstEighth: number,
): void {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < DESCRIPTOR_SIZE; index++) {
    const halfOffset = index < PITCH_CLASS_COUNT ? 0 : HALF_MEASURE_SIZE;
    const start =
      firstEighth * PITCH_CLASS_COUNT +
      halfOffset +
      (index % PITCH_CLASS_COUNT);
    let value = 0;
    for (
      let from = start;
      from < start + HALF_MEASURE_SIZE;
      from += PITCH_CLASS_COUNT
    ) {
      value += chroma[from];
    }
    descriptor[index] = value;
    sum += value;
    squareSum += value * value;
  }
  const mean = sum / DESCRIPTOR_SIZE;
  const length = Math.sqrt(squareSum - sum * mean) || 1;
  for (let index = 0; index < DESCRIPTOR_SIZE; index++) {
    descriptor[index] = (descriptor[index] - mean) / length;
  }
}

/** Adds to `edges` wherever the music starts or stops repeating itself `lag` measures later. */
function addEdgesAtLag(
  edges: Float32Array,
  descriptors: Float32Array[],
  strongestIndices: number[],
  lag: number,
): void {
  const size = DESCRIPTOR_SIZE;
  const span = EDGE_SPAN;
  const pairCount = descriptors.length - lag;
  const totals = new Float32Array(pairCount + 1);
  for (let measure = 0, total = 0; measure < pairCount; measure++) {
    const first = descriptors[measure];
    const second = descriptors[measure + lag];
    // Two measures are not alike if each lacks the other's main note. This skips half the pairs.
    if (
      second[strongestIndices[measure]] > 0 ||
      first[strongestIndices[measure + lag]] > 0
    ) {
      let cosine = 0;
      for (let index = 0; index < size; index++)
        cosine += first[index] * second[index];
      if (cosine > 0) total += cosine * cosine * cosine * cosine;
    }
    totals[measure + 1] = total;
  }
  for (
    let measure = span, last = pairCount - span;
    measure <= last;
    measure++
  ) {
    const edge =
      totals[measure + span] - 2 * totals[measure] + totals[measure - span];
    if (edge === 0) continue;
    const strength = edge * edge * edge * edge;
    edges[measure] += strength;
    edges[measure + lag] += strength;
  }
}

/** Returns, per measure line, how strongly a repeated passage starts or ends there. */
export async function computeRepetitionEdges(
  chroma: Float32Array,
  measureStarts: number[],
  scheduler: Scheduler,
): Promise<Float32Array> {
  const count = measureStarts.length;
  const descriptors = measureStarts.map(
    () => new Float32Array(DESCRIPTOR_SIZE),
  );
  await scheduler.forEachRange(count, MEASURES_PER_RANGE, (start, end) => {
    for (let measure = start; measure < end; measure++) {
      describeMeasure(descriptors[measure], chroma, measureStarts[measure]);
    }
  });
  const strongestIndices = descriptors.map(findMaximumIndex);
  const strengths = new Float32Array(count);
  const maxLag = Math.min(MAX_LAG, count - 2 * EDGE_SPAN);
  for (let lag = MIN_LAG; lag <= maxLag; lag++) {
    addEdgesAtLag(strengths, descriptors, strongestIndices, lag);
    await scheduler.yieldIfDue();
  }
  // Near the ends no edge can be measured, which is no evidence against one.
  const edges = strengths.map(Math.sqrt);
  const measuredEnd = count - EDGE_SPAN + 1;
  const mean = computeMean(edges.subarray(EDGE_SPAN, measuredEnd));
  return edges.fill(mean, 0, EDGE_SPAN).fill(mean, measuredEnd);
}
