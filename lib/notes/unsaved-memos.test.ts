import { createStore } from "jotai";

import { halveTempo } from "@/lib/grid/tempo-edits";
import { addMissingSamplesAtom } from "@/lib/library/sample-library";
import { addSongAtom } from "@/lib/library/song-layout";
import { mmkv } from "@/lib/storage/mmkv";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";

import { editGridAtom, editMemoAtom } from "./grid-editing";
import { saveSlotAtom } from "./loaded-slot";
import { hasUnsavedMemos } from "./unsaved-memos";

const song = createSong();
let store;

beforeEach(() => {
  mmkv.clearAll();
  store = createStore();
  const memos = [{ beatIndex: 40, text: "Cambré" }];
  store.set(addSongAtom, song, { grid: createGrid(), memos, formation: null });
  store.set(saveSlotAtom, song.id, 1, "First pass");
});

test("reports a memo that was written after the last save", () => {
  store.set(editMemoAtom, song.id, 8, "Turn");
  expect(hasUnsavedMemos(store, song.id)).toBe(true);
});

test("ignores a saved memo that a grid edit moved", () => {
  store.set(editGridAtom, song.id, halveTempo);
  expect(hasUnsavedMemos(store, song.id)).toBe(false);
});

test("ignores the memos that come with a sample", () => {
  const [songId] = store.set(addMissingSamplesAtom).values();
  expect(hasUnsavedMemos(store, songId)).toBe(false);
});
