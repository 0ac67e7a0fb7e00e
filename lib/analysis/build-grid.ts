import { BEATS_PER_BAR, MAX_BPM, MIN_BPM, type Grid } from "@/lib/grid/grid";

import { FRAME_DURATION_MS } from "./audio-features";
import { PATTERN_MEASURE_COUNT } from "./measure-distances";
import { clampValue, sumRange } from "./statistics";

/** Averaging a measure of eighths removes the frame rounding and keeps the band's drift. */
const SMOOTHING_RADIUS = 4;

interface CountedEighths {
  /** The time in the song of frame 0. */
  startMs: number;
  frames: number[];
  positions: Uint8Array;
  /** The first eighth of each whole measure. */
  measureStarts: number[];
  /** Indices into `measureStarts`. */
  phraseMeasures: number[];
}

/** Returns the mean tempo of the eighths, to one decimal. */
export function computeBpm(frames: number[]): number {
  const eighthDurationMs =
    (FRAME_DURATION_MS * (frames[frames.length - 1] - frames[0])) /
    (frames.length - 1);
  return clampValue(
    Math.round(300_000 / eighthDurationMs) / 10,
    MIN_BPM,
    MAX_BPM,
  );
}

function smoothFrame(frames: number[], eighth: number): number {
  const radius = Math.min(SMOOTHING_RADIUS, eighth, frames.length - 1 - eighth);
  return (
    sumRange(frames, eighth - radius, eighth + radius + 1) / (2 * radius + 1)
  );
}

/** Also restarts the count after a measure that does not have 4 beats, so that later 1s stay right. */
function listPhraseStarts(
  measureBeats: number[],
  phraseMeasures: number[],
): number[] {
  const phraseStarts: number[] = [];
  phraseMeasures.forEach((firstMeasure, phrase) => {
    const end = phraseMeasures[phrase + 1] ?? measureBeats.length;
    for (
      let measure = firstMeasure;
      measure < end;
      measure += PATTERN_MEASURE_COUNT
    ) {
      const beatsIntoPhrase =
        measureBeats[measure] - phraseStarts[phraseStarts.length - 1];
      if (measure === firstMeasure || beatsIntoPhrase % BEATS_PER_BAR !== 0) {
        phraseStarts.push(measureBeats[measure]);
      }
    }
  });
  return phraseStarts;
}

export function buildGrid({
  startMs,
  frames,
  positions,
  measureStarts,
  phraseMeasures,
}: CountedEighths): Grid {
  const beatTimesMs: number[] = [];
  const measureBeats: number[] = [];
  for (let eighth = 0, count = frames.length; eighth < count; eighth++) {
    if (positions[eighth] % 2 !== 0) continue;
    if (eighth === measureStarts[measureBeats.length])
      measureBeats.push(beatTimesMs.length);
    beatTimesMs.push(
      Math.round(startMs + smoothFrame(frames, eighth) * FRAME_DURATION_MS),
    );
  }
  const phraseStarts = listPhraseStarts(measureBeats, phraseMeasures);
  return {
    bpm: computeBpm(frames),
    firstBeatMs: beatTimesMs[phraseStarts[0]],
    beatTimesMs,
    phraseStarts,
    phraseNames: phraseStarts.map(() => null),
    source: "auto",
    communityGridId: null,
  };
}
