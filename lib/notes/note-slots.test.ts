import { createStore } from "jotai";

import { countFromBeat } from "@/lib/grid/count-edits";
import { halveTempo } from "@/lib/grid/tempo-edits";
import {
  editLayoutAtom,
  redoLayoutEditAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { addSongAtom, getLayoutAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { mmkv } from "@/lib/storage/mmkv";
import { createGrid } from "@/test-support/create-grid";
import { createTestFormation } from "@/test-support/create-note";
import { createSong } from "@/test-support/create-song";

import { editGridAtom, editMemoAtom } from "./grid-editing";
import {
  getLoadedSlotAtom,
  hasFormationConflict,
  importToSlotAtom,
  loadFirstGridAtom,
  loadSlotAtom,
  saveSlotAtom,
} from "./loaded-slot";
import {
  deleteSlotAtom,
  getFreeSlotNumbers,
  getNoteSlotsAtom,
  readSlotNote,
  renameSlotAtom,
} from "./note-slots";

const song = createSong();
const layout = { grid: createGrid(), memos: [], formation: null };
let store;

const getLayout = () => store.get(getLayoutAtom(song.id));
const getLoadedName = () => store.get(getLoadedSlotAtom(song.id))?.name;
const setFormation = (formation) =>
  store.set(editLayoutAtom, song.id, (current) => ({ ...current, formation }));
const importLayout = (slotNumber, overrides) =>
  store.set(
    importToSlotAtom,
    song.id,
    { slotNumber, name: "Imported", importedFrom: song.title },
    { ...layout, ...overrides },
  );

beforeEach(() => {
  store = createStore();
  store.set(addSongAtom, song, layout);
  store.set(saveSlotAtom, song.id, 2, "Routine");
});

test("later edits do not change a saved slot", () => {
  store.set(editMemoAtom, song.id, 4, "Turn");
  expect(readSlotNote(createStore(), song.id, 2)).toMatchObject(layout);
});

test("listing slots reads no slot layout", () => {
  const getString = jest.spyOn(mmkv, "getString");
  createStore().get(getNoteSlotsAtom(song.id));
  expect(getString.mock.calls).toEqual([[`song:${song.id}:note-slots`]]);
});

test("a rename reaches the exported note", () => {
  store.set(renameSlotAtom, song.id, 2, "Showcase");
  expect(readSlotNote(store, song.id, 2).slotName).toBe("Showcase");
});

test("deleting a slot frees its number", () => {
  store.set(saveSlotAtom, song.id, 1, "First");
  store.set(deleteSlotAtom, song.id, 2);
  expect(getFreeSlotNumbers(store.get(getNoteSlotsAtom(song.id)))[0]).toBe(2);
});

test("reports a slot whose layout record is damaged", () => {
  mmkv.set(`song:${song.id}:note-slot-2`, "{");
  expect(() => readSlotNote(createStore(), song.id, 2)).toThrow(
    expect.objectContaining({ reason: "unreadable" }),
  );
});

test("one undo restores the layout from before a load", () => {
  store.set(editMemoAtom, song.id, 4, "Turn");
  store.set(editGridAtom, song.id, (grid) => countFromBeat(grid, 2));
  const expected = getLayout();
  store.set(loadSlotAtom, song.id, 2, "keep");
  expect(getLayout()).toEqual(layout);
  store.set(undoLayoutEditAtom, song.id);
  expect(getLayout()).toEqual(expected);
});

describe("the loaded slot", () => {
  test("follows undo and redo of the load", () => {
    importLayout(1);
    store.set(loadSlotAtom, song.id, 1, "keep");
    store.set(undoLayoutEditAtom, song.id);
    expect(getLoadedName()).toBeUndefined();
    store.set(redoLayoutEditAtom, song.id);
    expect(getLoadedName()).toBe("Imported");
  });

  test("stays through later edits", () => {
    store.set(loadSlotAtom, song.id, 2, "keep");
    store.set(editGridAtom, song.id, halveTempo);
    expect(getLoadedName()).toBe("Routine");
  });

  test("is cleared when an import replaces it", () => {
    importLayout(2);
    expect(getLoadedName()).toBeUndefined();
  });
});

describe("formations", () => {
  const own = createTestFormation([8, 16]);
  const incoming = createTestFormation([0], 0.9);

  test("an import does not touch the song's formation", () => {
    setFormation(own);
    importLayout(1, { formation: incoming });
    expect(getLayout().formation).toBe(own);
  });

  test.each([
    ["keep", own, own],
    ["replace", own, incoming],
    ["keep", null, incoming],
  ])("loading with %p picks the formation", (choice, current, expected) => {
    setFormation(current);
    importLayout(1, { formation: incoming });
    store.set(loadSlotAtom, song.id, 1, choice);
    expect(getLayout().formation).toEqual(expected);
  });

  test("a slot without one leaves the song's at its moments", () => {
    setFormation(own);
    importLayout(1, { grid: halveTempo(layout.grid) });
    store.set(loadSlotAtom, song.id, 1, "replace");
    expect(getLayout().formation).toEqual(createTestFormation([4, 8]));
  });

  test.each([
    [own, incoming, true],
    [own, createTestFormation([8, 16]), false],
    [null, incoming, false],
    [own, null, false],
  ])("only two different ones conflict (%#)", (first, second, expected) => {
    expect(
      hasFormationConflict(
        { ...layout, formation: first },
        { ...layout, formation: second },
      ),
    ).toBe(expected);
  });
});

test("a song without a grid takes an imported note's grid and style", () => {
  store.set(getLayoutAtom(song.id), { ...layout, grid: null });
  importLayout(1);
  store.set(loadFirstGridAtom, song.id, 1, "salsa");
  expect(getLayout().grid).toEqual(layout.grid);
  expect(store.get(getSongAtom(song.id)).style).toBe("salsa");
});

test("a song with a grid keeps it when a note is imported", () => {
  importLayout(1, { grid: createGrid({ bpm: 180 }) });
  store.set(loadFirstGridAtom, song.id, 1, "salsa");
  expect(getLayout().grid).toBe(layout.grid);
});
