import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Card } from "@/components/ui/Card";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import {
  danceRoleAtom,
  getStepPatternAtom,
} from "@/lib/playback/practice-settings";
import {
  danceRoleSchema,
  stepPatternSchema,
  type Step,
} from "@/lib/playback/step-patterns";
import { usePlayback } from "@/lib/playback/use-playback";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

import { StepRow } from "./StepRow";

export function StepPatternCard(): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [pattern, setPattern] = useAtom(
    getStepPatternAtom(usePlayback().songId),
  );
  const [role, setRole] = useAtom(danceRoleAtom);

  function getCellColors(_count: number, { kind }: Step) {
    const { solid, onSolid, tint, onTint } = tones.red;
    if (kind === "step") return { fillColor: tint, textColor: onTint };
    if (kind === "pause")
      return {
        fillColor: colors.surfaceMuted,
        textColor: colors.textSecondary,
      };
    return { fillColor: solid, textColor: onSolid };
  }

  return (
    <Card style={styles.card}>
      <Text variant="bodyStrong" style={styles.title}>
        {t("practice.pattern.title")}
      </Text>
      <TutorialTarget name="practice.pattern">
        <SegmentedControl
          label={t("practice.pattern.title")}
          options={stepPatternSchema.options.map((value) => ({
            value,
            label: t(`practice.pattern.${value}`),
          }))}
          value={pattern}
          onChange={setPattern}
        />
      </TutorialTarget>
      <StepRow
        getCellColors={getCellColors}
        captionColor={colors.textSecondary}
      />
      <SegmentedControl
        label={t("practice.role.title")}
        options={danceRoleSchema.options.map((value) => ({
          value,
          label: t(`practice.role.${value}`),
        }))}
        value={role}
        onChange={setRole}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  title: { paddingLeft: spacing.xxs },
});
