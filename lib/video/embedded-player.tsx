import { onlineManager } from "@tanstack/react-query";
import { atom, createStore, useAtomValue } from "jotai";
import { createRef, type ReactNode } from "react";
import { AppState } from "react-native";

import type { Services } from "@/lib/services/services";
import {
  MediaError,
  type MediaErrorReason,
  type MediaListener,
  type MediaSource,
  type VideoPlayer,
} from "@/lib/services/media-player";
import type { WebPageHandle } from "@/lib/services/web-page-view";

import { createPlayerPage } from "./player-page";
import {
  createCommandScript,
  getErrorReason,
  parsePageMessage,
  type PageCommand,
} from "./player-protocol";

/** The site raises no error when its player cannot be fetched. */
export const LOAD_TIMEOUT_MS = 45_000;

export type VideoMetadata = { title: string; durationMs: number };

type EmbeddedPlayerListener = MediaListener & {
  onMetadata: (metadata: VideoMetadata) => void;
};

type PendingLoad = { resolve: () => void; reject: (error: Error) => void };

/** Drives the site's player. Each `load` mounts a new page, which also recovers from a crash. */
export function createEmbeddedPlayer(
  { WebPageView }: Pick<Services, "WebPageView">,
  listener: EmbeddedPlayerListener,
): VideoPlayer {
  const store = createStore();
  const pageAtom = atom<{ key: number; html: string } | null>(null);
  const pageRef = createRef<WebPageHandle>();
  let loadCount = 0;
  let isLoaded = false;
  let pendingLoad: PendingLoad | null = null;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;
  let rate = 1;
  const rateResolvers: ((rate: number) => void)[] = [];

  // The site's terms forbid background playback, which Android's WebView would allow.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "background") sendCommand({ type: "pause" });
  });

  function sendCommand(command: PageCommand): void {
    if (isLoaded) pageRef.current?.runScript(createCommandScript(command));
  }

  function settleRate(takenRate: number): void {
    rate = takenRate;
    for (const resolve of rateResolvers.splice(0)) resolve(rate);
  }

  function unloadPage(): void {
    clearTimeout(loadTimer);
    isLoaded = false;
    pendingLoad = null;
    store.set(pageAtom, null);
    settleRate(rate);
  }

  function reportFailure(reason: MediaErrorReason, message: string): void {
    const report = pendingLoad?.reject ?? listener.onError;
    unloadPage();
    report(new MediaError(reason, message));
  }

  function handleMetadata(metadata: VideoMetadata): void {
    clearTimeout(loadTimer);
    isLoaded = true;
    listener.onMetadata(metadata);
    pendingLoad?.resolve();
    pendingLoad = null;
  }

  function handleMessage(text: string): void {
    const message = store.get(pageAtom) && parsePageMessage(text);
    switch (message?.type) {
      case "metadata":
        return handleMetadata(message);
      case "status":
        return listener.onStatus(message);
      case "rateSettled":
        return settleRate(message.rate);
      case "playerError":
        return reportFailure(
          getErrorReason(message.code),
          `the player raised code=${message.code}`,
        );
      case "apiUnreachable":
        return reportFailure("videoOffline", "the IFrame API did not load");
    }
  }

  function loadPage({ uri }: MediaSource, positionMs: number): void {
    if (!onlineManager.isOnline()) {
      return reportFailure("videoOffline", "the device has no network");
    }
    const html = createPlayerPage(uri, positionMs);
    store.set(pageAtom, { key: ++loadCount, html });
    loadTimer = setTimeout(
      () => reportFailure("videoOffline", `no metadata for videoId=${uri}`),
      LOAD_TIMEOUT_MS,
    );
  }

  function EmbeddedPlayerView(): ReactNode {
    const page = useAtomValue(pageAtom, { store });
    return (
      page && (
        <WebPageView
          key={page.key}
          ref={pageRef}
          html={page.html}
          onMessage={handleMessage}
          onFailure={() => reportFailure("videoFailed", "the page terminated")}
        />
      )
    );
  }

  return {
    View: EmbeddedPlayerView,
    load: (source, positionMs) =>
      new Promise((resolve, reject) => {
        unloadPage();
        pendingLoad = { resolve, reject };
        loadPage(source, positionMs);
      }),
    play: () => sendCommand({ type: "play" }),
    pause: () => sendCommand({ type: "pause" }),
    seek: (positionMs) =>
      sendCommand({ type: "seek", positionMs: Math.round(positionMs) }),
    setRate: (requestedRate) =>
      new Promise((resolve) => {
        if (!isLoaded) return resolve(rate);
        rateResolvers.push(resolve);
        sendCommand({ type: "setRate", rate: requestedRate });
      }),
    release() {
      appStateSubscription.remove();
      unloadPage();
    },
  };
}
