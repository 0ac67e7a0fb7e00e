import { createStore } from "jotai";

import { planUsageAtom } from "@/lib/plan/plan-store";

import { addMissingSamplesAtom } from "./sample-library";
import { SAMPLE_SONGS } from "./sample-songs";
import { getLayoutAtom } from "./song-layout";
import { allSongsAtom, removeSongAtom, updateSongAtom } from "./song-store";

jest.mock(
  "expo-crypto",
  () => jest.requireActual("@/test-support/expo-crypto-mock").expoCryptoMock,
);

function createStoreWithSamples() {
  const store = createStore();
  store.set(addMissingSamplesAtom);
  return store;
}

test("saves every sample in order, with its grid and memos", () => {
  createStoreWithSamples();
  const restartedStore = createStore();
  const layouts = restartedStore
    .get(allSongsAtom)
    .map(({ id }) => restartedStore.get(getLayoutAtom(id)));
  expect(layouts).toMatchObject(
    SAMPLE_SONGS.map(({ grid, memos }) => ({ grid, memos })),
  );
});

test("counts toward no limit", () => {
  expect(createStoreWithSamples().get(planUsageAtom)).toMatchObject({
    songCount: 0,
    analysesUsed: 0,
  });
});

test("brings back a deleted sample and leaves an edited one alone", () => {
  const store = createStoreWithSamples();
  const [first, second, third] = store.get(allSongsAtom);
  store.set(removeSongAtom, first.id);
  store.set(updateSongAtom, second.id, { title: "Renamed" });
  store.set(addMissingSamplesAtom);
  expect(store.get(allSongsAtom).map(({ title }) => title)).toEqual([
    first.title,
    "Renamed",
    third.title,
  ]);
});
