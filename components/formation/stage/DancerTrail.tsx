import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getPathColor } from "@/lib/formation/dancer-colors";

import { OFFSTAGE_POINT, type StageMotion } from "./use-stage-motion";

/** The view's length before it is scaled to the trail's. */
const BASE_LENGTH = 100;
/** Android cannot decompose a transform whose scale is 0. */
const MIN_LENGTH = 0.1;
const LINE_WIDTH = 3;
const WIDE_OPACITY = 0.45;

type DancerTrailProps = {
  dancerIndex: number;
  color: string;
  motion: StageMotion;
  /** Draws a translucent band of this width instead of a line. */
  wideWidth?: number;
};

/**
 * Joins the dancer to their point in the previous keyframe. It is a transformed view, because an
 * animated SVG line would redraw the whole SVG on every frame.
 */
export function DancerTrail({
  dancerIndex,
  color,
  motion: { points, origins },
  wideWidth,
}: DancerTrailProps): ReactNode {
  const transformStyle = useAnimatedStyle(() => {
    const to = points.get()[dancerIndex] ?? OFFSTAGE_POINT;
    const from = origins.get()[dancerIndex] ?? to;
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    return {
      transform: [
        { translateX: (from.x + to.x) / 2 },
        { translateY: (from.y + to.y) / 2 },
        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(4)}rad` },
        { scaleX: Math.max(MIN_LENGTH, length) / BASE_LENGTH },
      ],
    };
  });
  const height = wideWidth ?? LINE_WIDTH;
  const look = wideWidth
    ? { backgroundColor: color, opacity: WIDE_OPACITY }
    : { backgroundColor: getPathColor(color) };
  return (
    <Animated.View
      style={[styles.trail, look, { height, top: -height / 2 }, transformStyle]}
    />
  );
}

const styles = StyleSheet.create({
  trail: {
    position: "absolute",
    left: -BASE_LENGTH / 2,
    width: BASE_LENGTH,
    pointerEvents: "none",
  },
});
