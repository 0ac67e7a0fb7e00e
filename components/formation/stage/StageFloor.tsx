import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { STAGE_COLUMN_COUNT, STAGE_ROW_COUNT } from "@/lib/formation/stage";
import {
  convertToViewPoint,
  type Size,
  type StageGeometry,
} from "@/lib/formation/stage-geometry";
import { addOpacity } from "@/lib/theme/colors";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

/** The pools of light around the audience's edge, in stage heights. */
const LIGHT_RADIUS_RATIOS = [0.76, 0.56, 0.36];
const LABEL_INSET_RATIO = 0.034;
/** A lower stage moves its labels towards the edges, out of the dancers' way. */
const MIN_REGULAR_HEIGHT = 260;
const COMPACT_LABEL_INSET = 4;

/** Draws every mark as a zero-length segment of one path, whose round caps are the dots. */
function createMarksPath(geometry: StageGeometry): string {
  let path = "";
  for (let row = 0; row <= STAGE_ROW_COUNT; row++) {
    for (let column = 0; column <= STAGE_COLUMN_COUNT; column++) {
      const { x, y } = convertToViewPoint(geometry, {
        x: column / STAGE_COLUMN_COUNT,
        y: row / STAGE_ROW_COUNT,
      });
      path += `M${x} ${y}h0.01`;
    }
  }
  return path;
}

type StageFloorProps = { size: Size; geometry: StageGeometry };

export const StageFloor = memo(function StageFloor({
  size: { width, height },
  geometry,
}: StageFloorProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { origin, scale } = geometry;
  const [backEdge, audienceEdge] =
    scale.y > 0 ? ["top", "bottom"] : ["bottom", "top"];
  const labelInset =
    height < MIN_REGULAR_HEIGHT
      ? COMPACT_LABEL_INSET
      : height * LABEL_INSET_RATIO;
  const renderLabel = (text: string, edge: string) => (
    <Text
      variant="overline"
      isCentered
      allowFontScaling={false}
      style={[styles.label, { [edge]: labelInset }]}
    >
      {text}
    </Text>
  );
  return (
    <View style={styles.floor}>
      <Rings
        color={tones.violet.solid}
        opacity={0.075}
        radii={LIGHT_RADIUS_RATIOS.map((ratio) => ratio * height)}
        centerY={scale.y > 0 ? height : 0}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Line
          x1={width / 2}
          x2={width / 2}
          y1={origin.y}
          y2={origin.y + scale.y}
          stroke={colors.white}
          strokeOpacity={0.18}
          strokeDasharray={[2, 4]}
        />
        <Path
          d={createMarksPath(geometry)}
          stroke={colors.white}
          strokeOpacity={0.28}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
      {renderLabel(t("formation.stage.back"), backEdge)}
      {renderLabel(t("formation.stage.audience"), audienceEdge)}
      <View style={[styles.audienceMark, { [audienceEdge]: -4 }]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    floor: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
    label: {
      position: "absolute",
      left: 0,
      right: 0,
      color: addOpacity(colors.white, 0.8),
    },
    audienceMark: {
      position: "absolute",
      left: "32%",
      right: "32%",
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  }),
);
