import { execFileSync } from "node:child_process";
import path from "node:path";

import {
  convertFramesToMs,
  convertMsToFrames,
  WAV_BYTES_PER_FRAME,
  WAV_CHANNEL_COUNT,
} from "@/lib/audio/wav";

import { createMemoryFileStore } from "./memory-file-store";

const SAMPLE_PATH = path.join(__dirname, "../assets/samples/luna-de-papel.m4a");
const CHUNK_SAMPLE_COUNT = convertMsToFrames(1000) * WAV_CHANNEL_COUNT;

/** Returns an excerpt of a 126 BPM bachata as 44.1 kHz stereo 16-bit PCM without a header. */
export function createBachataPcm(durationSeconds) {
  const options = `-v error -ss 16 -t ${durationSeconds} -ar 44100 -ac 2 -f s16le -`;
  return execFileSync("ffmpeg", ["-i", SAMPLE_PATH, ...options.split(" ")], {
    maxBuffer: Infinity,
  });
}

/** Creates an in-memory `FileStore` and an `AudioDecoder` that reads its files as headerless PCM. */
export function createAudioServices(fileStoreOptions) {
  const fileStore = createMemoryFileStore(fileStoreOptions);
  const decodeFile = jest.fn(async (uri, { signal, onDuration, onChunk }) => {
    const bytes = new Uint8Array(fileStore.readUri(uri));
    const pcm = new Int16Array(bytes.buffer);
    await onDuration(convertFramesToMs(bytes.length / WAV_BYTES_PER_FRAME));
    for (
      let start = 0;
      start < pcm.length && !signal.aborted;
      start += CHUNK_SAMPLE_COUNT
    ) {
      const chunk = pcm.subarray(start, start + CHUNK_SAMPLE_COUNT);
      await onChunk(new Float32Array(chunk).map((value) => value / 2 ** 15));
    }
  });
  return { fileStore, audioDecoder: { decodeFile } };
}
