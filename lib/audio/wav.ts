/** The layout of every WAV file that the app writes: 44.1 kHz stereo, 16-bit little-endian PCM. */
export const WAV_SAMPLE_RATE = 44_100;
export const WAV_CHANNEL_COUNT = 2;
export const WAV_HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
/** A frame is one sample of each channel. */
export const WAV_BYTES_PER_FRAME = WAV_CHANNEL_COUNT * BYTES_PER_SAMPLE;

const RIFF_PREAMBLE_BYTE_COUNT = 8;
const FORMAT_CHUNK_BYTE_COUNT = 16;
const PCM_FORMAT_TAG = 1;

export function convertMsToFrames(timeMs: number): number {
  return Math.round((timeMs * WAV_SAMPLE_RATE) / 1000);
}

export function convertFramesToMs(frameCount: number): number {
  return (frameCount * 1000) / WAV_SAMPLE_RATE;
}

/** Returns the frame's position in the file, which is also the size of a file of that many frames. */
export function getFrameByteOffset(frameIndex: number): number {
  return WAV_HEADER_BYTE_COUNT + frameIndex * WAV_BYTES_PER_FRAME;
}

export function getWavFrameCount(fileByteCount: number): number {
  return Math.floor(
    (fileByteCount - WAV_HEADER_BYTE_COUNT) / WAV_BYTES_PER_FRAME,
  );
}

export function createWavHeader(frameCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string) =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );
  const fileByteCount = getFrameByteOffset(frameCount);

  writeTag(0, "RIFF");
  view.setUint32(4, fileByteCount - RIFF_PREAMBLE_BYTE_COUNT, true);
  writeTag(8, "WAVEfmt ");
  view.setUint32(16, FORMAT_CHUNK_BYTE_COUNT, true);
  view.setUint16(20, PCM_FORMAT_TAG, true);
  view.setUint16(22, WAV_CHANNEL_COUNT, true);
  view.setUint32(24, WAV_SAMPLE_RATE, true);
  view.setUint32(28, WAV_SAMPLE_RATE * WAV_BYTES_PER_FRAME, true);
  view.setUint16(32, WAV_BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, "data");
  view.setUint32(40, frameCount * WAV_BYTES_PER_FRAME, true);
  return header;
}
