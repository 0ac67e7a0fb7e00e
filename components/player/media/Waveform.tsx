import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Text } from "@/components/ui/Text";
import { formatDuration } from "@/lib/i18n/formatters";
import { getSongAtom } from "@/lib/library/song-store";
import { getTimeRange } from "@/lib/playback/loop";
import { usePlayback } from "@/lib/playback/use-playback";
import { getRangeFraction, getShownRange } from "@/lib/playback/waveform-view";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, shadows, spacing } from "@/lib/theme/tokens";

import { TimeLabel } from "./TimeLabel";
import { WaveformBars } from "./WaveformBars";

const CURSOR_WIDTH = 6;

/** The song's levels in its phrases' colours. A tap or a drag seeks. */
export function Waveform({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { songId, gridAtom, loopAtom, positionMs, seek, jumpBar } =
    usePlayback();
  const durationMs = useAtomValue(getSongAtom(songId))?.durationMs ?? 0;
  const grid = useAtomValue(gridAtom);
  const loop = useAtomValue(loopAtom);
  const [width, setWidth] = useState(0);
  const loopRange = grid && loop && getTimeRange(grid, loop);
  const shownRange = getShownRange(durationMs, loopRange);

  const scrubbedMs = useSharedValue<number | null>(null);
  const shownMs = useDerivedValue(() => scrubbedMs.get() ?? positionMs.get());
  const cursorStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: getRangeFraction(shownRange, shownMs.get()) * width },
    ],
  }));

  function getTimeAt(x: number): number {
    "worklet";
    const fraction = Math.min(1, Math.max(0, x / width));
    return (
      shownRange.startMs + fraction * (shownRange.endMs - shownRange.startMs)
    );
  }

  function finishScrub(timeMs: number): void {
    seek(timeMs);
    scrubbedMs.set(null);
  }

  const scrub = Gesture.Pan()
    .minDistance(0)
    .hitSlop({ horizontal: spacing.lg })
    .onBegin(({ x }) => scrubbedMs.set(getTimeAt(x)))
    .onUpdate(({ x }) => scrubbedMs.set(getTimeAt(x)))
    .onFinalize(({ x }) => scheduleOnRN(finishScrub, getTimeAt(x)));

  return (
    <View style={[styles.card, { height }]}>
      <TimeLabel timeMs={shownMs} maxTimeMs={durationMs} />
      <GestureDetector gesture={scrub}>
        <View
          accessible
          role="slider"
          aria-label={t("player.waveform")}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            jumpBar(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.track}
        >
          <WaveformBars
            durationMs={durationMs}
            shownRange={shownRange}
            loopRange={loopRange}
            width={width}
          />
          <Animated.View style={[styles.cursor, cursorStyle]} />
        </View>
      </GestureDetector>
      <Text variant="caption" color="textSecondary" isCompact isTabular>
        {formatDuration(durationMs)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      marginHorizontal: spacing.md,
      paddingHorizontal: spacing.sm,
      overflow: "hidden",
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    track: { flex: 1, alignSelf: "stretch" },
    cursor: {
      position: "absolute",
      top: 4,
      bottom: 4,
      left: -CURSOR_WIDTH / 2,
      width: CURSOR_WIDTH,
      borderRadius: radius.full,
      borderWidth: 1.5,
      borderColor: colors.surface,
      backgroundColor: colors.textPrimary,
    },
  }),
);
