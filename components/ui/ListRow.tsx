import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { icons, type IconSymbol } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { sizes, spacing } from "@/lib/theme/tokens";

import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { RadioMark } from "./RadioMark";
import { Text } from "./Text";
import type { Tint } from "./tint";
import { Touchable } from "./Touchable";

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconSymbol;
  /** "danger" colours the title too. */
  tint?: Tint;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  trailingIcon?: IconSymbol;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tint,
  leading,
  value,
  trailing,
  hasChevron,
  trailingIcon = hasChevron ? icons.chevronRight : undefined,
  isSelected,
  disabled,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tint={tint} />)}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          color={onPress && tint === "danger" ? "danger" : "textPrimary"}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {trailingIcon && (
        <Icon symbol={trailingIcon} size={20} color={colors.textSecondary} />
      )}
      {isSelected !== undefined && <RadioMark isSelected={isSelected} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      feedback="dim"
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.button,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
    },
    selected: { backgroundColor: colors.primaryContainer },
    texts: { flex: 1, paddingVertical: 7 },
    value: { maxWidth: "42%", marginRight: -spacing.xs },
  }),
);
