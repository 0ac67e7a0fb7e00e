import {
  atom,
  type createStore,
  type SetStateAction,
  type WritableAtom,
} from "jotai";
import { atomWithLazy } from "jotai/utils";
import type { z } from "zod";

import { readRecord, writeRecord } from "./records";

export type Store = ReturnType<typeof createStore>;

export type RecordAtom<Value> = WritableAtom<
  Value,
  [SetStateAction<Value>],
  void
>;

/** Creates an atom that reads its MMKV record on first use and saves every change at once. */
export function createRecordAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): RecordAtom<Value> {
  const valueAtom = atomWithLazy(() => readRecord(key, schema) ?? defaultValue);
  return atom(
    (get) => get(valueAtom),
    (get, set, update: SetStateAction<Value>) => {
      const previous = get(valueAtom);
      const value = update instanceof Function ? update(previous) : update;
      if (value === previous) return;
      writeRecord(key, value);
      set(valueAtom, value);
    },
  );
}

/** Wraps `createAtom` so that each key always returns the same atom. */
export function memoizeByKey<KeyedAtom>(
  createAtom: (key: string) => KeyedAtom,
): (key: string) => KeyedAtom {
  const atoms = new Map<string, KeyedAtom>();
  return (key) => {
    const keyedAtom = atoms.get(key) ?? createAtom(key);
    atoms.set(key, keyedAtom);
    return keyedAtom;
  };
}
