import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Card } from "@/components/ui/Card";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import { getSpeedRampAtom } from "@/lib/playback/practice-settings";
import {
  getRampPassCount,
  MAX_SPEED,
  MIN_SPEED,
  offsetSpeed,
  SPEED_STEP,
  type SpeedRamp,
} from "@/lib/playback/speed";
import { usePlayback } from "@/lib/playback/use-playback";
import { createThemedStyles } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

import { ToggleRow } from "./ToggleRow";

const MIN_BAR_HEIGHT = 12;
const MAX_BAR_HEIGHT = 40;

export function SpeedRampCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatSpeed } = useFormatters();
  const [ramp, setRamp] = useAtom(getSpeedRampAtom(usePlayback().songId));
  const hasRoomToShrink = getRampPassCount(ramp) > 2;
  return (
    <Card>
      <TutorialTarget name="practice.ramp">
        <ToggleRow
          label={t("practice.ramp.title")}
          subtitle={t("practice.ramp.hint", { step: formatSpeed(SPEED_STEP) })}
          isOn={ramp.isOn}
          onChange={(isOn) => setRamp({ ...ramp, isOn })}
        />
      </TutorialTarget>
      {ramp.isOn && (
        <View style={styles.body}>
          <RampProgress ramp={ramp} />
          <View style={styles.steppers}>
            <Stepper
              label={t("practice.ramp.fromLabel")}
              caption={t("practice.ramp.from")}
              valueText={formatSpeed(ramp.fromSpeed)}
              canDecrease={ramp.fromSpeed > MIN_SPEED}
              canIncrease={hasRoomToShrink}
              onStep={(direction) =>
                setRamp({
                  ...ramp,
                  fromSpeed: offsetSpeed(ramp.fromSpeed, direction),
                })
              }
              style={styles.stepper}
            />
            <Stepper
              label={t("practice.ramp.toLabel")}
              caption={t("practice.ramp.to")}
              valueText={formatSpeed(ramp.toSpeed)}
              canDecrease={hasRoomToShrink}
              canIncrease={ramp.toSpeed < MAX_SPEED}
              onStep={(direction) =>
                setRamp({
                  ...ramp,
                  toSpeed: offsetSpeed(ramp.toSpeed, direction),
                })
              }
              style={styles.stepper}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

/** One rising bar for each pass, filled up to the current one. */
function RampProgress({ ramp }: { ramp: SpeedRamp }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { loopAtom, passNumberAtom } = usePlayback();
  const hasLoop = useAtomValue(loopAtom) !== null;
  const pass = useAtomValue(passNumberAtom);
  const total = getRampPassCount(ramp);
  const heightStep = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / (total - 1);
  const progressText =
    pass > total
      ? t("practice.ramp.finished", { pass })
      : t("practice.ramp.progress", { pass, total });
  return (
    <>
      <View aria-hidden style={styles.bars}>
        {Array.from({ length: total }, (_, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              hasLoop && index < pass && styles.playedBar,
              { height: MIN_BAR_HEIGHT + index * heightStep },
            ]}
          />
        ))}
      </View>
      <Text
        variant="bodySmallStrong"
        color={hasLoop ? "primary" : "textSecondary"}
        isCentered
      >
        {hasLoop ? progressText : t("practice.ramp.needsLoop")}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    body: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    steppers: { flexDirection: "row", gap: spacing.sm },
    stepper: { flex: 1 },
    bars: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
    bar: { flex: 1, borderRadius: 6, backgroundColor: colors.primaryContainer },
    playedBar: { backgroundColor: colors.primary },
  }),
);
