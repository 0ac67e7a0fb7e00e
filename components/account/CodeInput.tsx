import { useAtomValue } from "jotai";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { CODE_LENGTH, getEditedCode } from "@/lib/account/sign-in-input";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import { activeTutorialAtom } from "@/lib/tutorial/tutorial";

const DIGIT_INDICES = Array.from({ length: CODE_LENGTH }, (_, index) => index);

type CodeInputProps = { code: string; onChange: (code: string) => void };

/** One invisible field over six boxes, so that paste, autofill and screen readers see a single input. */
export function CodeInput({ code, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, CODE_LENGTH - 1);
  const inputRef = useRef<TextInput>(null);
  const isTutorialOpen = useAtomValue(activeTutorialAtom) !== null;

  // The keyboard would cover the tutorial, which opens with this screen on a first visit.
  useEffect(() => {
    if (isTutorialOpen) inputRef.current?.blur();
    else inputRef.current?.focus();
  }, [isTutorialOpen]);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_INDICES.map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === CODE_LENGTH / 2 && styles.groupStart,
              isFocused && index === activeIndex && styles.activeBox,
            ]}
          >
            <Text variant="display" isCompact>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={inputRef}
        aria-label={t("account.code.label")}
        value={code}
        onChangeText={(text) => onChange(getEditedCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? "dark" : "light"}
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    boxes: { flexDirection: "row", gap: 6 },
    box: {
      flex: 1,
      height: 60,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.borderStrong,
    },
    groupStart: { marginLeft: spacing.sm },
    activeBox: { borderWidth: 2, borderColor: colors.primary },
    // iOS ignores touches on a view whose opacity is 0.01 or less. Tiny text keeps the caret at its end.
    input: {
      ...StyleSheet.absoluteFill,
      opacity: 0.02,
      fontSize: 1,
      color: "transparent",
    },
  }),
);
