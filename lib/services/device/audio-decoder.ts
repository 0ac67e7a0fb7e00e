import { streamAudioData } from "@siteed/audio-studio";

import { WAV_CHANNEL_COUNT, WAV_SAMPLE_RATE } from "@/lib/audio/wav";
import { DecodeError, type AudioDecoder } from "@/lib/services/audio-decoder";

/** Each chunk is one JavaScript task, so its length sets how long a touch can wait. */
const CHUNK_DURATION_MS = 500;

export const deviceAudioDecoder: AudioDecoder = {
  async decodeFile(uri, { signal, onDuration, onChunk }) {
    let durationMs = 0;
    let hasReportedDuration = false;
    let hasEnded = false;
    // streamAudioData wraps a callback's error as a decoding error, and still delivers the
    // chunks that it has queued.
    const callbackErrors: unknown[] = [];

    async function deliverChunk(samples: Float32Array): Promise<void> {
      if (hasEnded || signal.aborted) return;
      try {
        if (durationMs > 0 && !hasReportedDuration) {
          hasReportedDuration = true;
          await onDuration(durationMs);
        }
        if (samples.length > 0) await onChunk(samples);
      } catch (error) {
        hasEnded = true;
        callbackErrors.push(error);
        throw error;
      }
    }

    try {
      await streamAudioData(
        {
          fileUri: uri,
          targetSampleRate: WAV_SAMPLE_RATE,
          channels: WAV_CHANNEL_COUNT,
          chunkDurationMs: CHUNK_DURATION_MS,
          signal,
        },
        {
          onChunk: (chunk) => deliverChunk(chunk.samples),
          onProgress: (progress) => {
            durationMs = progress.durationMs;
          },
        },
      );
    } catch (error) {
      throw callbackErrors[0] ?? new DecodeError(error);
    } finally {
      hasEnded = true;
    }
  },
};
