import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LimitedTextScale } from "@/components/ui/Text";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { usePlayerMetrics } from "../use-player-metrics";

/** The surface at the foot of the Player. It clears the home indicator. */
export function ControlPanel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { gap } = usePlayerMetrics();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, gap);
  return (
    <View
      style={[styles.panel, { gap, paddingTop: gap * 1.5 - 1, paddingBottom }]}
    >
      <LimitedTextScale>{children}</LimitedTextScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      marginHorizontal: -1,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: radius.countCard,
      borderTopRightRadius: radius.countCard,
      backgroundColor: colors.surface,
    },
  }),
);
