import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { AnalysisStage } from "@/lib/analysis/analyze-features";
import { useFormatters } from "@/lib/i18n/formatters";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const STAGES: AnalysisStage[] = ["beats", "count", "phrases"];
const MARK_SIZE = 24;

type ImportStagesProps = { currentStage: AnalysisStage; bpm: number | null };

export function ImportStages({
  currentStage,
  bpm,
}: ImportStagesProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const currentIndex = STAGES.indexOf(currentStage);
  return (
    <ListCard>
      {STAGES.map((stage, stageIndex) => {
        const isDone = stageIndex < currentIndex;
        const isPending = stageIndex > currentIndex;
        return (
          <View
            key={stage}
            accessible
            aria-busy={stage === currentStage}
            style={styles.row}
          >
            <View
              style={[
                styles.mark,
                isDone && styles.doneMark,
                isPending && styles.pendingMark,
              ]}
            >
              {isDone && (
                <Icon symbol={icons.check} size={16} color={colors.success} />
              )}
              {stage === currentStage && (
                <ActivityIndicator aria-hidden color={colors.primary} />
              )}
            </View>
            <Text
              variant="bodyStrong"
              color={isPending ? "textSecondary" : "textPrimary"}
              style={styles.label}
            >
              {t(`library.import.stages.${stage}`)}
            </Text>
            {stage === "beats" && bpm !== null && (
              <Text variant="bodySmall" color="textSecondary">
                {formatBpm(bpm)}
              </Text>
            )}
          </View>
        );
      })}
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: 11,
    },
    mark: {
      width: MARK_SIZE,
      height: MARK_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
    },
    doneMark: { backgroundColor: colors.successContainer },
    pendingMark: {
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.borderStrong,
    },
    label: { flex: 1 },
  }),
);
