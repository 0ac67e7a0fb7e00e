import {
  BONGO_FILL,
  DERECHO,
  ENDING,
  INTRO,
  MAJAO,
  MAMBO,
  STOP_FILL,
} from "../bachata-rhythms";
import type { Score } from "../score";

const INTRO_MELODY = [
  "F#5! - A5 - F#5 G5 F#5 E5 D5 - A4 - D5 - F#5 -",
  "E5! - C#5 A4 - C#5 E5 A5",
  "D5! - F#5 - D5 E5 D5 C#5 B4 - F#4 - B4 - D5 -",
  "C#5! - A4 F#4 - A4 C#5 F#5",
  "G5! D5 B4 G5! D5 B4 A5 G5",
  "F#5! D5 A4 F#5! D5 A4 G5 F#5",
  "E5! B4 G4 B4 E5 F#5 G5 E5",
  "A5! - G5 - E5 - C#5 - A4 - - - . . . .",
];
const VERSE = [
  "A4! - D5 E5 F#5 - F#5 -",
  "F#5 E5 D5 A4 - - . .",
  "B4! - D5 E5 F#5 - F#5 -",
  "F#5 E5 D5 B4 - - . .",
  "G5! - - F#5 E5 - B4 -",
  "D5 - - E5 G5 - F#5 G5",
  "E5! - - D5 C#5 - D5 -",
  "E5 - - - - - . . A4? C#5? E5? G5? A5 - G5 -",
];
const CHORUS = [
  "B5! - B5 A5 - G5 - B5",
  "A5! - - E5 - - F#5 G5",
  "A5! - A5 F#5 - E5 - A5",
  "F#5! - - D5 - - E5 F#5",
  "G5! - G5 F#5 - E5 - G5",
  "E5! - - C#5 A4 - C#5 E5",
  "F#5! - - E5 D5 - A4 -",
  "D5! - - - . . . .",
];
const CHORUS_CHORDS = "G A F#m Bm Em A7 D D";
const ARPEGGIOS = [
  "0! 1 2 3 2! 1 2 3 0! 1 2 3 2! 1 2 1",
  "2+3! - . 2+3 - . 2+3! - 1 2 3 2 1 - 0 -",
];

/** A bright bachata in D major. */
export const CAFE_Y_CANELA: Score = {
  sampleId: "cafe-y-canela",
  title: "Café y Canela",
  style: "bachata",
  bpm: 132,
  phrases: [
    {
      name: "Intro",
      chords: "D A Bm F#m G D Em A7",
      parts: { ...INTRO, requinto: INTRO_MELODY },
      fill: STOP_FILL,
      memos: { 0: "Básico" },
    },
    {
      name: "Derecho",
      chords: "D D Bm Bm Em G A A7",
      parts: { ...DERECHO, requinto: VERSE },
      fill: BONGO_FILL,
      memos: { 16: "Madrid" },
    },
    {
      name: "Majao",
      chords: CHORUS_CHORDS,
      parts: { ...MAJAO, requinto: CHORUS, harmonyGuitar: CHORUS },
      fill: BONGO_FILL,
      memos: { 0: "Sombrero" },
    },
    {
      name: "Derecho 2",
      chords: "D D Bm Bm Em G A A7",
      parts: { ...DERECHO, requinto: VERSE, harmonyGuitar: VERSE },
      fill: STOP_FILL,
      memos: { 0: "Paseo", 28: "Pausa" },
    },
    {
      name: "Mambo",
      chords: "Bm Bm G G D D A A7",
      parts: { ...MAMBO, requinto: ARPEGGIOS },
      fill: BONGO_FILL,
      memos: { 0: "Pasos libres", 16: "Cha-cha" },
    },
    {
      name: "Majao 2",
      chords: CHORUS_CHORDS,
      parts: { ...MAJAO, requinto: CHORUS, harmonyGuitar: CHORUS },
      fill: { ...ENDING, requinto: "D5! A4 A4+D5+F#5+A5! -" },
      memos: { 28: "Pose" },
    },
  ],
};
