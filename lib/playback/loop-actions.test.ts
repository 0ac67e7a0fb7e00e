import { getGridAtom } from "@/lib/library/song-layout";
import { createGrid } from "@/test-support/create-grid";
import {
  openTestPlayback,
  recordValues,
  VIDEO_MEDIA,
} from "@/test-support/playback-harness";

import {
  countInBeatCountAtom,
  getSpeedRampAtom,
  headphoneDelayMsAtom,
} from "./practice-settings";

const advance = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openLoop(startIndex, endIndex, options = {}) {
  const playback = await openTestPlayback(options);
  playback.setLoopStart(startIndex);
  playback.setLoopEnd(endIndex);
  await advance(500);
  return playback;
}

describe.each([
  ["an audio clip", undefined],
  ["a video", VIDEO_MEDIA],
])("a loop on %s", (_name, media) => {
  test.each([0, 300])(
    "returns to A and counts the passes with a %s ms delay",
    async (delayMs) => {
      const { store, beatIndexAtom, passNumberAtom, play } = await openLoop(
        32,
        35,
        { media },
      );
      store.set(headphoneDelayMsAtom, delayMs);
      const beatIndices = recordValues(store, beatIndexAtom);
      play();
      await advance(4000 + delayMs);
      expect(beatIndices).toEqual([33, 34, 32, 33, 34, 32, 33]);
      expect(store.get(passNumberAtom)).toBe(3);
    },
  );

  test("plays the count-in before every pass", async () => {
    const { store, beatIndexAtom, play, seekToBeat } = await openLoop(32, 34, {
      media,
    });
    store.set(countInBeatCountAtom, 4);
    await advance(500);
    const beatIndices = recordValues(store, beatIndexAtom);
    seekToBeat(28);
    play();
    await advance(3900);
    expect(beatIndices).toEqual([28, 29, 30, 31, 32, 33, 28, 29]);
  });

  test("ramps the speed by 0.05 a pass and holds the last speed", async () => {
    const { store, songId, speedAtom, passNumberAtom, play } = await openLoop(
      8,
      10,
      { media },
    );
    const speeds = recordValues(store, speedAtom);
    store.set(getSpeedRampAtom(songId), {
      isOn: true,
      fromSpeed: 0.7,
      toSpeed: 0.85,
    });
    play();
    await advance(8000);
    expect(store.get(passNumberAtom)).toBeGreaterThan(5);
    expect(speeds).toEqual([0.7, 0.75, 0.8, 0.85]);
  });

  test("plays on past B once it is cleared", async () => {
    const { store, beatIndexAtom, play, clearLoop } = await openLoop(32, 35, {
      media,
    });
    play();
    await advance(2300);
    const beatIndices = recordValues(store, beatIndexAtom);
    clearLoop();
    await advance(1600);
    expect(beatIndices).toEqual([34, 35, 36]);
  });

  test("is entered from a position before A", async () => {
    const { store, beatIndexAtom, play, seekToBeat } = await openLoop(32, 34, {
      media,
    });
    const beatIndices = recordValues(store, beatIndexAtom);
    seekToBeat(30);
    play();
    await advance(3400);
    expect(beatIndices).toEqual([30, 31, 32, 33, 32, 33, 32]);
  });

  test("keeps repeating when it ends with the song", async () => {
    const { store, passNumberAtom, isPlayingAtom, play } = await openLoop(
      126,
      128,
      { media },
    );
    play();
    await advance(3400);
    expect([store.get(passNumberAtom), store.get(isPlayingAtom)]).toEqual([
      4,
      true,
    ]);
  });
});

test("an audio loop is repeated by the player, with no seek", async () => {
  const { player, play } = await openLoop(32, 35);
  const seek = jest.spyOn(player, "seek");
  play();
  await advance(5000);
  expect(player.getSource().isRepeating).toBe(true);
  expect(seek).not.toHaveBeenCalled();
});

test("refuses a B that is not at least one beat after A", async () => {
  const { store, loopAtom, setLoopStart, setLoopEnd } =
    await openTestPlayback();
  setLoopStart(16);
  expect([setLoopEnd(16), store.get(loopAtom)]).toEqual([false, null]);
  expect(setLoopEnd(17)).toBe(true);
});

test("a B without an A loops from the start of its phrase", async () => {
  const { store, loopAtom, setLoopEnd } = await openTestPlayback();
  setLoopEnd(64);
  expect(store.get(loopAtom)).toMatchObject({ startIndex: 32, endIndex: 64 });
});

test("an A after the loop's B replaces the loop and waits for a new B", async () => {
  const { store, loopAtom, pendingLoopStartMsAtom, setLoopStart } =
    await openLoop(8, 16);
  setLoopStart(40);
  expect([store.get(loopAtom), store.get(pendingLoopStartMsAtom)]).toEqual([
    null,
    20_000,
  ]);
});

test("a second tap on a looped phrase clears the loop", async () => {
  const { store, loopAtom, togglePhraseLoop } = await openTestPlayback();
  togglePhraseLoop(2);
  expect(store.get(loopAtom)).toMatchObject({ startIndex: 64, endIndex: 96 });
  togglePhraseLoop(2);
  expect(store.get(loopAtom)).toBeNull();
});

test("a loop keeps its moment through a tempo edit", async () => {
  const { store, songId, loopAtom } = await openLoop(32, 40);
  store.set(getGridAtom(songId), createGrid({ bpm: 60 }));
  expect(store.get(loopAtom)).toMatchObject({ startIndex: 16, endIndex: 20 });
});

test("a count-in is cut short by the start of the song", async () => {
  const { store, loopAtom } = await openLoop(3, 16);
  store.set(countInBeatCountAtom, 8);
  expect(store.get(loopAtom).passRange.startMs).toBe(0);
});

test("changing the speed by hand turns the ramp off", async () => {
  const { store, songId, stepSpeed } = await openLoop(8, 16);
  store.set(getSpeedRampAtom(songId), {
    isOn: true,
    fromSpeed: 0.7,
    toSpeed: 1,
  });
  await stepSpeed(1);
  expect(store.get(getSpeedRampAtom(songId)).isOn).toBe(false);
});

test("a bar jump from the loop's last bar returns to A", async () => {
  const { store, beatIndexAtom, jumpBar } = await openLoop(8, 24);
  const beatIndices = recordValues(store, beatIndexAtom);
  jumpBar(1);
  jumpBar(1);
  expect(beatIndices).toEqual([16, 8]);
});
