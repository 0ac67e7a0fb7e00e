import type { DanceStyle } from "@/lib/grid/grid";

import type { EighthFeatures } from "./eighth-features";
import type { MeasureDecoding } from "./measure-positions";
import type { Tempo } from "./tempo";

/** A style is less likely at a tempo that it is rarely danced to. */
const UNUSUAL_TEMPO_WEIGHT = 0.5;
/** Salsa plays its off-beats. Under this share of the beats' strength they are empty. */
const MIN_OFF_BEAT_SHARE = 0.15;
/** Empty off-beats mean a slow bachata counted twice as fast. */
const EMPTY_OFF_BEAT_WEIGHT = 0.4;
const SAME_TEMPO_TOLERANCE = 0.02;
/** Salsa's template has more cues, so it scores this much higher on the same eighths. */
const SALSA_TEMPLATE_GAIN = 1.15;
/** Under this margin a style's pattern is not in the song at all. */
const MIN_FITTING_MARGIN = 0.05;

/** The song as heard in one style. */
export interface StyleCandidate {
  style: DanceStyle;
  tempo: Tempo;
  eighths: EighthFeatures;
  decoding: MeasureDecoding;
}

export function weighTempo({ clarity, isInUsualRange }: Tempo): number {
  return Math.max(0, clarity) * (isInUsualRange ? 1 : UNUSUAL_TEMPO_WEIGHT);
}

function hasEmptyOffBeats({ eighths, decoding }: StyleCandidate): boolean {
  let beatSum = 0;
  let offBeatSum = 0;
  eighths.onsetStrengths.forEach((strength, eighth) => {
    if (decoding.positions[eighth] % 2 === 0) beatSum += strength;
    else offBeatSum += strength;
  });
  return offBeatSum < MIN_OFF_BEAT_SHARE * beatSum;
}

function scoreCandidate(candidate: StyleCandidate): number {
  return candidate.decoding.match * Math.sqrt(weighTempo(candidate.tempo));
}

function isSharedTempo(first: Tempo, second: Tempo): boolean {
  return (
    first.isInUsualRange &&
    second.isInUsualRange &&
    Math.abs(first.bpm / second.bpm - 1) < SAME_TEMPO_TOLERANCE
  );
}

/** Returns the candidate whose style the song is in. */
export function chooseCandidate(
  salsa: StyleCandidate,
  bachata: StyleCandidate,
): StyleCandidate {
  let salsaScore = scoreCandidate(salsa);
  if (isSharedTempo(salsa.tempo, bachata.tempo)) {
    // In music of neither style, salsa's pattern can put the count on the off-beats.
    if (salsa.decoding.margin < MIN_FITTING_MARGIN) return bachata;
    salsaScore /= SALSA_TEMPLATE_GAIN;
  }
  if (hasEmptyOffBeats(salsa)) salsaScore *= EMPTY_OFF_BEAT_WEIGHT;
  return salsaScore > scoreCandidate(bachata) ? salsa : bachata;
}
