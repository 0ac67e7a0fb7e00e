import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";

import { getButtonColors, type ButtonVariant } from "./button-colors";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonProps = Omit<TouchableProps, "children"> & {
  variant?: ButtonVariant;
  icon?: IconSymbol;
  isSmall?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  icon,
  isSmall,
  isLoading,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { color, ...surface } = getButtonColors(useTheme().colors, variant);
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isSmall && styles.small, surface, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && <Icon symbol={icon} size={20} color={color} />
      )}
      <Text
        variant={isSmall ? "bodyStrong" : "button"}
        isCentered
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radius.input },
  label: { flexShrink: 1 },
});
