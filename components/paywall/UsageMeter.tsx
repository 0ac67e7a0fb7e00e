import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { FREE_ANALYSIS_LIMIT, FREE_SONG_LIMIT } from "@/lib/plan/plan-rules";
import { planUsageAtom } from "@/lib/plan/plan-store";
import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { createThemedStyles } from "@/lib/theme/theme";
import { fonts, radius, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

type UsageMeterProps = {
  /** "summary" is a single line of text. */
  variant?: "card" | "summary";
};

/** The free plan's usage. It renders nothing with Pro. */
export function UsageMeter({ variant = "card" }: UsageMeterProps): ReactNode {
  const { t } = useTranslation();
  const { isPro, songCount, analysesUsed } = useAtomValue(planUsageAtom);
  if (isPro) return null;
  if (variant === "card") {
    return (
      <Card>
        <UsageRow />
      </Card>
    );
  }
  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {t("plan.meter.summary", {
        songCount,
        songLimit: FREE_SONG_LIMIT,
        analysesUsed,
        analysisLimit: FREE_ANALYSIS_LIMIT,
      })}
    </Text>
  );
}

export function UsageRow(): ReactNode {
  const { t } = useTranslation();
  const { songCount, analysesUsed } = useAtomValue(planUsageAtom);
  const { openPaywall } = usePlanGate();
  const isTextEnlarged = useIsTextEnlarged();
  const styles = useStyles();
  return (
    <View style={isTextEnlarged ? styles.column : styles.row}>
      <View style={[styles.bars, !isTextEnlarged && styles.barsBesideButton]}>
        <UsageBar
          label={t("plan.songs")}
          used={songCount}
          limit={FREE_SONG_LIMIT}
        />
        <UsageBar
          label={t("plan.analyses")}
          used={analysesUsed}
          limit={FREE_ANALYSIS_LIMIT}
        />
      </View>
      <Button
        label={t("plan.goPro")}
        variant="accent"
        isSmall
        onPress={() => openPaywall("upgrade")}
      />
    </View>
  );
}

type UsageBarProps = { label: string; used: number; limit: number };

function UsageBar({ label, used, limit }: UsageBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // After Pro ends, `used` includes the locked songs.
  const valueText = t("plan.meter.used", {
    used: Math.min(used, limit),
    limit,
  });
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuetext={valueText}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" style={styles.value}>
          {valueText}
        </Text>
      </View>
      <View style={styles.segments}>
        {Array.from({ length: limit }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < used && styles.usedSegment]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      padding: spacing.sm,
      paddingLeft: 14,
    },
    column: { gap: spacing.md, padding: 14 },
    bars: {
      flexDirection: "row",
      flexWrap: "wrap",
      columnGap: spacing.md,
      rowGap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    barsBesideButton: { flex: 1 },
    bar: { flexGrow: 1, paddingBottom: spacing.md },
    labels: {
      flexDirection: "row",
      justifyContent: "space-between",
      gap: spacing.xs,
    },
    value: { fontFamily: fonts.extraBold },
    // Out of the flow: on a phone, growing segments would make each bar claim a whole line.
    segments: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      flexDirection: "row",
      gap: spacing.xxs,
    },
    segment: {
      flex: 1,
      height: 6,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    usedSegment: { backgroundColor: colors.primary },
  }),
);
