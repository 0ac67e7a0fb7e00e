import { editLayoutAtom } from "@/lib/library/layout-history";
import { getGridAtom } from "@/lib/library/song-layout";
import { MediaError } from "@/lib/services/media-player";
import { createGrid } from "@/test-support/create-grid";
import {
  openTestPlayback,
  recordValues,
  VIDEO_MEDIA,
} from "@/test-support/playback-harness";

import { getPlaybackMemoryAtom } from "./playback-memory";
import { headphoneDelayMsAtom, isClickOnAtom } from "./practice-settings";

const BEAT_MS = 500;
const advance = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function stepSpeedTo(playback, speed) {
  while (playback.store.get(playback.speedAtom) !== speed) {
    await playback.stepSpeed(speed > 1 ? 1 : -1);
  }
}

/** Plays for 20 s, and returns the wall time from each audible beat to its count. */
async function measureCountErrorsMs(playback, delayMs = 0) {
  const { store, beatIndexAtom, player } = playback;
  const errorsMs = [];
  store.sub(beatIndexAtom, () => {
    const songErrorMs =
      player.getPositionMs() - store.get(beatIndexAtom) * BEAT_MS;
    errorsMs.push(Math.abs(songErrorMs / player.getRate() - delayMs));
  });
  playback.play();
  await advance(20_000);
  expect(errorsMs.length).toBeGreaterThan(15);
  return errorsMs;
}

describe("the count", () => {
  test.each([0.5, 1, 1.25])(
    "changes within 30 ms of the audio clock at speed %s",
    async (speed) => {
      const playback = await openTestPlayback();
      await stepSpeedTo(playback, speed);
      expect(Math.max(...(await measureCountErrorsMs(playback)))).toBeLessThan(
        30,
      );
    },
  );

  test("stays within 30 ms of a player that reports every 265 ms", async () => {
    const playback = await openTestPlayback({
      media: VIDEO_MEDIA,
      reportIntervalMs: 265,
    });
    expect(Math.max(...(await measureCountErrorsMs(playback)))).toBeLessThan(
      30,
    );
  });

  test.each([0.5, 1])(
    "waits for a 250 ms headphone delay at speed %s",
    async (speed) => {
      const playback = await openTestPlayback();
      await stepSpeedTo(playback, speed);
      playback.store.set(headphoneDelayMsAtom, 250);
      expect(
        Math.max(...(await measureCountErrorsMs(playback, 250))),
      ).toBeLessThan(30);
    },
  );

  test("shows the 1 after a bar jump despite a headphone delay", async () => {
    const playback = await openTestPlayback();
    playback.store.set(headphoneDelayMsAtom, 400);
    playback.play();
    await advance(1200);
    const beatIndices = recordValues(playback.store, playback.beatIndexAtom);
    playback.jumpBar(1);
    await advance(1100);
    expect(beatIndices).toEqual([8, 9]);
  });

  test("freezes while the player buffers, and stays in the playing state", async () => {
    const { store, beatIndexAtom, isPlayingAtom, player, play } =
      await openTestPlayback({ media: VIDEO_MEDIA });
    play();
    await advance(1200);
    player.change("buffering");
    await advance(5000);
    expect([store.get(beatIndexAtom), store.get(isPlayingAtom)]).toEqual([
      2,
      true,
    ]);
  });

  test("follows a grid edit at once", async () => {
    const { store, songId, seek, beatIndexAtom } = await openTestPlayback();
    seek(10_000);
    store.set(editLayoutAtom, songId, (layout) => ({
      ...layout,
      grid: createGrid({ bpm: 60 }),
    }));
    expect(store.get(beatIndexAtom)).toBe(10);
  });
});

describe("transport", () => {
  test("follows a pause from the lock screen", async () => {
    const { store, isPlayingAtom, player, play } = await openTestPlayback();
    play();
    await advance(1000);
    player.change("paused");
    await advance(100);
    expect(store.get(isPlayingAtom)).toBe(false);
  });

  test("starts again from the beginning after the song has ended", async () => {
    const { player, play, seek } = await openTestPlayback();
    seek(63_000);
    play();
    await advance(2000);
    play();
    await advance(1060);
    expect(player.getPositionMs()).toBe(1000);
  });

  test("repeated bar jumps each move one bar", async () => {
    const { store, beatIndexAtom, play, jumpBar } = await openTestPlayback();
    play();
    const beatIndices = recordValues(store, beatIndexAtom);
    for (const direction of [1, 1, 1, -1, -1]) {
      jumpBar(direction);
      await advance(25);
    }
    expect(beatIndices).toEqual([8, 16, 24, 16, 8]);
  });

  test("speed stops at 0.5 and 1.25", async () => {
    const { store, speedAtom, stepSpeed } = await openTestPlayback();
    const speeds = recordValues(store, speedAtom);
    for (let step = 0; step < 12; step++) await stepSpeed(-1);
    for (let step = 0; step < 17; step++) await stepSpeed(1);
    expect([speeds.length, Math.min(...speeds), Math.max(...speeds)]).toEqual([
      25, 0.5, 1.25,
    ]);
  });

  test("one step reaches the next rate of a player that rounds rates", async () => {
    const { store, speedAtom, stepSpeed } = await openTestPlayback({
      media: VIDEO_MEDIA,
      rateStep: 0.25,
    });
    await stepSpeed(-1);
    expect(store.get(speedAtom)).toBe(0.75);
  });

  test("reopens at the remembered position, speed and loop", async () => {
    const first = await openTestPlayback();
    first.togglePhraseLoop(1);
    first.seek(20_000);
    await first.stepSpeed(-1);
    first.close();
    const { store, loopAtom, player, getSongTimeMs } = await openTestPlayback();
    expect([getSongTimeMs(), player.getRate()]).toEqual([20_000, 0.95]);
    expect(store.get(loopAtom)).toMatchObject({ startIndex: 32, endIndex: 64 });
  });

  test("remembers the start of a song that played to its end", async () => {
    const { store, songId, seek, play, close } = await openTestPlayback();
    seek(63_000);
    play();
    await advance(2000);
    close();
    expect(store.get(getPlaybackMemoryAtom(songId)).positionMs).toBe(0);
  });

  test("a retry after a player error continues at the same position", async () => {
    const { store, statusAtom, player, seek, retry } = await openTestPlayback();
    seek(9000);
    await advance(100);
    player.fail(new MediaError("unreadable", "decoder crashed"));
    expect(store.get(statusAtom)).toEqual({
      type: "failed",
      reason: "unreadable",
    });
    retry();
    await advance(100);
    expect([store.get(statusAtom).type, player.getPositionMs()]).toEqual([
      "ready",
      9000,
    ]);
  });
});

describe("the count click", () => {
  test("swaps in a mixed file at the same position, and keeps playing", async () => {
    const { store, player, play } = await openTestPlayback();
    const cleanUri = player.getSource().uri;
    play();
    await advance(5000);
    store.set(isClickOnAtom, true);
    await advance(1000);
    expect(player.getSource().uri).not.toBe(cleanUri);
    expect(player.getState()).toBe("playing");
    expect(Math.abs(player.getPositionMs() - 5900)).toBeLessThan(50);
  });

  test("renders once after a burst of grid edits, and removes the previous mix", async () => {
    const { store, songId, fileStore } = await openTestPlayback();
    store.set(isClickOnAtom, true);
    await advance(1000);
    const previousPaths = fileStore.listPaths();
    const copyFile = jest.spyOn(fileStore, "copyFile");
    for (const bpm of [121, 122, 123]) {
      store.set(getGridAtom(songId), createGrid({ bpm }));
      await advance(100);
    }
    await advance(1000);
    expect(copyFile).toHaveBeenCalledTimes(1);
    expect(fileStore.listPaths()).toHaveLength(2);
    expect(fileStore.listPaths()).not.toEqual(previousPaths);
  });

  test("leaves only the clean copy once the song is closed", async () => {
    const { store, fileStore, togglePhraseLoop, close } =
      await openTestPlayback();
    const cleanPaths = fileStore.listPaths();
    store.set(isClickOnAtom, true);
    await advance(1000);
    togglePhraseLoop(0);
    await advance(1000);
    close();
    expect(fileStore.listPaths()).toEqual(cleanPaths);
  });

  test("names a full disk, and recovers when the click is turned off", async () => {
    const { store, statusAtom } = await openTestPlayback({
      capacityByteCount: 12 * 2 ** 20,
    });
    store.set(isClickOnAtom, true);
    await advance(1000);
    expect(store.get(statusAtom)).toEqual({
      type: "failed",
      reason: "diskFull",
    });
    store.set(isClickOnAtom, false);
    await advance(1000);
    expect(store.get(statusAtom).type).toBe("ready");
  });
});
