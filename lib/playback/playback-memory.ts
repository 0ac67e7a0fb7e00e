import { z } from "zod";

import { defineSongRecord } from "@/lib/library/song-records";

import { MAX_SPEED, MIN_SPEED } from "./speed";

/** Song times, not beat indices, so that a loop keeps its moment through grid edits. */
const timeRangeSchema = z
  .object({ startMs: z.number().nonnegative(), endMs: z.number() })
  .refine(({ startMs, endMs }) => startMs < endMs, "expected startMs < endMs");

const playbackMemorySchema = z.object({
  positionMs: z.number().nonnegative(),
  speed: z.number().min(MIN_SPEED).max(MAX_SPEED),
  loop: timeRangeSchema.nullable(),
});

export type TimeRange = z.infer<typeof timeRangeSchema>;

/** Where the user left the song. */
export const getPlaybackMemoryAtom = defineSongRecord(
  "playback",
  playbackMemorySchema,
  { positionMs: 0, speed: 1, loop: null },
);
