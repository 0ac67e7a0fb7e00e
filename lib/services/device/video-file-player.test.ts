import { createVideoPlayer } from "expo-video";
import { EventEmitter } from "node:events";

import { createDeviceVideoFilePlayer } from "./video-file-player";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));

const SOURCE = { uri: "file:///class.mp4", title: "Class", isRepeating: false };

/** Follows expo-video's VideoPlayer.swift, where setting the rate also starts the player. */
function createNativePlayer() {
  const events = new EventEmitter();
  let rate = 1;
  const native = {
    events,
    status: "idle",
    playing: false,
    currentTime: 0,
    duration: 60,
    get playbackRate() {
      return rate;
    },
    set playbackRate(nextRate) {
      rate = nextRate;
      native.play();
    },
    setStatus(status, error) {
      native.status = status;
      events.emit("statusChange", { status, error });
    },
    setPlaying(isPlaying) {
      if (native.playing === isPlaying) return;
      native.playing = isPlaying;
      events.emit("playingChange", { isPlaying });
    },
    play: () => native.setPlaying(true),
    pause: () => native.setPlaying(false),
    replaceAsync: async () => native.setStatus("loading"),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  return native;
}

function startLoading(positionMs = 0) {
  const native = createNativePlayer();
  createVideoPlayer.mockReturnValue(native);
  const listener = { onStatus: jest.fn(), onError: jest.fn() };
  const player = createDeviceVideoFilePlayer(listener);
  return { native, listener, player, loading: player.load(SOURCE, positionMs) };
}

async function loadPlayer(positionMs) {
  const context = startLoading(positionMs);
  context.native.setStatus("readyToPlay");
  await context.loading;
  return context;
}

test("loads paused at the position, keeping pitch and playing in the background", async () => {
  const { native } = await loadPlayer(4500);
  expect(native).toMatchObject({
    currentTime: 4.5,
    playing: false,
    preservesPitch: true,
    staysActiveInBackground: true,
  });
});

test("a speed change does not start a paused video", async () => {
  const { native, player } = await loadPlayer();
  await player.setRate(0.5);
  expect(native.playing).toBe(false);
});

test("applies a speed that was set while paused when the lock screen resumes", async () => {
  const { native, player } = await loadPlayer();
  await player.setRate(0.5);
  native.play();
  expect(native.playbackRate).toBe(0.5);
});

test("reports a stall during a seek as buffering, not as a pause", async () => {
  const { native, player, listener } = await loadPlayer();
  player.play();
  native.setStatus("loading");
  native.setPlaying(false);
  expect(listener.onStatus.mock.lastCall[0].state).toBe("buffering");
});

test("reports the position while playing", async () => {
  const { native, player, listener } = await loadPlayer();
  player.play();
  native.events.emit("timeUpdate", { currentTime: 1.25 });
  expect(listener.onStatus).toHaveBeenLastCalledWith({
    state: "playing",
    positionMs: 1250,
    rate: 1,
  });
});

test("rejects a load that fails", async () => {
  const { native, loading } = startLoading();
  native.setStatus("error", { message: "unsupported codec" });
  await expect(loading).rejects.toMatchObject({ reason: "unreadable" });
});

test("loads when the ready event arrives before the status property changes", async () => {
  const { native, loading } = startLoading(4500);
  native.events.emit("statusChange", { status: "readyToPlay" });
  await loading;
  expect(native.currentTime).toBe(4.5);
});

test("does not restart a video whose pause event arrives before the playing property changes", async () => {
  const { native, player } = await loadPlayer();
  player.play();
  const play = jest.spyOn(native, "play");
  native.events.emit("playingChange", { isPlaying: false });
  expect(play).not.toHaveBeenCalled();
});
