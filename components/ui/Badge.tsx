import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { getTintColors, type Tint } from "./tint";

type BadgeProps = { label: string; tint?: Tint; icon?: IconSymbol };

export function Badge({
  label,
  tint = "primary",
  icon,
}: BadgeProps): ReactNode {
  const { backgroundColor, color } = getTintColors(useTheme(), tint);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon symbol={icon} size={14} color={color} />}
      <Text variant="label" isCompact style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
});
