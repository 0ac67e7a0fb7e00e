import { z } from "zod";

import { mmkv } from "./mmkv";

const RECORD_VERSION = 1;
const UNREADABLE_KEY_PREFIX = "unreadable:";

const envelopeSchema = z.object({
  version: z.literal(RECORD_VERSION),
  value: z.unknown(),
});

/**
 * Returns the record, or undefined if it is missing or invalid. An invalid record is copied
 * to a backup key first, so that no later write to `key` can destroy it.
 */
export function readRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = mmkv.getString(key);
  if (json === undefined) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
  } catch {
    backUpUnreadableRecord(key, json);
    return undefined;
  }
}

function backUpUnreadableRecord(key: string, json: string): void {
  for (let copyNumber = 1; ; copyNumber++) {
    const backupKey = `${UNREADABLE_KEY_PREFIX}${copyNumber}:${key}`;
    if (!mmkv.contains(backupKey)) mmkv.set(backupKey, json);
    if (mmkv.getString(backupKey) === json) return;
  }
}

export class RecordWriteError extends Error {
  name = "RecordWriteError";
}

/** Throws `RecordWriteError` when the disk is full. */
export function writeRecord(key: string, value: unknown): void {
  const json = JSON.stringify({ version: RECORD_VERSION, value });
  try {
    mmkv.set(key, json);
  } catch (cause) {
    throw new RecordWriteError(`cannot write the record key=${key}`, { cause });
  }
}

export function removeRecord(key: string): void {
  mmkv.remove(key);
}

export function listRecordKeys(prefix: string): string[] {
  return mmkv.getAllKeys().filter((key) => key.startsWith(prefix));
}

export function countUnreadableRecords(): number {
  return listRecordKeys(UNREADABLE_KEY_PREFIX).length;
}
