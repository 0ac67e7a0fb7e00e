import type { Fill, Parts } from "./score";

const STRINGS = ["0+1+2"];

/** The verse: the bongo's martillo and the güira run in eighths, with the low drum on 4. */
export const DERECHO = {
  segunda: ["0! 1+2 1+2+3? 1+2 0 1+2 1+2+3! 2?"],
  electricBass: ["R! - - R Q - Q -", "R! - - Q R - Q -"],
  bongo: ["hi! hi? hi hi? hi hi? lo! hi?"],
  guira: [
    "scrape+tap scrape? scrape+tap scrape? scrape+tap scrape? scrape+tap scrape",
  ],
} satisfies Parts;

/** The requinto's introduction, over a sparser derecho. */
export const INTRO: Parts = {
  ...DERECHO,
  segunda: ["0+1+2! - 1 2 3 2 1+2 -"],
  electricBass: ["R! - - - Q - Q -"],
  strings: STRINGS,
};

/** The chorus: bongo and güira drop the off-beats, and the segunda takes them. */
export const MAJAO: Parts = {
  segunda: ["0! 1+2+3 . 1+2+3 0 1+2+3 . 1+2+3"],
  electricBass: ["R! - . R Q! - R .", "R! - . Q Q! - Q ."],
  bongo: ["hi! hi hi! lo!", "hi! . hi . hi! . lo! lo"],
  guira: ["scrape+tap! scrape+tap scrape+tap! scrape+tap"],
  strings: STRINGS,
};

/** The instrumental peak: the güira gallops in sixteenths under the requinto's arpeggios. */
export const MAMBO: Parts = {
  segunda: ["0+1+2! 1+2+3 1+2+3? 1+2+3 0+1+2! 1+2+3 1+2+3? 1+2+3"],
  electricBass: ["R! - . R Q - R Q", "R! - . Q R - Q -"],
  bongo: ["hi! . hi? hi? hi . hi? . hi! . hi? hi? lo! . lo ."],
  guira: [Array(4).fill("scrape+tap! . scrape scrape").join(" ")],
};

/** A bongo roll on 7 and 8 that announces the next phrase. */
export const BONGO_FILL: Fill = {
  bongo: "hi! . hi? . hi . hi? . hi! hi hi hi lo! lo lo! lo",
};

/** The band stops on 5, and the bongo alone leads into the next phrase. */
export const STOP_FILL: Fill = {
  segunda: "0+1+2+3! . . .",
  electricBass: "R! . . Q",
  guira: "scrape+tap! . . . . . scrape scrape",
  bongo: "lo! . . hi hi hi hi! hi hi lo! lo lo",
};

/** Three hits on 5, 6 and 7; the last one rings. */
export const ENDING: Fill = {
  segunda: "0+1+2! 0+1+2 0+1+2+3! -",
  electricBass: "R! Q R! -",
  bongo: "hi! hi hi+lo! .",
  guira: "scrape+tap! scrape+tap scrape+tap! .",
};
