import { AnalysisError } from "./analysis-error";
import type { EighthFeatures } from "./eighth-features";
import type { Scheduler } from "./scheduler";
import { findMaximumIndex } from "./statistics";
import {
  EIGHTHS_PER_HALF_MEASURE,
  EIGHTHS_PER_MEASURE,
  listCueWeights,
  mixTemplates,
  type Template,
} from "./style-templates";

/** Bands do drop or add half a measure; any other jump is the tracker slipping. */
const HALF_MEASURE_JUMP_COST = 60;
const OTHER_JUMP_COST = 70;
/** Weight of the song's own pattern beside the style's. */
const SONG_TEMPLATE_WEIGHT = 0.2;
const MAX_ADAPTATION_COUNT = 2;
const EIGHTHS_PER_RANGE = 1024;

export interface MeasureDecoding {
  /** Each eighth's position in its measure, 0 to 7. Even positions are the beats. */
  positions: Uint8Array;
  /** The song's own pattern: each cue's mean at each position. */
  songTemplate: Template;
  /** Mean match per eighth with the style's template. */
  match: number;
  /** `match` minus that of the best other rotation of the measure. */
  margin: number;
}

/** The best path so far to each position, and the position each came from at every eighth. */
interface Paths {
  scores: number[];
  origins: Uint8Array;
}

/**
 * Returns how well an eighth fits each position. The eight sums are separate variables
 * because Hermes takes three times as long to add to an array's element.
 */
// prettier-ignore
function computeEmissions(cueValues: Float32Array[], cueWeights: number[][], eighth: number): number[] {
  let sum0 = 0, sum1 = 0, sum2 = 0, sum3 = 0, sum4 = 0, sum5 = 0, sum6 = 0, sum7 = 0;
  for (let cue = 0, count = cueValues.length; cue < count; cue++) {
    const value = cueValues[cue][eighth], weights = cueWeights[cue];
    sum0 += value * weights[0]; sum1 += value * weights[1];
    sum2 += value * weights[2]; sum3 += value * weights[3];
    sum4 += value * weights[4]; sum5 += value * weights[5];
    sum6 += value * weights[6]; sum7 += value * weights[7];
  }
  return [sum0, sum1, sum2, sum3, sum4, sum5, sum6, sum7];
}

/** One Viterbi step: each position follows the one before it, or jumps from the best path. */
function extendPaths(
  paths: Paths,
  emissions: number[],
  eighth: number,
  jumpScale: number,
): void {
  const { scores, origins } = paths;
  const count = EIGHTHS_PER_MEASURE;
  const leader = findMaximumIndex(scores);
  const halfJumpPosition = (leader + 1 + EIGHTHS_PER_HALF_MEASURE) % count;
  const halfJumpScore = scores[leader] - jumpScale * HALF_MEASURE_JUMP_COST;
  const otherJumpScore = scores[leader] - jumpScale * OTHER_JUMP_COST;
  for (
    let position = 0, previous = count - 1;
    position < count;
    previous = position++
  ) {
    const advanceScore = scores[previous];
    const jumpScore =
      position === halfJumpPosition ? halfJumpScore : otherJumpScore;
    const isJump = jumpScore > advanceScore;
    origins[eighth * count + position] = isJump ? leader : previous;
    emissions[position] += isJump ? jumpScore : advanceScore;
  }
  paths.scores = emissions;
}

async function findBestPositions(
  { cues, pulseCertainties }: EighthFeatures,
  template: Template,
  scheduler: Scheduler,
): Promise<Uint8Array> {
  const eighthCount = pulseCertainties.length;
  const entries = listCueWeights(template);
  const cueValues = entries.map(([name]) => cues[name]);
  const cueWeights = entries.map(([, weights]) => weights);
  const paths = {
    scores: new Array<number>(EIGHTHS_PER_MEASURE).fill(0),
    origins: new Uint8Array(eighthCount * EIGHTHS_PER_MEASURE),
  };
  await scheduler.forEachRange(eighthCount, EIGHTHS_PER_RANGE, (start, end) => {
    for (let eighth = start; eighth < end; eighth++) {
      const emissions = computeEmissions(cueValues, cueWeights, eighth);
      extendPaths(paths, emissions, eighth, pulseCertainties[eighth]);
    }
  });
  const positions = new Uint8Array(eighthCount);
  let position = findMaximumIndex(paths.scores);
  for (let eighth = eighthCount - 1; eighth >= 0; eighth--) {
    positions[eighth] = position;
    position = paths.origins[eighth * EIGHTHS_PER_MEASURE + position];
  }
  return positions;
}

function averageByPosition(
  values: Float32Array,
  positions: Uint8Array,
): number[] {
  const count = positions.length;
  const sums = new Float64Array(EIGHTHS_PER_MEASURE);
  for (let eighth = 0; eighth < count; eighth++)
    sums[positions[eighth]] += values[eighth];
  return Array.from(sums, (sum) => (sum * EIGHTHS_PER_MEASURE) / count);
}

/** Returns the mean match per eighth when every position is advanced by `rotation`. */
function measureMatch(
  songTemplate: Template,
  styleTemplate: Template,
  rotation: number,
): number {
  let sum = 0;
  for (const [name, weights] of listCueWeights(styleTemplate)) {
    songTemplate[name]?.forEach((mean, position) => {
      sum += mean * weights[(position + rotation) % EIGHTHS_PER_MEASURE];
    });
  }
  return sum / EIGHTHS_PER_MEASURE;
}

async function describePositions(
  { cues }: EighthFeatures,
  positions: Uint8Array,
  styleTemplate: Template,
  scheduler: Scheduler,
): Promise<MeasureDecoding> {
  const songTemplate: Template = Object.fromEntries(
    await scheduler.mapItems(Object.entries(cues), ([name, values]) => [
      name,
      averageByPosition(values, positions),
    ]),
  );
  const [match, ...rotatedMatches] = Array.from(
    { length: EIGHTHS_PER_MEASURE },
    (_, rotation) => measureMatch(songTemplate, styleTemplate, rotation),
  );
  return {
    positions,
    songTemplate,
    match,
    margin: match - Math.max(...rotatedMatches),
  };
}

/** Places every eighth in its measure by the style's accent pattern. */
export async function decodeMeasures(
  eighths: EighthFeatures,
  styleTemplate: Template,
  scheduler: Scheduler,
): Promise<MeasureDecoding> {
  const positions = await findBestPositions(eighths, styleTemplate, scheduler);
  return describePositions(eighths, positions, styleTemplate, scheduler);
}

/** Decodes again with the song's own pattern, which carries passages that the style's misses. */
export async function adaptDecoding(
  eighths: EighthFeatures,
  firstDecoding: MeasureDecoding,
  styleTemplate: Template,
  scheduler: Scheduler,
): Promise<MeasureDecoding> {
  let decoding = firstDecoding;
  for (let pass = 0; pass < MAX_ADAPTATION_COUNT; pass++) {
    const template = mixTemplates(
      styleTemplate,
      decoding.songTemplate,
      SONG_TEMPLATE_WEIGHT,
    );
    const positions = await findBestPositions(eighths, template, scheduler);
    const previous = decoding.positions;
    if (positions.every((position, eighth) => position === previous[eighth]))
      break;
    decoding = await describePositions(
      eighths,
      positions,
      styleTemplate,
      scheduler,
    );
  }
  return decoding;
}

/** Returns the first eighth of each measure that the song has room for. */
export function listMeasureStarts(positions: Uint8Array): number[] {
  const starts = [];
  for (
    let eighth = 0, last = positions.length - EIGHTHS_PER_MEASURE;
    eighth <= last;
    eighth++
  ) {
    if (positions[eighth] === 0) starts.push(eighth);
  }
  if (starts.length === 0) {
    throw new AnalysisError(
      "noBeat",
      `found no whole measure in ${positions.length} eighth notes`,
    );
  }
  return starts;
}
