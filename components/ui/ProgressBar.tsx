import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createThemedStyles } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    track: {
      alignSelf: "stretch",
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    fill: {
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
  }),
);
