import { useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatDuration } from "@/lib/i18n/formatters";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { usePhraseTitle } from "../use-phrase-title";
import { GUTTER_WIDTH, LABEL_HEIGHT } from "./grid-metrics";

type PhraseLabelProps = {
  phraseIndex: number;
  startMs: number;
  beatCount: number;
  /** Set while the phrase is about to start. */
  remainingBeatCount?: number;
};

/** A tap loops the phrase, and a long press names it. */
export const PhraseLabel = memo(function PhraseLabel({
  phraseIndex,
  startMs,
  beatCount,
  remainingBeatCount,
}: PhraseLabelProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const tone = getPhraseTone(theme, phraseIndex);
  const title = usePhraseTitle(phraseIndex);
  const { togglePhraseLoop } = usePlayback();
  const openSheet = useSetAtom(playerSheetAtom);
  const isNamable = phraseIndex >= 0;
  const rename = () =>
    isNamable && openSheet({ type: "phraseName", phraseIndex });

  return (
    <Touchable
      label={t("player.grid.loopPhrase", { title })}
      accessibilityActions={
        isNamable ? [{ name: "longpress", label: t("common.rename") }] : []
      }
      onAccessibilityAction={rename}
      feedback="dim"
      onPress={() => togglePhraseLoop(phraseIndex)}
      onLongPress={rename}
      style={styles.label}
    >
      <View style={[styles.swatch, { backgroundColor: tone.solid }]} />
      <Text
        variant="overline"
        isCompact
        style={[styles.title, { color: tone.onTint }]}
      >
        {title}
      </Text>
      <View style={[styles.rule, { backgroundColor: theme.colors.border }]} />
      {remainingBeatCount === undefined ? (
        <Text
          variant="caption"
          color="textSecondary"
          isCompact
          isTabular
          style={styles.detail}
        >
          {t("player.grid.phraseDetail", {
            time: formatDuration(startMs),
            count: beatCount,
          })}
        </Text>
      ) : (
        <Text variant="label" isCompact style={{ color: tone.onTint }}>
          {t("player.inBeats", { count: remainingBeatCount })}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  label: {
    height: LABEL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginLeft: GUTTER_WIDTH,
    paddingHorizontal: spacing.xxs,
  },
  swatch: { width: 14, height: 8, borderRadius: radius.full },
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
  detail: { fontSize: 11 },
});
