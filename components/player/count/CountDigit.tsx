import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import type { CountState } from "@/lib/playback/count-state";
import { durationsMs, fonts } from "@/lib/theme/tokens";

const BEAT_SCALE = 1.06;
const COUNT_ONE_SCALE = 1.12;
/** The height of Inter's line box, in font sizes. Its digits are centred in it. */
const LINE_BOX_RATIO = 1.22;

type CountDigitProps = {
  state: Pick<CountState, "beatIndex" | "count" | "isBeforeFirstBeat">;
  fontSize: number;
  color: string;
};

/** The big count, centred in its parent. It switches on the beat and then settles. */
export function CountDigit({
  state,
  fontSize,
  color,
}: CountDigitProps): ReactNode {
  const { t } = useTranslation();
  const { beatIndex, count, isBeforeFirstBeat } = state;
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    if (isMotionReduced || isBeforeFirstBeat) return;
    scale.set(
      withSequence(
        withTiming(count === 1 ? COUNT_ONE_SCALE : BEAT_SCALE, { duration: 0 }),
        withTiming(1, {
          duration: durationsMs.beat,
          easing: Easing.out(Easing.quad),
        }),
      ),
    );
  }, [beatIndex, count, isBeforeFirstBeat, isMotionReduced, scale]);

  return (
    <View
      accessible
      role="img"
      aria-label={
        isBeforeFirstBeat
          ? t("player.count.ready")
          : t("player.count.label", { beat: count })
      }
      testID="big-count"
      style={styles.frame}
    >
      <Animated.View
        style={[
          styles.box,
          { width: fontSize, height: fontSize * LINE_BOX_RATIO },
          scaleStyle,
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[
            styles.digit,
            { fontSize, color },
            isBeforeFirstBeat && styles.waiting,
          ]}
        >
          {count}
        </Text>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
  },
  box: { position: "absolute", alignItems: "center", justifyContent: "center" },
  digit: { fontFamily: fonts.displayBlack, includeFontPadding: false },
  waiting: { opacity: 0.6 },
});
