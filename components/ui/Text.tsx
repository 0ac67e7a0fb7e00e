import type { ReactNode } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import type { ColorName } from "@/lib/theme/colors";
import { useTheme } from "@/lib/theme/theme";
import {
  COMPACT_MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from "@/lib/theme/tokens";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for times and counters. */
  isTabular?: boolean;
  /** One line with limited scaling, for bars and controls whose height is fixed. */
  isCompact?: boolean;
};

export function Text({
  variant = "body",
  color = "textPrimary",
  isCentered,
  isTabular,
  isCompact,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : 2}
      numberOfLines={isCompact ? 1 : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
