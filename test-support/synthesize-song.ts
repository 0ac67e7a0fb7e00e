import { ANALYSIS_SAMPLE_RATE } from "@/lib/analysis/audio-features";
import { createFeatureExtractor } from "@/lib/analysis/feature-extractor";

const { exp, sin, round, PI } = Math;
const LEAD_IN_SECONDS = 0.5;
const TAIL_SECONDS = 1;
/** MIDI roots of minor chords, one a measure. Successive phrases alternate between them. */
const PROGRESSIONS = [
  [57, 57, 50, 50, 52, 52, 55, 52],
  [53, 55, 48, 57, 53, 50, 59, 52],
];

/** Returns white noise from a seeded linear congruential generator. */
export function synthesizeNoise(seconds, seed = 1) {
  let state = seed;
  return new Float32Array(round(seconds * ANALYSIS_SAMPLE_RATE)).map(() => {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32 - 0.5;
  });
}

export function synthesizeTone(frequencyHz, seconds, decayPerSecond = 0) {
  return new Float32Array(round(seconds * ANALYSIS_SAMPLE_RATE)).map(
    (_, index) => {
      const time = index / ANALYSIS_SAMPLE_RATE;
      return sin(2 * PI * frequencyHz * time) * exp(-decayPerSecond * time);
    },
  );
}

export function mixInto(samples, sound, startSeconds, gain) {
  const start = round(startSeconds * ANALYSIS_SAMPLE_RATE);
  const length = Math.min(sound.length, samples.length - start);
  for (let index = 0; index < length; index++)
    samples[start + index] += gain * sound[index];
}

export function extractFeatures(samples) {
  const extractor = createFeatureExtractor();
  extractor.addSamples(samples);
  return extractor.finishFeatures();
}

const notesByPitch = new Map();

function getNote(pitch) {
  if (!notesByPitch.has(pitch)) {
    notesByPitch.set(
      pitch,
      synthesizeTone(440 * 2 ** ((pitch - 69) / 12), 0.5, 9),
    );
  }
  return notesByPitch.get(pitch);
}

const DRUMS = {
  shaker: synthesizeNoise(0.05).map(
    (value, index, noise) =>
      (value - (noise[index - 1] ?? 0)) * exp(-index / 250),
  ),
  slap: synthesizeTone(2100, 0.06, 70),
  bell: synthesizeTone(560, 0.1, 45),
  openTone: synthesizeTone(230, 0.2, 22),
};

/** Each instrument's gain on the 8 eighths of a measure, and the eighth on which the next chord arrives. */
// prettier-ignore
const PATTERNS = {
  bachata: {
    drums: { shaker: [3, 1, 3, 1, 3, 1, 3, 1], slap: [1, 0, 1, 0, 1, 0, 0, 0], openTone: [0, 0, 0, 0, 0, 0, 3, 0] },
    bass: [5, 0, 0, 3, 5, 0, 5, 0], chord: [1, 1, 1, 1, 1, 1, 1, 1], nextBassEighth: 8, nextChordEighth: 8,
  },
  salsa: {
    drums: { shaker: [2, 1, 2, 1, 2, 1, 2, 1], slap: [0, 0, 3, 0, 0, 0, 0, 0], bell: [2, 0, 0, 0, 2, 0, 0, 0], openTone: [0, 0, 0, 0, 0, 0, 3, 3] },
    bass: [0, 0, 0, 5, 0, 0, 6, 0], chord: [1, 0, 1, 1, 0, 1, 0, 1], nextBassEighth: 6, nextChordEighth: 7,
  },
};

function listMeasures(phrases) {
  return phrases.flatMap(
    ({ measureCount = 8, pauseSeconds = 0, ...options }, phraseIndex) =>
      Array.from({ length: measureCount }, (_, index) => ({
        ...options,
        index,
        root: PROGRESSIONS[phraseIndex % 2][index % 8],
        drumGain: phraseIndex % 2 === 0 ? 1 : 1.8,
        pauseSeconds: index === 0 ? pauseSeconds : 0,
      })),
  );
}

function listEighthSounds(pattern, measure, nextRoot, eighth) {
  const { root, drumGain, hasDrums = true, isBreak = false } = measure;
  if (isBreak && eighth > 0) return [];
  const bassRoot = eighth >= pattern.nextBassEighth ? nextRoot : root;
  const chordRoot = eighth >= pattern.nextChordEighth ? nextRoot : root;
  return [
    [getNote(bassRoot - 17), pattern.bass[eighth]],
    ...[12, 15, 19].map((interval) => [
      getNote(chordRoot + interval - 5),
      pattern.chord[eighth],
    ]),
    ...Object.entries(hasDrums ? pattern.drums : {}).map(([drum, gains]) => [
      DRUMS[drum],
      drumGain * gains[eighth],
    ]),
  ];
}

/**
 * Returns a song's mono samples with its true times. The tempo ramps from `bpm` to `endBpm`.
 * A phrase is `{ measureCount, hasDrums, isBreak, pauseSeconds }`, all optional.
 */
export function synthesizeSong({
  style,
  bpm,
  endBpm = bpm,
  phrases = [{}, {}, {}, {}],
}) {
  const measures = listMeasures(phrases);
  const song = { beatTimesMs: [], countOneTimesMs: [], phraseStartTimesMs: [] };
  const strokes = [];
  let time = LEAD_IN_SECONDS;
  measures.forEach((measure, measureIndex) => {
    time += measure.pauseSeconds;
    if (measure.index === 0) song.phraseStartTimesMs.push(time * 1000);
    if (measure.index % 2 === 0) song.countOneTimesMs.push(time * 1000);
    const nextRoot = (measures[measureIndex + 1] ?? measure).root;
    for (let eighth = 0; eighth < 8; eighth++) {
      if (eighth % 2 === 0) song.beatTimesMs.push(time * 1000);
      for (const [sound, gain] of listEighthSounds(
        PATTERNS[style],
        measure,
        nextRoot,
        eighth,
      )) {
        if (gain > 0) strokes.push({ sound, gain, time });
      }
      time += 30 / (bpm + ((endBpm - bpm) * measureIndex) / measures.length);
    }
  });
  const samples = new Float32Array(
    round((time + TAIL_SECONDS) * ANALYSIS_SAMPLE_RATE),
  );
  for (const stroke of strokes)
    mixInto(samples, stroke.sound, stroke.time, 0.04 * stroke.gain);
  return { ...song, samples };
}

export function synthesizeClickTrack(bpm, beatCount) {
  const beatTimesMs = Array.from(
    { length: beatCount },
    (_, beat) => 1000 * (LEAD_IN_SECONDS + (beat * 60) / bpm),
  );
  const samples = new Float32Array(
    round((beatTimesMs.at(-1) / 1000 + TAIL_SECONDS) * ANALYSIS_SAMPLE_RATE),
  );
  for (const timeMs of beatTimesMs)
    mixInto(samples, DRUMS.bell, timeMs / 1000, 0.5);
  return { beatTimesMs, samples };
}
