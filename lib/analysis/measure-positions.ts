import type { EighthFeatures } from "./eighth-features";
import type { Scheduler } from "./scheduler";
import { addWeighted, findMaximumIndex } from "./statistics";
import {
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
const ADAPTATION_COUNT = 2;
const EIGHTHS_PER_RANGE = 2048;

type Cues = EighthFeatures["cues"];

export interface MeasureDecoding {
  /** Each eighth's position in its measure, 0 to 7. Even positions are the beats. */
  positions: Uint8Array;
  /** Mean match per eighth with the style's template. */
  match: number;
  /** `match` minus that of the best other rotation of the measure. */
  margin: number;
}

/** Returns how well each eighth fits each position, indexed by position and then by eighth. */
async function computeEmissions(
  cues: Cues,
  eighthCount: number,
  template: Template,
  scheduler: Scheduler,
): Promise<Float32Array[]> {
  const emissions = Array.from(
    { length: EIGHTHS_PER_MEASURE },
    () => new Float32Array(eighthCount),
  );
  await scheduler.mapItems([...cues], ([name, values]) => {
    template[name]?.forEach((weight, position) => {
      if (weight !== 0) addWeighted(emissions[position], values, weight);
    });
  });
  return emissions;
}

/** Returns the best sequence of positions, by the Viterbi algorithm. */
async function findBestPositions(
  emissions: Float32Array[],
  scheduler: Scheduler,
): Promise<Uint8Array> {
  const eighthCount = emissions[0].length;
  const origins = new Uint8Array(eighthCount * EIGHTHS_PER_MEASURE);
  let scores = new Float64Array(EIGHTHS_PER_MEASURE);
  let nextScores = new Float64Array(EIGHTHS_PER_MEASURE);
  await scheduler.forEachRange(eighthCount, EIGHTHS_PER_RANGE, (start, end) => {
    for (let eighth = start; eighth < end; eighth++) {
      const leader = findMaximumIndex(scores);
      const jumpScore = scores[leader] - OTHER_JUMP_COST;
      for (let position = 0; position < EIGHTHS_PER_MEASURE; position++) {
        let origin = (position + EIGHTHS_PER_MEASURE - 1) % EIGHTHS_PER_MEASURE;
        let score = scores[origin];
        const opposite =
          (origin + EIGHTHS_PER_MEASURE / 2) % EIGHTHS_PER_MEASURE;
        if (scores[opposite] - HALF_MEASURE_JUMP_COST > score) {
          origin = opposite;
          score = scores[opposite] - HALF_MEASURE_JUMP_COST;
        }
        if (jumpScore > score) {
          origin = leader;
          score = jumpScore;
        }
        origins[eighth * EIGHTHS_PER_MEASURE + position] = origin;
        nextScores[position] = score + emissions[position][eighth];
      }
      const previousScores = scores;
      scores = nextScores;
      nextScores = previousScores;
    }
  });
  const positions = new Uint8Array(eighthCount);
  let position = findMaximumIndex(scores);
  for (let eighth = eighthCount - 1; eighth >= 0; eighth--) {
    positions[eighth] = position;
    position = origins[eighth * EIGHTHS_PER_MEASURE + position];
  }
  return positions;
}

/** Returns the song's own pattern: each cue's mean at each position. */
async function averageByPosition(
  cues: Cues,
  positions: Uint8Array,
  scheduler: Scheduler,
): Promise<Template> {
  const count = positions.length;
  const template: Template = {};
  await scheduler.mapItems([...cues], ([name, values]) => {
    const sums = new Array<number>(EIGHTHS_PER_MEASURE).fill(0);
    for (let eighth = 0; eighth < count; eighth++)
      sums[positions[eighth]] += values[eighth];
    template[name] = sums.map((sum) => (sum * EIGHTHS_PER_MEASURE) / count);
  });
  return template;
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

export async function decodeMeasures(
  cues: Cues,
  eighthCount: number,
  styleTemplate: Template,
  scheduler: Scheduler,
  adaptationCount = ADAPTATION_COUNT,
): Promise<MeasureDecoding> {
  let template = styleTemplate;
  for (let pass = 0; ; pass++) {
    const emissions = await computeEmissions(
      cues,
      eighthCount,
      template,
      scheduler,
    );
    const positions = await findBestPositions(emissions, scheduler);
    const songTemplate = await averageByPosition(cues, positions, scheduler);
    if (pass === adaptationCount) {
      const [match, ...rotatedMatches] = Array.from(
        { length: EIGHTHS_PER_MEASURE },
        (_, rotation) => measureMatch(songTemplate, styleTemplate, rotation),
      );
      return { positions, match, margin: match - Math.max(...rotatedMatches) };
    }
    template = mixTemplates(styleTemplate, songTemplate, SONG_TEMPLATE_WEIGHT);
  }
}
