import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioStatus,
} from "expo-audio";

import {
  MediaError,
  type MediaListener,
  type MediaPlayer,
  type MediaSource,
  type MediaStatus,
} from "@/lib/services/media-player";

import { createLoadWaiter, STATUS_INTERVAL_MS } from "./media-loading";

/** Native rates are 32-bit floats. */
const RATE_TOLERANCE = 0.001;

function getState(status: AudioStatus): MediaStatus["state"] {
  if (status.didJustFinish) return "ended";
  if (status.isBuffering) return "buffering";
  return status.playing ? "playing" : "paused";
}

export function createDeviceAudioPlayer(listener: MediaListener): MediaPlayer {
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  // Reads the player, because a queued event may still describe the previous source.
  const loadWaiter = createLoadWaiter(() => player.isLoaded, listener);
  let source: MediaSource | null = null;
  let rate = 1;
  let isOnLockScreen = false;

  const applyRate = () => player.setPlaybackRate(rate, "high");
  // Without the zero tolerances, iOS seeks to wherever is convenient.
  const seekExactly = (timeMs: number) => player.seekTo(timeMs / 1000, 0, 0);

  /** Only once: each call adds more command handlers on iOS, and rebuilds Android's media session. */
  function showOnLockScreen(): void {
    if (isOnLockScreen || source?.title === undefined) return;
    player.setActiveForLockScreen(true, { title: source.title });
    isOnLockScreen = true;
  }

  const subscription = player.addListener("playbackStatusUpdate", (status) => {
    if (status.error) return loadWaiter.fail(status.error);
    loadWaiter.check();
    const state = getState(status);
    // iOS resumes at 1x after a call.
    const hasLostRate = Math.abs(status.playbackRate - rate) > RATE_TOLERANCE;
    if (state === "playing" && hasLostRate) applyRate();
    if (!Number.isFinite(status.currentTime)) return;
    listener.onStatus({ state, positionMs: status.currentTime * 1000, rate });
  });

  return {
    async load(nextSource, positionMs) {
      source = nextSource;
      player.pause();
      player.loop = false;
      player.replace({ uri: source.uri });
      await Promise.all([
        loadWaiter.wait(),
        setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: "doNotMix",
        }),
      ]);
      // On iOS the pitch algorithm belongs to the item, and `loop` queues a copy of the item.
      applyRate();
      player.loop = source.isRepeating;
      await seekExactly(positionMs);
    },

    play() {
      showOnLockScreen();
      try {
        player.play();
      } catch (error) {
        // iOS refuses to activate the audio session during a call.
        listener.onError(new MediaError("audioBusy", String(error)));
      }
    },

    pause: () => player.pause(),

    seek: (positionMs) => void seekExactly(positionMs),

    async setRate(nextRate) {
      rate = nextRate;
      applyRate();
      return rate;
    },

    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
