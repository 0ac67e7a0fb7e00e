import type { StoredFile } from "@/lib/services/file-store";

import { trimAudioCache } from "./audio-cache";
import {
  decodeSong,
  type AudioServices,
  type JobOptions,
} from "./decode-audio";
import { getPlaybackCopyFile, writePlaybackCopy } from "./playback-copy-writer";
import { retryAfterBackground } from "./retry-after-background";
import type { Song } from "./song";
import { reserveSongFiles } from "./song-files";

/**
 * Returns the WAV copy of an audio file or a sample, and rebuilds it first if the cache no
 * longer has it. Rejects with `SongFileError`.
 */
export function ensurePlaybackCopy(
  services: AudioServices,
  song: Song,
  options: JobOptions,
): Promise<StoredFile> {
  const { fileStore } = services;
  return reserveSongFiles(song.id, async () => {
    const file = getPlaybackCopyFile(song.id);
    if ((await fileStore.getByteCount(file)) === null) {
      await retryAfterBackground(() =>
        writePlaybackCopy(fileStore, song.id, ({ reserveSpace, appendPcm }) =>
          decodeSong(services, song, {
            ...options,
            onDuration: reserveSpace,
            onChunk: ({ wavBytes }) => appendPcm(wavBytes),
          }),
        ),
      );
    }
    await trimAudioCache(fileStore, song.id);
    return file;
  });
}
