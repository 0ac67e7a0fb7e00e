import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createDeviceAudioPlayer } from "./audio-player";

jest.mock("expo-audio", () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const SOURCE = { uri: "file:///song.wav", title: "Luna", isRepeating: false };

/** Follows expo-audio's AudioPlayer.swift: a new item loads later, with the default pitch algorithm. */
function createNativePlayer() {
  let listener;
  const native = {
    isLoaded: false,
    loop: false,
    playbackRate: 1,
    pitchQuality: undefined,
    emit: (status = {}) =>
      listener?.({
        currentTime: 0,
        playing: false,
        playbackRate: native.playbackRate,
        isLoaded: native.isLoaded,
        ...status,
      }),
    finishLoading() {
      native.isLoaded = true;
      native.emit();
    },
    addListener(_name, nextListener) {
      listener = nextListener;
      return { remove: () => (listener = undefined) };
    },
    replace: () =>
      Object.assign(native, { isLoaded: false, pitchQuality: undefined }),
    setPlaybackRate: (rate, pitchQuality) =>
      Object.assign(native, { playbackRate: Math.fround(rate), pitchQuality }),
  };
  for (const name of [
    "play",
    "pause",
    "seekTo",
    "setActiveForLockScreen",
    "clearLockScreenControls",
    "remove",
    "release",
  ]) {
    native[name] = jest.fn();
  }
  return native;
}

function createPlayer() {
  const native = createNativePlayer();
  createAudioPlayer.mockReturnValue(native);
  const listener = { onStatus: jest.fn(), onError: jest.fn() };
  const player = createDeviceAudioPlayer(listener);
  async function loadSource(source = SOURCE, positionMs = 0) {
    const loading = player.load(source, positionMs);
    native.finishLoading();
    await loading;
  }
  return { native, listener, player, load: loadSource };
}

test("plays in silent mode and in the background, with lock-screen controls", async () => {
  const { native, player, load } = createPlayer();
  await load();
  player.play();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  expect(native.setActiveForLockScreen).toHaveBeenCalledWith(true, {
    title: "Luna",
  });
});

test("registers for the lock screen once, however often it plays", async () => {
  const { native, player, load } = createPlayer();
  for (const isRepeating of [false, true]) {
    await load({ ...SOURCE, isRepeating });
    player.play();
  }
  expect(native.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

test("seeks with no tolerance", async () => {
  const { native, load } = createPlayer();
  await load(SOURCE, 5250);
  expect(native.seekTo).toHaveBeenCalledWith(5.25, 0, 0);
});

test("does not take a queued event of the previous source for the end of a load", async () => {
  const { native, player, load } = createPlayer();
  await load();
  const onLoaded = jest.fn();
  void player.load({ ...SOURCE, uri: "file:///clip.wav" }, 0).then(onLoaded);
  native.emit({ isLoaded: true });
  await new Promise(setImmediate);
  expect(onLoaded).not.toHaveBeenCalled();
});

test("repeats a clip at the same speed and pitch quality", async () => {
  const { native, player, load } = createPlayer();
  await player.setRate(0.75);
  await load({ ...SOURCE, isRepeating: true });
  expect(native).toMatchObject({
    loop: true,
    playbackRate: 0.75,
    pitchQuality: "high",
  });
});

test("restores the speed when iOS resumes at 1x after a call", async () => {
  const { native, player, listener, load } = createPlayer();
  await load();
  await player.setRate(0.85);
  native.playbackRate = 1;
  native.emit({ playing: true, currentTime: 2 });
  expect(native.playbackRate).toBeCloseTo(0.85);
  expect(listener.onStatus).toHaveBeenLastCalledWith({
    state: "playing",
    positionMs: 2000,
    rate: 0.85,
  });
});

test.each([
  [{ playing: true, isBuffering: true }, "buffering"],
  [{ didJustFinish: true }, "ended"],
  [{}, "paused"],
])("reports %j as %s", (status, state) => {
  const { native, listener } = createPlayer();
  native.emit(status);
  expect(listener.onStatus).toHaveBeenCalledWith(
    expect.objectContaining({ state }),
  );
});

test("rejects a load that fails", async () => {
  const { native, player } = createPlayer();
  const loading = player.load(SOURCE, 0);
  native.emit({ error: "Cannot Open" });
  await expect(loading).rejects.toMatchObject({ reason: "unreadable" });
});

test("reports an audio session that a call holds", async () => {
  const { native, player, listener, load } = createPlayer();
  await load();
  native.play.mockImplementation(() => {
    throw new Error("Session activation failed");
  });
  player.play();
  expect(listener.onError).toHaveBeenCalledWith(
    expect.objectContaining({ reason: "audioBusy" }),
  );
});

test("leaves the lock screen and reports nothing once released", () => {
  const { native, player, listener } = createPlayer();
  player.release();
  native.emit();
  expect(native.clearLockScreenControls).toHaveBeenCalled();
  expect(listener.onStatus).not.toHaveBeenCalled();
});
