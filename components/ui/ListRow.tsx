import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { icons, type IconSymbol } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { sizes, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { RadioMark } from "./RadioMark";
import { LimitedTextScale, Text } from "./Text";
import type { Tint } from "./tint";
import { Touchable } from "./Touchable";

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle, for handles and addresses, which cannot wrap. */
  isSingleLine?: boolean;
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
  isSingleLine,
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
  const isTextEnlarged = useIsTextEnlarged();
  const numberOfLines = isSingleLine ? 1 : undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tint={tint} />)}
      <View style={isTextEnlarged ? styles.enlargedTexts : styles.texts}>
        <Text
          variant="bodyStrong"
          color={onPress && tint === "danger" ? "danger" : "textPrimary"}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </Text>
        ) : null}
        {value && isTextEnlarged ? (
          <Text color="textSecondary">{value}</Text>
        ) : null}
      </View>
      {value && !isTextEnlarged ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      <LimitedTextScale>{trailing}</LimitedTextScale>
      {trailingIcon && (
        <Icon symbol={trailingIcon} size={20} color={colors.textSecondary} />
      )}
      {isSelected !== undefined && <RadioMark isSelected={isSelected} />}
    </>
  );
  const rowStyle = [styles.row, isTextEnlarged && styles.wrappingRow];
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      feedback="dim"
      disabled={disabled}
      onPress={onPress}
      style={[rowStyle, isSelected && styles.selected]}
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
    // A wide `trailing` control wraps, so that enlarged words keep their `flexBasis`.
    wrappingRow: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
    enlargedTexts: { flexGrow: 1, flexBasis: 150, paddingVertical: 7 },
    selected: { backgroundColor: colors.primaryContainer },
    texts: { flex: 1, paddingVertical: 7 },
    value: { maxWidth: "42%", marginRight: -spacing.xs },
  }),
);
