import { z } from "zod";

import { getPhraseBeatCounts } from "@/lib/grid/counting";
import { createTextSchema, danceStyleSchema, type Grid } from "@/lib/grid/grid";

export const MAX_SONG_TITLE_LENGTH = 120;

/** Files are stored by name: the app's directory changes with iOS updates. */
const songMediaSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("audioFile"), fileName: z.string() }),
  z.object({ type: z.literal("videoFile"), fileName: z.string() }),
  z.object({ type: z.literal("sample"), sampleId: z.string() }),
  z.object({ type: z.literal("videoLink"), videoId: z.string() }),
]);

const gridSummarySchema = z.object({
  bpm: z.number(),
  phraseBeatCounts: z.array(z.int()),
});

/** What the Library lists. The grid, memos and formation are separate records. */
export const songSchema = z.object({
  id: z.string(),
  title: createTextSchema(MAX_SONG_TITLE_LENGTH),
  media: songMediaSchema,
  /** SHA-256 of the file in hex, or the video ID of a link. */
  fingerprint: z.string(),
  style: danceStyleSchema,
  durationMs: z.int().nonnegative(),
  lastPlayedAt: z.iso.datetime().nullable(),
  isSample: z.boolean(),
  /** Null while a video link has no grid. */
  gridSummary: gridSummarySchema.nullable(),
});

export type GridSummary = z.infer<typeof gridSummarySchema>;
export type Song = z.infer<typeof songSchema>;

export function summarizeGrid(grid: Grid | null): GridSummary | null {
  return grid && { bpm: grid.bpm, phraseBeatCounts: getPhraseBeatCounts(grid) };
}

export function isVideoSong({ media }: Pick<Song, "media">): boolean {
  return media.type === "videoFile" || media.type === "videoLink";
}
