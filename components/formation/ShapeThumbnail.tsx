import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import Svg, { Circle } from "react-native-svg";

import {
  rotatePoint,
  STAGE_ASPECT_RATIO,
  type Point,
} from "@/lib/formation/stage";
import { isStageRotatedAtom } from "@/lib/formation/stage-settings";

/** A dot's radius in thumbnail heights, for a small team and for a large one. */
const DOT_RADIUS_RATIO = 0.062;
const SMALL_DOT_RADIUS_RATIO = 0.042;
const MAX_SMALL_TEAM_SIZE = 12;

type ShapeThumbnailProps = {
  points: readonly Point[];
  height: number;
  getColor: (dancerIndex: number) => string;
};

/** A shape in miniature, seen from the same side as the stage. */
export function ShapeThumbnail({
  points,
  height,
  getColor,
}: ShapeThumbnailProps): ReactNode {
  const isRotated = useAtomValue(isStageRotatedAtom);
  const shownPoints = isRotated ? points.map(rotatePoint) : points;
  const isSmallTeam = points.length <= MAX_SMALL_TEAM_SIZE;
  const radius =
    height * (isSmallTeam ? DOT_RADIUS_RATIO : SMALL_DOT_RADIUS_RATIO);
  const floorHeight = height - 2 * radius;
  const floorWidth = floorHeight * STAGE_ASPECT_RATIO;
  return (
    <Svg width={floorWidth + 2 * radius} height={height}>
      {shownPoints.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={radius + x * floorWidth}
          cy={radius + y * floorHeight}
          r={radius}
          fill={getColor(index)}
        />
      ))}
    </Svg>
  );
}
