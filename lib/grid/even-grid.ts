import { DEFAULT_PHRASE_BEAT_COUNT, type Grid } from "./grid";

export const MS_PER_MINUTE = 60_000;

export type EvenGridOptions = {
  bpm: number;
  /** The time of a 1. */
  firstBeatMs: number;
  durationMs: number;
};

/** Returns at least 2 evenly spaced beats that pass through `firstBeatMs` and span the song. */
export function createEvenBeatTimes({
  bpm,
  firstBeatMs,
  durationMs,
}: EvenGridOptions): number[] {
  const beatMs = MS_PER_MINUTE / bpm;
  const firstOffset = -Math.floor(firstBeatMs / beatMs);
  const lastOffset = Math.max(
    Math.ceil((durationMs - firstBeatMs) / beatMs) - 1,
    firstOffset + 1,
    0,
  );
  const beatTimesMs: number[] = [];
  for (let offset = firstOffset; offset <= lastOffset; offset++) {
    // Math.abs removes the negative zero that rounding can give the first beat.
    beatTimesMs.push(Math.abs(Math.round(firstBeatMs + offset * beatMs)));
  }
  return beatTimesMs;
}

/** Creates a manual grid with a phrase start at `firstBeatMs` and every 32 beats around it. */
export function createGridFromBeats({
  bpm,
  firstBeatMs,
  beatTimesMs,
}: Pick<Grid, "bpm" | "firstBeatMs" | "beatTimesMs">): Grid {
  const phraseStarts: number[] = [];
  for (
    let start = beatTimesMs.indexOf(firstBeatMs) % DEFAULT_PHRASE_BEAT_COUNT;
    start < beatTimesMs.length;
    start += DEFAULT_PHRASE_BEAT_COUNT
  ) {
    phraseStarts.push(start);
  }
  return {
    bpm,
    firstBeatMs,
    beatTimesMs,
    phraseStarts,
    phraseNames: phraseStarts.map(() => null),
    source: "manual",
    communityGridId: null,
  };
}

export function createEvenGrid(options: EvenGridOptions): Grid {
  const firstBeatMs = Math.max(0, Math.round(options.firstBeatMs));
  const beatTimesMs = createEvenBeatTimes({ ...options, firstBeatMs });
  return createGridFromBeats({ bpm: options.bpm, firstBeatMs, beatTimesMs });
}
