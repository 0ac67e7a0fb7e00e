import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { getPathColor } from "@/lib/formation/dancer-colors";
import type { Dancer } from "@/lib/formation/formation";
import { isSamePoint } from "@/lib/formation/stage";
import {
  convertToViewPoint,
  type Size,
  type StageGeometry,
} from "@/lib/formation/stage-geometry";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import { usePlayback } from "@/lib/playback/use-playback";
import { useTheme } from "@/lib/theme/theme";

import { getFloorColor } from "./StageFrame";

const RING_RADIUS_RATIO = 0.16;

type MovePathsProps = {
  size: Size;
  geometry: StageGeometry;
  dancers: Dancer[];
  hasPath: (dancerId: string) => boolean;
  selectedId: string | undefined;
};

/** The dotted paths of the current move. During playback it renders once per keyframe. */
export function MovePaths({
  size,
  geometry,
  dancers,
  hasPath,
  selectedId,
}: MovePathsProps): ReactNode {
  const { moveStartAtom, moveEndAtom, editedKeyframeAtom } =
    useFormationEditor();
  const floorColor = getFloorColor(useTheme());
  const isPlaying = useAtomValue(usePlayback().isPlayingAtom);
  const start = useAtomValue(moveStartAtom);
  const end = useAtomValue(moveEndAtom);
  const isOnKeyframe = useAtomValue(editedKeyframeAtom) !== undefined;
  if (!start || !end) return null;

  const paths = dancers.map(({ id, color }, index) => {
    if (!hasPath(id)) return null;
    const from = convertToViewPoint(geometry, start.positions[index]);
    const to = convertToViewPoint(geometry, end.positions[index]);
    if (isSamePoint(from, to)) return null;
    const stroke = {
      stroke: getPathColor(color),
      strokeWidth: 2,
      fill: floorColor,
    };
    const radius = geometry.dotDiameter * RING_RADIUS_RATIO;
    // `DancerTrail` draws the selected dancer's path, which has to follow a drag.
    const hasSolidPath = isOnKeyframe && id === selectedId;
    return (
      <Fragment key={id}>
        {!hasSolidPath && (
          <Line
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            strokeDasharray={[2, 5]}
            strokeLinecap="round"
            {...stroke}
          />
        )}
        {!isPlaying && (
          <Circle cx={from.x} cy={from.y} r={radius} {...stroke} />
        )}
        {!isOnKeyframe && <Circle cx={to.x} cy={to.y} r={radius} {...stroke} />}
      </Fragment>
    );
  });

  return (
    <View testID="move-paths" style={styles.layer}>
      <Svg {...size}>{paths}</Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
