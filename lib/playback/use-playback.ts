import { createContext, use } from "react";
import type { SharedValue } from "react-native-reanimated";

import type { MediaPlayer, VideoPlayer } from "@/lib/services/media-player";

import type { PlaybackAtoms } from "./playback-atoms";
import type { PlaybackController } from "./playback-controller";

export type Playback = PlaybackAtoms &
  PlaybackController<MediaPlayer | VideoPlayer> & {
    songId: string;
    /** The song time that the user hears, updated on the UI thread every frame. */
    positionMs: SharedValue<number>;
    /** A copy of `beatIndexAtom` for worklets. */
    beatIndex: SharedValue<number>;
  };

export const PlaybackContext = createContext<Playback | null>(null);

/**
 * Returns the open song's controller and state. The object is stable, so a component renders
 * only for the atoms that it reads. Destructure a shared value before using it in a worklet.
 */
export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error("usePlayback requires a PlaybackProvider");
  return playback;
}

export function useHasVideo(): boolean {
  return "View" in usePlayback().player;
}
