import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import {
  clickVolumePercentAtom,
  COUNT_IN_BEAT_COUNTS,
  countInBeatCountAtom,
  isClickOnAtom,
  MIN_CLICK_VOLUME_PERCENT,
} from "@/lib/playback/practice-settings";
import { useHasVideo } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

import { PracticeSlider } from "./PracticeSlider";
import { ToggleRow } from "./ToggleRow";

const VOLUME_STEP_PERCENT = 5;

export function ClickCard(): ReactNode {
  const { t } = useTranslation();
  const hasVideo = useHasVideo();
  const [isClickOn, setIsClickOn] = useAtom(isClickOnAtom);
  const [countInBeatCount, setCountInBeatCount] = useAtom(countInBeatCountAtom);
  const isClicking = isClickOn && !hasVideo;
  return (
    <ListCard>
      <View>
        <ToggleRow
          label={t("practice.click.title")}
          subtitle={t(
            hasVideo ? "practice.click.unavailable" : "practice.click.hint",
          )}
          isOn={isClicking}
          disabled={hasVideo}
          onChange={setIsClickOn}
        />
        {isClicking && <VolumeRow />}
      </View>
      <ListRow
        title={t("practice.countIn.title")}
        subtitle={t("practice.countIn.hint")}
        trailing={
          <SegmentedControl
            label={t("practice.countIn.title")}
            options={COUNT_IN_BEAT_COUNTS.map((value) => ({
              value,
              label: value === 0 ? t("practice.countIn.off") : String(value),
            }))}
            value={countInBeatCount}
            onChange={setCountInBeatCount}
            isInline
          />
        }
      />
    </ListCard>
  );
}

function VolumeRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [percent, setPercent] = useAtom(clickVolumePercentAtom);
  return (
    <View style={styles.volume}>
      <Icon symbol={icons.volume} color={colors.textSecondary} />
      <PracticeSlider
        label={t("practice.click.volume")}
        value={percent}
        valueText={t("practice.click.percent", { percent })}
        minimumValue={MIN_CLICK_VOLUME_PERCENT}
        maximumValue={100}
        step={VOLUME_STEP_PERCENT}
        onValueChange={setPercent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  volume: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
  },
});
