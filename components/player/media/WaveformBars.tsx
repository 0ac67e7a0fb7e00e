import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { getWaveformAtom } from "@/lib/library/song-analysis";
import { isInRange } from "@/lib/playback/loop";
import type { TimeRange } from "@/lib/playback/playback-memory";
import { usePlayback } from "@/lib/playback/use-playback";
import {
  getRangeFraction,
  listWaveformBars,
} from "@/lib/playback/waveform-view";
import { createThemedStyles, getPhraseTone, useTheme } from "@/lib/theme/theme";
import { durationsMs, radius } from "@/lib/theme/tokens";

import { LOOP_FLAG_SIZE, LoopFlag } from "../LoopFlag";

const BAR_PITCH = 5;
const MIN_BAR_HEIGHT_PERCENT = 10;
const BAR_HEIGHT_RANGE_PERCENT = 52;

type WaveformBarsProps = {
  durationMs: number;
  shownRange: TimeRange;
  loopRange: TimeRange | null;
  width: number;
};

export function WaveformBars({
  durationMs,
  shownRange,
  loopRange,
  width,
}: WaveformBarsProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const { songId, gridAtom } = usePlayback();
  const peaks = useAtomValue(getWaveformAtom(songId));
  const grid = useAtomValue(gridAtom);
  if (!grid) return null;
  const bars = listWaveformBars(
    { peaks, durationMs, grid },
    shownRange,
    Math.floor(width / BAR_PITCH),
  );
  const loopEdges = loopRange && {
    left: getRangeFraction(shownRange, loopRange.startMs) * width,
    right: (1 - getRangeFraction(shownRange, loopRange.endMs)) * width,
  };

  return (
    <Animated.View
      key={`${shownRange.startMs}-${shownRange.endMs}`}
      entering={FadeIn.duration(durationsMs.sheet)}
      style={styles.bars}
    >
      {loopEdges && <View style={[styles.loop, styles.loopFill, loopEdges]} />}
      {bars.map(({ level, timeMs, phraseIndex }) => {
        const tone = getPhraseTone(theme, phraseIndex);
        const isMuted = loopRange && !isInRange(loopRange, timeMs);
        return (
          <View
            key={timeMs}
            style={[
              styles.bar,
              {
                // Squaring spreads out the levels of a loud, compressed recording.
                height: `${MIN_BAR_HEIGHT_PERCENT + level ** 2 * BAR_HEIGHT_RANGE_PERCENT}%`,
                backgroundColor: isMuted ? tone.tintStrong : tone.solid,
              },
            ]}
          />
        );
      })}
      {loopEdges && (
        <View style={[styles.loop, loopEdges]}>
          <View style={styles.startFlag}>
            <LoopFlag edge="start" />
          </View>
          <View style={styles.endFlag}>
            <LoopFlag edge="end" />
          </View>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bars: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-around",
    },
    bar: { width: 3, borderRadius: radius.full },
    loop: { position: "absolute", top: 0, bottom: 0 },
    loopFill: {
      borderLeftWidth: 1.5,
      borderRightWidth: 1.5,
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    startFlag: { position: "absolute", top: -2, left: 3 - LOOP_FLAG_SIZE },
    endFlag: { position: "absolute", top: -2, right: 3 - LOOP_FLAG_SIZE },
  }),
);
