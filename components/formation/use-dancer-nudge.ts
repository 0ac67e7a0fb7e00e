import { useAtomValue, useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { moveDancer } from "@/lib/formation/keyframe-edits";
import { offsetPoint, rotatePoint, type Point } from "@/lib/formation/stage";
import { isStageRotatedAtom } from "@/lib/formation/stage-settings";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { icons } from "@/lib/theme/icons";

/** Directions on the screen, whichever side the stage is seen from. */
export const NUDGES = [
  { name: "left", x: -1, y: 0, icon: icons.chevronLeft },
  { name: "up", x: 0, y: -1, icon: icons.chevronUp },
  { name: "down", x: 0, y: 1, icon: icons.chevronDown },
  { name: "right", x: 1, y: 0, icon: icons.chevronRight },
] as const;

type DancerNudge = {
  describePoint: (point: Point) => string;
  /** Moves the dancer by one step and announces the result. It does nothing during playback. */
  nudgeDancer: (dancerIndex: number, direction: Point) => void;
};

/** Moves dancers without a drag. */
export function useDancerNudge(): DancerNudge {
  const { t } = useTranslation();
  const store = useStore();
  const { editedPointsAtom, editFormation } = useFormationEditor();
  const isRotated = useAtomValue(isStageRotatedAtom);

  function describePoint(point: Point): string {
    const { x, y } = isRotated ? rotatePoint(point) : point;
    return t("formation.stage.position", {
      x: Math.round(x * 100),
      y: Math.round(y * 100),
    });
  }

  function nudgeDancer(dancerIndex: number, { x, y }: Point): void {
    const points = store.get(editedPointsAtom);
    if (!points) return;
    const steps = isRotated ? { x: -x, y: -y } : { x, y };
    const point = offsetPoint(points[dancerIndex], steps);
    editFormation((formation, beatIndex) =>
      moveDancer(formation, beatIndex, dancerIndex, point),
    );
    AccessibilityInfo.announceForAccessibility(describePoint(point));
  }

  return { describePoint, nudgeDancer };
}
