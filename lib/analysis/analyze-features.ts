import type { DanceStyle, Grid } from "@/lib/grid/grid";

import { AnalysisError } from "./analysis-error";
import { findAudibleRange } from "./audible-range";
import type { AudioFeatures } from "./audio-features";
import { buildGrid, computeBpm } from "./build-grid";
import { createChromaReader } from "./chroma";
import { computeEighthFeatures } from "./eighth-features";
import { trackEighths } from "./eighth-tracker";
import { decodeMeasures } from "./measure-positions";
import { detectOnsets } from "./onsets";
import { findPhrases } from "./phrases";
import { createScheduler } from "./scheduler";
import { EIGHTHS_PER_MEASURE, STYLE_TEMPLATES } from "./style-templates";
import { computeAutocorrelation, estimateTempo } from "./tempo";

const MIN_EIGHTH_COUNT = 4 * EIGHTHS_PER_MEASURE;
const MIN_CONFIDENT_MARGIN = 0.11;
const MIN_CONFIDENT_CLARITY = 0.1;
const OUT_OF_RANGE_MATCH_RATIO = 0.7;

export type AnalysisStage = "beats" | "count" | "phrases";

export interface AnalysisProgress {
  /** The stage that is running: the beats, then the 1, then the phrases. */
  stage: AnalysisStage;
  /** Share of the whole analysis that is done, from 0 to 1. */
  fraction: number;
  /** Null until the tempo is known. */
  bpm: number | null;
}

export interface AnalysisOptions {
  /** Chosen from the music when left out. */
  style?: DanceStyle;
  /** Tracks the beats near this tempo, in place of the style's range. */
  targetBpm?: number;
  /** Aborting rejects the analysis with an error named "AbortError". */
  signal?: AbortSignal;
  onProgress?: (progress: AnalysisProgress) => void;
}

export interface AnalysisResult {
  grid: Grid;
  style: DanceStyle;
  /** False when the pulse is weak, or another beat fits the 1 almost as well. */
  isConfident: boolean;
}

/** Finds the beats, the 1 and the phrases. Rejects with an AnalysisError if there are none. */
export async function analyzeFeatures(
  songFeatures: AudioFeatures,
  { style, targetBpm, signal, onProgress }: AnalysisOptions = {},
): Promise<AnalysisResult> {
  const scheduler = createScheduler(signal);
  onProgress?.({ stage: "beats", fraction: 0, bpm: null });
  const { features, startMs } = await findAudibleRange(songFeatures, scheduler);
  const onsets = await detectOnsets(features, scheduler);
  const autocorrelation = await computeAutocorrelation(
    onsets.envelope,
    scheduler,
  );
  const readChroma = createChromaReader(features.pitchSignal, scheduler);
  const styles: DanceStyle[] = style ? [style] : ["bachata", "salsa"];
  const candidates = [];
  for (const style of styles) {
    const tempo = estimateTempo(autocorrelation, style, targetBpm);
    const frames = await trackEighths(features, onsets, tempo.bpm, scheduler);
    if (frames.length < MIN_EIGHTH_COUNT) {
      throw new AnalysisError(
        "noBeat",
        `found ${frames.length} eighths, expected at least ${MIN_EIGHTH_COUNT}`,
      );
    }
    const eighths = await computeEighthFeatures(
      features,
      onsets,
      frames,
      await readChroma(frames),
      scheduler,
    );
    const { match } = await decodeMeasures(
      eighths.cues,
      frames.length,
      STYLE_TEMPLATES[style],
      scheduler,
      0,
    );
    const score = tempo.isInUsualRange
      ? match
      : match * OUT_OF_RANGE_MATCH_RATIO;
    candidates.push({ style, tempo, frames, eighths, score });
  }
  const best = candidates.reduce((first, second) =>
    second.score > first.score ? second : first,
  );
  const { frames, eighths, tempo } = best;
  const bpm = computeBpm(frames);
  onProgress?.({ stage: "count", fraction: 0.6, bpm });
  const { positions, margin } = await decodeMeasures(
    eighths.cues,
    frames.length,
    STYLE_TEMPLATES[best.style],
    scheduler,
  );
  onProgress?.({ stage: "phrases", fraction: 0.8, bpm });
  const measureStarts = [];
  for (
    let eighth = 0;
    eighth + EIGHTHS_PER_MEASURE <= frames.length;
    eighth++
  ) {
    if (positions[eighth] === 0) measureStarts.push(eighth);
  }
  const phraseMeasures = await findPhrases(eighths, measureStarts, scheduler);
  onProgress?.({ stage: "phrases", fraction: 1, bpm });
  return {
    grid: buildGrid({
      startMs,
      frames,
      positions,
      measureStarts,
      phraseMeasures,
    }),
    style: best.style,
    isConfident:
      margin >= MIN_CONFIDENT_MARGIN && tempo.clarity >= MIN_CONFIDENT_CLARITY,
  };
}
