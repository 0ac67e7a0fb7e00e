import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver speak `text` when it appears or changes, because iOS ignores `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (!text || Platform.OS !== "ios") return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }, [text]);
}
