import type { Fill, Parts } from "./score";

/** Two-measure patterns follow the 2-3 son clave. */
const RHYTHM_SECTION: Parts = {
  clave: [". . x . x . . .", "x . . x . . x ."],
  // The tumbao skips the downbeat: it plays the "and" of 2, then the next chord's root on 4.
  uprightBass: ["- - - Q - - >R! -"],
  congas: [
    "mute? mute? mute! mute? mute? mute? open! open",
    "mute? mute? mute! low low mute? open! open",
  ],
  maracas: ["x! x? x x? x! x? x x?"],
};

/** The verse: cáscara on the timbales' shell, and block chords. */
export const CASCARA: Parts = {
  ...RHYTHM_SECTION,
  timbales: [
    "shell! . shell . shell shell? . shell",
    "shell! . shell shell? . shell . shell",
  ],
  piano: ["0+1+2+3 - . 1+2+3? . 1+2+3? . >1+2+3", "- - . 1+2+3? . . 0+1+2? ."],
};

/** The chorus: the bell marks 1, 3, 5 and 7 under the piano's montuno in octaves. */
export const MONTUNO: Parts = {
  ...RHYTHM_SECTION,
  bell: ["x! . x? . x! . x? x?", "x! . x? x? x! . x? x?"],
  timbales: ["crash", ...Array<string>(7).fill(".")],
  piano: [
    "0+3+6! - 1+2+4+5 0+3+6 - 1+2+4+5 - >0+3+6!",
    "- 1+2+4+5 - 0+3+6 - 2+5 1+4 >0+3+6",
  ],
};

/** The abanico, a timbales roll that opens the next phrase. */
export const ABANICO: Fill = {
  timbales: ". . . . lo . . . hi! . hi? hi? hi hi hi! hi",
};

/** The whole band in unison hits. */
export const BREAK: Parts = {
  piano: ["0+1+2+3+6! . . 0+1+2+3+6! . . . ."],
  uprightBass: ["R! . . R! . . >R! -"],
  congas: ["open+low! . . open+low! . . . ."],
  timbales: ["hi+lo! . . hi+lo! . . hi! lo!"],
};

/** Hits on 5 and 7; the last one rings. */
export const ENDING: Fill = {
  piano: "0+1+2+3+6! . 0+1+2+3+6! -",
  uprightBass: "R! . R! -",
  congas: "open! . open+low! .",
  timbales: "hi! lo lo+crash! -",
  bell: "x! . x! .",
  clave: ".",
  maracas: "x! . x! .",
};
