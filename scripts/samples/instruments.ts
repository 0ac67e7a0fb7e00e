interface SoundSettings {
  /** Integrated loudness while the instrument plays, in LU relative to the lead. */
  levelLu: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
  /** MIDI effect sends, 0 to 127. */
  reverb: number;
  chorus?: number;
  /** The rise time of the soundfont's sample. Notes start this much earlier, to sound on the beat. */
  attackMs?: number;
}

export interface PitchedInstrument extends SoundSettings {
  /** General MIDI program, from 0. */
  program: number;
  /** Chord tones, roots and fifths are voiced upwards from this pitch. */
  lowestPitch: string;
  /** The sounding fraction of a note's written length. */
  sustainRatio: number;
  /** Plays a written pitch as the nearest chord tone at least this many semitones lower. */
  harmonyInterval?: number;
}

interface PercussionInstrument extends SoundSettings {
  /** General MIDI percussion key by stroke name. */
  strokes: Record<string, number>;
}

export type Instrument = PitchedInstrument | PercussionInstrument;

export const INSTRUMENTS = {
  requinto: {
    program: 25,
    lowestPitch: "G4",
    sustainRatio: 1,
    levelLu: 0,
    pan: 0.1,
    reverb: 60,
    chorus: 60,
    attackMs: 6,
  },
  harmonyGuitar: {
    program: 25,
    lowestPitch: "G3",
    sustainRatio: 1,
    harmonyInterval: 3,
    levelLu: -6,
    pan: 0.4,
    reverb: 60,
    chorus: 60,
    attackMs: 6,
  },
  segunda: {
    program: 24,
    lowestPitch: "G3",
    sustainRatio: 0.8,
    levelLu: -5,
    pan: -0.45,
    reverb: 40,
    chorus: 30,
    attackMs: 5,
  },
  strings: {
    program: 49,
    lowestPitch: "G3",
    sustainRatio: 1,
    levelLu: -13,
    pan: 0,
    reverb: 100,
  },
  electricBass: {
    program: 33,
    lowestPitch: "G1",
    sustainRatio: 0.85,
    levelLu: -2,
    pan: 0,
    reverb: 0,
    attackMs: 8,
  },
  uprightBass: {
    program: 32,
    lowestPitch: "G1",
    sustainRatio: 0.92,
    levelLu: -2,
    pan: 0,
    reverb: 0,
    attackMs: 5,
  },
  piano: {
    program: 1,
    lowestPitch: "F3",
    sustainRatio: 0.8,
    levelLu: -2,
    pan: -0.25,
    reverb: 40,
    attackMs: 4,
  },
  flute: {
    program: 73,
    lowestPitch: "G4",
    sustainRatio: 0.9,
    levelLu: 0,
    pan: 0.1,
    reverb: 70,
    attackMs: 12,
  },
  trumpet: {
    program: 56,
    lowestPitch: "G4",
    sustainRatio: 0.8,
    levelLu: -1,
    pan: 0.2,
    reverb: 70,
  },
  saxophone: {
    program: 65,
    lowestPitch: "C4",
    sustainRatio: 0.8,
    harmonyInterval: 3,
    levelLu: -6,
    pan: 0.45,
    reverb: 60,
  },
  trombone: {
    program: 57,
    lowestPitch: "F3",
    sustainRatio: 0.8,
    harmonyInterval: 12,
    levelLu: -4,
    pan: -0.35,
    reverb: 60,
  },
  bongo: {
    strokes: { hi: 60, lo: 61 },
    levelLu: -6,
    pan: 0.3,
    reverb: 30,
    attackMs: 1,
  },
  // General MIDI has no güira: a cabasa gives the scrape, and a closed hi-hat the metal attack.
  guira: {
    strokes: { scrape: 69, tap: 42 },
    levelLu: -10,
    pan: -0.3,
    reverb: 20,
    attackMs: 10,
  },
  congas: {
    strokes: { mute: 62, open: 63, low: 64 },
    levelLu: -5,
    pan: -0.2,
    reverb: 25,
    attackMs: 2,
  },
  // The side stick stands for cáscara, which is played on the timbales' shell.
  timbales: {
    strokes: { shell: 37, hi: 65, lo: 66, crash: 49 },
    levelLu: -10,
    pan: 0.35,
    reverb: 35,
  },
  bell: { strokes: { x: 56 }, levelLu: -10, pan: 0.25, reverb: 25 },
  clave: { strokes: { x: 75 }, levelLu: -12, pan: -0.45, reverb: 40 },
  maracas: {
    strokes: { x: 70 },
    levelLu: -15,
    pan: 0.5,
    reverb: 20,
    attackMs: 10,
  },
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;
