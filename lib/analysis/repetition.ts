import { PITCH_CLASS_COUNT } from "./chroma";
import type { Scheduler } from "./scheduler";
import { computeMean } from "./statistics";
import { EIGHTHS_PER_MEASURE } from "./style-templates";

/** A measure is described by the chroma of its two halves. */
const DESCRIPTOR_SIZE = 2 * PITCH_CLASS_COUNT;
const HALF_MEASURE_SIZE = (EIGHTHS_PER_MEASURE / 2) * PITCH_CLASS_COUNT;
const MIN_LAG = 2;
const MAX_LAG = 255;
/** A repeat counts as starting or ending when it holds for this many measures. */
const EDGE_SPAN = 4;

/** Returns the measure's harmony as a centred vector of unit length. */
function describeMeasure(
  chroma: Float32Array,
  firstEighth: number,
): Float32Array {
  const descriptor = new Float32Array(DESCRIPTOR_SIZE);
  const offset = firstEighth * PITCH_CLASS_COUNT;
  for (let index = 0; index < HALF_MEASURE_SIZE; index++) {
    const pitchClass = index % PITCH_CLASS_COUNT;
    descriptor[pitchClass] += chroma[offset + index];
    descriptor[PITCH_CLASS_COUNT + pitchClass] +=
      chroma[offset + HALF_MEASURE_SIZE + index];
  }
  const mean = computeMean(descriptor);
  const centered = descriptor.map((value) => value - mean);
  const length = Math.sqrt(computeDotProduct(centered, centered)) || 1;
  return centered.map((value) => value / length);
}

function computeDotProduct(first: Float32Array, second: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < DESCRIPTOR_SIZE; index++)
    sum += first[index] * second[index];
  return sum;
}

/** Adds to `edges` wherever the music starts or stops repeating itself `lag` measures later. */
function addEdgesAtLag(
  edges: Float32Array,
  descriptors: Float32Array[],
  lag: number,
): void {
  const pairCount = descriptors.length - lag;
  const totals = new Float32Array(pairCount + 1);
  for (let measure = 0, total = 0; measure < pairCount; measure++) {
    const product = computeDotProduct(
      descriptors[measure],
      descriptors[measure + lag],
    );
    if (product > 0) total += product * product * product * product;
    totals[measure + 1] = total;
  }
  for (let measure = EDGE_SPAN; measure + EDGE_SPAN <= pairCount; measure++) {
    const edge =
      totals[measure + EDGE_SPAN] -
      2 * totals[measure] +
      totals[measure - EDGE_SPAN];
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
  const descriptors = await scheduler.mapItems(measureStarts, (firstEighth) =>
    describeMeasure(chroma, firstEighth),
  );
  const edges = new Float32Array(measureStarts.length);
  const maxLag = Math.min(MAX_LAG, measureStarts.length - 2 * EDGE_SPAN);
  for (let lag = MIN_LAG; lag <= maxLag; lag++) {
    addEdgesAtLag(edges, descriptors, lag);
    await scheduler.yieldIfDue();
  }
  return edges.map(Math.sqrt);
}
