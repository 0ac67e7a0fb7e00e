import type { ReactNode } from "react";

import {
  MediaError,
  type MediaListener,
  type MediaPlayer,
  type MediaStatus,
  type VideoPlayer,
} from "@/lib/services/media-player";

const STATUS_INTERVAL_MS = 50;
const STATE_EVENTS = ["playing", "pause", "waiting", "seeked", "ended"];

function getState(element: HTMLMediaElement): MediaStatus["state"] {
  if (element.ended) return "ended";
  if (element.paused) return "paused";
  return element.readyState < element.HAVE_FUTURE_DATA
    ? "buffering"
    : "playing";
}

function createElementPlayer(
  element: HTMLMediaElement,
  listener: MediaListener,
): MediaPlayer {
  const report = () =>
    listener.onStatus({
      state: getState(element),
      positionMs: element.currentTime * 1000,
      rate: element.playbackRate,
    });
  const createError = () =>
    new MediaError("unreadable", element.error?.message ?? "media error");
  const interval = setInterval(() => {
    if (!element.paused) report();
  }, STATUS_INTERVAL_MS);
  for (const name of STATE_EVENTS) element.addEventListener(name, report);

  return {
    async load({ uri, isRepeating }, positionMs) {
      element.src = uri;
      element.loop = isRepeating;
      element.currentTime = positionMs / 1000;
      await new Promise((resolve, reject) => {
        element.oncanplay = resolve;
        element.onerror = () => reject(createError());
      });
      element.onerror = () => listener.onError(createError());
    },
    // A browser rejects a `play` that no gesture preceded, or that a `pause` interrupts.
    play: () => void element.play().catch(report),
    pause: () => element.pause(),
    seek(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    async setRate(rate) {
      element.defaultPlaybackRate = rate;
      element.playbackRate = rate;
      return rate;
    },
    release() {
      clearInterval(interval);
      element.pause();
      element.remove();
    },
  };
}

/** The element is in the document so that end-to-end tests can read the real audio clock. */
export function createBrowserAudioPlayer(listener: MediaListener): MediaPlayer {
  const element = document.body.appendChild(document.createElement("audio"));
  return createElementPlayer(element, listener);
}

export function createBrowserVideoFilePlayer(
  listener: MediaListener,
): VideoPlayer {
  const element = document.createElement("video");
  element.playsInline = true;
  element.style.cssText = "position: absolute; width: 100%; height: 100%";
  const attachElement = (container: HTMLDivElement | null) =>
    container?.append(element);
  const View = (): ReactNode => <div ref={attachElement} />;
  return { ...createElementPlayer(element, listener), View };
}
