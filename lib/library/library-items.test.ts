import { createStore } from "jotai";

import { mmkv } from "@/lib/storage/mmkv";
import { createSong } from "@/test-support/create-song";

import { libraryItemsAtom, searchQueryAtom } from "./library-items";
import { putSongFirstAtom, removeSongAtom } from "./song-store";

const PLAYED_AT = "2027-01-04T10:00:00.000Z";

/** Lists `songs` in the given order, and returns a store that has read nothing yet. */
function createLibrary(songs) {
  const store = createStore();
  for (const song of songs.toReversed()) {
    store.set(putSongFirstAtom, createSong(song));
  }
  return createStore();
}

function createSongs(songCount) {
  return Array.from({ length: songCount }, (_, index) => ({ id: `s${index}` }));
}

function getItemKeys(store) {
  return store.get(libraryItemsAtom).map(({ key }) => key);
}

test("lists own songs before samples", () => {
  const store = createLibrary([{ id: "b", isSample: true }, { id: "a" }]);
  expect(getItemKeys(store)).toEqual(["meter", "songs", "a", "samples", "b"]);
});

test("shows the last played song in the resume card only", () => {
  const store = createLibrary([
    { id: "added" },
    { id: "played", lastPlayedAt: PLAYED_AT },
  ]);
  expect(store.get(libraryItemsAtom)[0].songId).toBe("played");
  expect(getItemKeys(store)).toEqual(["resume", "meter", "songs", "added"]);
});

test("invites a first song while only samples are listed", () => {
  const store = createLibrary([{ id: "a", isSample: true }]);
  expect(getItemKeys(store)).toContain("firstSong");
});

test("lists only the matches of a search, the resumable song included", () => {
  const store = createLibrary([
    { id: "match", title: "Café y Canela", lastPlayedAt: PLAYED_AT },
    ...createSongs(7),
  ]);
  store.set(searchQueryAtom, "CAFE");
  expect(getItemKeys(store)).toEqual(["songs", "match"]);
});

test("ignores the query once the list is too short for a search field", () => {
  const store = createLibrary(createSongs(8));
  store.set(searchQueryAtom, "no such title");
  store.set(removeSongAtom, "s0");
  expect(getItemKeys(store)).toContain("s1");
});

test("reads a bounded number of records to list 500 songs", () => {
  const store = createLibrary(createSongs(500));
  const getString = jest.spyOn(mmkv, "getString");
  expect(getItemKeys(store)).toHaveLength(502);
  expect(getString.mock.calls.length).toBeLessThan(20);
});
