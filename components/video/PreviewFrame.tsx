import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import { useOverlayTopInset } from "@/lib/ui/use-overlay-top-inset";

/** The embedded player's terms require 200 pt. */
const HEIGHT = 202;

/** Holds the embedded player, and keeps every overlay below it. */
export function PreviewFrame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const frameRef = useRef<View>(null);
  const [bottom, setBottom] = useState(0);
  useOverlayTopInset(bottom);

  return (
    <View
      ref={frameRef}
      testID="video-preview"
      onLayout={() =>
        frameRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
          setBottom(pageY + height),
        )
      }
      style={styles.frame}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      height: HEIGHT,
      marginHorizontal: spacing.lg,
      marginTop: spacing.md,
      overflow: "hidden",
      borderRadius: radius.card,
      backgroundColor: colors.black,
    },
  }),
);
