import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import {
  headphoneDelayMsAtom,
  MAX_HEADPHONE_DELAY_MS,
} from "@/lib/playback/practice-settings";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { PracticeSlider } from "./PracticeSlider";

const DELAY_STEP_MS = 5;

export function DelayCard({
  onCalibrate,
}: {
  onCalibrate: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [delayMs, setDelayMs] = useAtom(headphoneDelayMsAtom);
  const valueText = t("practice.delay.value", { delayMs });
  return (
    <Card>
      <TutorialTarget name="practice.delay">
        <ListRow
          title={t("practice.delay.title")}
          subtitle={t("practice.delay.hint")}
          trailing={
            <Text variant="bodyStrong" color="primary" isTabular>
              {valueText}
            </Text>
          }
        />
        <View style={styles.slider}>
          <PracticeSlider
            label={t("practice.delay.title")}
            value={delayMs}
            valueText={valueText}
            minimumValue={0}
            maximumValue={MAX_HEADPHONE_DELAY_MS}
            step={DELAY_STEP_MS}
            onValueChange={setDelayMs}
          />
        </View>
      </TutorialTarget>
      <Button
        isSmall
        variant="tonal"
        icon={icons.tap}
        label={t("practice.calibration.open")}
        onPress={onCalibrate}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexDirection: "row",
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
  },
  button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
