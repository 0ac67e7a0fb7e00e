import { convertMsToFrames } from "@/lib/audio/wav";
import type { MediaError } from "@/lib/services/media-player";
import type { Services } from "@/lib/services/services";

import { createRenditionFile } from "./audio-sources";
import { getPlayerTimeMs } from "./clock";
import { MAX_HEADPHONE_DELAY_MS } from "./practice-settings";
import { createClickOnlyWav } from "./rendering/render-audio";
import { Transport } from "./transport";

export const CALIBRATION_TAP_COUNT = 8;
/** In wall time. It exceeds the longest delay, so a tap cannot belong to two clicks. */
const CLICK_INTERVAL_MS = 750;
const CLICKS_PER_CLIP = 8;
/** A tap this far ahead of a click anticipates that click rather than trailing the one before. */
const MAX_ANTICIPATION_MS = (CLICK_INTERVAL_MS - MAX_HEADPHONE_DELAY_MS) / 2;

/** Returns the median of the taps' lags, which a stray tap does not move. */
export function estimateDelayMs(lagsMs: number[]): number {
  const sorted = [...lagsMs].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  const medianMs = (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
  return Math.round(Math.min(MAX_HEADPHONE_DELAY_MS, Math.max(0, medianMs)));
}

export type Calibration = {
  /** Returns the wall time since the player's latest click, or null while it is not playing. */
  measureLagMs: () => number | null;
  stop: () => void;
};

/**
 * Plays a steady click on a player of its own, so that it works for video songs too. It runs
 * at the song's `speed`, because time-stretching adds to the delay.
 */
export function startCalibration(
  {
    fileStore,
    createAudioPlayer,
  }: Pick<Services, "fileStore" | "createAudioPlayer">,
  options: {
    songId: string;
    speed: number;
    onError: (error: MediaError) => void;
  },
): Calibration {
  const { songId, speed, onError } = options;
  const intervalMs = CLICK_INTERVAL_MS * speed;
  const file = createRenditionFile(songId);
  const wav = createClickOnlyWav(
    convertMsToFrames(intervalMs),
    CLICKS_PER_CLIP,
  );
  const written = fileStore.writeFile(file, wav);
  const sources = {
    async prepare() {
      await written;
      return { uri: await fileStore.getUri(file), isRepeating: true };
    },
    release: () =>
      void Promise.allSettled([written]).then(() => fileStore.removeFile(file)),
  };
  const transport = new Transport(createAudioPlayer, sources, { onError });
  transport.setLoop({ startMs: 0, endMs: intervalMs * CLICKS_PER_CLIP });
  void transport.setRate(speed);
  transport.play();

  return {
    stop: () => transport.release(),
    measureLagMs() {
      if (!transport.clock.isRunning) return null;
      const elapsedMs = getPlayerTimeMs(transport.clock, Date.now()) / speed;
      return (
        ((elapsedMs + MAX_ANTICIPATION_MS) % CLICK_INTERVAL_MS) -
        MAX_ANTICIPATION_MS
      );
    },
  };
}
