import { atom } from "jotai";
import { z } from "zod";

import type { DanceStyle, Grid } from "@/lib/grid/grid";
import { replaceGrid } from "@/lib/grid/replace-grid";
import {
  editLayoutAtom,
  getLayoutHistoryAtom,
} from "@/lib/library/layout-history";
import {
  getGridAtom,
  getLayoutAtom,
  type SongLayout,
} from "@/lib/library/song-layout";
import { defineSongRecord } from "@/lib/library/song-records";
import { updateSongAtom } from "@/lib/library/song-store";
import { memoizeByKey } from "@/lib/storage/record-atom";

import type { NoteLayout } from "./note-file";
import {
  findSlot,
  getNoteSlotsAtom,
  readSlotNote,
  writeSlotAtom,
  type NoteSlot,
} from "./note-slots";

const getLoadedSlotNumberAtom = defineSongRecord(
  "loaded-slot",
  z.int().nullable(),
  null,
);

/** The grid that the last load put in place; it leaves the undo history when the load is undone. */
const getLoadedGridAtom = memoizeByKey((_songId) => atom<Grid | null>(null));

/** The slot that the layout was last loaded from or saved to, or null. */
export const getLoadedSlotAtom = memoizeByKey((songId) =>
  atom((get): NoteSlot | null => {
    const loadedGrid = get(getLoadedGridAtom(songId));
    const isLoadUndone =
      loadedGrid !== null &&
      loadedGrid !== get(getGridAtom(songId)) &&
      get(getLayoutHistoryAtom(songId)).past.every(
        ({ grid }) => grid !== loadedGrid,
      );
    if (isLoadUndone) return null;
    const slotNumber = get(getLoadedSlotNumberAtom(songId));
    return findSlot(get(getNoteSlotsAtom(songId)), slotNumber) ?? null;
  }),
);

/** Saves the song's current layout to a slot, which becomes the loaded one. */
export const saveSlotAtom = atom(
  null,
  (get, set, songId: string, slotNumber: number, name: string) => {
    const { grid, memos, formation } = get(getLayoutAtom(songId));
    if (!grid) throw new Error(`songId=${songId} has no grid to save`);
    const layout = { grid, memos, formation };
    set(writeSlotAtom, songId, {
      slotNumber,
      name,
      importedFrom: null,
      layout,
    });
    set(getLoadedSlotNumberAtom(songId), slotNumber);
    set(getLoadedGridAtom(songId), null);
  },
);

/** Saves an imported layout to a slot. The song's current layout does not change. */
export const importToSlotAtom = atom(
  null,
  (
    _get,
    set,
    songId: string,
    slot: Pick<NoteSlot, "slotNumber" | "name" | "importedFrom">,
    layout: NoteLayout,
  ) => {
    set(writeSlotAtom, songId, { ...slot, layout });
    set(getLoadedSlotNumberAtom(songId), (slotNumber) =>
      slotNumber === slot.slotNumber ? null : slotNumber,
    );
  },
);

/** True if loading `incoming` would replace a different formation, which needs the user's consent. */
export function hasFormationConflict(
  current: SongLayout,
  incoming: NoteLayout,
): boolean {
  if (!current.formation || !incoming.formation) return false;
  return (
    JSON.stringify(current.formation) !== JSON.stringify(incoming.formation)
  );
}

export type FormationChoice = "keep" | "replace";

/**
 * Replaces the song's grid and memos with the slot's, as one undo step. The song's formation stays,
 * at its moments, if the slot has none or `formationChoice` is "keep".
 */
export const loadSlotAtom = atom(
  null,
  (
    get,
    set,
    songId: string,
    slotNumber: number,
    formationChoice: FormationChoice,
  ) => {
    const note = readSlotNote({ get }, songId, slotNumber);
    // A copy has an identity that no earlier undo step shares.
    const grid = { ...note.grid };
    set(editLayoutAtom, songId, (current) => ({
      grid,
      memos: note.memos,
      formation:
        note.formation && (formationChoice === "replace" || !current.formation)
          ? note.formation
          : replaceGrid({ ...current, memos: [] }, grid).formation,
    }));
    set(getLoadedSlotNumberAtom(songId), slotNumber);
    set(getLoadedGridAtom(songId), grid);
  },
);

/**
 * Loads an imported slot if the song is a video link without a grid. Such a song has nothing to
 * lose, no style of its own yet, and no way to reach its slots from tap mode.
 */
export const loadFirstGridAtom = atom(
  null,
  (get, set, songId: string, slotNumber: number, style: DanceStyle) => {
    if (get(getGridAtom(songId))) return;
    set(loadSlotAtom, songId, slotNumber, "keep");
    set(updateSongAtom, songId, { style });
  },
);
