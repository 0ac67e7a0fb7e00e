import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { usePlayback } from "@/lib/playback/use-playback";
import type { Tone } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { PlayButton } from "../controls/PlayButton";
import { BAR_JUMPS } from "../controls/TransportRow";
import { usePlayerMetrics } from "../use-player-metrics";

export const FullscreenTransport = memo(function FullscreenTransport({
  tone,
}: {
  tone: Tone;
}): ReactNode {
  const { t } = useTranslation();
  const { jumpBar } = usePlayback();
  const size = usePlayerMetrics().transportHeight;

  const renderJumpButton = (target: keyof typeof BAR_JUMPS) => (
    <IconButton
      label={t(`player.controls.${target}Bar`)}
      icon={BAR_JUMPS[target].icon}
      overlayColor={tone.onSolid}
      onPress={() => jumpBar(BAR_JUMPS[target].direction)}
      style={{ width: size, height: size, borderRadius: radius.full }}
    />
  );

  return (
    <View style={styles.row}>
      {renderJumpButton("previous")}
      <PlayButton
        iconColor={tone.solid}
        style={{ backgroundColor: tone.onSolid }}
      />
      {renderJumpButton("next")}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 18 },
});
