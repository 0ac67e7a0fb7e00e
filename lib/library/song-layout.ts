import { atom } from "jotai";
import { z } from "zod";

import { formationSchema, type Formation } from "@/lib/formation/formation";
import { gridSchema, type Grid } from "@/lib/grid/grid";
import { memoSchema, type Memo } from "@/lib/grid/memo";
import { memoizeByKey } from "@/lib/storage/record-atom";

import { summarizeGrid, type Song } from "./song";
import { defineSongRecord } from "./song-records";
import { putSongFirstAtom, updateSongAtom } from "./song-store";

/** Everything that refers to a song's beats, and so is edited and undone together. */
export type SongLayout = {
  /** Null while a video link has no grid. */
  grid: Grid | null;
  memos: Memo[];
  formation: Formation | null;
};

export const getGridAtom = defineSongRecord(
  "grid",
  gridSchema.nullable(),
  null,
);
export const getMemosAtom = defineSongRecord("memos", z.array(memoSchema), []);
export const getFormationAtom = defineSongRecord(
  "formation",
  formationSchema.nullable(),
  null,
);

/** Writing saves the changed parts without an undo step; edits go through `editLayoutAtom`. */
export const getLayoutAtom = memoizeByKey((songId) =>
  atom(
    (get): SongLayout => ({
      grid: get(getGridAtom(songId)),
      memos: get(getMemosAtom(songId)),
      formation: get(getFormationAtom(songId)),
    }),
    (get, set, { grid, memos, formation }: SongLayout) => {
      if (grid !== get(getGridAtom(songId))) {
        set(getGridAtom(songId), grid);
        set(updateSongAtom, songId, { gridSummary: summarizeGrid(grid) });
      }
      set(getMemosAtom(songId), memos);
      set(getFormationAtom(songId), formation);
    },
  ),
);

/** Writes the summary last, so an interrupted call lists no song without its grid. */
export const addSongAtom = atom(
  null,
  (_get, set, song: Omit<Song, "gridSummary">, layout: SongLayout) => {
    set(getLayoutAtom(song.id), layout);
    set(putSongFirstAtom, { ...song, gridSummary: summarizeGrid(layout.grid) });
  },
);
