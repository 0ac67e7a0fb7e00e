import { isBpmInRange, roundBpm } from "./bpm";
import {
  findLastIndexAtMost,
  getCount,
  getNearestBeatIndex,
  getPhraseIndex,
} from "./counting";
import {
  createEvenBeatTimes,
  createEvenGrid,
  type EvenGridOptions,
} from "./even-grid";
import { BEATS_PER_BAR, BEATS_PER_MEASURE, type Grid } from "./grid";
import {
  anchorGridAt,
  getPhrases,
  markGridManual,
  setPhrases,
  shiftPhrases,
} from "./phrases";

const MIN_BEAT_COUNT = 2;

type Beats = Pick<Grid, "bpm" | "firstBeatMs" | "beatTimesMs">;

/** Returns the position of `timeMs` in beats, extrapolated beyond the first and last beat. */
function getBeatPosition(beatTimesMs: number[], timeMs: number): number {
  const index = Math.min(
    Math.max(findLastIndexAtMost(beatTimesMs, timeMs), 0),
    beatTimesMs.length - 2,
  );
  const beatMs = beatTimesMs[index + 1] - beatTimesMs[index];
  return index + (timeMs - beatTimesMs[index]) / beatMs;
}

/** Moves the start of the anchor's phrase toward the anchor until the anchor is a 1. */
function alignPhraseToAnchor(grid: Grid, anchorIndex: number): Grid {
  const beatsPastOne = getCount(grid, anchorIndex) - 1;
  if (beatsPastOne === 0) return grid;
  const phraseIndex = getPhraseIndex(grid, anchorIndex);
  const phraseStarts = [...grid.phraseStarts];
  if (phraseIndex >= 0) phraseStarts[phraseIndex] += beatsPastOne;
  else phraseStarts[0] -= BEATS_PER_BAR - beatsPastOne;
  return { ...grid, phraseStarts };
}

/** Each phrase start takes the nearest new beat that is a multiple of `beatStep` from the anchor. */
function replaceBeats(grid: Grid, beats: Beats, beatStep: number): Grid {
  const anchorIndex = beats.beatTimesMs.indexOf(beats.firstBeatMs);
  const phrases = getPhrases(grid).map(({ startIndex, name }) => {
    const timeMs = grid.beatTimesMs[startIndex];
    const offset = getBeatPosition(beats.beatTimesMs, timeMs) - anchorIndex;
    return {
      startIndex: anchorIndex + Math.round(offset / beatStep) * beatStep,
      name,
    };
  });
  return markGridManual(
    alignPhraseToAnchor(
      setPhrases({ ...grid, ...beats }, phrases),
      anchorIndex,
    ),
  );
}

function replaceWithEvenBeats(
  grid: Grid,
  options: EvenGridOptions,
  beatStep: number,
): Grid {
  const { bpm, firstBeatMs } = options;
  const beatTimesMs = createEvenBeatTimes(options);
  return replaceBeats(grid, { bpm, firstBeatMs, beatTimesMs }, beatStep);
}

/** Replaces the beats with evenly spaced ones through `firstBeatMs`, which stays a 1. */
export function setBpm(grid: Grid, bpm: number, durationMs: number): Grid {
  const { firstBeatMs } = grid;
  const options = { bpm, firstBeatMs, durationMs };
  return replaceWithEvenBeats(grid, options, BEATS_PER_MEASURE);
}

/** Makes `firstBeatMs`, the time of the first tap, a 1. Creates the grid if there is none. */
export function applyTappedTempo(
  grid: Grid | null,
  options: EvenGridOptions,
): Grid {
  if (!grid) return createEvenGrid(options);
  const firstBeatMs = Math.max(0, Math.round(options.firstBeatMs));
  return replaceWithEvenBeats(grid, { ...options, firstBeatMs }, BEATS_PER_BAR);
}

/** Takes the beats of `tracked`, and keeps the count and phrases of `grid`. */
export function fitToTrackedBeats(grid: Grid, tracked: Grid): Grid {
  const { bpm, beatTimesMs } = tracked;
  const firstBeatMs =
    beatTimesMs[getNearestBeatIndex(tracked, grid.firstBeatMs)];
  const beats = { bpm, firstBeatMs, beatTimesMs };
  return replaceBeats(grid, beats, BEATS_PER_MEASURE);
}

function getMidpointMs(beatTimesMs: number[], beatIndex: number): number {
  return Math.floor((beatTimesMs[beatIndex] + beatTimesMs[beatIndex + 1]) / 2);
}

/** Keeps every second beat, so a tempo that drifts is still followed. */
export function halveTempo(grid: Grid): Grid {
  const anchorIndex = getNearestBeatIndex(grid, grid.firstBeatMs);
  const bpm = roundBpm(grid.bpm / 2);
  const beatTimesMs = grid.beatTimesMs.filter(
    (_timeMs, beatIndex) => beatIndex % 2 === anchorIndex % 2,
  );
  if (!isBpmInRange(bpm) || beatTimesMs.length < MIN_BEAT_COUNT) return grid;
  const firstBeatMs = grid.beatTimesMs[anchorIndex];
  const beats = { bpm, firstBeatMs, beatTimesMs };
  return replaceBeats(grid, beats, BEATS_PER_MEASURE);
}

/** Adds a beat midway between each two, so a tempo that drifts is still followed. */
export function doubleTempo(grid: Grid): Grid {
  const bpm = roundBpm(grid.bpm * 2);
  if (!isBpmInRange(bpm)) return grid;
  const beatTimesMs = [grid.beatTimesMs[0]];
  for (let index = 1; index < grid.beatTimesMs.length; index++) {
    const midpointMs = getMidpointMs(grid.beatTimesMs, index - 1);
    if (midpointMs > grid.beatTimesMs[index - 1]) beatTimesMs.push(midpointMs);
    beatTimesMs.push(grid.beatTimesMs[index]);
  }
  const anchorIndex = getNearestBeatIndex(grid, grid.firstBeatMs);
  const firstBeatMs = grid.beatTimesMs[anchorIndex];
  const beats = { bpm, firstBeatMs, beatTimesMs };
  return replaceBeats(grid, beats, BEATS_PER_MEASURE);
}

/** Gives each beat the time at its index in `movedTimesMs`, and drops those outside the song. */
function moveBeats(
  grid: Grid,
  movedTimesMs: number[],
  durationMs: number,
): Grid {
  const startIndex = findLastIndexAtMost(movedTimesMs, -1) + 1;
  const endIndex = findLastIndexAtMost(movedTimesMs, durationMs) + 1;
  const beatTimesMs = movedTimesMs.slice(startIndex, endIndex);
  if (beatTimesMs.length < MIN_BEAT_COUNT) return grid;
  const phrases = shiftPhrases(getPhrases(grid), -startIndex);
  return markGridManual(
    anchorGridAt(
      setPhrases({ ...grid, beatTimesMs }, phrases),
      movedTimesMs[getNearestBeatIndex(grid, grid.firstBeatMs)],
    ),
  );
}

/** Moves every beat later by the integer `offsetMs`, or earlier if it is negative. */
export function shiftBeatTimes(
  grid: Grid,
  offsetMs: number,
  durationMs: number,
): Grid {
  const movedTimesMs = grid.beatTimesMs.map((timeMs) => timeMs + offsetMs);
  return moveBeats(grid, movedTimesMs, durationMs);
}

/** Moves every beat to the following off-beat. */
export function shiftByHalfBeat(grid: Grid, durationMs: number): Grid {
  const { beatTimesMs } = grid;
  const lastIndex = beatTimesMs.length - 1;
  const movedTimesMs = beatTimesMs.map((timeMs, beatIndex) =>
    beatIndex < lastIndex
      ? getMidpointMs(beatTimesMs, beatIndex)
      : 2 * timeMs - getMidpointMs(beatTimesMs, beatIndex - 1),
  );
  return moveBeats(grid, movedTimesMs, durationMs);
}
