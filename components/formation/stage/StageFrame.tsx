import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/lib/formation/stage-geometry";
import { createThemedStyles, type Theme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

/** The floor is dark in both themes. */
export function getFloorColor({ colors, isDark }: Theme): string {
  return isDark ? colors.surface : colors.inverseSurface;
}

/** The card of the stage. It fills its parent, and renders `children` once it has a size. */
export function StageFrame({
  children,
}: {
  children: (size: Size) => ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="stage"
      onLayout={({ nativeEvent: { layout } }) =>
        // A screen that is covered by another can measure 0, which has no geometry.
        layout.height > 0 &&
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.frame}
    >
      {size && children(size)}
    </View>
  );
}

const useStyles = createThemedStyles((theme) =>
  StyleSheet.create({
    frame: {
      ...StyleSheet.absoluteFill,
      overflow: "hidden",
      borderRadius: radius.countCard,
      backgroundColor: getFloorColor(theme),
    },
  }),
);
