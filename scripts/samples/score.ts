import { BEATS_PER_MEASURE, type DanceStyle, type Grid } from "@/lib/grid/grid";
import type { Memo } from "@/lib/grid/memo";

import { parseChord, type Chord } from "./harmony";
import type { InstrumentName } from "./instruments";

/** Silence before the first beat, so that no decoder or fade-in cuts its attack. */
export const LEAD_IN_MS = 500;
/** Time after the last measure in which the final chord decays. */
export const TAIL_MS = 1500;

/** Measures by instrument, in the notation of `notation.ts`. Each list repeats to fill its phrase. */
export type Parts = Partial<Record<InstrumentName, string[]>>;
export type Fill = Partial<Record<InstrumentName, string>>;

export interface Phrase {
  name: string;
  /** One chord per measure, separated by spaces. Sets the phrase's length. */
  chords: string;
  parts: Parts;
  /** Replaces the last measure of the instruments that it names. */
  fill?: Fill;
  /** Memo text by beat offset from the phrase start. */
  memos?: Record<number, string>;
}

export interface Score {
  sampleId: string;
  title: string;
  style: DanceStyle;
  bpm: number;
  phrases: Phrase[];
}

export function getChords(phrase: Phrase): Chord[] {
  return phrase.chords.split(" ").map(parseChord);
}

export function getBeatTimeMs(score: Score, beatPosition: number): number {
  return LEAD_IN_MS + (beatPosition * 60_000) / score.bpm;
}

export function getDurationMs(score: Score): number {
  return Math.round(getBeatTimeMs(score, countBeats(score.phrases))) + TAIL_MS;
}

export function buildGrid(score: Score): Grid {
  return {
    bpm: score.bpm,
    firstBeatMs: LEAD_IN_MS,
    beatTimesMs: Array.from(
      { length: countBeats(score.phrases) },
      (_, beatIndex) => Math.round(getBeatTimeMs(score, beatIndex)),
    ),
    phraseStarts: getPhraseStarts(score),
    phraseNames: score.phrases.map((phrase) => phrase.name),
    source: "manual",
    communityGridId: null,
  };
}

export function buildMemos(score: Score): Memo[] {
  const phraseStarts = getPhraseStarts(score);
  return score.phrases.flatMap(({ memos = {} }, phraseIndex) =>
    Object.entries(memos).map(([beatOffset, text]) => ({
      beatIndex: phraseStarts[phraseIndex] + Number(beatOffset),
      text,
    })),
  );
}

function getPhraseStarts({ phrases }: Score): number[] {
  return phrases.map((_, phraseIndex) =>
    countBeats(phrases.slice(0, phraseIndex)),
  );
}

function countBeats(phrases: Phrase[]): number {
  return phrases.flatMap(getChords).length * BEATS_PER_MEASURE;
}
