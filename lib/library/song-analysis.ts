import { z } from "zod";

import { defineSongRecord } from "./song-records";

/** Peak levels of equal stretches of the song, from `lib/analysis/waveform.ts`. Empty for a video link. */
export const getWaveformAtom = defineSongRecord(
  "waveform",
  z.array(z.number()),
  [],
);

/** True if the last analysis was not confident about the count. */
export const getIsCountUncertainAtom = defineSongRecord(
  "is-count-uncertain",
  z.boolean(),
  false,
);
