import { clampValue } from "@/lib/analysis/statistics";
import { roundBpm } from "@/lib/grid/bpm";
import {
  findLastIndexAtMost,
  getBarStartIndex,
  getCount,
  getNearestBeatIndex,
} from "@/lib/grid/counting";
import {
  createEvenBeatTimes,
  createGridFromBeats,
  MS_PER_MINUTE,
} from "@/lib/grid/even-grid";
import {
  BEATS_PER_BAR,
  BEATS_PER_MEASURE,
  MAX_BPM,
  MIN_BPM,
  type Grid,
} from "@/lib/grid/grid";
import {
  anchorGridAt,
  getPhrases,
  markGridManual,
  setPhrases,
  type Phrase,
} from "@/lib/grid/phrases";

/** Beyond the taps, the beats continue at the tempo of this many tapped ones. */
const EXTRAPOLATION_BEAT_COUNT = 64;
/** A kept beat closer than this to a tapped stretch is the same beat. In beats. */
const MIN_SEAM_LENGTH = 0.5;

export function computeMeanBpm(beatTimesMs: number[]): number {
  const stepCount = beatTimesMs.length - 1;
  const spanMs = beatTimesMs[stepCount] - beatTimesMs[0];
  const bpm = roundBpm((MS_PER_MINUTE * stepCount) / spanMs);
  return clampValue(bpm, MIN_BPM, MAX_BPM);
}

/** Continues `beatTimesMs` at its final tempo to the song's end. */
export function extendToEnd(
  beatTimesMs: number[],
  durationMs: number,
): number[] {
  const lastMs = beatTimesMs[beatTimesMs.length - 1];
  const bpm = computeMeanBpm(beatTimesMs.slice(-EXTRAPOLATION_BEAT_COUNT));
  const laterMs = createEvenBeatTimes({ bpm, firstBeatMs: lastMs, durationMs });
  return beatTimesMs.concat(laterMs.filter((timeMs) => timeMs > lastMs));
}

/** Creates a grid whose first tapped beat starts a phrase, and that spans the song. */
export function createTappedGrid(tappedMs: number[], durationMs: number): Grid {
  const [firstBeatMs] = tappedMs;
  const earlierMs = createEvenBeatTimes({
    bpm: computeMeanBpm(tappedMs.slice(0, EXTRAPOLATION_BEAT_COUNT)),
    firstBeatMs,
    durationMs: firstBeatMs,
  }).filter((timeMs) => timeMs < firstBeatMs);
  const beatTimesMs = earlierMs.concat(extendToEnd(tappedMs, durationMs));
  const bpm = computeMeanBpm(tappedMs);
  return createGridFromBeats({ bpm, firstBeatMs, beatTimesMs });
}

function findNearestBarStart(grid: Grid, timeMs: number): number {
  const beatIndex = Math.min(
    getNearestBeatIndex(grid, timeMs) + BEATS_PER_MEASURE - 1,
    grid.beatTimesMs.length - 1,
  );
  return getBarStartIndex(grid, beatIndex);
}

/** The beats of a grid from `startIndex` to before `endIndex` were replaced by tapped ones. */
type Splice = { spliced: Grid; startIndex: number; endIndex: number };

/** A phrase inside the stretch keeps its moment and its count, measured from the tapped 1. */
function movePhrases(
  grid: Grid,
  { spliced, startIndex, endIndex }: Splice,
): Phrase[] {
  const addedCount = spliced.beatTimesMs.length - grid.beatTimesMs.length;
  const oneIndex = findNearestBarStart(grid, spliced.beatTimesMs[startIndex]);
  return getPhrases(grid).map((phrase) => {
    const index = phrase.startIndex;
    if (index === oneIndex) return { ...phrase, startIndex };
    if (index < startIndex) return phrase;
    if (index >= endIndex) return { ...phrase, startIndex: index + addedCount };
    const originIndex = startIndex + ((index - oneIndex) % BEATS_PER_BAR);
    const nearestIndex = getNearestBeatIndex(spliced, grid.beatTimesMs[index]);
    const barCount = Math.round((nearestIndex - originIndex) / BEATS_PER_BAR);
    return { ...phrase, startIndex: originIndex + barCount * BEATS_PER_BAR };
  });
}

function spliceBeats(grid: Grid, tappedMs: number[]): Splice {
  const seamMs = (MIN_SEAM_LENGTH * MS_PER_MINUTE) / computeMeanBpm(tappedMs);
  const lastMs = tappedMs[tappedMs.length - 1];
  const startIndex =
    findLastIndexAtMost(grid.beatTimesMs, tappedMs[0] - seamMs) + 1;
  const endIndex = findLastIndexAtMost(grid.beatTimesMs, lastMs + seamMs) + 1;
  const beatTimesMs = grid.beatTimesMs
    .slice(0, startIndex)
    .concat(tappedMs, grid.beatTimesMs.slice(endIndex));
  const spliced = { ...grid, beatTimesMs, bpm: computeMeanBpm(beatTimesMs) };
  return { spliced, startIndex, endIndex };
}

/**
 * Replaces the beats that `tappedMs` spans, and keeps all others. The first tapped beat becomes
 * a 1, by starting a phrase if the count before it does not lead there.
 */
export function replaceStretch(grid: Grid, tappedMs: number[]): Grid {
  const splice = spliceBeats(grid, tappedMs);
  const { spliced, startIndex } = splice;
  const phrases = movePhrases(grid, splice);
  if (getCount(setPhrases(spliced, phrases), startIndex) !== 1) {
    phrases.push({ startIndex, name: null });
  }
  phrases.sort((a, b) => a.startIndex - b.startIndex);
  return markGridManual(
    anchorGridAt(setPhrases(spliced, phrases), grid.firstBeatMs),
  );
}
