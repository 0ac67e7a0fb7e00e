import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

import type { AudioFeatures } from "@/lib/analysis/audio-features";
import { createFeatureExtractor } from "@/lib/analysis/feature-extractor";
import { createPcmConverter } from "@/lib/analysis/pcm-converter";

const STEREO_FRAME_BYTE_COUNT = 4;

/** Decodes any file with ffmpeg into chunks of whole frames in the WAV copy's format. */
export async function* decodeToWavBytes(
  path: string,
): AsyncGenerator<Uint8Array> {
  const outputOptions = ["-vn", "-ac", "2", "-ar", "44100", "-f", "s16le"];
  const ffmpeg = spawn(
    "ffmpeg",
    ["-nostdin", "-v", "error", "-i", `file:${path}`, ...outputOptions, "-"],
    { stdio: ["ignore", "pipe", "pipe"] },
  );
  await once(ffmpeg, "spawn");
  const completion = Promise.all([once(ffmpeg, "close"), text(ffmpeg.stderr)]);
  let remainder = Buffer.alloc(0);
  for await (const chunk of ffmpeg.stdout) {
    const bytes = Buffer.concat([remainder, chunk]);
    const length = bytes.length - (bytes.length % STEREO_FRAME_BYTE_COUNT);
    remainder = bytes.subarray(length);
    yield bytes.subarray(0, length);
  }
  const [[exitCode], errorOutput] = await completion;
  if (exitCode !== 0) {
    throw new Error(
      `ffmpeg exited with code ${exitCode}: ${errorOutput.trim()}`,
    );
  }
}

/** Decodes a file and runs the app's converter and feature extractor on it. */
export async function extractFileFeatures(
  path: string,
): Promise<AudioFeatures> {
  const converter = createPcmConverter();
  const extractor = createFeatureExtractor();
  for await (const wavBytes of decodeToWavBytes(path)) {
    extractor.addSamples(converter.convertWavBytes(wavBytes));
  }
  return extractor.finishFeatures();
}
