import { MAX_BPM, MIN_BPM, type DanceStyle, type Grid } from "@/lib/grid/grid";

import { findAudibleRange } from "./audible-range";
import type { AudioFeatures } from "./audio-features";
import { buildGrid, computeBpm } from "./build-grid";
import { adaptDecoding, listMeasureStarts } from "./measure-positions";
import { findPhrases } from "./phrases";
import { createScheduler } from "./scheduler";
import { findBestCandidate } from "./style-candidates";
import { STYLE_TEMPLATES } from "./style-templates";

/** Under this margin, another eighth of the measure fits the 1 almost as well. */
const MIN_CONFIDENT_MARGIN = 0.11;
/** Noise and speech stay under this tempo clarity. */
const MIN_CONFIDENT_CLARITY = 0.07;
/** Share of the work that is done when each stage starts. */
const COUNT_START_FRACTION = 0.75;
const PHRASES_START_FRACTION = 0.85;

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

function validateTargetBpm(targetBpm: number | undefined): void {
  if (targetBpm === undefined || (targetBpm >= MIN_BPM && targetBpm <= MAX_BPM))
    return;
  throw new RangeError(
    `targetBpm must be from ${MIN_BPM} to ${MAX_BPM}, received ${targetBpm}`,
  );
}

/** Finds the beats, the 1 and the phrases. Rejects with an AnalysisError if there are none. */
export async function analyzeFeatures(
  songFeatures: AudioFeatures,
  { style, targetBpm, signal, onProgress }: AnalysisOptions = {},
): Promise<AnalysisResult> {
  validateTargetBpm(targetBpm);
  const scheduler = createScheduler(signal);
  onProgress?.({ stage: "beats", fraction: 0, bpm: null });
  const { features, startMs } = await findAudibleRange(songFeatures, scheduler);
  const candidate = await findBestCandidate(
    features,
    {
      style,
      targetBpm,
      onProgress: (fraction) =>
        onProgress?.({
          stage: "beats",
          fraction: fraction * COUNT_START_FRACTION,
          bpm: null,
        }),
    },
    scheduler,
  );
  const { eighths, tempo, decoding } = candidate;
  const { frames } = eighths;
  const bpm = computeBpm(frames);

  onProgress?.({ stage: "count", fraction: COUNT_START_FRACTION, bpm });
  const template = STYLE_TEMPLATES[candidate.style];
  const { positions, margin } = await adaptDecoding(
    eighths,
    decoding,
    template,
    scheduler,
  );

  onProgress?.({ stage: "phrases", fraction: PHRASES_START_FRACTION, bpm });
  const measureStarts = listMeasureStarts(positions);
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
    style: candidate.style,
    isConfident:
      margin >= MIN_CONFIDENT_MARGIN && tempo.clarity >= MIN_CONFIDENT_CLARITY,
  };
}
