import { atom } from "jotai";
import { z } from "zod";

import { createRecordAtom } from "@/lib/storage/record-atom";
import { listRecordKeys } from "@/lib/storage/records";

import { songSchema, type Song } from "./song";
import {
  defineSongRecord,
  removeSongRecordsAtom,
  SONG_KEY_PREFIX,
} from "./song-records";

const songIndexEntrySchema = z.object({
  id: z.string(),
  isSample: z.boolean(),
});
export type SongIndexEntry = z.infer<typeof songIndexEntrySchema>;

/** The song, or null if it does not exist. */
export const getSongAtom = defineSongRecord(
  "summary",
  songSchema.nullable(),
  null,
);

const storedSongIndexAtom = createRecordAtom(
  "song-index",
  z.array(songIndexEntrySchema).nullable(),
  null,
);

/**
 * Every song, most recently played or added first. Start-up reads this list alone; it is
 * rebuilt from the songs' own records if its record is unreadable.
 */
export const songIndexAtom = atom((get): SongIndexEntry[] => {
  const storedIndex = get(storedSongIndexAtom);
  if (storedIndex) return storedIndex;
  const songIds = new Set(
    listRecordKeys(SONG_KEY_PREFIX).map((key) => key.split(":")[1]),
  );
  return [...songIds]
    .flatMap((songId) => get(getSongAtom(songId)) ?? [])
    .sort((a, b) => (b.lastPlayedAt ?? "").localeCompare(a.lastPlayedAt ?? ""))
    .map(({ id, isSample }) => ({ id, isSample }));
});

/** Reads every summary, so it is for searches and pickers, not for start-up. */
export const allSongsAtom = atom((get) =>
  get(songIndexAtom).flatMap(({ id }) => get(getSongAtom(id)) ?? []),
);

/** Saves the song and moves it to the front of the index. */
export const putSongFirstAtom = atom(null, (get, set, song: Song) => {
  const otherEntries = get(songIndexAtom).filter(({ id }) => id !== song.id);
  set(getSongAtom(song.id), song);
  set(storedSongIndexAtom, [
    { id: song.id, isSample: song.isSample },
    ...otherEntries,
  ]);
});

export const updateSongAtom = atom(
  null,
  (_get, set, songId: string, changes: Partial<Song>) =>
    set(getSongAtom(songId), (song) => song && { ...song, ...changes }),
);

export const markSongPlayedAtom = atom(null, (get, set, songId: string) => {
  const song = get(getSongAtom(songId));
  if (!song) return;
  set(putSongFirstAtom, { ...song, lastPlayedAt: new Date().toISOString() });
});

/** Removes the song's records. The caller removes its files. */
export const removeSongAtom = atom(null, (get, set, songId: string) => {
  set(
    storedSongIndexAtom,
    get(songIndexAtom).filter(({ id }) => id !== songId),
  );
  set(removeSongRecordsAtom, songId);
});
