import { atom, type Setter } from "jotai";
import type { z } from "zod";

import {
  createRecordAtom,
  memoizeByKey,
  type RecordAtom,
} from "@/lib/storage/record-atom";
import { listRecordKeys, removeRecord } from "@/lib/storage/records";

export const SONG_KEY_PREFIX = "song:";

const recordResetters: ((set: Setter, songId: string) => void)[] = [];

/** Defines a record that each song has one of, and that is removed with the song. */
export function defineSongRecord<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): (songId: string) => RecordAtom<Value> {
  const getRecordAtom = memoizeByKey((songId) =>
    createRecordAtom(
      `${SONG_KEY_PREFIX}${songId}:${name}`,
      schema,
      defaultValue,
    ),
  );
  recordResetters.push((set, songId) =>
    set(getRecordAtom(songId), defaultValue),
  );
  return getRecordAtom;
}

export const removeSongRecordsAtom = atom(null, (_get, set, songId: string) => {
  for (const resetRecord of recordResetters) resetRecord(set, songId);
  listRecordKeys(`${SONG_KEY_PREFIX}${songId}:`).forEach(removeRecord);
});
