import { atom, useAtom, useStore } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";

import { getSongAtom } from "@/lib/library/song-store";
import { useServices } from "@/lib/services/services";

import { getHeardTimeMs, INITIAL_CLOCK, type Clock } from "./clock";
import { createPlaybackAtoms } from "./playback-atoms";
import { openPlaybackController } from "./playback-controller";
import { createSongMedia } from "./song-media";
import type { Playback } from "./use-playback";

/** Holds a player for the song while the caller is mounted. Returns null on the first render. */
export function useOpenPlayback(songId: string): Playback | null {
  const store = useStore();
  const services = useServices();
  const [playbackAtom] = useState(() => atom<Playback | null>(null));
  const [playback, setPlayback] = useAtom(playbackAtom);
  const clock = useSharedValue(INITIAL_CLOCK);
  const positionMs = useSharedValue(0);
  const beatIndex = useSharedValue(-1);

  const frameCallback = useFrameCallback(() => {
    positionMs.set(getHeardTimeMs(clock.get(), Date.now()));
  }, false);

  const publishClock = useEffectEvent((nextClock: Clock) => {
    const { isRunning } = nextClock;
    clock.set(nextClock);
    if (!isRunning) positionMs.set(getHeardTimeMs(nextClock, Date.now()));
    if (frameCallback.isActive !== isRunning)
      frameCallback.setActive(isRunning);
  });

  useEffect(() => {
    const song = store.get(getSongAtom(songId));
    if (!song) return;
    const atoms = createPlaybackAtoms(songId);
    const unsubscribers = [
      store.sub(atoms.clockAtom, () =>
        publishClock(store.get(atoms.clockAtom)),
      ),
      store.sub(atoms.beatIndexAtom, () =>
        beatIndex.set(store.get(atoms.beatIndexAtom)),
      ),
    ];
    const media = createSongMedia(services, store, song, atoms);
    const controller = openPlaybackController(store, songId, atoms, media);
    // The system may end the app at any time once it is in the background.
    const appState = AppState.addEventListener("change", controller.saveMemory);
    setPlayback({ ...atoms, ...controller, songId, positionMs, beatIndex });

    return () => {
      appState.remove();
      for (const unsubscribe of unsubscribers) unsubscribe();
      controller.close();
    };
  }, [store, services, songId, positionMs, beatIndex, setPlayback]);

  return playback;
}
