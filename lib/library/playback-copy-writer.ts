import {
  convertMsToFrames,
  createWavHeader,
  getFrameByteOffset,
  getWavFrameCount,
  WAV_HEADER_BYTE_COUNT,
} from "@/lib/audio/wav";
import type { FileStore, StoredFile } from "@/lib/services/file-store";

import { trimAudioCache } from "./audio-cache";
import {
  classifyFileError,
  hasFreeSpace,
  SongFileError,
} from "./song-file-error";
import { createPartialFile } from "./song-files";

export type PlaybackCopyWriter = {
  /** Rejects if a copy of that length cannot fit, even without the other songs' copies. */
  reserveSpace: (durationMs: number) => Promise<void>;
  appendPcm: (pcmBytes: Uint8Array) => Promise<void>;
};

export function getPlaybackCopyFile(songId: string): StoredFile {
  return { directory: "cache", name: `${songId}.wav` };
}

/** Evicts the other songs' cache files if `byteCount` does not fit beside them. */
export async function reserveDiskSpace(
  fileStore: FileStore,
  songId: string,
  byteCount: number,
): Promise<void> {
  if (await hasFreeSpace(fileStore, byteCount)) return;
  await trimAudioCache(fileStore, songId, 0);
  if (!(await hasFreeSpace(fileStore, byteCount))) {
    throw new SongFileError("diskFull");
  }
}

/**
 * Writes what `produce` appends to a partial file, and renames it to the song's playback copy
 * only if `produce` resolves. An existing copy is therefore always complete.
 */
export async function writePlaybackCopy<Result>(
  fileStore: FileStore,
  songId: string,
  produce: (writer: PlaybackCopyWriter) => Promise<Result>,
): Promise<Result> {
  const partialFile = createPartialFile("cache", songId);
  let byteCount = WAV_HEADER_BYTE_COUNT;
  try {
    await fileStore.writeFile(partialFile, createWavHeader(0));
    const result = await produce({
      reserveSpace: (durationMs) =>
        reserveDiskSpace(
          fileStore,
          songId,
          getFrameByteOffset(convertMsToFrames(durationMs)),
        ),
      async appendPcm(pcmBytes) {
        await fileStore.writeRange(partialFile, byteCount, pcmBytes);
        byteCount += pcmBytes.length;
      },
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
