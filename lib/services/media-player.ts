import type { ComponentType } from "react";

export type MediaSource = {
  /** A file URI, or the video ID for an embedded player. */
  uri: string;
  /** Shown on the lock screen. A source without one stays off it. */
  title?: string;
  /** Whether the player repeats the source without a gap. Only audio players are asked to. */
  isRepeating: boolean;
};

export type MediaStatus = {
  state: "paused" | "playing" | "buffering" | "ended";
  /** Time within the source. It may be stale or repeated; the clock filters it. */
  positionMs: number;
  /** The rate at which the source plays, or would play if it were not paused. */
  rate: number;
};

export type MediaErrorReason =
  | "unreadable"
  | "missing"
  | "diskFull"
  | "audioBusy"
  | "videoOffline"
  | "videoUnavailable"
  | "videoNotEmbeddable"
  | "videoFailed";

export class MediaError extends Error {
  constructor(
    readonly reason: MediaErrorReason,
    message: string,
  ) {
    super(message);
    this.name = "MediaError";
  }
}

export type MediaListener = {
  /** Called on every change of state, and at least twice a second while playing. */
  onStatus: (status: MediaStatus) => void;
  onError: (error: MediaError) => void;
};

export type MediaPlayer = {
  /** Replaces the source and leaves it paused at `positionMs`. Rejects with a `MediaError`. */
  load: (source: MediaSource, positionMs: number) => Promise<void>;
  play: () => void;
  pause: () => void;
  /** Keeps playing, or stays paused. */
  seek: (positionMs: number) => void;
  /** Keeps the pitch. Resolves to the rate that the player took, which may be rounded. */
  setRate: (rate: number) => Promise<number>;
  release: () => void;
};

export type VideoPlayer = MediaPlayer & {
  /** Draws the picture, filling its parent. It stays mounted until `release`. */
  View: ComponentType;
};
