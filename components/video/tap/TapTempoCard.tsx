import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { MAX_TAP_COUNT } from "@/lib/grid/tap-tempo";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import type { TapSession } from "@/lib/video/tap-session";
import { computeMeanBpm } from "@/lib/video/tapped-grid";

export function TapTempoCard({ session }: { session: TapSession }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { fit } = session;
  const tapCount = session.tapTimesMs.length;
  const isTappingAlong = tapCount > MAX_TAP_COUNT;
  return (
    <TutorialTarget name="tap.tempo" style={styles.card}>
      <View style={[styles.row, styles.heading]}>
        <Text variant="overline" color="primary" isCompact style={styles.label}>
          {t(isTappingAlong ? "video.tap.along" : "video.tap.tempo")}
        </Text>
        {fit && (
          <Badge
            label={t(fit.isSteady ? "video.tap.steady" : "video.tap.uneven")}
            tint={fit.isSteady ? "success" : "warning"}
            icon={fit.isSteady ? icons.checkCircle : icons.warning}
          />
        )}
      </View>
      <View style={styles.tempo}>
        <Text variant="display" isTabular isCompact style={styles.bpm}>
          {fit ? formatNumber(computeMeanBpm(fit.beatTimesMs)) : "–"}
        </Text>
        <Text variant="bodyStrong" color="textSecondary" isCompact>
          {t("video.tap.unit")}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.dots}>
          {Array.from({ length: MAX_TAP_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < tapCount && styles.filledDot]}
            />
          ))}
        </View>
        <Text
          variant="caption"
          color="textSecondary"
          isCompact
          style={styles.label}
        >
          {isTappingAlong
            ? t("video.tap.tapCount", { count: tapCount })
            : t("video.tap.progress", { tapCount, total: MAX_TAP_COUNT })}
        </Text>
      </View>
    </TutorialTarget>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      flex: 1,
      justifyContent: "space-evenly",
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.countCard,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      gap: spacing.sm,
    },
    heading: { minHeight: 24 },
    label: { flexShrink: 1 },
    tempo: { flexDirection: "row", alignItems: "baseline", gap: 6 },
    bpm: { fontSize: 38, lineHeight: 40 },
    dots: { flexDirection: "row", gap: 3 },
    dot: {
      width: 11,
      height: 11,
      borderRadius: radius.full,
      borderWidth: 1.5,
      borderColor: colors.borderStrong,
    },
    filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
