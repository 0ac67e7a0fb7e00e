import {
  createWavHeader,
  getWavFrameCount,
  WAV_HEADER_BYTE_COUNT,
} from "@/lib/audio/wav";
import type { FileStore, StoredFile } from "@/lib/services/file-store";

import { classifyFileError } from "./song-file-error";
import { createPartialFile } from "./song-files";

export type AppendPcm = (pcmBytes: Uint8Array) => Promise<void>;

export function getPlaybackCopyFile(songId: string): StoredFile {
  return { directory: "cache", name: `${songId}.wav` };
}

/**
 * Writes what `produce` appends to a partial file, and renames it to the song's playback copy
 * only if `produce` resolves. An existing copy is therefore always complete.
 */
export async function writePlaybackCopy<Result>(
  fileStore: FileStore,
  songId: string,
  produce: (appendPcm: AppendPcm) => Promise<Result>,
): Promise<Result> {
  const partialFile = createPartialFile("cache", songId);
  let byteCount = WAV_HEADER_BYTE_COUNT;
  try {
    await fileStore.writeFile(partialFile, createWavHeader(0));
    const result = await produce(async (pcmBytes) => {
      await fileStore.writeRange(partialFile, byteCount, pcmBytes);
      byteCount += pcmBytes.length;
    });
    const header = createWavHeader(getWavFrameCount(byteCount));
    await fileStore.writeRange(partialFile, 0, header);
    await fileStore.moveFile(partialFile, getPlaybackCopyFile(songId));
    return result;
  } catch (error) {
    throw await classifyFileError(fileStore, error);
  } finally {
    await fileStore.removeFile(partialFile);
  }
}
