import {
  analyzeFeatures,
  type AnalysisResult,
} from "@/lib/analysis/analyze-features";
import type { AudioFeatures } from "@/lib/analysis/audio-features";
import { createFeatureExtractor } from "@/lib/analysis/feature-extractor";
import { computeWaveform } from "@/lib/analysis/waveform";
import type { DanceStyle } from "@/lib/grid/grid";
import { DecodeError } from "@/lib/services/audio-decoder";

import { decodeSong, type AudioServices } from "./decode-audio";
import { getOverallFraction, type ImportProgress } from "./import-progress";
import {
  writePlaybackCopy,
  type PlaybackCopyWriter,
} from "./playback-copy-writer";
import { retryAfterBackground } from "./retry-after-background";
import type { Song } from "./song";
import { SongFileError } from "./song-file-error";

const MIN_DURATION_MS = 20_000;

export type ImportOptions = {
  signal: AbortSignal;
  /** The user's current choice, or undefined to let the analysis choose. */
  getStyle: () => DanceStyle | undefined;
  onProgress: (progress: ImportProgress) => void;
};

export type ImportAnalysis = AnalysisResult & {
  durationMs: number;
  waveform: number[];
};

type ImportedSong = Pick<Song, "id" | "media">;

/** One pass feeds the analysis and `writer`, so that both hold the same samples. */
async function decodeFeatures(
  services: AudioServices,
  song: ImportedSong,
  { signal, onProgress }: ImportOptions,
  writer?: PlaybackCopyWriter,
): Promise<AudioFeatures> {
  const extractor = createFeatureExtractor();
  let durationMs: number | null = null;
  await decodeSong(services, song, {
    signal,
    async onDuration(reportedDurationMs) {
      durationMs = reportedDurationMs;
      await writer?.reserveSpace(durationMs);
    },
    async onChunk({ wavBytes, monoSamples }) {
      extractor.addSamples(monoSamples);
      await writer?.appendPcm(wavBytes);
    },
    onProgress: (fraction) =>
      onProgress({
        stage: "beats",
        fraction: getOverallFraction("decoding", fraction),
        bpm: null,
        durationMs,
      }),
  });
  return extractor.finishFeatures();
}

async function extractFeatures(
  services: AudioServices,
  song: ImportedSong,
  options: ImportOptions,
): Promise<AudioFeatures> {
  if (song.media.type === "audioFile") {
    return writePlaybackCopy(services.fileStore, song.id, (writer) =>
      decodeFeatures(services, song, options, writer),
    );
  }
  try {
    // A video plays from its original, so it needs no playback copy.
    return await decodeFeatures(services, song, options);
  } catch (error) {
    throw error instanceof DecodeError
      ? new SongFileError("noAudioTrack", error)
      : error;
  }
}

/** Starts again if the user changes the style meanwhile. */
async function analyzeInChosenStyle(
  features: AudioFeatures,
  options: ImportOptions,
): Promise<AnalysisResult> {
  const { signal, getStyle, onProgress } = options;
  const style = getStyle();
  const result = await analyzeFeatures(features, {
    style,
    signal,
    onProgress: (progress) =>
      onProgress({
        ...progress,
        fraction: getOverallFraction("analyzing", progress.fraction),
        durationMs: features.durationMs,
      }),
  });
  return getStyle() === style
    ? result
    : analyzeInChosenStyle(features, options);
}

export async function analyzeImportedFile(
  services: AudioServices,
  song: ImportedSong,
  options: ImportOptions,
): Promise<ImportAnalysis> {
  const features = await retryAfterBackground(() =>
    extractFeatures(services, song, options),
  );
  const { durationMs } = features;
  if (durationMs === 0) throw new SongFileError("empty");
  if (durationMs < MIN_DURATION_MS) throw new SongFileError("tooShort");
  const result = await analyzeInChosenStyle(features, options);
  return { ...result, durationMs, waveform: computeWaveform(features) };
}
