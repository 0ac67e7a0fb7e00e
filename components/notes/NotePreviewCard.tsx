import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { PhraseStrip } from "@/components/ui/PhraseStrip";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import {
  getBarNumber,
  getPhraseBeatCounts,
  getPhraseIndex,
} from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import type { Memo } from "@/lib/grid/memo";
import { useFormatters } from "@/lib/i18n/formatters";
import type { Note } from "@/lib/notes/note-file";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const PREVIEW_MEMO_COUNT = 2;

export function NotePreviewCard({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { grid, memos, formation } = note;
  const statistics = [
    { label: t("notes.tempo.bpm"), value: grid.bpm },
    { label: t("notes.import.phrases"), value: grid.phraseStarts.length },
    { label: t("notes.import.memos"), value: memos.length },
  ];
  return (
    <Card style={styles.card}>
      <View style={styles.banner}>
        <Rings
          color={colors.black}
          opacity={0.07}
          radii={[118, 62]}
          centerX="87%"
        />
        <View style={styles.titles}>
          <Text variant="overline" color="white">
            {t("notes.import.overline")}
          </Text>
          <Text
            role="heading"
            variant="title"
            color="white"
            style={styles.name}
          >
            {note.slotName || t("notes.import.defaultName")}
          </Text>
          <Text variant="bodySmallStrong" color="white" numberOfLines={3}>
            {note.title}
          </Text>
        </View>
        <Icon symbol={icons.notes} size={36} color={colors.accent} />
      </View>
      <View style={styles.body}>
        <View style={styles.statistics}>
          {statistics.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              style={[styles.statistic, index > 0 && styles.divided]}
            >
              <Text variant="title" isCompact>
                {formatNumber(value)}
              </Text>
              <Text variant="caption" color="textSecondary" isCentered>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <PhraseStrip phraseBeatCounts={getPhraseBeatCounts(grid)} />
        {memos.slice(0, PREVIEW_MEMO_COUNT).map((memo) => (
          <MemoLine key={memo.beatIndex} grid={grid} memo={memo} />
        ))}
        {formation && (
          <View style={styles.line}>
            <Badge label={t("notes.formation")} />
            <Text variant="bodySmall" style={styles.lineText}>
              {t("notes.import.dancerCount", {
                count: formation.dancers.length,
              })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

function MemoLine({ grid, memo }: { grid: Grid; memo: Memo }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = getPhraseTone(useTheme(), getPhraseIndex(grid, memo.beatIndex));
  return (
    <View style={styles.line}>
      <View style={[styles.barBadge, { backgroundColor: tone.tint }]}>
        <Text variant="label" isCompact style={{ color: tone.onTint }}>
          {t("notes.import.bar", {
            barNumber: getBarNumber(grid, memo.beatIndex),
          })}
        </Text>
      </View>
      <Text variant="bodySmall" numberOfLines={1} style={styles.lineText}>
        {memo.text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    card: { borderRadius: radius.cardLarge },
    banner: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      overflow: "hidden",
      padding: spacing.lg,
      paddingRight: 28,
      backgroundColor: tones.violet.solid,
    },
    titles: { flex: 1, gap: spacing.xxs },
    name: { fontSize: 26, lineHeight: 31 },
    body: {
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: 14,
    },
    statistics: { flexDirection: "row" },
    statistic: { flex: 1, alignItems: "center" },
    divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
    line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    lineText: { flex: 1 },
    barBadge: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radius.full,
    },
  }),
);
