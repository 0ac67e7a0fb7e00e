import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import type { IconSymbol } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { fonts, radius, sizes, spacing } from "@/lib/theme/tokens";
import { countCharacters } from "@/lib/ui/text";
import { useAnnouncement } from "@/lib/ui/use-announcement";

import { Icon } from "./Icon";
import { Text } from "./Text";

type TextFieldProps = Omit<TextInputProps, "maxLength"> & {
  label: string;
  isLabelHidden?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  /** Shows a counter, and an error past the limit. Pasted text is never cut. */
  characterLimit?: number;
  icon?: IconSymbol;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  value,
  onChangeText,
  error,
  hint,
  characterLimit,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [text, setText] = useImmediateText(value);
  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > (characterLimit ?? Infinity);
  const errorText = isTooLong
    ? t("common.textTooLong", { maxLength: characterLimit })
    : error;
  useAnnouncement(errorText);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View aria-hidden style={styles.labelRow}>
          <Text variant="bodySmallStrong" style={styles.label}>
            {label}
          </Text>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={isTooLong ? "danger" : "textSecondary"}
              isTabular
            >
              {characterCount}/{characterLimit}
            </Text>
          )}
        </View>
      )}
      <View
        style={[
          styles.box,
          Boolean(trailing) && styles.boxWithTrailing,
          isFocused && styles.focused,
          Boolean(errorText) && styles.invalid,
        ]}
      >
        {icon && <Icon symbol={icon} size={20} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            onChangeText(newText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={2}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
      {errorText ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="bodySmall"
          color="danger"
        >
          {errorText}
        </Text>
      ) : hint ? (
        <Text variant="bodySmall" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/**
 * A local copy of `value`. Inside a sheet's portal the prop arrives one render late, which
 * would move the caret and interrupt Korean, Japanese and Chinese composition.
 */
function useImmediateText(value: string): [string, (text: string) => void] {
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return [text, setText];
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: { gap: 6 },
    labelRow: { flexDirection: "row", alignItems: "center" },
    label: { flex: 1 },
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingHorizontal: 14,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.surface,
    },
    boxWithTrailing: { paddingRight: spacing.xs },
    focused: {
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.danger,
      boxShadow: `inset 0 0 0 1px ${colors.danger}`,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button - 2,
      paddingHorizontal: 0,
      fontFamily: fonts.medium,
      fontSize: 16,
      color: colors.textPrimary,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    multiline: {
      minHeight: 92,
      maxHeight: 160,
      paddingVertical: spacing.md,
      textAlignVertical: "top",
    },
  }),
);
