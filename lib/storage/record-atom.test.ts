import { createStore } from "jotai";
import { z } from "zod";

import { mmkv } from "./mmkv";
import { createRecordAtom } from "./record-atom";
import { countUnreadableRecords } from "./records";

const volumeAtom = createRecordAtom("volume", z.number(), 5);

const INVALID_RECORDS = [
  ["truncated JSON", '{"version":1,"val'],
  ["a value of another type", '{"version":1,"value":"loud"}'],
  ["a newer version", '{"version":2,"value":7}'],
];

test("reads a saved value after a restart", () => {
  createStore().set(volumeAtom, (volume) => volume + 1);
  expect(createStore().get(volumeAtom)).toBe(6);
});

test.each(INVALID_RECORDS)("uses the default for %s", (_, json) => {
  mmkv.set("volume", json);
  expect(createStore().get(volumeAtom)).toBe(5);
});

test.each(INVALID_RECORDS)("keeps %s through a later write", (_, json) => {
  mmkv.set("volume", json);
  createStore().set(volumeAtom, 9);
  expect(mmkv.getAllKeys().map((key) => mmkv.getString(key))).toContain(json);
});

test("reports an invalid record once across restarts", () => {
  mmkv.set("volume", "{");
  createStore().get(volumeAtom);
  createStore().get(volumeAtom);
  expect(countUnreadableRecords()).toBe(1);
});
