import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { getIsPracticeActiveAtom } from "@/lib/playback/practice-settings";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";

import { usePlayerMetrics } from "../use-player-metrics";
import { ControlPanel } from "./ControlPanel";
import { LoopControl } from "./LoopControl";
import { PlayButton } from "./PlayButton";
import { SpeedStepper } from "./SpeedStepper";
import { SplitButton } from "./SplitButton";
import { BarJumpButton, TransportButton, TransportRow } from "./TransportRow";

export function PlayerControls(): ReactNode {
  const { t } = useTranslation();
  const { songId, gridAtom } = usePlayback();
  const grid = useAtomValue(gridAtom);
  const isPracticeActive = useAtomValue(getIsPracticeActiveAtom(songId));
  const openSheet = useSetAtom(playerSheetAtom);
  const { gap, toolHeight } = usePlayerMetrics();
  return (
    <ControlPanel>
      <TutorialTarget
        name="player.tools"
        style={[styles.tools, { gap, height: toolHeight }]}
      >
        <SpeedStepper style={styles.speed} />
        {grid && <TempoControl bpm={grid.bpm} />}
        {grid && <LoopControl grid={grid} />}
      </TutorialTarget>
      <TutorialTarget name="player.transport">
        <TransportRow>
          <TransportButton
            icon={icons.notes}
            label={t("player.controls.notes")}
            onPress={() => openSheet({ type: "noteSlots" })}
          />
          <BarJumpButton target="previous" />
          <PlayButton />
          <BarJumpButton target="next" />
          <TransportButton
            icon={icons.practice}
            label={t("practice.title")}
            isActive={isPracticeActive}
            onPress={() => openSheet({ type: "practice" })}
          />
        </TransportRow>
      </TutorialTarget>
    </ControlPanel>
  );
}

function TempoControl({ bpm }: { bpm: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatBpm } = useFormatters();
  const openSheet = useSetAtom(playerSheetAtom);
  const onPress = () => openSheet({ type: "tempo" });
  return (
    <SplitButton
      style={styles.tempo}
      left={{
        label: t("player.controls.tempo", { bpm: formatBpm(bpm) }),
        onPress,
        content: (
          <>
            <Text variant="bodyStrong" isCompact isTabular>
              {formatNumber(bpm)}
            </Text>
            <Text variant="label" color="textSecondary" isCompact>
              {t("player.controls.bpm")}
            </Text>
          </>
        ),
      }}
      right={{
        label: t("player.controls.tapTempo"),
        onPress,
        content: (
          <Text variant="bodyStrong" color="primary" isCompact>
            {t("player.controls.tap")}
          </Text>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: "row" },
  speed: { flexGrow: 0, flexBasis: 136 },
  tempo: { flexGrow: 6, flexBasis: 92 },
});
