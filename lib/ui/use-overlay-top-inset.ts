import { useIsFocused } from "expo-router";
import { useSetAtom } from "jotai";
import { useEffect } from "react";

import { overlayTopInsetAtom } from "./overlay-inset";

/** Keeps every overlay below the window y `inset` while the caller's screen is focused. */
export function useOverlayTopInset(inset: number): void {
  const setOverlayTopInset = useSetAtom(overlayTopInsetAtom);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    setOverlayTopInset(inset);
    return () => setOverlayTopInset(0);
  }, [isFocused, inset, setOverlayTopInset]);
}
