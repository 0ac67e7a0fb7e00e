import { z } from "zod";

import type { FileStore, StoredFile } from "@/lib/services/file-store";
import { readRecord, writeRecord } from "@/lib/storage/records";

import { areSongFilesReserved, getOwnerSongId } from "./song-files";

/** The playback copies of about twelve 4-minute songs. */
const MAX_AUDIO_CACHE_BYTE_COUNT = 512 * 2 ** 20;

/** The IDs of the songs in the cache, most recently used first. */
const USAGE_ORDER_KEY = "audio-cache-order";
const usageOrderSchema = z.array(z.string());

function groupFilesBySong(fileNames: string[]): Map<string, StoredFile[]> {
  const filesBySongId = new Map<string, StoredFile[]>();
  for (const name of fileNames) {
    const songId = getOwnerSongId(name);
    const file: StoredFile = { directory: "cache", name };
    filesBySongId.set(songId, [...(filesBySongId.get(songId) ?? []), file]);
  }
  return filesBySongId;
}

/**
 * Marks `activeSongId` as the most recently used song, then evicts the least recently used
 * songs until the cache fits `maxByteCount`. The active song stays even if it alone is larger.
 */
export async function trimAudioCache(
  fileStore: FileStore,
  activeSongId: string,
  maxByteCount = MAX_AUDIO_CACHE_BYTE_COUNT,
): Promise<void> {
  const filesBySongId = groupFilesBySong(
    await fileStore.listFileNames("cache"),
  );
  const savedOrder = readRecord(USAGE_ORDER_KEY, usageOrderSchema) ?? [];
  const usageOrder = new Set([
    activeSongId,
    ...savedOrder.filter((songId) => filesBySongId.has(songId)),
    ...filesBySongId.keys(),
  ]);
  writeRecord(USAGE_ORDER_KEY, [...usageOrder]);

  let totalByteCount = 0;
  for (const songId of usageOrder) {
    const files = filesBySongId.get(songId) ?? [];
    for (const file of files) {
      totalByteCount += (await fileStore.getByteCount(file)) ?? 0;
    }
    const isInUse = songId === activeSongId || areSongFilesReserved(songId);
    if (isInUse || totalByteCount <= maxByteCount) continue;
    for (const file of files) await fileStore.removeFile(file);
  }
}
