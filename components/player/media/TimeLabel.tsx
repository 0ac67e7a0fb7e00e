import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from "react-native-reanimated";

import { Text } from "@/components/ui/Text";
import { formatDuration } from "@/lib/i18n/formatters";
import { createThemedStyles } from "@/lib/theme/theme";
import { COMPACT_MAX_FONT_SCALE, fonts, typography } from "@/lib/theme/tokens";

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type TimeLabelProps = { timeMs: DerivedValue<number>; maxTimeMs: number };

/** A TextInput, because only its text can be set from the UI thread without a render. */
export function TimeLabel({ timeMs, maxTimeMs }: TimeLabelProps): ReactNode {
  const styles = useStyles();
  const text = useDerivedValue(() => formatDuration(timeMs.get()));
  const animatedProps = useAnimatedProps(() => ({
    text: text.get(),
    defaultValue: text.get(),
  }));
  return (
    <View aria-hidden style={styles.label}>
      <Text
        variant="caption"
        isCompact
        style={[styles.time, styles.widthGauge]}
      >
        {formatDuration(maxTimeMs)}
      </Text>
      {/* On a phone, an absolute view's "100%" is the space around its parent, not the parent. */}
      <View style={StyleSheet.absoluteFill}>
        <AnimatedTextInput
          readOnly
          tabIndex={-1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          animatedProps={animatedProps}
          style={[styles.time, styles.input]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    label: { pointerEvents: "none" },
    time: {
      fontFamily: fonts.extraBold,
      fontSize: typography.caption.fontSize,
      fontVariant: ["tabular-nums"],
      color: colors.textPrimary,
    },
    widthGauge: { opacity: 0, paddingRight: 2 },
    input: {
      flex: 1,
      minWidth: 0,
      padding: 0,
      includeFontPadding: false,
    },
  }),
);
