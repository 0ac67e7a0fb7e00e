import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { isBpmInRange, parseBpm, roundBpm } from "@/lib/grid/bpm";
import { MAX_BPM, MIN_BPM } from "@/lib/grid/grid";
import { useFormatters } from "@/lib/i18n/formatters";
import { getGridAtom } from "@/lib/library/song-layout";
import { useTempoEdits } from "@/lib/notes/use-tempo-edits";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { fonts, radius, spacing } from "@/lib/theme/tokens";

const BPM_STEP = 0.1;

/** What the user has typed, and the tempo from before the first keystroke. */
type Draft = { text: string; initialBpm: number | undefined };

/** Applies each valid value as it is typed, because iOS's decimal pad has no return key. */
export function BpmField(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const bpm = useAtomValue(getGridAtom(usePlayback().songId))?.bpm;
  const { changeBpm, applyTypedBpm } = useTempoEdits();
  const [lastDraft, setDraft] = useState<Draft | null>(null);
  const typedBpm = lastDraft && parseBpm(lastDraft.text);
  // A draft ends when something else, such as an undo or a tap, changes the tempo.
  const draft = bpm === (typedBpm ?? lastDraft?.initialBpm) ? lastDraft : null;
  const isInvalid = draft !== null && typedBpm === null;
  const label = t("notes.tempo.bpm");

  function changeText(text: string): void {
    const initialBpm = draft ? draft.initialBpm : bpm;
    setDraft({ text, initialBpm });
    applyTypedBpm(parseBpm(text), initialBpm);
  }

  function renderStepButton(direction: -1 | 1): ReactNode {
    const steppedBpm = roundBpm(
      (Math.round((bpm ?? 0) / BPM_STEP) + direction) * BPM_STEP,
    );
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
          changeBpm(steppedBpm);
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
            value={draft?.text ?? (bpm ? formatNumber(bpm, 1) : "")}
            placeholder="–"
            placeholderTextColor={colors.textSecondary}
            inputMode="decimal"
            returnKeyType="done"
            keyboardAppearance={isDark ? "dark" : "light"}
            selectTextOnFocus
            allowFontScaling={false}
            onChangeText={changeText}
            onBlur={() => isInvalid || setDraft(null)}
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
