import { useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Formation } from "@/lib/formation/formation";
import { getStageGeometry, type Size } from "@/lib/formation/stage-geometry";
import {
  arePathsShownAtom,
  getFollowedDancerIdAtom,
  isStageRotatedAtom,
} from "@/lib/formation/stage-settings";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import type { Grid } from "@/lib/grid/grid";
import { usePlayback } from "@/lib/playback/use-playback";

import { CollisionWarning } from "./CollisionWarning";
import { DancerDot } from "./DancerDot";
import { DancerTrail } from "./DancerTrail";
import { MovePaths } from "./MovePaths";
import { StageFloor } from "./StageFloor";
import { StageFrame } from "./StageFrame";
import { useStageGesture } from "./use-stage-gesture";
import { useStageMotion } from "./use-stage-motion";

type StageProps = { formation: Formation; grid: Grid };

export function Stage(props: StageProps): ReactNode {
  return (
    <StageFrame>{(size) => <StageLayers size={size} {...props} />}</StageFrame>
  );
}

function StageLayers({
  formation,
  grid,
  size,
}: StageProps & { size: Size }): ReactNode {
  const { dancers } = formation;
  const { songId, isPlayingAtom } = usePlayback();
  const { selectionAtom, editedPointsAtom } = useFormationEditor();
  const isPlaying = useAtomValue(isPlayingAtom);
  const isRotated = useAtomValue(isStageRotatedAtom);
  const arePathsShown = useAtomValue(arePathsShownAtom);
  const editedPoints = useAtomValue(editedPointsAtom);
  const selectedId = useAtomValue(selectionAtom)?.dancerId;
  const followedId = useAtomValue(getFollowedDancerIdAtom(songId));
  const geometry = useMemo(
    () => getStageGeometry(size, dancers.length, isRotated),
    [size, dancers.length, isRotated],
  );
  const motion = useStageMotion(formation, grid, geometry);
  const gesture = useStageGesture(dancers, geometry, motion);

  const isFollowing = dancers.some(({ id }) => id === followedId);
  const hasPath = (id: string) =>
    isFollowing ? id === followedId : arePathsShown;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <StageFloor size={size} geometry={geometry} />
        <MovePaths
          size={size}
          geometry={geometry}
          dancers={dancers}
          hasPath={hasPath}
          selectedId={selectedId}
        />
        {dancers.map(
          ({ id, color }, index) =>
            hasPath(id) &&
            (isPlaying || id === selectedId) && (
              <DancerTrail
                key={id}
                dancerIndex={index}
                color={color}
                motion={motion}
                wideWidth={isPlaying ? geometry.dotDiameter / 3 : undefined}
              />
            ),
        )}
        {dancers.map((dancer, index) => (
          <DancerDot
            key={dancer.id}
            dancer={dancer}
            dancerIndex={index}
            diameter={geometry.dotDiameter}
            motion={motion}
            editedPoint={editedPoints?.[index]}
            isSelected={!isPlaying && dancer.id === selectedId}
            isFaded={isFollowing && dancer.id !== followedId}
          />
        ))}
        <CollisionWarning geometry={geometry} dancers={dancers} />
      </View>
    </GestureDetector>
  );
}
