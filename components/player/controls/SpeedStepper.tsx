import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Stepper } from "@/components/ui/Stepper";
import { useFormatters } from "@/lib/i18n/formatters";
import { MAX_SPEED, MIN_SPEED } from "@/lib/playback/speed";
import { usePlayback } from "@/lib/playback/use-playback";

export function SpeedStepper({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const { speedAtom, stepSpeed } = usePlayback();
  const speed = useAtomValue(speedAtom);
  return (
    <Stepper
      label={t("player.controls.speedLabel")}
      caption={t("player.controls.speed")}
      valueText={formatSpeed(speed)}
      canDecrease={speed > MIN_SPEED}
      canIncrease={speed < MAX_SPEED}
      onStep={stepSpeed}
      style={style}
    />
  );
}
