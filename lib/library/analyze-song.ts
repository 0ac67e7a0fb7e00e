import {
  analyzeFeatures,
  type AnalysisOptions,
  type AnalysisResult,
} from "@/lib/analysis/analyze-features";
import type { AudioFeatures } from "@/lib/analysis/audio-features";
import { createFeatureExtractor } from "@/lib/analysis/feature-extractor";
import { createPcmConverter } from "@/lib/analysis/pcm-converter";
import { createScheduler } from "@/lib/analysis/scheduler";
import {
  WAV_BYTES_PER_FRAME,
  WAV_HEADER_BYTE_COUNT,
  WAV_SAMPLE_RATE,
} from "@/lib/audio/wav";

import {
  decodeSong,
  type AudioServices,
  type JobOptions,
} from "./decode-audio";
import { getOverallFraction } from "./import-progress";
import { getPlaybackCopyFile } from "./playback-copy-writer";
import type { Song } from "./song";
import { classifyFileError } from "./song-file-error";

const READ_BYTE_COUNT = WAV_SAMPLE_RATE * WAV_BYTES_PER_FRAME;

type AnalyzeSongOptions = JobOptions &
  Pick<AnalysisOptions, "style" | "targetBpm">;

/** Reads the playback copy if the cache has one, which is much faster than decoding again. */
async function extractFeatures(
  services: AudioServices,
  song: Song,
  options: JobOptions,
): Promise<AudioFeatures> {
  const { fileStore } = services;
  const extractor = createFeatureExtractor();
  const copy = getPlaybackCopyFile(song.id);
  const byteCount = await fileStore.getByteCount(copy);
  if (byteCount === null) {
    await decodeSong(services, song, {
      ...options,
      onChunk: ({ monoSamples }) => extractor.addSamples(monoSamples),
    });
    return extractor.finishFeatures();
  }
  const converter = createPcmConverter();
  const scheduler = createScheduler(options.signal);
  for (
    let offset = WAV_HEADER_BYTE_COUNT;
    offset < byteCount;
    offset += READ_BYTE_COUNT
  ) {
    const wavBytes = await fileStore.readRange(copy, offset, READ_BYTE_COUNT);
    extractor.addSamples(converter.convertWavBytes(wavBytes));
    options.onProgress?.(offset / byteCount);
    await scheduler.yieldIfDue();
  }
  return extractor.finishFeatures();
}

/** Analyses a listed song again. Saves nothing and counts no analysis. Rejects with `SongFileError`. */
export async function analyzeSong(
  services: AudioServices,
  song: Song,
  { onProgress, ...options }: AnalyzeSongOptions,
): Promise<AnalysisResult> {
  try {
    const features = await extractFeatures(services, song, {
      signal: options.signal,
      onProgress: (fraction) =>
        onProgress?.(getOverallFraction("decoding", fraction)),
    });
    return await analyzeFeatures(features, {
      ...options,
      onProgress: ({ fraction }) =>
        onProgress?.(getOverallFraction("analyzing", fraction)),
    });
  } catch (error) {
    throw await classifyFileError(services.fileStore, error);
  }
}
