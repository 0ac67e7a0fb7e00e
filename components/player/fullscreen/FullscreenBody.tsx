import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import type { CountState } from "@/lib/playback/count-state";
import { useHasVideo, usePlayback } from "@/lib/playback/use-playback";
import { addOpacity } from "@/lib/theme/colors";
import { useTheme } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

import { getCountTones, WARNING_TRANSITION } from "../count/count-tones";
import { CountDigit } from "../count/CountDigit";
import { useCountHeading } from "../count/use-count-heading";
import { PlaybackGate } from "../PlaybackGate";
import { StepRow } from "../practice/StepRow";
import { usePlayerMetrics } from "../use-player-metrics";
import { FullscreenHeader } from "./FullscreenHeader";
import { FullscreenTransport } from "./FullscreenTransport";

/** In diameters of the disc behind the digit. */
const DIGIT_SIZE_RATIO = 1.04;
const RING_RADIUS_RATIOS = [1.12, 0.92, 0.71, 0.5];
const NO_BREAK_SPACE = "\u00A0";

export function FullscreenBody(): ReactNode {
  const state = useAtomValue(usePlayback().countStateAtom);
  return (
    <PlaybackGate>{state && <FullscreenCount state={state} />}</PlaybackGate>
  );
}

function FullscreenCount({ state }: { state: CountState }): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const hasVideo = useHasVideo();
  const { gap } = usePlayerMetrics();
  const { surroundTone: tone, ringColor } = getCountTones(theme, state);
  const topInset = hasVideo ? 0 : insets.top;

  function getCellColors(count: number) {
    if (count === state.count && !state.isBeforeFirstBeat) {
      return { fillColor: tone.onSolid, textColor: tone.solid };
    }
    return {
      fillColor: addOpacity(ringColor, count < state.count ? 0.5 : 0.22),
      textColor: tone.onSolid,
    };
  }

  return (
    <Animated.View
      style={[
        styles.screen,
        WARNING_TRANSITION,
        {
          gap: hasVideo ? gap / 2 : gap * 1.5,
          marginTop: -topInset,
          paddingTop: hasVideo ? gap : topInset,
          paddingBottom: insets.bottom + gap,
          backgroundColor: tone.solid,
        },
      ]}
    >
      {!hasVideo && (
        <StatusBar
          style={tone.onSolid === theme.colors.white ? "light" : "dark"}
        />
      )}
      {!hasVideo && <FullscreenHeader overlayColor={tone.onSolid} />}
      <Heading state={state} color={tone.onSolid} isDense={hasVideo} />
      <Disc state={state} />
      <TutorialTarget name="fullscreen.steps" style={styles.margins}>
        <StepRow getCellColors={getCellColors} captionColor={tone.onSolid} />
      </TutorialTarget>
      <Memos state={state} color={tone.onSolid} isDense={hasVideo} />
      <FullscreenTransport tone={tone} />
    </Animated.View>
  );
}

type TextsProps = { state: CountState; color: string; isDense: boolean };

function Heading({ state, color, isDense }: TextsProps): ReactNode {
  const { title, overline } = useCountHeading(state);
  return (
    <View
      style={[styles.margins, isDense ? styles.denseHeading : styles.centered]}
    >
      <Text variant="overline" isCompact style={[styles.overline, { color }]}>
        {overline}
      </Text>
      <Text
        variant={isDense ? "title" : "display"}
        isCompact
        style={[!isDense && styles.title, styles.shrinking, { color }]}
      >
        {title}
      </Text>
    </View>
  );
}

function Disc({ state }: { state: CountState }): ReactNode {
  const { digitTone, ringColor, ringOpacity } = getCountTones(
    useTheme(),
    state,
  );
  const [diameter, setDiameter] = useState(0);
  return (
    <View
      style={styles.disc}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height))
      }
    >
      {diameter > 0 && (
        <>
          <Rings
            color={ringColor}
            opacity={ringOpacity * 1.3}
            radii={RING_RADIUS_RATIOS.map((ratio) => ratio * diameter)}
          />
          {state.warning && (
            <Rings color={digitTone.solid} opacity={1} radii={[diameter / 2]} />
          )}
          <CountDigit
            state={state}
            fontSize={diameter * DIGIT_SIZE_RATIO}
            color={digitTone.onSolid}
          />
        </>
      )}
    </View>
  );
}

/** Both lines keep their height when empty, so that the digit never moves. */
function Memos({
  state: { currentMemo, nextMemo },
  color,
  isDense,
}: TextsProps): ReactNode {
  const { t } = useTranslation();
  const nextText =
    nextMemo &&
    t("player.fullscreen.nextMemo", {
      text: nextMemo.text,
      beats: nextMemo.remainingBeatCount,
    });
  return (
    <View style={[styles.margins, styles.centered]}>
      <Text
        variant={isDense ? "headline" : "display"}
        isCompact
        style={{ color }}
      >
        {currentMemo ?? NO_BREAK_SPACE}
      </Text>
      <Text
        variant={isDense ? "bodySmallStrong" : "button"}
        isCompact
        ellipsizeMode="middle"
        style={{ color }}
      >
        {nextText ?? NO_BREAK_SPACE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  margins: { marginHorizontal: 14 },
  centered: { alignItems: "center", gap: spacing.xxs },
  denseHeading: {
    flexDirection: "row-reverse",
    alignItems: "baseline",
    justifyContent: "center",
    gap: spacing.sm,
  },
  overline: { fontSize: 13, lineHeight: 16 },
  title: { fontSize: 42, lineHeight: 50 },
  shrinking: { flexShrink: 1 },
  // Its rings reach under the texts around it.
  disc: { flex: 1, zIndex: -1, marginHorizontal: spacing.md },
});
