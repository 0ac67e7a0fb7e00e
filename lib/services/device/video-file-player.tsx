import {
  createVideoPlayer,
  VideoView,
  type VideoPlayerStatus,
} from "expo-video";
import { StyleSheet } from "react-native";

import type {
  MediaListener,
  MediaStatus,
  VideoPlayer,
} from "@/lib/services/media-player";

import { createLoadWaiter, STATUS_INTERVAL_MS } from "./media-loading";

export function createDeviceVideoFilePlayer(
  listener: MediaListener,
): VideoPlayer {
  const player = createVideoPlayer(null);
  player.timeUpdateEventInterval = STATUS_INTERVAL_MS / 1000;
  player.preservesPitch = true;
  player.audioMixingMode = "doNotMix";
  player.staysActiveInBackground = true;
  player.showNowPlayingNotification = true;

  // iOS emits each event before it updates the matching property, so the events are the truth.
  let status: VideoPlayerStatus = "idle";
  let isPlaying = false;
  let rate = 1;
  const loadWaiter = createLoadWaiter(() => status === "readyToPlay", listener);

  function getState(): MediaStatus["state"] {
    if (isPlaying) return "playing";
    return status === "loading" ? "buffering" : "paused";
  }

  function reportStatus(
    state: MediaStatus["state"],
    timeSeconds: number,
  ): void {
    if (!Number.isFinite(timeSeconds)) return;
    listener.onStatus({ state, positionMs: timeSeconds * 1000, rate });
  }

  /** On iOS, setting `playbackRate` starts a paused player, and `isPlaying` lags a call to `pause`. */
  function applyRateIfPlaying(): void {
    if (isPlaying && player.playing) player.playbackRate = rate;
  }

  const subscriptions = [
    player.addListener("statusChange", (event) => {
      status = event.status;
      if (status === "error") loadWaiter.fail(event.error?.message ?? status);
      else loadWaiter.check();
    }),
    player.addListener("playingChange", (event) => {
      isPlaying = event.isPlaying;
      applyRateIfPlaying();
      reportStatus(getState(), player.currentTime);
    }),
    player.addListener("timeUpdate", ({ currentTime }) => {
      // Android also sends this event while paused.
      if (isPlaying) reportStatus("playing", currentTime);
    }),
    player.addListener("playToEnd", () =>
      reportStatus("ended", player.duration),
    ),
  ];

  function seekPlayer(positionMs: number): void {
    player.currentTime = positionMs / 1000;
  }

  return {
    seek: seekPlayer,

    // A SurfaceView ignores the transform that mirrors the picture.
    View: () => (
      <VideoView
        player={player}
        nativeControls={false}
        surfaceType="textureView"
        style={StyleSheet.absoluteFill}
      />
    ),

    async load({ uri, title }, positionMs) {
      player.pause();
      await Promise.all([
        player.replaceAsync({ uri, metadata: { title } }),
        loadWaiter.wait(),
      ]);
      seekPlayer(positionMs);
    },

    play() {
      player.playbackRate = rate;
      player.play();
    },

    pause: () => player.pause(),

    async setRate(nextRate) {
      rate = nextRate;
      applyRateIfPlaying();
      return rate;
    },

    release() {
      for (const subscription of subscriptions) subscription.remove();
      player.pause();
      player.release();
    },
  };
}
