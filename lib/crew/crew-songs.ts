import { atom } from "jotai";

import type { Song } from "@/lib/library/song";
import { allSongsAtom } from "@/lib/library/song-store";
import { getNoteSlotsAtom, type NoteSlot } from "@/lib/notes/note-slots";

/** Matches a thread or a shared note to the user's own copy of its song. */
export const songsByFingerprintAtom = atom(
  (get) => new Map(get(allSongsAtom).map((song) => [song.fingerprint, song])),
);

type SongSlot = { song: Song; slot: NoteSlot };

/** Every used note slot, starting with those of the most recently played song. */
export const allSongSlotsAtom = atom((get): SongSlot[] =>
  get(allSongsAtom).flatMap((song) =>
    get(getNoteSlotsAtom(song.id)).map((slot) => ({ song, slot })),
  ),
);
