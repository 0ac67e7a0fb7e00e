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
const SAME_TEMPO_TOLERANCE = 0.03;
/** Under this margin a style's pattern is not in the song at all. */
const MIN_FITTING_MARGIN = 0.05;
/** A bachata counted twice as fast stays under this margin, or has empty off-beats. */
const CLEAR_SALSA_MARGIN = 0.14;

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

function isSameBpm(first: number, second: number): boolean {
  return Math.abs(first / second - 1) < SAME_TEMPO_TOLERANCE;
}

function isSharedTempo(first: Tempo, second: Tempo): boolean {
  return (
    first.isInUsualRange &&
    second.isInUsualRange &&
    isSameBpm(first.bpm, second.bpm)
  );
}

/** Returns whether a bachata at `bachataTempo` could only be this salsa at half speed. */
export function isClearSalsa(
  salsa: StyleCandidate,
  bachataTempo: Tempo,
): boolean {
  return (
    salsa.tempo.isInUsualRange &&
    isSameBpm(salsa.tempo.bpm, 2 * bachataTempo.bpm) &&
    salsa.decoding.margin >= CLEAR_SALSA_MARGIN &&
    !hasEmptyOffBeats(salsa)
  );
}

/** Returns the candidate whose style the song is in. */
export function chooseCandidate(
  salsa: StyleCandidate,
  bachata: StyleCandidate,
): StyleCandidate {
  if (isSharedTempo(salsa.tempo, bachata.tempo)) {
    // Salsa's template contains much of bachata's, so a bachata matches both: compare margins.
    // In music of neither style, salsa's pattern can put the count on the off-beats.
    const requiredMargin = Math.max(
      MIN_FITTING_MARGIN,
      bachata.decoding.margin,
    );
    return salsa.decoding.margin > requiredMargin ? salsa : bachata;
  }
  const salsaWeight = hasEmptyOffBeats(salsa) ? EMPTY_OFF_BEAT_WEIGHT : 1;
  return salsaWeight * scoreCandidate(salsa) > scoreCandidate(bachata)
    ? salsa
    : bachata;
}
