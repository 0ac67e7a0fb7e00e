import { ABANICO, BREAK, CASCARA, ENDING, MONTUNO } from "../salsa-rhythms";
import type { Parts, Score } from "../score";

const INTRO_LINE = [
  "G4! - Bb4 D5 - G5! - -",
  "- - . F5 D5 . Bb4 .",
  "C5! - Eb5 G5! - - F5 Eb5",
  "C5 - - - . . . .",
  "Bb4! - Eb5 G5! - - F5 Eb5",
  ". G5 . Eb5 . Bb4 . .",
  "A4! - C5 D5 - F#5! - -",
  "D5! . . D5! . . . .",
];
const VERSE_OPENING = [
  "D5! - - D5 - C5 Bb4 D5",
  "- - - - . G4 Bb4 D5",
  "Eb5! - - Eb5 - D5 C5 Eb5",
  "- - - - . C5 Eb5 G5",
];
const FIRST_VERSE = [
  ...VERSE_OPENING,
  "F5! - - Eb5 - C5 - D5",
  "- - - Bb4 - - D5 -",
  "C5! - - Bb4 - G4 - A4",
  "- - - - . . . .",
];
const SECOND_VERSE = [
  ...VERSE_OPENING,
  "Bb5! - - G5 - Eb5 - G5",
  "- - - Eb5 - - C5 -",
  "D5! - - F#5 - A5 - F#5",
  "D5 - - - . . . .",
];
/** The flute sings the call, and the horns answer in the two measures that it rests. */
const CORO_CALL = ["G5! - G5 F5 - D5 - Eb5", "- - G5 - Eb5 - C5 -", ".", "."];
const CORO_ANSWER = [
  ".",
  ".",
  "D5! . D5 F#5 - A5! - .",
  "G5! . . D5 Bb4 . G4 .",
];
const CORO_CHORDS = "Gm Cm D7 Gm Gm Cm D7 Gm";
const MAMBO_LINE = [
  "G5! . D5 G5 . D5 Bb4 .",
  ". C5 Eb5 G5! - - Eb5 .",
  "F#5! . D5 F#5 . A5! - .",
  ". F#5 . D5 C5 . A4 .",
];
const MAMBO_CHORDS = "Gm Cm D7 D7 Gm Cm D7 D7";
const FLUTE_SOLO = [
  "G5! Bb5 D6 Bb5 G5 Bb5 . D6!",
  "- C6 . G5 Eb5 G5 C6 .",
  "A5! C6 D6 C6 A5 F#5 . D5",
  "- F#5 A5 . D6! - . .",
];
const CODA_LINE = [
  "G4! - Bb4 D5 - G5! - -",
  "G5! . F5 Eb5 - G5 - .",
  "F#5! . D5 F#5 - A5! - .",
  "G5! . G5! -",
];

function voiceHorns(line: string[]): Parts {
  return { trumpet: line, saxophone: line, trombone: line };
}

/** A salsa in G minor. Its 4-beat break moves every later 1 to where a 5 would have been. */
export const FUEGO_EN_EL_MALECON: Score = {
  sampleId: "fuego-en-el-malecon",
  title: "Fuego en el Malecón",
  style: "salsa",
  bpm: 186,
  phrases: [
    {
      name: "Intro",
      chords: "Gm Gm Cm Cm Eb Eb D7 D7",
      parts: { ...MONTUNO, ...voiceHorns(INTRO_LINE) },
      fill: ABANICO,
      memos: { 0: "Básico" },
    },
    {
      name: "Verso",
      chords: "Gm Gm Cm Cm F Bb Cm D7",
      parts: { ...CASCARA, flute: FIRST_VERSE },
      fill: ABANICO,
      memos: { 0: "Dile que no" },
    },
    {
      name: "Verso 2",
      chords: "Gm Gm Cm Cm Eb Cm D7 D7",
      parts: { ...CASCARA, flute: SECOND_VERSE },
      fill: ABANICO,
      memos: { 8: "Enchufla" },
    },
    {
      name: "Montuno",
      chords: CORO_CHORDS,
      parts: { ...MONTUNO, flute: CORO_CALL, ...voiceHorns(CORO_ANSWER) },
      memos: { 0: "Setenta" },
    },
    {
      name: "Break",
      chords: "D7",
      parts: { ...BREAK, ...voiceHorns(["F#5! . . A5! . . . ."]) },
      memos: { 0: "¡Corte! 5 → 1" },
    },
    {
      name: "Mambo",
      chords: MAMBO_CHORDS,
      parts: { ...MONTUNO, ...voiceHorns(MAMBO_LINE) },
      fill: ABANICO,
      memos: { 0: "Suzie Q" },
    },
    {
      name: "Montuno 2",
      chords: CORO_CHORDS,
      parts: { ...MONTUNO, flute: CORO_CALL, ...voiceHorns(CORO_ANSWER) },
      fill: ABANICO,
      memos: { 0: "Sombrero" },
    },
    {
      name: "Solo",
      chords: MAMBO_CHORDS,
      parts: { ...MONTUNO, flute: FLUTE_SOLO },
      fill: ABANICO,
      memos: { 0: "Pasos libres" },
    },
    {
      name: "Mambo 2",
      chords: MAMBO_CHORDS,
      parts: { ...MONTUNO, ...voiceHorns(MAMBO_LINE) },
      fill: ABANICO,
    },
    {
      name: "Coda",
      chords: "Gm Eb D7 Gm",
      parts: { ...MONTUNO, ...voiceHorns(CODA_LINE) },
      fill: ENDING,
      memos: { 14: "Pose" },
    },
  ],
};
