import { WAV_CHANNEL_COUNT, WAV_SAMPLE_RATE } from "@/lib/audio/wav";
import { DecodeError, type AudioDecoder } from "@/lib/services/audio-decoder";

const CHUNK_FRAME_COUNT = 2 * WAV_SAMPLE_RATE;

/** Reads the header only, so that an over-long file is refused before Web Audio decodes it whole. */
function readDurationMs(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const element = new Audio();
    element.preload = "metadata";
    element.onloadedmetadata = () => resolve(element.duration * 1000);
    element.onerror = () => reject(new DecodeError(element.error));
    element.src = uri;
  });
}

async function decodeWholeFile(uri: string): Promise<AudioBuffer> {
  const bytes = await (await fetch(uri)).arrayBuffer();
  const context = new OfflineAudioContext(1, 1, WAV_SAMPLE_RATE);
  try {
    return await context.decodeAudioData(bytes);
  } catch (error) {
    throw new DecodeError(error);
  }
}

function interleaveChunk(
  buffer: AudioBuffer,
  startFrame: number,
): Float32Array {
  const frameCount = Math.min(CHUNK_FRAME_COUNT, buffer.length - startFrame);
  const samples = new Float32Array(frameCount * WAV_CHANNEL_COUNT);
  for (let channel = 0; channel < WAV_CHANNEL_COUNT; channel++) {
    const source = buffer.getChannelData(channel % buffer.numberOfChannels);
    for (let frame = 0; frame < frameCount; frame++) {
      samples[frame * WAV_CHANNEL_COUNT + channel] = Math.max(
        -1,
        Math.min(1, source[startFrame + frame]),
      );
    }
  }
  return samples;
}

export const browserAudioDecoder: AudioDecoder = {
  async decodeFile(uri, { signal, onDuration, onChunk }) {
    const durationMs = await readDurationMs(uri);
    if (Number.isFinite(durationMs)) await onDuration(durationMs);
    const buffer = await decodeWholeFile(uri);
    for (let frame = 0; frame < buffer.length; frame += CHUNK_FRAME_COUNT) {
      if (signal.aborted) return;
      await onChunk(interleaveChunk(buffer, frame));
      // On a phone each chunk is its own task, which lets the screen update.
      await new Promise((resolve) => setTimeout(resolve));
    }
  },
};
