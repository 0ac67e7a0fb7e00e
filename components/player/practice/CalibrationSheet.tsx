import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TapSurface } from "@/components/ui/TapSurface";
import { Text } from "@/components/ui/Text";
import { CALIBRATION_TAP_COUNT } from "@/lib/playback/delay-calibration";
import { headphoneDelayMsAtom } from "@/lib/playback/practice-settings";
import { useDelayCalibration } from "@/lib/playback/use-delay-calibration";

export function CalibrationSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const setDelayMs = useSetAtom(headphoneDelayMsAtom);
  const { tapCount, delayMs, failure, recordTap } = useDelayCalibration();

  function saveDelay(): void {
    if (delayMs !== null) setDelayMs(delayMs);
    onClose();
  }

  return (
    <Sheet
      overline={t("practice.delay.title")}
      title={t("practice.calibration.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("practice.calibration.save")}
          disabled={delayMs === null}
          onPress={saveDelay}
        />
      }
    >
      {failure && <Banner message={t(`player.failure.${failure}.title`)} />}
      <TapSurface
        label={t("practice.calibration.pad")}
        title={
          delayMs === null
            ? t("practice.calibration.pad")
            : t("practice.delay.value", { delayMs })
        }
        tapCount={tapCount}
        maxTapCount={CALIBRATION_TAP_COUNT}
        onTap={recordTap}
        style={styles.pad}
      />
      <Text color="textSecondary" isCentered>
        {t("practice.calibration.body")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: { minHeight: 168 },
});
