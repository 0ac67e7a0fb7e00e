import type { Memo } from "@/lib/grid/memo";
import { SAMPLE_SONGS } from "@/lib/library/sample-songs";
import { getMemosAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import type { Store } from "@/lib/storage/record-atom";

import { getNoteSlotsAtom, getSlotLayoutAtom } from "./note-slots";

/**
 * True if loading a slot would leave a memo only in the undo history, which does not survive a
 * restart. Memos are compared by text, because a grid edit changes their beat indices.
 */
export function hasUnsavedMemos({ get }: Store, songId: string): boolean {
  const fingerprint = get(getSongAtom(songId))?.fingerprint;
  const sample = SAMPLE_SONGS.find((song) => song.fingerprint === fingerprint);
  const slotMemos = get(getNoteSlotsAtom(songId)).flatMap(
    ({ slotNumber }): Memo[] =>
      get(getSlotLayoutAtom(songId, slotNumber))?.memos ?? [],
  );
  const savedTexts = new Set(
    [...slotMemos, ...(sample?.memos ?? [])].map(({ text }) => text),
  );
  return get(getMemosAtom(songId)).some(({ text }) => !savedTexts.has(text));
}
