import { createScheduler } from "@/lib/analysis/scheduler";
import { trimAudioCache } from "@/lib/library/audio-cache";
import type { AudioServices } from "@/lib/library/decode-audio";
import { ensurePlaybackCopy } from "@/lib/library/playback-copy";
import type { Song } from "@/lib/library/song";
import {
  classifyFileError,
  SongFileError,
} from "@/lib/library/song-file-error";
import type { StoredFile } from "@/lib/services/file-store";
import { MediaError } from "@/lib/services/media-player";

import { isSameRange } from "./loop";
import type { TimeRange } from "./playback-memory";
import type { ClickTrack } from "./rendering/click-track";
import { renderClickMix, renderLoopClip } from "./rendering/render-audio";
import type { SourceProvider } from "./source-provider";

type Rendition = {
  loop: TimeRange | null;
  clickTrack: ClickTrack | null;
  file: StoredFile;
};

type AudioSourceOptions = {
  getClickTrack: () => ClickTrack | null;
  /** Reports the rebuilding of a missing playback copy, from 0 to 1. */
  onProgress: (progress: number) => void;
};

let renditionCount = 0;

/** A player caches what it read from a URI, so every rendition has a new name. */
export function createRenditionFile(songId: string): StoredFile {
  const name = `${songId}.practice-${Date.now()}-${++renditionCount}.wav`;
  return { directory: "cache", name };
}

function throwMediaError(error: unknown): never {
  const failure = error instanceof SongFileError ? error.failure : null;
  const reason =
    failure === "diskFull" || failure === "missing" ? failure : "unreadable";
  throw new MediaError(reason, String(error));
}

/**
 * Provides an audio song's clean copy, its mix with clicks, or a clip of its loop. It keeps the
 * latest mix and the latest clip until it is released.
 */
export function createAudioSources(
  services: AudioServices,
  song: Song,
  { getClickTrack, onProgress }: AudioSourceOptions,
): SourceProvider {
  const { fileStore } = services;
  const abortController = new AbortController();
  const { signal } = abortController;
  const renditions = new Map<"clip" | "mix", Rendition>();
  const unusedFiles: StoredFile[] = [];
  let cleanCopy: StoredFile | undefined;

  /** The system may purge the cache at any time. */
  async function hasFile(file: StoredFile): Promise<boolean> {
    return (await fileStore.getByteCount(file)) !== null;
  }

  async function getFile(loop: TimeRange | null): Promise<StoredFile> {
    if (!cleanCopy || !(await hasFile(cleanCopy))) {
      cleanCopy = await ensurePlaybackCopy(services, song, {
        signal,
        onProgress,
      });
    }
    const clickTrack = getClickTrack();
    if (!loop && !clickTrack) return cleanCopy;

    const kind = loop ? "clip" : "mix";
    const previous = renditions.get(kind);
    if (
      previous?.clickTrack === clickTrack &&
      isSameRange(previous.loop, loop) &&
      (await hasFile(previous.file))
    ) {
      return previous.file;
    }
    const file = await renderSource(cleanCopy, loop, clickTrack);
    if (previous) unusedFiles.push(previous.file);
    renditions.set(kind, { loop, clickTrack, file });
    if (signal.aborted) releaseSources();
    else await trimAudioCache(fileStore, song.id);
    return file;
  }

  async function renderSource(
    source: StoredFile,
    loop: TimeRange | null,
    clickTrack: ClickTrack | null,
  ): Promise<StoredFile> {
    const destination = createRenditionFile(song.id);
    const job = {
      fileStore,
      source,
      destination,
      scheduler: createScheduler(signal),
    };
    try {
      if (loop) await renderLoopClip(job, loop, clickTrack);
      else if (clickTrack) await renderClickMix(job, clickTrack);
      return destination;
    } catch (error) {
      const fileError = await classifyFileError(fileStore, error);
      await fileStore.removeFile(destination);
      throw fileError;
    }
  }

  function discardUnused(): void {
    for (const file of unusedFiles.splice(0)) void fileStore.removeFile(file);
  }

  function releaseSources(): void {
    abortController.abort();
    for (const { file } of renditions.values()) unusedFiles.push(file);
    renditions.clear();
    discardUnused();
  }

  return {
    discardUnused,
    release: releaseSources,
    prepare: async (loop) => ({
      uri: await fileStore.getUri(await getFile(loop).catch(throwMediaError)),
      title: song.title,
      isRepeating: loop !== null,
    }),
  };
}
