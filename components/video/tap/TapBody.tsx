import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BeatGrid } from "@/components/player/grid/BeatGrid";
import { PlaybackGate } from "@/components/player/PlaybackGate";
import { usePlayerMetrics } from "@/components/player/use-player-metrics";
import { Text } from "@/components/ui/Text";
import { usePlayback } from "@/lib/playback/use-playback";
import { spacing } from "@/lib/theme/tokens";
import { useTapAlong } from "@/lib/video/use-tap-along";

import { TapControls } from "./TapControls";
import { TapCountTile } from "./TapCountTile";
import { TapTempoCard } from "./TapTempoCard";

export function TapBody(): ReactNode {
  const { t } = useTranslation();
  const { gap, videoCountCardHeight: height } = usePlayerMetrics();
  const grid = useAtomValue(usePlayback().gridAtom);
  const tapAlong = useTapAlong();
  const { session } = tapAlong;
  return (
    <PlaybackGate>
      <View style={[styles.cards, { height, marginTop: gap }]}>
        <TapCountTile size={height} tapCount={session.tapTimesMs.length} />
        <TapTempoCard session={session} />
      </View>
      {grid ? (
        // The cells edit the saved grid, which is not the one on display.
        <View aria-hidden style={styles.grid}>
          <BeatGrid />
        </View>
      ) : (
        <View style={styles.placeholder}>
          <Text variant="bodySmall" color="textSecondary" isCompact>
            {t("video.tap.gridPlaceholder")}
          </Text>
        </View>
      )}
      <TapControls {...tapAlong} />
    </PlaybackGate>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", gap: spacing.sm, marginHorizontal: spacing.md },
  grid: { flex: 1, pointerEvents: "none" },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center" },
});
