import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Dancer } from "@/lib/formation/formation";
import type { Point } from "@/lib/formation/stage";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { addOpacity } from "@/lib/theme/colors";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, sizes } from "@/lib/theme/tokens";

import { DancerBadge } from "../DancerBadge";
import { NUDGES, useDancerNudge } from "../use-dancer-nudge";
import { OFFSTAGE_POINT, type StageMotion } from "./use-stage-motion";

const SELECTED_SCALE = 1.22;
const HALO_WIDTH = 6;

type DancerDotProps = {
  dancer: Dancer;
  dancerIndex: number;
  diameter: number;
  motion: StageMotion;
  /** The point that a screen reader announces. Undefined during playback. */
  editedPoint: Point | undefined;
  isSelected: boolean;
  isFaded: boolean;
};

/** The stage's gesture handles touches; the handlers here serve screen readers. */
export function DancerDot({
  dancer,
  dancerIndex,
  diameter,
  motion: { points },
  editedPoint,
  isSelected,
  isFaded,
}: DancerDotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setSelection = useSetAtom(useFormationEditor().selectionAtom);
  const { describePoint, nudgeDancer } = useDancerNudge();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = points.get()[dancerIndex] ?? OFFSTAGE_POINT;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  function selectDancer(): void {
    setSelection({ dancerId: dancer.id, hasToolbar: true });
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
    if (nudge) nudgeDancer(dancerIndex, nudge);
    else selectDancer();
  }

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={t("formation.stage.dancer", { label: dancer.label })}
      aria-valuetext={editedPoint && describePoint(editedPoint)}
      aria-selected={isSelected}
      accessibilityActions={[
        { name: "activate" },
        ...NUDGES.map(({ name }) => ({
          name,
          label: t(`formation.nudge.${name}`),
        })),
      ]}
      onAccessibilityAction={handleAction}
      onAccessibilityTap={selectDancer}
      style={[styles.dot, isFaded && styles.faded, positionStyle]}
    >
      <View style={isSelected && styles.halo}>
        <DancerBadge
          dancer={dancer}
          diameter={isSelected ? diameter * SELECTED_SCALE : diameter}
          hasOutline
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    dot: {
      position: "absolute",
      left: -sizes.touchTarget / 2,
      top: -sizes.touchTarget / 2,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: "center",
      justifyContent: "center",
    },
    faded: { opacity: 0.35 },
    halo: {
      padding: HALO_WIDTH,
      borderRadius: radius.full,
      backgroundColor: addOpacity(colors.white, 0.18),
    },
  }),
);
