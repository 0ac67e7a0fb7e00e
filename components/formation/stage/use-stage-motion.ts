import { useAtomValue } from "jotai";
import { useMemo } from "react";
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";

import type { Formation } from "@/lib/formation/formation";
import type { Point } from "@/lib/formation/stage";
import {
  convertToViewPoint,
  type StageGeometry,
} from "@/lib/formation/stage-geometry";
import {
  createTrack,
  getFractionalIndex,
  sampleTrack,
  sampleTrackOrigins,
} from "@/lib/formation/track";
import type { Grid } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";

/** Stands in, out of view, for a point that the lists of `StageMotion` do not have yet. */
export const OFFSTAGE_POINT = { x: -100, y: -100 };

/** `point` is in stage coordinates. */
export type Drag = { dancerIndex: number; point: Point };

/** The lists are in view points. They lag one frame behind a change of the dancer count. */
export type StageMotion = {
  points: DerivedValue<Point[]>;
  /** The points of the previous keyframe, or an empty list before the first. */
  origins: DerivedValue<Point[]>;
  drag: SharedValue<Drag | null>;
};

/**
 * Derives the dancers' points from the playback clock on the UI thread. `beatTimesMs` and `track`
 * are copied there when they change, not on each frame.
 */
export function useStageMotion(
  formation: Formation,
  { beatTimesMs }: Grid,
  geometry: StageGeometry,
): StageMotion {
  const { positionMs, beatIndex, isPlayingAtom } = usePlayback();
  const isPlaying = useAtomValue(isPlayingAtom);
  const track = useMemo(() => createTrack(formation), [formation]);
  const drag = useSharedValue<Drag | null>(null);

  // A pause can fall between two beats, but the editor shows the beat that an edit would change.
  const beatPosition = useDerivedValue(() =>
    isPlaying
      ? getFractionalIndex(beatTimesMs, positionMs.get())
      : Math.max(0, beatIndex.get()),
  );

  const points = useDerivedValue(() => {
    const stagePoints = sampleTrack(track, beatPosition.get());
    const activeDrag = drag.get();
    if (activeDrag) stagePoints[activeDrag.dancerIndex] = activeDrag.point;
    return stagePoints.map((point) => convertToViewPoint(geometry, point));
  });

  const origins = useDerivedValue(() =>
    sampleTrackOrigins(track, beatPosition.get()).map((point) =>
      convertToViewPoint(geometry, point),
    ),
  );

  return useMemo(() => ({ points, origins, drag }), [points, origins, drag]);
}
