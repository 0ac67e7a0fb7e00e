import { createStore } from "jotai";

import {
  redoLayoutEditAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { addSongAtom, getLayoutAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { analysesUsedAtom } from "@/lib/plan/plan-store";
import { createGrid } from "@/test-support/create-grid";
import { createTestFormation } from "@/test-support/create-note";
import { createSong } from "@/test-support/create-song";

import { applyReanalysisAtom, setLinkStyleAtom } from "./reanalysis";

const song = createSong();
const layout = {
  grid: createGrid({ phraseNames: [null, null, "Mambo", null] }),
  memos: [{ beatIndex: 40, text: "Dip" }],
  formation: createTestFormation([8, 16]),
};
const result = {
  grid: createGrid({ bpm: 180, beatCount: 192, phraseStarts: [0, 96] }),
  style: "salsa",
  isConfident: true,
};
let store;

const applyResult = (type) =>
  store.set(applyReanalysisAtom, song.id, { type }, result);
const getStyle = () => store.get(getSongAtom(song.id)).style;

beforeEach(() => {
  store = createStore();
  store.set(addSongAtom, song, layout);
});

test.each([
  ["reanalyze", 1],
  ["switchStyle", 0],
  ["fit", 0],
])("%s counts %i analyses", (type, expected) => {
  applyResult(type);
  expect(store.get(analysesUsedAtom)).toBe(expected);
});

test("memos, keyframes and phrase names keep their moments", () => {
  applyResult("reanalyze");
  expect(store.get(getLayoutAtom(song.id))).toMatchObject({
    grid: { bpm: 180, phraseNames: [null, "Mambo"] },
    memos: [{ beatIndex: 60 }],
    formation: createTestFormation([12, 24]),
  });
});

test("one undo restores the layout and the style", () => {
  applyResult("switchStyle");
  store.set(undoLayoutEditAtom, song.id);
  expect(store.get(getLayoutAtom(song.id))).toEqual(layout);
  expect(getStyle()).toBe("bachata");
});

test("a video link's style change can be undone and redone", () => {
  store.set(setLinkStyleAtom, song.id, "salsa");
  store.set(undoLayoutEditAtom, song.id);
  expect(getStyle()).toBe("bachata");
  store.set(redoLayoutEditAtom, song.id);
  expect(getStyle()).toBe("salsa");
});
