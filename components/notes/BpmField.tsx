import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { isBpmInRange, parseBpm, roundBpm } from "@/lib/grid/bpm";
import { MAX_BPM, MIN_BPM } from "@/lib/grid/grid";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { fonts, radius, spacing } from "@/lib/theme/tokens";

const BPM_STEP = 0.1;

type BpmFieldProps = {
  /** Null while the song has no grid. */
  bpm: number | null;
  onChange: (bpm: number) => void;
};

/** Applies each valid value as it is typed, because iOS's decimal pad has no return key. */
export function BpmField({ bpm, onChange }: BpmFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [draft, setDraft] = useState<{
    text: string;
    bpm: number | null;
  } | null>(null);
  // A draft lasts until something else, such as an undo or a tap, changes the tempo.
  const typedText = draft?.bpm === bpm ? draft.text : null;
  const isInvalid = typedText !== null && parseBpm(typedText) === null;
  const label = t("notes.tempo.bpm");

  function changeText(text: string): void {
    const typedBpm = parseBpm(text);
    setDraft({ text, bpm: typedBpm ?? bpm });
    if (typedBpm !== null) onChange(typedBpm);
  }

  function renderStepButton(direction: -1 | 1): ReactNode {
    const steppedBpm = roundBpm((bpm ?? 0) + direction * BPM_STEP);
    return (
      <IconButton
        label={t(direction < 0 ? "common.decrease" : "common.increase", {
          label,
        })}
        icon={direction < 0 ? icons.remove : icons.add}
        variant="text"
        disabled={!isBpmInRange(steppedBpm)}
        onPress={() => {
          setDraft(null);
          onChange(steppedBpm);
        }}
        style={styles.stepButton}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {renderStepButton(-1)}
        <View style={[styles.value, isInvalid && styles.invalid]}>
          <TextInput
            aria-label={label}
            value={typedText ?? (bpm === null ? "" : formatNumber(bpm, 1))}
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            inputMode="decimal"
            returnKeyType="done"
            keyboardAppearance={isDark ? "dark" : "light"}
            selectTextOnFocus
            allowFontScaling={false}
            onChangeText={changeText}
            style={styles.input}
          />
          <Text
            aria-hidden
            variant="bodyStrong"
            color="textSecondary"
            isCompact
            style={styles.unit}
          >
            {label}
          </Text>
        </View>
        {renderStepButton(1)}
      </View>
      {isInvalid && (
        <Text
          role="alert"
          aria-live="polite"
          variant="bodySmall"
          color="danger"
          isCentered
        >
          {t("notes.tempo.bpmRange", { min: MIN_BPM, max: MAX_BPM })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    row: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
    },
    stepButton: {
      width: 60,
      height: 60,
      borderRadius: radius.cardLarge,
      backgroundColor: colors.surfaceMuted,
    },
    value: {
      flexDirection: "row",
      alignItems: "flex-end",
      gap: spacing.xs,
      borderBottomWidth: 2,
      borderBottomColor: colors.borderStrong,
    },
    invalid: { borderBottomColor: colors.danger },
    input: {
      width: 140,
      height: 58,
      padding: 0,
      textAlign: "center",
      fontFamily: fonts.displayBlack,
      fontSize: 48,
      color: colors.textPrimary,
      outlineStyle: "solid",
      outlineWidth: 0,
    },
    unit: { paddingBottom: spacing.sm },
  }),
);
