import { createStore } from "jotai";

import { mmkv } from "@/lib/storage/mmkv";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";

import { addSongAtom, getGridAtom } from "./song-layout";
import {
  markSongPlayedAtom,
  removeSongAtom,
  songIndexAtom,
} from "./song-store";

function createStoreWithSongs(...songIds) {
  const store = createStore();
  for (const id of songIds) {
    const layout = { grid: createGrid(), memos: [], formation: null };
    store.set(addSongAtom, createSong({ id }), layout);
  }
  return store;
}

function listSongIds(store) {
  return store.get(songIndexAtom).map(({ id }) => id);
}

test("lists the most recently added song first", () => {
  expect(listSongIds(createStoreWithSongs("a", "b"))).toEqual(["b", "a"]);
});

test("moves a played song to the front", () => {
  const store = createStoreWithSongs("a", "b");
  store.set(markSongPlayedAtom, "a");
  expect(listSongIds(store)).toEqual(["a", "b"]);
});

test("rebuilds an unreadable index from the songs", () => {
  createStoreWithSongs("a", "b").set(markSongPlayedAtom, "a");
  mmkv.set("song-index", "{");
  expect(listSongIds(createStore())).toEqual(["a", "b"]);
});

test("removes every record of a removed song", () => {
  createStoreWithSongs("a").set(removeSongAtom, "a");
  expect(mmkv.getAllKeys()).toEqual(["song-index"]);
});

test("forgets the grid of a removed song", () => {
  const store = createStoreWithSongs("a");
  store.set(removeSongAtom, "a");
  expect(store.get(getGridAtom("a"))).toBeNull();
});
