import { createStore } from "jotai";

import { setBpm } from "@/lib/grid/tempo-edits";
import {
  getLayoutHistoryAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { addSongAtom, getLayoutAtom } from "@/lib/library/song-layout";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";

import { adjustGridAtom, editMemoAtom } from "./grid-editing";

const song = createSong();
const layout = {
  grid: createGrid(),
  memos: [{ beatIndex: 120, text: "Dip" }],
  formation: null,
};
let store;

function adjustBpm(bpm) {
  store.set(adjustGridAtom, song.id, { key: "bpm" }, (grid) =>
    setBpm(grid, bpm, song.durationMs),
  );
}

beforeEach(() => {
  store = createStore();
  store.set(addSongAtom, song, layout);
});

test("each adjustment is saved at once", () => {
  [121, 122].forEach(adjustBpm);
  expect(createStore().get(getLayoutAtom(song.id)).grid.bpm).toBe(122);
});

test("small steps do not carry a memo away from its moment", () => {
  for (let step = 1; step <= 40; step++) adjustBpm(120 + step / 10);
  expect(store.get(getLayoutAtom(song.id)).memos[0].beatIndex).toBe(124);
});

test("consecutive adjustments of one control are one undo step", () => {
  [121, 122, 123].forEach(adjustBpm);
  store.set(undoLayoutEditAtom, song.id);
  expect(store.get(getLayoutAtom(song.id))).toEqual(layout);
});

test("an adjustment keeps an edit that came between", () => {
  adjustBpm(121);
  store.set(editMemoAtom, song.id, 0, "Start");
  adjustBpm(122);
  expect(store.get(getLayoutAtom(song.id)).memos).toHaveLength(2);
});

test("a withdrawn adjustment leaves no change and no undo step", () => {
  adjustBpm(45);
  store.set(adjustGridAtom, song.id, { key: "bpm" }, (grid) => grid);
  expect(store.get(getLayoutAtom(song.id))).toEqual(layout);
  expect(store.get(getLayoutHistoryAtom(song.id))).toEqual({
    past: [],
    future: [],
  });
});
