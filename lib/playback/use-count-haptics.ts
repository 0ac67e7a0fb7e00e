import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useAtomValue, useStore } from "jotai";
import { useEffect } from "react";

import { getCount } from "@/lib/grid/counting";

import { isHapticCountOnAtom } from "./practice-settings";
import { usePlayback } from "./use-playback";

/** Taps the user on every 1 that plays, if they have asked for it. */
export function useCountHaptics(): void {
  const store = useStore();
  const { gridAtom, beatIndexAtom, isPlayingAtom } = usePlayback();
  const isOn = useAtomValue(isHapticCountOnAtom);

  useEffect(() => {
    if (!isOn) return;
    return store.sub(beatIndexAtom, () => {
      const grid = store.get(gridAtom);
      const beatIndex = store.get(beatIndexAtom);
      if (!grid || beatIndex < 0 || !store.get(isPlayingAtom)) return;
      if (getCount(grid, beatIndex) === 1)
        void impactAsync(ImpactFeedbackStyle.Heavy);
    });
  }, [isOn, store, gridAtom, beatIndexAtom, isPlayingAtom]);
}
