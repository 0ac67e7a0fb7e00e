import type { DanceStyle } from "@/lib/grid/grid";

import { AnalysisError } from "./analysis-error";
import type { AudioFeatures } from "./audio-features";
import { createChromaReader } from "./chroma";
import { computeEighthFeatures } from "./eighth-features";
import { trackEighths } from "./eighth-tracker";
import { decodeMeasures } from "./measure-positions";
import { detectOnsets } from "./onsets";
import type { Scheduler } from "./scheduler";
import {
  chooseCandidate,
  isClearSalsa,
  weighTempo,
  type StyleCandidate,
} from "./style-choice";
import { EIGHTHS_PER_MEASURE, STYLE_TEMPLATES } from "./style-templates";
import { computeAutocorrelation, estimateTempo, type Tempo } from "./tempo";

/** Salsa first: it can rule out bachata, or else lend it its chroma. */
const STYLES_BY_TEMPO: DanceStyle[] = ["salsa", "bachata"];
/** Two 8-counts. */
const MIN_EIGHTH_COUNT = 4 * EIGHTHS_PER_MEASURE;
/** A style is not tried when its tempo has less than this share of the other's weight. */
const MIN_WEIGHT_SHARE = 0.45;

interface SearchOptions {
  style?: DanceStyle;
  targetBpm?: number;
  /** Called with the share of the search that is done. */
  onProgress: (fraction: number) => void;
}

function listPlausibleTempos(
  autocorrelation: Float32Array,
  { style, targetBpm }: SearchOptions,
): { style: DanceStyle; tempo: Tempo }[] {
  const options = (style ? [style] : STYLES_BY_TEMPO).map((candidateStyle) => ({
    style: candidateStyle,
    tempo: estimateTempo(autocorrelation, candidateStyle, targetBpm),
  }));
  const bestWeight = Math.max(...options.map(({ tempo }) => weighTempo(tempo)));
  return options.filter(
    ({ tempo }) => weighTempo(tempo) >= MIN_WEIGHT_SHARE * bestWeight,
  );
}

/** Tracks the song in each plausible style, and returns the one whose pattern fits best. */
export async function findBestCandidate(
  features: AudioFeatures,
  options: SearchOptions,
  scheduler: Scheduler,
): Promise<StyleCandidate> {
  const onsets = await detectOnsets(features, scheduler);
  const autocorrelation = await computeAutocorrelation(
    onsets.envelope,
    scheduler,
  );
  const tempos = listPlausibleTempos(autocorrelation, options);
  const readChroma = createChromaReader(features.pitchSignal, scheduler);
  const candidates: StyleCandidate[] = [];
  for (const [index, { style, tempo }] of tempos.entries()) {
    if (candidates.some((salsa) => isClearSalsa(salsa, tempo))) break;
    options.onProgress((index + 1) / (tempos.length + 1));
    const frames = await trackEighths(features, onsets, tempo.bpm, scheduler);
    if (frames.length < MIN_EIGHTH_COUNT) continue;
    const chroma = await readChroma(frames);
    const eighths = await computeEighthFeatures(
      features,
      onsets,
      frames,
      chroma,
      scheduler,
    );
    const decoding = await decodeMeasures(
      eighths,
      STYLE_TEMPLATES[style],
      scheduler,
    );
    candidates.push({ style, tempo, eighths, decoding });
  }
  if (candidates.length === 0) {
    throw new AnalysisError(
      "noBeat",
      `found fewer than ${MIN_EIGHTH_COUNT} eighth notes`,
    );
  }
  const [first, second] = candidates;
  return second ? chooseCandidate(first, second) : first;
}
