import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { MAX_DANCER_COUNT, MIN_DANCER_COUNT } from "@/lib/formation/formation";
import { spacing } from "@/lib/theme/tokens";

type DancerCountRowProps = {
  dancerCount: number;
  onStep: (direction: -1 | 1) => void;
};

export function DancerCountRow({
  dancerCount,
  onStep,
}: DancerCountRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TutorialTarget name="formation.dancerCount" style={styles.row}>
      <View style={styles.texts}>
        <Text variant="bodyStrong" isCompact>
          {t("formation.dancers.onStage")}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isCompact>
          {t("formation.dancers.range", {
            min: MIN_DANCER_COUNT,
            max: MAX_DANCER_COUNT,
          })}
        </Text>
      </View>
      <Stepper
        label={t("formation.dancers.countLabel")}
        valueText={String(dancerCount)}
        canDecrease={dancerCount > MIN_DANCER_COUNT}
        canIncrease={dancerCount < MAX_DANCER_COUNT}
        onStep={onStep}
      />
    </TutorialTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, paddingLeft: spacing.xxs },
});
