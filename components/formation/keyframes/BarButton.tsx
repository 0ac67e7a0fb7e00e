import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";

type BarButtonProps = { label: string; onPress: () => void };

/** A one-line button whose surface is lower than its touch target, to fit the keyframe bar. */
export function BarButton({ label, onPress }: BarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.target}>
      <View style={styles.surface}>
        <Text variant="bodySmallStrong" color="primary" isCompact>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    target: {
      maxWidth: "55%",
      height: sizes.touchTarget,
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
    },
    surface: {
      paddingHorizontal: spacing.md,
      paddingVertical: 7,
      borderRadius: radius.full,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
