import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { FREE_ANALYSIS_LIMIT, FREE_SONG_LIMIT } from "@/lib/plan/plan-rules";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

const LIMITS = [
  { labelKey: "plan.songs", limit: FREE_SONG_LIMIT },
  { labelKey: "plan.analyses", limit: FREE_ANALYSIS_LIMIT },
] as const;

export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const labelStyle = useIsTextEnlarged() ? styles.fullWidthLabel : styles.label;
  return (
    <TutorialTarget name="paywall.comparison">
      <ListCard style={styles.card}>
        <View aria-hidden style={styles.row}>
          <Text variant="overline" color="textSecondary" style={labelStyle}>
            {t("plan.comparison.title")}
          </Text>
          <Text
            variant="overline"
            color="textSecondary"
            isCentered
            style={styles.free}
          >
            {t("plan.comparison.free")}
          </Text>
          <Text
            variant="overline"
            color="primary"
            isCentered
            style={styles.pro}
          >
            {t("plan.comparison.pro")}
          </Text>
        </View>
        {LIMITS.map(({ labelKey, limit }) => (
          <View
            key={labelKey}
            accessible
            aria-label={t("plan.comparison.limitLabel", {
              name: t(labelKey),
              limit,
            })}
            style={styles.row}
          >
            <Text variant="bodyStrong" style={labelStyle}>
              {t(labelKey)}
            </Text>
            <Text color="textSecondary" isCentered style={styles.free}>
              {limit}
            </Text>
            <Text
              variant="bodyStrong"
              color="primary"
              isCentered
              style={styles.pro}
            >
              {t("plan.comparison.unlimited")}
            </Text>
          </View>
        ))}
        <View
          accessible
          aria-label={t("plan.comparison.featuresLabel")}
          style={styles.row}
        >
          <Text variant="bodyStrong" style={labelStyle}>
            {t("plan.comparison.features")}
          </Text>
          <View style={styles.free}>
            <Icon symbol={icons.check} size={20} color={colors.textSecondary} />
          </View>
          <View style={styles.pro}>
            <Icon symbol={icons.check} size={20} color={colors.primary} />
          </View>
        </View>
      </ListCard>
    </TutorialTarget>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: 9,
  },
  label: { flex: 8 },
  fullWidthLabel: { width: "100%" },
  free: { flex: 4, alignItems: "center" },
  pro: { flex: 6, alignItems: "center" },
});
