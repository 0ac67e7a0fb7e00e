import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing, typography } from "@/lib/theme/tokens";

const MAX_VISIBLE_LINE_COUNT = 5;
/** Gives a trailing line break a line of its own. */
const ZERO_WIDTH_SPACE = "\u200B";

type ComposerInputProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

/** An invisible copy of the text sets the height, so the field also shrinks when a send clears it. */
export function ComposerInput({
  label,
  value,
  onChangeText,
}: ComposerInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        numberOfLines={MAX_VISIBLE_LINE_COUNT}
        style={[styles.text, styles.sizer]}
      >
        {(value || label) + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        multiline
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? "dark" : "light"}
        maxFontSizeMultiplier={2}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: {
      flex: 1,
      borderRadius: radius.control,
      backgroundColor: colors.surfaceMuted,
    },
    text: { ...typography.body, fontSize: 16, color: colors.textPrimary },
    sizer: { marginHorizontal: 14, marginVertical: spacing.md, opacity: 0 },
    input: {
      ...StyleSheet.absoluteFill,
      paddingHorizontal: 14,
      paddingTop: spacing.md,
      paddingBottom: spacing.md,
      textAlignVertical: "top",
      outlineStyle: "solid",
      outlineWidth: 0,
    },
  }),
);
