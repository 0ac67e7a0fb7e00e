import { z } from "zod";

import { defineSongRecord } from "./song-records";

/** One loop instead of z.array(z.number()), which is slow on Hermes for an hour's 77,000 peaks. */
const waveformSchema = z.custom<number[]>(
  (peaks) => Array.isArray(peaks) && peaks.every(Number.isFinite),
  "expected an array of numbers",
);

/** Peak levels of equal stretches of the song, from `lib/analysis/waveform.ts`. Empty for a video link. */
export const getWaveformAtom = defineSongRecord("waveform", waveformSchema, []);

/** True if the last analysis was not confident about the count. */
export const getIsCountUncertainAtom = defineSongRecord(
  "is-count-uncertain",
  z.boolean(),
  false,
);
