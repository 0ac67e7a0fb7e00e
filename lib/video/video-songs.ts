import { randomUUID } from "expo-crypto";
import { atom } from "jotai";
import { z } from "zod";

import type { DanceStyle, Grid } from "@/lib/grid/grid";
import { replaceGrid } from "@/lib/grid/replace-grid";
import { editLayoutAtom } from "@/lib/library/layout-history";
import { addSongAtom, getGridAtom } from "@/lib/library/song-layout";
import { defineSongRecord } from "@/lib/library/song-records";
import { updateSongAtom } from "@/lib/library/song-store";
import { memoizeByKey } from "@/lib/storage/record-atom";

import type { VideoMetadata } from "./embedded-player";

/** The server's limit for a shared grid. */
export const MAX_VIDEO_DURATION_HOURS = 3;
/** The middle of the range in which the two styles' tempos overlap. */
const MIN_SALSA_BPM = 155;

export type Video = VideoMetadata & { videoId: string };

/** The author of the last community grid that was copied to the song. */
export const getGridAuthorAtom = defineSongRecord(
  "grid-author",
  z.object({ gridId: z.string(), handle: z.string() }).nullable(),
  null,
);

/** The author's handle while the song's grid is an unchanged community grid; otherwise null. */
export const getCreditedHandleAtom = memoizeByKey((songId) =>
  atom((get) => {
    const author = get(getGridAuthorAtom(songId));
    const gridId = get(getGridAtom(songId))?.communityGridId;
    return author && author.gridId === gridId ? author.handle : null;
  }),
);

/** Adds the video without a grid, and returns the song's ID. */
export const addVideoSongAtom = atom(
  null,
  (_get, set, { videoId, title, durationMs }: Video): string => {
    const id = randomUUID();
    set(
      addSongAtom,
      {
        id,
        title,
        media: { type: "videoLink", videoId },
        fingerprint: videoId,
        style: "bachata",
        durationMs,
        lastPlayedAt: null,
        isSample: false,
      },
      { grid: null, memos: [], formation: null },
    );
    return id;
  },
);

function guessStyle({ bpm }: Grid): DanceStyle {
  return bpm >= MIN_SALSA_BPM ? "salsa" : "bachata";
}

/** Saves `grid` as one undo step. A link has no analysis, so its first grid chooses the style. */
export const saveVideoGridAtom = atom(
  null,
  (get, set, songId: string, grid: Grid) => {
    const isFirstGrid = get(getGridAtom(songId)) === null;
    set(editLayoutAtom, songId, (layout) => replaceGrid(layout, grid));
    if (isFirstGrid) set(updateSongAtom, songId, { style: guessStyle(grid) });
  },
);
