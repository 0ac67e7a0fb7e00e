import { atom } from "jotai";
import { z } from "zod";

import { getPhraseBeatCounts } from "@/lib/grid/counting";
import { createTextSchema } from "@/lib/grid/grid";
import { defineSongRecord } from "@/lib/library/song-records";
import { getSongAtom } from "@/lib/library/song-store";
import type { RecordAtom, Store } from "@/lib/storage/record-atom";

import {
  createNote,
  MAX_SLOT_NAME_LENGTH,
  NoteError,
  noteLayoutSchema,
  type Note,
  type NoteLayout,
} from "./note-file";

export const SLOT_COUNT = 10;
const SLOT_NUMBERS = Array.from(
  { length: SLOT_COUNT },
  (_, index) => index + 1,
);

const noteSlotSchema = z.object({
  slotNumber: z.int().min(1).max(SLOT_COUNT),
  name: createTextSchema(MAX_SLOT_NAME_LENGTH),
  updatedAt: z.iso.datetime(),
  /** The imported note's song title; null once the user has saved to the slot. */
  importedFrom: z.string().nullable(),
  memoCount: z.int().nonnegative(),
  phraseBeatCounts: z.array(z.int()),
  hasFormation: z.boolean(),
});

/** What lists show of a used slot. Its layout is a separate record, read on demand. */
export type NoteSlot = z.infer<typeof noteSlotSchema>;

/** The song's used slots, by ascending `slotNumber`. */
export const getNoteSlotsAtom = defineSongRecord(
  "note-slots",
  z.array(noteSlotSchema),
  [],
);

const slotLayoutAtomGetters = SLOT_NUMBERS.map((slotNumber) =>
  defineSongRecord(
    `note-slot-${slotNumber}`,
    noteLayoutSchema.nullable(),
    null,
  ),
);

export function getSlotLayoutAtom(
  songId: string,
  slotNumber: number,
): RecordAtom<NoteLayout | null> {
  return slotLayoutAtomGetters[slotNumber - 1](songId);
}

export function findSlot(
  slots: NoteSlot[],
  slotNumber: number | null,
): NoteSlot | undefined {
  return slots.find((slot) => slot.slotNumber === slotNumber);
}

export function getFreeSlotNumbers(slots: NoteSlot[]): number[] {
  return SLOT_NUMBERS.filter((slotNumber) => !findSlot(slots, slotNumber));
}

/** Returns the slot as a note, for loading or `serializeNote`. Throws `NoteError` if it is unreadable. */
export function readSlotNote(
  { get }: Pick<Store, "get">,
  songId: string,
  slotNumber: number,
): Note {
  const song = get(getSongAtom(songId));
  const slot = findSlot(get(getNoteSlotsAtom(songId)), slotNumber);
  const layout = get(getSlotLayoutAtom(songId, slotNumber));
  if (!song || !slot || !layout) {
    throw new NoteError(
      "unreadable",
      `no layout for songId=${songId} slotNumber=${slotNumber}`,
    );
  }
  return createNote(song, slot.name, layout);
}

type SlotContent = Pick<NoteSlot, "slotNumber" | "name" | "importedFrom"> & {
  layout: NoteLayout;
};

/** Fills or replaces a slot. The list is written last, so it never names a missing layout. */
export const writeSlotAtom = atom(
  null,
  (_get, set, songId: string, { layout, ...fields }: SlotContent) => {
    const slot: NoteSlot = {
      ...fields,
      updatedAt: new Date().toISOString(),
      memoCount: layout.memos.length,
      phraseBeatCounts: getPhraseBeatCounts(layout.grid),
      hasFormation: layout.formation !== null,
    };
    set(getSlotLayoutAtom(songId, slot.slotNumber), layout);
    set(getNoteSlotsAtom(songId), (slots) => [
      ...slots.filter(({ slotNumber }) => slotNumber < slot.slotNumber),
      slot,
      ...slots.filter(({ slotNumber }) => slotNumber > slot.slotNumber),
    ]);
  },
);

export const renameSlotAtom = atom(
  null,
  (_get, set, songId: string, slotNumber: number, name: string) =>
    set(getNoteSlotsAtom(songId), (slots) =>
      slots.map((slot) =>
        slot.slotNumber === slotNumber ? { ...slot, name } : slot,
      ),
    ),
);

export const deleteSlotAtom = atom(
  null,
  (_get, set, songId: string, slotNumber: number) => {
    set(getNoteSlotsAtom(songId), (slots) =>
      slots.filter((slot) => slot.slotNumber !== slotNumber),
    );
    set(getSlotLayoutAtom(songId, slotNumber), null);
  },
);
