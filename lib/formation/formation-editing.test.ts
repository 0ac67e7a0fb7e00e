import * as fc from "fast-check";
import { createStore } from "jotai";

import {
  getLayoutHistoryAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { addSongAtom, getFormationAtom } from "@/lib/library/song-layout";
import { createGrid } from "@/test-support/create-grid";
import { createSong } from "@/test-support/create-song";

import { addDancer, createFormation, removeDancer } from "./dancer-edits";
import { editFormationAtom } from "./formation-editing";
import {
  addKeyframe,
  applyPreset,
  deleteKeyframe,
  holdShapeUntil,
  mirrorKeyframe,
  moveDancer,
  transferKeyframe,
} from "./keyframe-edits";
import { PRESET_IDS } from "./presets";

const SONG_ID = createSong().id;
const formationAtom = getFormationAtom(SONG_ID);

function createStoreWithFormation(formation) {
  const store = createStore();
  store.set(addSongAtom, createSong(), {
    grid: createGrid(),
    memos: [],
    formation,
  });
  return store;
}

const pickItem = (items, number) => items[number % items.length];

/** Each edit takes the formation, a beat index and an arbitrary non-negative integer. */
const EDITS = [
  addDancer,
  addKeyframe,
  deleteKeyframe,
  holdShapeUntil,
  mirrorKeyframe,
  (formation, _, number) =>
    removeDancer(formation, pickItem(formation.dancers, number).id),
  (formation, beatIndex, number) =>
    applyPreset(formation, beatIndex, pickItem(PRESET_IDS, number)),
  (formation, beatIndex, number) =>
    moveDancer(formation, beatIndex, number % formation.dancers.length, {
      x: number / 30 - 1,
      y: 2 - number / 30,
    }),
  (formation, beatIndex, number) => {
    const keyframe = pickItem(formation.keyframes, number);
    const type = pickItem(["move", "duplicate"], beatIndex);
    return keyframe
      ? transferKeyframe(formation, beatIndex, { type, keyframe })
      : formation;
  },
];

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...EDITS), fc.nat(12), fc.nat(99)),
  {
    minLength: 10,
    maxLength: 40,
  },
);

function applySteps(store, steps) {
  for (const [edit, beatIndex, number] of steps) {
    store.set(editFormationAtom, SONG_ID, (formation) =>
      edit(formation, beatIndex, number),
    );
  }
}

test("any sequence of edits saves a formation that is valid after a restart", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 24 }),
      stepsArbitrary,
      (dancerCount, steps) => {
        const store = createStoreWithFormation(createFormation(dancerCount));
        applySteps(store, steps);
        expect(createStore().get(formationAtom)).toEqual(
          store.get(formationAtom),
        );
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});

test("undoing every step restores the formation", () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const formation = createFormation(4);
      const store = createStoreWithFormation(formation);
      applySteps(store, steps);
      steps.forEach(() => store.set(undoLayoutEditAtom, SONG_ID));
      expect(store.get(formationAtom)).toBe(formation);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test("an edit that changes nothing adds no undo step", () => {
  const store = createStoreWithFormation(createFormation(4));
  store.set(editFormationAtom, SONG_ID, (formation) =>
    deleteKeyframe(formation, 3),
  );
  expect(store.get(getLayoutHistoryAtom(SONG_ID)).past).toEqual([]);
});
