import type { MediaSource } from "@/lib/services/media-player";

import type { TimeRange } from "./playback-memory";

export type SourceProvider = {
  /** Returns a repeating clip of exactly `loop` if it can make one, otherwise the whole song. */
  prepare: (loop: TimeRange | null) => Promise<MediaSource>;
  /** Called once the player has let go of every source but the last one prepared. */
  discardUnused?: () => void;
  release?: () => void;
};
