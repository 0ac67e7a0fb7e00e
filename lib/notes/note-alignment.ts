import { getLastBeatMs } from "@/lib/grid/beat-times";
import { findLastIndexAtMost, getNearestBeatIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { GridCapacityError, replaceGrid } from "@/lib/grid/replace-grid";
import { shiftBeatTimes } from "@/lib/grid/tempo-edits";
import type { Song } from "@/lib/library/song";

import type { Note, NoteLayout } from "./note-file";

/** Copies differ by encoder delay, silence or a video's introduction. */
const MAX_OFFSET_MS = 90_000;
const MAX_SAMPLE_COUNT = 128;
/** Two analyses of one recording place a beat about this far apart. */
const BEAT_JITTER_MS = 10;
/** A mean error above this means that the two grids are not of one recording. */
const MAX_MEAN_ERROR_MS = 40;
/** An offset further than this from one that the copies' lengths predict gets no credit for it. */
const PREDICTION_TOLERANCE_MS = 80;
/** Weaker than the prediction, because the sender may have corrected the phrases. */
const PHRASE_WEIGHT = 0.5;
/** Breaks ties in favour of the smallest shift. */
const OFFSET_WEIGHT = 0.1;
/** Above this tempo ratio, one grid counts the music at double tempo. */
const DOUBLE_TEMPO_RATIO = 1.5;
/** Tempo drift identifies an offset if every other one has a mean error that is this much higher. */
const MIN_DRIFT_MARGIN_MS = BEAT_JITTER_MS / 2;
const MAX_CONFIRMED_MISMATCH_RATIO = 0.5;

export type NoteShift = {
  /** How much later the music comes in the user's copy. */
  offsetMs: number;
  /** False if an offset of whole beats more or less may be the true one. */
  isConfident: boolean;
};

const NO_SHIFT: NoteShift = { offsetMs: 0, isConfident: true };

type Recording = { grid: Grid; durationMs: number };
type Alignment = { offsetMs: number; meanErrorMs: number };
type RankedAlignment = Alignment & {
  cost: number;
  /** Whether both the copies' lengths and their phrases agree with the offset. */
  isConfirmed: boolean;
};

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function sampleEvenly(values: number[]): number[] {
  const step = Math.ceil(values.length / MAX_SAMPLE_COUNT);
  return values.filter((_value, index) => index % step === 0);
}

/** Corrects `offsetMs` by the median error. Returns null if under half of the samples overlap. */
function refineOffset(
  sampleTimesMs: number[],
  target: Grid,
  offsetMs: number,
): Alignment | null {
  const { beatTimesMs } = target;
  const errorsMs = sampleTimesMs
    .map((timeMs) => timeMs + offsetMs)
    .filter((ms) => ms >= beatTimesMs[0] && ms <= getLastBeatMs(target))
    .map((ms) => beatTimesMs[getNearestBeatIndex(target, ms)] - ms)
    .sort((a, b) => a - b);
  if (errorsMs.length * 2 < sampleTimesMs.length) return null;
  const medianMs = errorsMs[errorsMs.length >> 1];
  return {
    offsetMs: offsetMs + medianMs,
    meanErrorMs: getMean(errorsMs.map((ms) => Math.abs(ms - medianMs))),
  };
}

/** Returns each offset that puts the beats of `source` on those of `target`. */
function findAlignments(source: Grid, target: Grid): Alignment[] {
  const sampleTimesMs = sampleEvenly(source.beatTimesMs);
  const referenceMs = sampleTimesMs[sampleTimesMs.length >> 1];
  return target.beatTimesMs
    .map((timeMs) => timeMs - referenceMs)
    .filter((offsetMs) => Math.abs(offsetMs) <= MAX_OFFSET_MS)
    .flatMap((offsetMs) => refineOffset(sampleTimesMs, target, offsetMs) ?? [])
    .filter(({ meanErrorMs }) => meanErrorMs <= MAX_MEAN_ERROR_MS);
}

/** The offsets of copies that differ only at the end, only at the start, or only in silence. */
function predictOffsetsMs(source: Recording, target: Recording): number[] {
  const firstOffsetMs = target.grid.beatTimesMs[0] - source.grid.beatTimesMs[0];
  const lastOffsetMs = getLastBeatMs(target.grid) - getLastBeatMs(source.grid);
  const hasSameSpan =
    Math.abs(firstOffsetMs - lastOffsetMs) <= PREDICTION_TOLERANCE_MS;
  return [
    0,
    target.durationMs - source.durationMs,
    ...(hasSameSpan ? [firstOffsetMs] : []),
  ];
}

function getPhraseStartTimesMs(grid: Grid): number[] {
  return grid.phraseStarts.map((beatIndex) => grid.beatTimesMs[beatIndex]);
}

/** Returns the share, 0 to 1, of the shifted `timesMs` that have no counterpart in `targetTimesMs`. */
function getMismatchRatio(
  timesMs: number[],
  targetTimesMs: number[],
  offsetMs: number,
): number {
  const countUpTo = (limitMs: number): number =>
    findLastIndexAtMost(targetTimesMs, limitMs + offsetMs);
  const mismatches = timesMs.filter(
    (timeMs) =>
      countUpTo(timeMs - PREDICTION_TOLERANCE_MS) ===
      countUpTo(timeMs + PREDICTION_TOLERANCE_MS),
  );
  return mismatches.length / timesMs.length;
}

function isIdentifiedByDrift(
  best: Alignment,
  alignments: Alignment[],
): boolean {
  return alignments.every(
    ({ offsetMs, meanErrorMs }) =>
      Math.abs(offsetMs - best.offsetMs) <= PREDICTION_TOLERANCE_MS ||
      meanErrorMs - best.meanErrorMs >= MIN_DRIFT_MARGIN_MS,
  );
}

/** Returns the alignments, the likeliest first. */
function rankAlignments(
  source: Recording,
  target: Recording,
): RankedAlignment[] {
  const predictedOffsetsMs = predictOffsetsMs(source, target);
  const sourcePhrasesMs = sampleEvenly(getPhraseStartTimesMs(source.grid));
  const targetPhrasesMs = getPhraseStartTimesMs(target.grid);
  return findAlignments(source.grid, target.grid)
    .map(({ offsetMs, meanErrorMs }) => {
      const lengthPenalty = Math.min(
        1,
        ...predictedOffsetsMs.map(
          (ms) => Math.abs(ms - offsetMs) / PREDICTION_TOLERANCE_MS,
        ),
      );
      const phrasePenalty = getMismatchRatio(
        sourcePhrasesMs,
        targetPhrasesMs,
        offsetMs,
      );
      const cost =
        meanErrorMs / BEAT_JITTER_MS +
        lengthPenalty +
        PHRASE_WEIGHT * phrasePenalty +
        (OFFSET_WEIGHT * Math.abs(offsetMs)) / MAX_OFFSET_MS;
      const isConfirmed =
        lengthPenalty < 1 && phrasePenalty <= MAX_CONFIRMED_MISMATCH_RATIO;
      return { offsetMs, meanErrorMs, cost, isConfirmed };
    })
    .sort((a, b) => a.cost - b.cost);
}

/**
 * Returns the shift from `source` to `target`, or null if the beats do not correspond.
 * A drifting tempo identifies the offset by itself. A constant tempo fits once per beat, so the
 * copies' lengths and then their phrases decide.
 */
function findShift(source: Recording, target: Recording): NoteShift | null {
  if (source.grid.bpm > target.grid.bpm * DOUBLE_TEMPO_RATIO) {
    const reverse = findShift(target, source);
    return reverse && { ...reverse, offsetMs: -reverse.offsetMs };
  }
  const [best, ...others] = rankAlignments(source, target);
  if (!best) return null;
  const isConfident = best.isConfirmed || isIdentifiedByDrift(best, others);
  return { offsetMs: best.offsetMs, isConfident };
}

type FittedNote = {
  layout: NoteLayout;
  /** The applied shift, or null if the note's beats do not correspond to the song's. */
  shift: NoteShift | null;
};

/**
 * Shifts a note that was made for another copy of `song` onto the beats of `songGrid`. Returns null
 * if the song is too short for the note's beats, memos or keyframes.
 */
export function fitNoteToSong(
  note: Note,
  song: Song,
  songGrid: Grid | null,
): FittedNote | null {
  const { grid, memos, formation } = note;
  const layout = { grid, memos, formation };
  const isSameCopy = note.fingerprint === song.fingerprint;
  // A video link's duration is 0 until its player has loaded.
  const durationMs = song.durationMs || Infinity;
  if (isSameCopy && getLastBeatMs(grid) <= durationMs) {
    return { layout, shift: NO_SHIFT };
  }
  const shift = isSameCopy
    ? NO_SHIFT
    : songGrid && findShift(note, { grid: songGrid, durationMs });
  const offsetMs = shift?.offsetMs ?? 0;
  const shiftedGrid = shiftBeatTimes(grid, offsetMs, durationMs);
  if (shiftedGrid === grid) return null;
  // Memos and keyframes move with their beats, including beats that fall outside the song.
  const beatTimesMs = grid.beatTimesMs.map((ms) => ms + offsetMs);
  try {
    const shiftedLayout = { ...layout, grid: { ...grid, beatTimesMs } };
    return { layout: replaceGrid(shiftedLayout, shiftedGrid), shift };
  } catch (error) {
    if (error instanceof GridCapacityError) return null;
    throw error;
  }
}
