import { createContext, use, type ReactNode } from "react";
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

const MaxFontScaleContext = createContext(2);

/** Limits the scaling of all text inside it, for areas that cannot scroll. The text still wraps. */
export function LimitedTextScale({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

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
  // At twice its size, one long word of a display heading is wider than a phone.
  const isScaleLimited = isCompact || variant === "display";
  return (
    <NativeText
      maxFontSizeMultiplier={
        isScaleLimited ? COMPACT_MAX_FONT_SCALE : use(MaxFontScaleContext)
      }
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
