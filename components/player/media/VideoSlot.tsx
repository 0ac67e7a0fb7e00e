import { useAtomValue } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { getIsMirroredAtom } from "@/lib/playback/practice-settings";
import { usePlayback } from "@/lib/playback/use-playback";
import { useTheme } from "@/lib/theme/theme";
import { useOverlayTopInset } from "@/lib/ui/use-overlay-top-inset";

const ASPECT_RATIO = 16 / 9;
/** The embedded player's terms require 200 pt. */
const MIN_HEIGHT = 200;
const MAX_WINDOW_HEIGHT_FRACTION = 0.35;

/** Shows a video song's picture, and keeps every overlay below it. Its parent fills the window. */
export function VideoSlot(): ReactNode {
  const { colors } = useTheme();
  const { songId, player, pause } = usePlayback();
  const isMirrored = useAtomValue(getIsMirroredAtom(songId));
  const windowSize = useWindowDimensions();
  const [bottom, setBottom] = useState(0);

  // An editor has no room between the video and the keyboard, so the video stops and gives way.
  const isCollapsed =
    useKeyboardState((state) => state.isVisible) && "View" in player;

  useEffect(() => {
    if (isCollapsed) pause();
  }, [isCollapsed, pause]);

  useOverlayTopInset(isCollapsed ? 0 : bottom);

  if (!("View" in player)) return null;
  const height = Math.max(
    MIN_HEIGHT,
    Math.min(
      Math.round(windowSize.width / ASPECT_RATIO),
      windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
    ),
  );
  return (
    <View
      testID="video-slot"
      onLayout={({ nativeEvent: { layout } }) =>
        setBottom(layout.y + layout.height)
      }
      style={[
        styles.slot,
        { height: isCollapsed ? 0 : height, backgroundColor: colors.black },
        isMirrored && styles.mirrored,
      ]}
    >
      <player.View />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { overflow: "hidden" },
  mirrored: { transform: [{ scaleX: -1 }] },
});
