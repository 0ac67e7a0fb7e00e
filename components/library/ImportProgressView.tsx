import { useKeepAwake } from "expo-keep-awake";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { LimitedTextScale, Text } from "@/components/ui/Text";
import { danceStyleSchema, type DanceStyle } from "@/lib/grid/grid";
import { formatDuration } from "@/lib/i18n/formatters";
import type { TimedImportProgress } from "@/lib/library/use-song-import";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import { goBack } from "@/lib/ui/navigation";

import { CountRing } from "./CountRing";
import { ImportStages } from "./ImportStages";
import {
  ADD_SONG_TUTORIAL,
  PROGRESS_TARGET,
  STYLE_CONTROL_TARGET,
} from "./tutorials";

const MIN_TALL_SCREEN_HEIGHT = 780;
const SECONDS_PER_MINUTE = 60;

type ImportProgressViewProps = {
  fileName: string;
  progress: TimedImportProgress;
  /** Undefined lets the analysis choose. */
  style: DanceStyle | undefined;
  onChangeStyle: (style: DanceStyle | undefined) => void;
};

function formatRemainingTime(t: TFunction, seconds: number): string {
  return seconds < SECONDS_PER_MINUTE
    ? t("library.import.secondsLeft", { count: seconds })
    : t("library.import.minutesLeft", {
        count: Math.round(seconds / SECONDS_PER_MINUTE),
      });
}

export function ImportProgressView({
  fileName,
  progress,
  style,
  onChangeStyle,
}: ImportProgressViewProps): ReactNode {
  // A locked iPhone suspends the app, which interrupts the decoder.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const { stage, fraction, bpm, durationMs, remainingSeconds } = progress;
  const styleOptions = [
    { value: "auto" as const, label: t("library.import.autoStyle") },
    ...danceStyleSchema.options.map((value) => ({
      value,
      label: t(`common.style.${value}`),
    })),
  ];
  return (
    <Screen
      header={
        <ScreenHeader
          title={t("library.add.title")}
          tutorial={ADD_SONG_TUTORIAL}
        />
      }
      footer={
        <LimitedTextScale>
          <ProgressFooter />
        </LimitedTextScale>
      }
    >
      <Card isPadded style={styles.card}>
        <CountRing
          fraction={fraction}
          bpm={bpm}
          size={isTallScreen ? 208 : 128}
        />
        <View style={styles.texts}>
          <Text role="heading" variant="title" isCentered>
            {t("library.import.title")}
          </Text>
          <Text
            variant="bodySmall"
            color="textSecondary"
            isCentered
            numberOfLines={2}
          >
            {durationMs === null
              ? fileName
              : `${fileName} · ${formatDuration(durationMs)}`}
          </Text>
        </View>
        <TutorialTarget name={PROGRESS_TARGET} style={styles.texts}>
          <ProgressBar
            label={t("library.import.progress")}
            fraction={fraction}
          />
          <View style={styles.progressLabels}>
            <Text variant="caption" isTabular>
              {t("library.import.percent", {
                percent: Math.round(fraction * 100),
              })}
            </Text>
            {remainingSeconds !== null && (
              <Text variant="caption" color="textSecondary">
                {formatRemainingTime(t, remainingSeconds)}
              </Text>
            )}
          </View>
        </TutorialTarget>
        <TutorialTarget name={STYLE_CONTROL_TARGET}>
          <SegmentedControl
            label={t("library.import.style")}
            options={styleOptions}
            value={style ?? "auto"}
            onChange={(value) =>
              onChangeStyle(value === "auto" ? undefined : value)
            }
          />
        </TutorialTarget>
      </Card>
      <ImportStages currentStage={stage} bpm={bpm} />
    </Screen>
  );
}

function ProgressFooter(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.privacy}>
        <Icon symbol={icons.lock} size={16} color={colors.textSecondary} />
        <Text
          variant="bodySmall"
          color="textSecondary"
          style={styles.privacyText}
        >
          {t("library.import.privacy")}
        </Text>
      </View>
      <Button label={t("common.cancel")} variant="outline" onPress={goBack} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.cardLarge, paddingTop: 22 },
  texts: { gap: spacing.xs },
  progressLabels: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  privacy: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  privacyText: { flexShrink: 1 },
});
