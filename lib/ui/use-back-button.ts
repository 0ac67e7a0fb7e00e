import { atom, useSetAtom } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

const backHandlerCountAtom = atom(0);

/** Whether Back closes a sheet, a tutorial or a mode instead of leaving the screen. */
export const isBackInterceptedAtom = atom(
  (get) => get(backHandlerCountAtom) > 0,
);

/**
 * Takes over Android's back button while mounted, and turns off iOS's back swipe, which would
 * leave the whole screen. The handler added last wins.
 */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  const setHandlerCount = useSetAtom(backHandlerCountAtom);

  useEffect(() => {
    if (!isEnabled) return;
    setHandlerCount((count) => count + 1);
    return () => setHandlerCount((count) => count - 1);
  }, [isEnabled, setHandlerCount]);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
