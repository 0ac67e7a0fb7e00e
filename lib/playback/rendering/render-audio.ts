import type { Scheduler } from "@/lib/analysis/scheduler";
import {
  convertMsToFrames,
  createWavHeader,
  getFrameByteOffset,
  getWavFrameCount,
  WAV_BYTES_PER_FRAME,
  WAV_CHANNEL_COUNT,
} from "@/lib/audio/wav";
import type { FileStore, StoredFile } from "@/lib/services/file-store";

import type { TimeRange } from "../playback-memory";
import {
  CLICK_FRAME_COUNT,
  createClickMixer,
  type ClickTrack,
} from "./click-track";

/** Long enough to remove the pop at a loop's join, and too short to soften the beat. */
export const FADE_FRAME_COUNT = convertMsToFrames(3);
/** 1 MB, so that a loop of any length is never in memory whole. */
const CHUNK_FRAME_COUNT = 2 ** 18;

export type RenderJob = {
  fileStore: Pick<
    FileStore,
    "getByteCount" | "readRange" | "writeFile" | "writeRange" | "copyFile"
  >;
  /** The song's clean WAV copy, which is only read. */
  source: StoredFile;
  destination: StoredFile;
  /** File calls are synchronous on a phone, so awaiting them alone would starve the count. */
  scheduler: Scheduler;
};

async function getFrameCount({
  fileStore,
  source,
}: RenderJob): Promise<number> {
  const byteCount = await fileStore.getByteCount(source);
  if (byteCount === null) throw new Error(`no file with name=${source.name}`);
  return getWavFrameCount(byteCount);
}

async function readSamples(
  { fileStore, source }: RenderJob,
  frameIndex: number,
  frameCount: number,
): Promise<Int16Array> {
  const bytes = await fileStore.readRange(
    source,
    getFrameByteOffset(frameIndex),
    frameCount * WAV_BYTES_PER_FRAME,
  );
  return new Int16Array(bytes.buffer, 0, bytes.length / 2);
}

function writeSamples(
  { fileStore, destination }: RenderJob,
  frameIndex: number,
  samples: Int16Array,
): Promise<void> {
  const bytes = new Uint8Array(samples.buffer, 0, samples.byteLength);
  return fileStore.writeRange(
    destination,
    getFrameByteOffset(frameIndex),
    bytes,
  );
}

/** Fades whichever of the clip's first and last frames lie in `samples`, a chunk at `chunkOffset`. */
function fadeClipEdges(
  samples: Int16Array,
  chunkOffset: number,
  clipFrameCount: number,
): void {
  for (let distance = 0; distance < FADE_FRAME_COUNT; distance++) {
    for (const clipFrame of [distance, clipFrameCount - 1 - distance]) {
      const left = (clipFrame - chunkOffset) * WAV_CHANNEL_COUNT;
      if (left < 0 || left >= samples.length) continue;
      samples[left] *= distance / FADE_FRAME_COUNT;
      samples[left + 1] *= distance / FADE_FRAME_COUNT;
    }
  }
}

/** Writes exactly `range` of the song, with faded edges, for the player to repeat. */
export async function renderLoopClip(
  job: RenderJob,
  range: TimeRange,
  clickTrack: ClickTrack | null,
): Promise<void> {
  const startFrame = convertMsToFrames(range.startMs);
  const endFrame = Math.min(
    convertMsToFrames(range.endMs),
    await getFrameCount(job),
  );
  const frameCount = Math.max(0, endFrame - startFrame);
  const mixClick = createClickMixer(clickTrack?.volume ?? 0);
  const clicks = (clickTrack?.clicks ?? []).filter(
    ({ frameIndex }) => frameIndex >= startFrame && frameIndex < endFrame,
  );

  await job.fileStore.writeFile(job.destination, createWavHeader(frameCount));
  for (let offset = 0; offset < frameCount; offset += CHUNK_FRAME_COUNT) {
    await job.scheduler.yieldIfDue();
    const chunkFrameCount = Math.min(CHUNK_FRAME_COUNT, frameCount - offset);
    const samples = await readSamples(
      job,
      startFrame + offset,
      chunkFrameCount,
    );
    // The fade comes first, so that it leaves the click on A at full strength.
    fadeClipEdges(samples, offset, frameCount);
    for (const click of clicks) mixClick(samples, startFrame + offset, click);
    await writeSamples(job, offset, samples);
  }
}

/** Copies the song, then rewrites only the frames under each click. */
export async function renderClickMix(
  job: RenderJob,
  { clicks, volume }: ClickTrack,
): Promise<void> {
  const frameCount = await getFrameCount(job);
  const mixClick = createClickMixer(volume);
  await job.fileStore.copyFile(job.source, job.destination);
  for (const click of clicks) {
    if (click.frameIndex >= frameCount) break;
    await job.scheduler.yieldIfDue();
    const samples = await readSamples(job, click.frameIndex, CLICK_FRAME_COUNT);
    mixClick(samples, click.frameIndex, click);
    await writeSamples(job, click.frameIndex, samples);
  }
}

/** Returns a WAV file of silence with `clickCount` evenly spaced clicks, the first at its start. */
export function createClickOnlyWav(
  intervalFrameCount: number,
  clickCount: number,
): Uint8Array {
  const frameCount = intervalFrameCount * clickCount;
  const bytes = new Uint8Array(getFrameByteOffset(frameCount));
  bytes.set(createWavHeader(frameCount));
  const samples = new Int16Array(bytes.buffer, getFrameByteOffset(0));
  const mixClick = createClickMixer(1);
  for (
    let frameIndex = 0;
    frameIndex < frameCount;
    frameIndex += intervalFrameCount
  ) {
    mixClick(samples, 0, { frameIndex, sound: "five" });
  }
  return bytes;
}
