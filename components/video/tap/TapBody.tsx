import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BeatGrid } from "@/components/player/grid/BeatGrid";
import { PlaybackGate } from "@/components/player/PlaybackGate";
import { usePlayerMetrics } from "@/components/player/use-player-metrics";
import { usePlayback } from "@/lib/playback/use-playback";
import { spacing } from "@/lib/theme/tokens";
import { useTapAlong } from "@/lib/video/use-tap-along";

import { GridPlaceholder } from "./GridPlaceholder";
import { TapControls } from "./TapControls";
import { TapCountTile } from "./TapCountTile";
import { TapTempoCard } from "./TapTempoCard";

export function TapBody(): ReactNode {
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
        <GridPlaceholder />
      )}
      <TapControls {...tapAlong} />
    </PlaybackGate>
  );
}

const styles = StyleSheet.create({
  cards: {
    flexDirection: "row",
    gap: spacing.sm,
    marginHorizontal: spacing.md,
  },
  grid: { flex: 1, pointerEvents: "none" },
});
