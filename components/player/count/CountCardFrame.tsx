import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { Rings } from "@/components/ui/Rings";
import { BEATS_PER_MEASURE } from "@/lib/grid/grid";
import type { CountState } from "@/lib/playback/count-state";
import { addOpacity } from "@/lib/theme/colors";
import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { COUNTS } from "../grid/CountRow";
import { getCountTones, WARNING_TRANSITION } from "./count-tones";
import { CountDigit } from "./CountDigit";

/** The digit's column and the rings around it, in card heights. */
const DIGIT_WIDTH_RATIO = 0.92;
const DISC_RADIUS_RATIO = 0.62;
const RING_RADIUS_RATIOS = [1.62, 1.28, 0.95, DISC_RADIUS_RATIO];
const DISC_CENTER_RATIO = 0.32;

type CountCardFrameProps = {
  state: CountState;
  height: number;
  /** Shown beside the digit, above the bar's progress, in the surrounding tone's `onSolid`. */
  children: ReactNode;
};

export function CountCardFrame({
  state,
  height,
  children,
}: CountCardFrameProps): ReactNode {
  const { digitTone, surroundTone, ringColor, ringOpacity } = getCountTones(
    useTheme(),
    state,
  );
  const centerX = height * DISC_CENTER_RATIO;
  const playedCount = state.isBeforeFirstBeat ? 0 : state.count;
  return (
    <Animated.View
      testID="count-card"
      style={[
        styles.card,
        WARNING_TRANSITION,
        { height, backgroundColor: surroundTone.solid },
      ]}
    >
      <Rings
        color={ringColor}
        opacity={ringOpacity}
        radii={RING_RADIUS_RATIOS.map((ratio) => ratio * height)}
        centerX={centerX}
      />
      {state.warning && (
        <Rings
          color={digitTone.solid}
          opacity={1}
          radii={[DISC_RADIUS_RATIO * height]}
          centerX={centerX}
        />
      )}
      <View style={{ width: height * DIGIT_WIDTH_RATIO }}>
        <CountDigit state={state} fontSize={height} color={digitTone.onSolid} />
      </View>
      <View style={[styles.details, { paddingVertical: height / 12 }]}>
        {children}
        <View style={styles.progress}>
          {COUNTS.map((count) => (
            <View
              key={count}
              style={[
                count % BEATS_PER_MEASURE === 0
                  ? styles.tapPip
                  : styles.stepPip,
                count === BEATS_PER_MEASURE && styles.measureEnd,
                {
                  backgroundColor: addOpacity(
                    surroundTone.onSolid,
                    count <= playedCount ? 1 : 0.3,
                  ),
                },
              ]}
            />
          ))}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    marginHorizontal: spacing.md,
    overflow: "hidden",
    borderRadius: radius.countCard,
  },
  details: {
    flex: 1,
    justifyContent: "space-between",
    paddingLeft: spacing.lg,
    paddingRight: 14,
  },
  progress: { height: 8, flexDirection: "row", gap: 3 },
  stepPip: { flex: 1, borderRadius: radius.full },
  tapPip: { width: 8, borderRadius: radius.full },
  measureEnd: { marginRight: 6 },
});
