import { createScheduler } from "@/lib/analysis/scheduler";
import {
  convertFramesToMs,
  createWavHeader,
  getFrameByteOffset,
} from "@/lib/audio/wav";
import { createGrid } from "@/test-support/create-grid";
import { createMemoryFileStore } from "@/test-support/memory-file-store";

import { CLICK_FRAME_COUNT, listClicks } from "./click-track";
import {
  FADE_FRAME_COUNT,
  renderClickMix,
  renderLoopClip,
} from "./render-audio";

const SONG_FRAME_COUNT = 44_100 * 20;
const GRID = createGrid({ bpm: 127, beatCount: 40, phraseStarts: [0] });
const CLICK_TRACK = { clicks: listClicks(GRID, "bachata"), volume: 1 };

/** A sample's value identifies its frame and its channel. */
const getRampSample = (index) => (index % 60_001) - 30_000;

async function createJob(getSample) {
  const fileStore = createMemoryFileStore();
  const wav = new Uint8Array(getFrameByteOffset(SONG_FRAME_COUNT));
  wav.set(createWavHeader(SONG_FRAME_COUNT));
  const songSamples = new Int16Array(wav.buffer, 44);
  songSamples.forEach((_, index) => (songSamples[index] = getSample(index)));
  const source = { directory: "cache", name: "song.wav" };
  const destination = { directory: "cache", name: "song.rendered.wav" };
  await fileStore.writeFile(source, wav);
  const readBytes = (file) => fileStore.readRange(file, 0, Infinity);
  return {
    fileStore,
    source,
    destination,
    scheduler: createScheduler(),
    songSamples,
    readBytes,
    readSamples: async (file = destination) =>
      new Int16Array((await readBytes(file)).buffer, 44),
  };
}

function countDifferences(actual, expected) {
  expect(actual.length).toBe(expected.length);
  return actual.filter((sample, index) => sample !== expected[index]).length;
}

/** Returns the time of each sound in otherwise silent samples. */
function findOnsetTimesMs(samples) {
  const timesMs = [];
  let lastSoundFrame = -Infinity;
  for (let frame = 0; frame < samples.length / 2; frame++) {
    if (Math.abs(samples[frame * 2]) < 500) continue;
    if (frame - lastSoundFrame > CLICK_FRAME_COUNT)
      timesMs.push(convertFramesToMs(frame));
    lastSoundFrame = frame;
  }
  return timesMs;
}

function getMaxErrorMs(actualTimesMs, expectedTimesMs) {
  expect(actualTimesMs).toHaveLength(expectedTimesMs.length);
  return Math.max(
    ...actualTimesMs.map((timeMs, index) =>
      Math.abs(timeMs - expectedTimesMs[index]),
    ),
  );
}

describe("a loop clip", () => {
  // 1,890 ms and 17,008 ms are frames 83,349 and 750,053. The clip spans three chunks.
  const RANGE = { startMs: 1890, endMs: 17_008 };
  const START_FRAME = 83_349;
  const FRAME_COUNT = 750_053 - START_FRAME;

  test("has exactly the loop's frames, and a header that says so", async () => {
    const job = await createJob(getRampSample);
    await renderLoopClip(job, RANGE, null);
    const bytes = await job.readBytes(job.destination);
    expect(bytes.length).toBe(getFrameByteOffset(FRAME_COUNT));
    expect(bytes.slice(0, 44)).toEqual(createWavHeader(FRAME_COUNT));
  });

  test("equals the song, sample for sample, between its fades", async () => {
    const job = await createJob(getRampSample);
    await renderLoopClip(job, RANGE, null);
    const trimFades = (samples) =>
      samples.subarray(
        FADE_FRAME_COUNT * 2,
        (FRAME_COUNT - FADE_FRAME_COUNT) * 2,
      );
    const expected = trimFades(job.songSamples.subarray(START_FRAME * 2));
    expect(countDifferences(trimFades(await job.readSamples()), expected)).toBe(
      0,
    );
  });

  test("has no jump at its join", async () => {
    const job = await createJob((index) =>
      index < SONG_FRAME_COUNT ? 30_000 : -30_000,
    );
    await renderLoopClip(job, RANGE, null);
    const samples = await job.readSamples();
    const join = [...samples.subarray(-400), ...samples.subarray(0, 400)];
    const steps = join
      .slice(2)
      .map((sample, index) => Math.abs(sample - join[index]));
    expect(Math.max(...steps)).toBeLessThan(300);
  });

  test("has each click within 1 ms of its beat, and none for B", async () => {
    const job = await createJob(() => 0);
    await renderLoopClip(job, RANGE, CLICK_TRACK);
    const expectedTimesMs = GRID.beatTimesMs
      .slice(4, 36)
      .map((timeMs) => timeMs - RANGE.startMs);
    expect(
      getMaxErrorMs(findOnsetTimesMs(await job.readSamples()), expectedTimesMs),
    ).toBeLessThan(1);
  });

  test("keeps a click whole where it crosses from one chunk into the next", async () => {
    const job = await createJob(() => 0);
    const clicks = [1000, 2 ** 18 - 100].map((frameIndex) => ({
      frameIndex,
      sound: "one",
    }));
    await renderLoopClip(
      job,
      { startMs: 0, endMs: 10_000 },
      { clicks, volume: 1 },
    );
    const samples = await job.readSamples();
    const [whole, crossing] = clicks.map(({ frameIndex }) =>
      samples.subarray(frameIndex * 2, (frameIndex + CLICK_FRAME_COUNT) * 2),
    );
    expect(countDifferences(crossing, whole)).toBe(0);
  });
});

describe("a click mix", () => {
  test("has each click within 1 ms of its beat", async () => {
    const job = await createJob(() => 0);
    await renderClickMix(job, CLICK_TRACK);
    expect(
      getMaxErrorMs(
        findOnsetTimesMs(await job.readSamples()),
        GRID.beatTimesMs,
      ),
    ).toBeLessThan(1);
  });

  test("changes only the frames under the clicks, and not the clean copy", async () => {
    const job = await createJob(getRampSample);
    await renderClickMix(job, CLICK_TRACK);
    expect(
      countDifferences(await job.readSamples(job.source), job.songSamples),
    ).toBe(0);
    expect(
      countDifferences(await job.readSamples(), job.songSamples),
    ).toBeLessThanOrEqual(40 * CLICK_FRAME_COUNT * 2);
  });

  test("does not overflow on music at full scale", async () => {
    const job = await createJob(() => 32_767);
    await renderClickMix(job, { ...CLICK_TRACK, volume: 0.5 });
    expect((await job.readSamples()).some((sample) => sample < 0)).toBe(false);
  });

  test("scales the click with the volume", async () => {
    const peaks = [];
    for (const volume of [1, 0.25]) {
      const job = await createJob(() => 0);
      await renderClickMix(job, { ...CLICK_TRACK, volume });
      peaks.push(Math.max(...(await job.readSamples()).subarray(0, 2000)));
    }
    expect(peaks[1] / peaks[0]).toBeCloseTo(0.25);
  });

  test("leaves out beats after the end of the audio", async () => {
    const job = await createJob(() => 0);
    await renderClickMix(job, {
      clicks: listClicks(createGrid(), "bachata"),
      volume: 1,
    });
    expect((await job.readSamples()).length).toBe(SONG_FRAME_COUNT * 2);
  });
});
