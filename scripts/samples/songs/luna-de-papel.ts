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
  "A4! C5 E5 A5! - E5 C5 E5",
  "F5! - E5 D5 - A4 D5 F5",
  "G4! B4 D5 G5! - D5 B4 D5",
  "E5! - D5 C5 - G4 C5 E5",
  "F4! A4 C5 F5! - C5 A4 C5",
  "D5! - C5 A4 - F4 A4 D5",
  "E5! - G#4 B4 D5 F5 E5 D5",
  "B4! C5 B4 A4 G#4 - B4 - E4 - - - . . . .",
];
const VERSE_OPENING = [
  "E5! - - E5 E5 D5 C5 D5",
  "E5 - - - . A4? C5? E5",
  "F5! - - F5 F5 E5 D5 E5",
  "F5 - - - . A4? D5? F5",
];
const FIRST_VERSE = [
  ...VERSE_OPENING,
  "G5! - - F5 E5 - D5 -",
  "E5 - - D5 C5 - . C5",
  "D5 - - C5 A4 - C5 -",
  "B4 - - - - - . . E4? G#4? B4? D5? E5 - D5 -",
];
const SECOND_VERSE = [
  ...VERSE_OPENING,
  "A5! - - G5 F5 - E5 -",
  "D5 - - E5 F5 - E5 D5",
  "B4 - - C5 D5 - B4 -",
  "A4! - - - . C5 D5 E5",
];
const CHORUS = [
  "A5! - - A5 A5 G5 F5 A5",
  "G5! - - D5 - - E5 F5",
  "G5! - - G5 G5 F5 E5 G5",
  "E5! - - C5 - - D5 E5",
  "F5! - - F5 F5 E5 D5 F5",
  "E5! - - C5 A4 - C5 E5",
  "D5! - - B4 G#4 - B4 -",
  "A4! - - - . . . .",
];
const CHORUS_CHORDS = "F G C Am Dm Am E7 Am";
const ARPEGGIOS = [
  "3! 1 2 3! 1 2 3! 1 2 3! 1 2 3! 2 1 0",
  "0! - 1 2 3! - 2 - 3 2 1 - 2 - 1 -",
];

/** A romantic bachata in A minor. */
export const LUNA_DE_PAPEL: Score = {
  sampleId: "luna-de-papel",
  title: "Luna de Papel",
  style: "bachata",
  bpm: 126,
  phrases: [
    {
      name: "Intro",
      chords: "Am Dm G C F Dm E7 E7",
      parts: { ...INTRO, requinto: INTRO_MELODY },
      fill: BONGO_FILL,
      memos: { 0: "Básico" },
    },
    {
      name: "Derecho",
      chords: "Am Am Dm Dm G C F E7",
      parts: { ...DERECHO, requinto: FIRST_VERSE },
      fill: BONGO_FILL,
      memos: { 0: "Lateral", 16: "Giro" },
    },
    {
      name: "Derecho 2",
      chords: "Am Am Dm Dm F Dm E7 Am",
      parts: { ...DERECHO, requinto: SECOND_VERSE },
      fill: BONGO_FILL,
      memos: { 8: "Cuadrado" },
    },
    {
      name: "Majao",
      chords: CHORUS_CHORDS,
      parts: { ...MAJAO, requinto: CHORUS, harmonyGuitar: CHORUS },
      fill: STOP_FILL,
      memos: { 0: "Onda", 28: "Pausa" },
    },
    {
      name: "Mambo",
      chords: "Am Am Dm Dm G C E7 E7",
      parts: { ...MAMBO, requinto: ARPEGGIOS },
      fill: BONGO_FILL,
      memos: { 0: "Pasos libres" },
    },
    {
      name: "Majao 2",
      chords: CHORUS_CHORDS,
      parts: { ...MAJAO, requinto: CHORUS, harmonyGuitar: CHORUS },
      fill: { ...ENDING, requinto: "A4! E5 A4+C5+E5+A5! -" },
      memos: { 28: "Cambré" },
    },
  ],
};
