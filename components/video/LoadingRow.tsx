import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

/** Under the player there is no room for a `StateCard`. */
export function LoadingRow({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
  label: { flexShrink: 1 },
});
