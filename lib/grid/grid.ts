import { z } from "zod";

export const BEATS_PER_BAR = 8;
export const BEATS_PER_MEASURE = 4;
export const DEFAULT_PHRASE_BEAT_COUNT = 32;
export const MIN_BPM = 40;
export const MAX_BPM = 240;
export const MAX_PHRASE_NAME_LENGTH = 24;

export const danceStyleSchema = z.enum(["bachata", "salsa"]);
export type DanceStyle = z.infer<typeof danceStyleSchema>;

/** One loop instead of z.array(z.int()), which is slow on Hermes for 10,000 beats. */
function isAscendingIntegerList(values: unknown): values is number[] {
  if (!Array.isArray(values)) return false;
  let previous = -1;
  for (const value of values) {
    if (!Number.isInteger(value) || value <= previous) return false;
    previous = value;
  }
  return true;
}

const ascendingIntegersSchema = z.custom<number[]>(
  isAscendingIntegerList,
  "expected strictly ascending non-negative integers",
);

/** A string of at most `maxLength` code points, which is how the server measures text too. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || [...text].length <= maxLength,
      `expected at most ${maxLength} characters`,
    );
}

export const gridSchema = z
  .object({
    bpm: z.number().min(MIN_BPM).max(MAX_BPM),
    /** The time of a beat whose count is 1; the anchor of tempo edits. */
    firstBeatMs: z.int().nonnegative(),
    /** The time of every beat. All counts and positions derive from this list. */
    beatTimesMs: ascendingIntegersSchema,
    /** Beat indices. The count restarts at each; earlier beats are the pickup. */
    phraseStarts: ascendingIntegersSchema,
    /** One entry per phrase start; null shows as "Phrase n". */
    phraseNames: z.array(createTextSchema(MAX_PHRASE_NAME_LENGTH).nullable()),
    source: z.enum(["auto", "manual", "community"]),
    communityGridId: z.string().nullable(),
  })
  .refine((grid) => grid.beatTimesMs.length >= 2, "expected at least 2 beats")
  .refine(
    ({ phraseStarts, beatTimesMs }) =>
      phraseStarts.length > 0 &&
      phraseStarts[phraseStarts.length - 1] < beatTimesMs.length,
    "expected at least 1 phrase start, each an index of beatTimesMs",
  )
  .refine(
    (grid) => grid.phraseNames.length === grid.phraseStarts.length,
    "expected one phraseNames entry per phrase start",
  );

export type Grid = z.infer<typeof gridSchema>;
