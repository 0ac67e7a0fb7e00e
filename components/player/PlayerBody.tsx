import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { useHasVideo } from "@/lib/playback/use-playback";

import { PlayerControls } from "./controls/PlayerControls";
import { CountCard } from "./count/CountCard";
import { BeatGrid } from "./grid/BeatGrid";
import { Waveform } from "./media/Waveform";
import { PlaybackGate } from "./PlaybackGate";
import { UncertainCountHint } from "./UncertainCountHint";
import { usePlayerMetrics } from "./use-player-metrics";

export function PlayerBody(): ReactNode {
  const hasVideo = useHasVideo();
  const { gap, waveformHeight, countCardHeight, videoCountCardHeight } =
    usePlayerMetrics();
  return (
    <>
      <PlaybackGate>
        <View style={{ gap, paddingTop: hasVideo ? gap : gap / 2 }}>
          {!hasVideo && <Waveform height={waveformHeight} />}
          <TutorialTarget name="player.count">
            <CountCard
              height={hasVideo ? videoCountCardHeight : countCardHeight}
            />
          </TutorialTarget>
          <UncertainCountHint />
        </View>
        <TutorialTarget name="player.grid" style={styles.grid}>
          <BeatGrid />
        </TutorialTarget>
      </PlaybackGate>
      <PlayerControls />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginTop: 2 },
});
