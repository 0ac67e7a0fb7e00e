import { Asset } from "expo-asset";

import {
  createPcmConverter,
  type ConvertedChunk,
} from "@/lib/analysis/pcm-converter";
import { throwIfAborted } from "@/lib/analysis/scheduler";
import { convertFramesToMs, WAV_CHANNEL_COUNT } from "@/lib/audio/wav";
import type { FileStore } from "@/lib/services/file-store";
import type { Services } from "@/lib/services/services";

import { SAMPLE_SONGS } from "./sample-songs";
import type { Song } from "./song";
import { SongFileError } from "./song-file-error";
import { getOriginalFile } from "./song-files";

/** 60 minutes, and a second for an encoder's padding. */
const MAX_DURATION_MS = 60 * 60_000 + 1000;

export type AudioServices = Pick<Services, "fileStore" | "audioDecoder">;

export type JobOptions = {
  /** Aborting rejects the job. */
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

type DecodeSongOptions = JobOptions & {
  onDuration?: (durationMs: number) => Promise<void>;
  onChunk: (chunk: ConvertedChunk) => Promise<void> | void;
};

async function getSourceUri(
  fileStore: FileStore,
  { media }: Pick<Song, "media">,
): Promise<string> {
  const original = getOriginalFile({ media });
  if (original && (await fileStore.getByteCount(original)) !== null) {
    return fileStore.getUri(original);
  }
  const sample = SAMPLE_SONGS.find(
    ({ sampleId }) => media.type === "sample" && media.sampleId === sampleId,
  );
  if (!sample) throw new SongFileError("missing");
  // Android keeps bundled files inside the app's archive; this extracts a local copy.
  const asset = await Asset.fromModule(sample.audioModule).downloadAsync();
  return asset.localUri ?? asset.uri;
}

/** Streams the song's original file or bundled sample, and resolves only if it was decoded to its end. */
export async function decodeSong(
  { fileStore, audioDecoder }: AudioServices,
  song: Pick<Song, "media">,
  { signal, onProgress, onDuration, onChunk }: DecodeSongOptions,
): Promise<void> {
  const converter = createPcmConverter();
  let expectedDurationMs = Infinity;
  let decodedMs = 0;
  await audioDecoder.decodeFile(await getSourceUri(fileStore, song), {
    signal,
    async onDuration(durationMs) {
      if (durationMs > MAX_DURATION_MS) throw new SongFileError("tooLong");
      expectedDurationMs = durationMs;
      await onDuration?.(durationMs);
      onProgress?.(0);
    },
    async onChunk(samples) {
      decodedMs += convertFramesToMs(samples.length / WAV_CHANNEL_COUNT);
      if (decodedMs > MAX_DURATION_MS) throw new SongFileError("tooLong");
      await onChunk(converter.convertSamples(samples));
      onProgress?.(Math.min(1, decodedMs / expectedDurationMs));
    },
  });
  throwIfAborted(signal);
}
