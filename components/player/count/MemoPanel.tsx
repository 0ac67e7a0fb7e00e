import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { CountState } from "@/lib/playback/count-state";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

type MemoPanelProps = {
  state: CountState;
  /** With one line, the current memo hides the next. */
  lineCount: 1 | 2;
  isDense: boolean;
};

export function MemoPanel({
  state,
  lineCount,
  isDense,
}: MemoPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentMemo } = state;
  const nextMemo = lineCount === 1 && currentMemo ? null : state.nextMemo;
  if (!currentMemo && !nextMemo) return null;
  return (
    <View
      testID="count-memos"
      style={[styles.panel, isDense && styles.densePanel]}
    >
      {currentMemo ? (
        <View style={styles.line}>
          <View style={[styles.dot, styles.currentDot]} />
          <Text variant="bodyStrong" isCompact style={styles.text}>
            {currentMemo}
          </Text>
        </View>
      ) : null}
      {nextMemo && (
        <View style={styles.line}>
          <View style={styles.dot} />
          <Text
            variant="bodySmall"
            color="textSecondary"
            isCompact
            style={styles.text}
          >
            {nextMemo.text}
          </Text>
          <Text variant="caption" color="textSecondary" isCompact isTabular>
            {t("player.count.inShort", { beats: nextMemo.remainingBeatCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      gap: spacing.xs,
      overflow: "hidden",
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    densePanel: { gap: 0, paddingVertical: 6, borderRadius: radius.input },
    line: { flexDirection: "row", alignItems: "center", gap: 7 },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radius.full,
      borderWidth: 1.5,
      borderColor: colors.textSecondary,
    },
    currentDot: {
      borderColor: colors.textPrimary,
      backgroundColor: colors.textPrimary,
    },
    text: { flex: 1 },
  }),
);
