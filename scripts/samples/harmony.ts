export const SEMITONES_PER_OCTAVE = 12;

const PITCH_CLASSES: Record<string, number> = {
  C: 0,
  D: 2,
  E: 4,
  F: 5,
  G: 7,
  A: 9,
  B: 11,
};
const ACCIDENTALS: Record<string, number> = { "": 0, "#": 1, b: -1 };

/**
 * Semitones above the root. A seventh chord leaves its root to the bass, so that
 * every voicing has 3 tones and chord tone n + 3 is the octave of chord tone n.
 */
const CHORD_INTERVALS: Record<string, number[]> = {
  "": [0, 4, 7],
  m: [0, 3, 7],
  "7": [4, 7, 10],
};

export interface Chord {
  root: number;
  pitchClasses: number[];
}

/** Returns the MIDI pitch of a name such as "C4" (60) or "F#5". */
export function parsePitch(name: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(name);
  if (!match) throw new Error(`expected a pitch such as "F#5", got "${name}"`);
  const [, letter, accidental, octave] = match;
  return (
    PITCH_CLASSES[letter] +
    ACCIDENTALS[accidental] +
    (Number(octave) + 1) * SEMITONES_PER_OCTAVE
  );
}

/** Parses a major, minor or dominant seventh chord: "Bb", "F#m", "E7". */
export function parseChord(name: string): Chord {
  const match = /^([A-G][#b]?)(m|7|)$/.exec(name);
  if (!match) throw new Error(`expected a chord such as "F#m", got "${name}"`);
  const root = parsePitch(`${match[1]}0`) % SEMITONES_PER_OCTAVE;
  const pitchClasses = CHORD_INTERVALS[match[2]].map(
    (interval) => (root + interval) % SEMITONES_PER_OCTAVE,
  );
  return { root, pitchClasses };
}

/** Returns the first pitch in `pitchClasses`, searching from `startPitch` up (1) or down (-1). */
export function findPitch(
  pitchClasses: number[],
  startPitch: number,
  direction: 1 | -1,
): number {
  let pitch = startPitch;
  while (!pitchClasses.includes(pitch % SEMITONES_PER_OCTAVE))
    pitch += direction;
  return pitch;
}

/** Returns chord tone `toneIndex`, counted upwards from `lowestPitch`. */
export function getChordTone(
  chord: Chord,
  lowestPitch: number,
  toneIndex: number,
): number {
  const pitch = findPitch(chord.pitchClasses, lowestPitch, 1);
  return toneIndex === 0
    ? pitch
    : getChordTone(chord, pitch + 1, toneIndex - 1);
}
