import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Dancer } from "@/lib/formation/formation";
import { moveDancer } from "@/lib/formation/keyframe-edits";
import { constrainPoint, snapPoint, type Point } from "@/lib/formation/stage";
import {
  convertToStagePoint,
  findDotIndexAt,
  type StageGeometry,
} from "@/lib/formation/stage-geometry";
import { isSnappingOnAtom } from "@/lib/formation/stage-settings";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { usePlayback } from "@/lib/playback/use-playback";

import type { Drag, StageMotion } from "./use-stage-motion";

/** A touch that travels less than this, in points, is a tap. */
const MIN_DRAG_DISTANCE = 5;

/** `offset` runs from the finger to the dot's centre, so that the dot does not jump. */
type Grab = { dancerIndex: number; offset: Point };

/** One gesture serves the whole stage, so that crowded dots need no overlapping touch targets. */
export function useStageGesture(
  dancers: Dancer[],
  geometry: StageGeometry,
  { points, drag }: StageMotion,
): ComposedGesture {
  const { pause } = usePlayback();
  const { selectionAtom, editFormation } = useFormationEditor();
  const setSelection = useSetAtom(selectionAtom);
  const isSnappingOn = useAtomValue(isSnappingOnAtom);
  const grab = useSharedValue<Grab | null>(null);
  const [dropCount, setDropCount] = useState(0);

  // The dot stays under the finger until the edit has rendered; otherwise it would flash back.
  useEffect(() => drag.set(null), [drag, dropCount]);

  function selectDancer(dancerIndex: number): void {
    const dancerId = dancers[dancerIndex]?.id;
    setSelection(dancerId ? { dancerId, hasToolbar: true } : null);
  }

  function startDrag(dancerIndex: number): void {
    pause();
    setSelection({ dancerId: dancers[dancerIndex].id, hasToolbar: false });
  }

  function dropDancer({ dancerIndex, point }: Drag): void {
    editFormation((formation, beatIndex) =>
      moveDancer(formation, beatIndex, dancerIndex, point),
    );
    setDropCount((count) => count + 1);
  }

  function getDrag({ dancerIndex, offset }: Grab, touch: Point): Drag {
    "worklet";
    const center = { x: touch.x + offset.x, y: touch.y + offset.y };
    const point = convertToStagePoint(geometry, center);
    return {
      dancerIndex,
      point: isSnappingOn ? snapPoint(point) : constrainPoint(point),
    };
  }

  const pan = Gesture.Pan()
    .withTestId("stage-pan")
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const dancerIndex = findDotIndexAt(points.get(), { x, y });
      const center = points.get()[dancerIndex];
      grab.set(
        center
          ? { dancerIndex, offset: { x: center.x - x, y: center.y - y } }
          : null,
      );
    })
    .onStart(() => {
      const activeGrab = grab.get();
      if (activeGrab) scheduleOnRN(startDrag, activeGrab.dancerIndex);
    })
    .onUpdate((touch) => {
      const activeGrab = grab.get();
      if (activeGrab) drag.set(getDrag(activeGrab, touch));
    })
    .onEnd((touch, isCompleted) => {
      const activeGrab = grab.get();
      if (!activeGrab || !isCompleted) return drag.set(null);
      scheduleOnRN(dropDancer, getDrag(activeGrab, touch));
    });

  const tap = Gesture.Tap().onEnd((touch, isCompleted) => {
    if (!isCompleted) return;
    scheduleOnRN(selectDancer, findDotIndexAt(points.get(), touch));
  });

  return Gesture.Race(pan, tap);
}
