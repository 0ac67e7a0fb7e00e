import { createStore } from "jotai";

import { markSongPlayedAtom, putSongFirstAtom } from "@/lib/library/song-store";
import { createSong } from "@/test-support/create-song";

import {
  accountAnalysesUsedAtom,
  accountEntitlementAtom,
  analysesUsedAtom,
  entitlementCheckTimeMsAtom,
  getIsSongLockedAtom,
  isProAtom,
  planUsageAtom,
  proEntitlementAtom,
  recordAnalysisAtom,
  storeEntitlementAtom,
} from "./plan-store";

const EXPIRES_AT = "2999-01-01T00:00:00Z";
const ACTIVE = { product: "annual", state: "active", expiresAt: EXPIRES_AT };
const SONG_IDS = ["a", "b", "c", "d", "e", "f"];

function createStoreWithSongs() {
  const store = createStore();
  SONG_IDS.forEach((id) => store.set(putSongFirstAtom, createSong({ id })));
  return store;
}

function listLockedSongIds(store) {
  return SONG_IDS.filter((id) => store.get(getIsSongLockedAtom(id)));
}

describe("locks", () => {
  test("keeps the 3 most recently played songs open", () => {
    const store = createStoreWithSongs();
    ["e", "a", "c"].forEach((id) => store.set(markSongPlayedAtom, id));
    expect(listLockedSongIds(store)).toEqual(["b", "d", "f"]);
  });

  test("locks a newer song that was never played before a played one", () => {
    const store = createStoreWithSongs();
    ["e", "a", "c"].forEach((id) => store.set(markSongPlayedAtom, id));
    store.set(putSongFirstAtom, createSong({ id: "b", lastPlayedAt: null }));
    expect(listLockedSongIds(store)).toEqual(["b", "d", "f"]);
  });

  test("clears the locks with Pro", () => {
    const store = createStoreWithSongs();
    store.set(storeEntitlementAtom, ACTIVE);
    expect(listLockedSongIds(store)).toEqual([]);
  });

  test("neither locks nor counts samples", () => {
    const store = createStoreWithSongs();
    store.set(putSongFirstAtom, createSong({ id: "a", isSample: true }));
    expect(listLockedSongIds(store)).toEqual(["b", "c"]);
    expect(store.get(planUsageAtom).songCount).toBe(5);
  });
});

describe("entitlement", () => {
  test.each([
    ["active", true],
    ["grace", true],
    ["expired", false],
  ])("state %s gives isPro %s", (state, expected) => {
    const store = createStore();
    store.set(storeEntitlementAtom, { ...ACTIVE, state });
    expect(store.get(isProAtom)).toBe(expected);
  });

  test("is cached across a restart", () => {
    createStore().set(accountEntitlementAtom, ACTIVE);
    expect(createStore().get(isProAtom)).toBe(true);
  });

  test("ends at expiresAt", () => {
    const store = createStore();
    store.set(storeEntitlementAtom, ACTIVE);
    store.set(entitlementCheckTimeMsAtom, Date.parse(EXPIRES_AT));
    expect(store.get(isProAtom)).toBe(false);
  });

  test("lasts without expiresAt while the store returns the purchase", () => {
    const store = createStore();
    store.set(storeEntitlementAtom, { ...ACTIVE, expiresAt: null });
    expect(store.get(isProAtom)).toBe(true);
  });

  test("prefers the source that knows the expiry", () => {
    const store = createStore();
    store.set(storeEntitlementAtom, { ...ACTIVE, expiresAt: null });
    store.set(accountEntitlementAtom, ACTIVE);
    expect(store.get(proEntitlementAtom)).toEqual(ACTIVE);
  });
});

describe("analysis counter", () => {
  test("stops at 10", () => {
    const store = createStore();
    for (let index = 0; index < 12; index++) store.set(recordAnalysisAtom);
    expect(store.get(analysesUsedAtom)).toBe(10);
  });

  test("continues from the account's counter when signed in", () => {
    const store = createStore();
    store.set(accountAnalysesUsedAtom, 7);
    store.set(recordAnalysisAtom);
    expect(store.get(analysesUsedAtom)).toBe(8);
  });

  test("keeps only this device's analyses after a sign-out", () => {
    const store = createStore();
    store.set(accountAnalysesUsedAtom, 7);
    store.set(recordAnalysisAtom);
    store.set(accountAnalysesUsedAtom, null);
    expect(store.get(analysesUsedAtom)).toBe(1);
  });
});
