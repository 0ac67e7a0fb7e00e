import type { ReactNode } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const MARGIN = spacing.xs;
const OUTLINE_WIDTH = 3;
const CORNER_RADIUS = radius.card;

/** Larger than any window; the view clips it. */
const FULL_AREA_PATH = "M0 0H5000V5000H0Z";

/** The outline stays inside the area, also around a target that touches its edges. */
function getHolePath(
  { x, y, width, height }: LayoutRectangle,
  areaWidth: number,
): string {
  const r = CORNER_RADIUS;
  const left = Math.max(x - MARGIN, OUTLINE_WIDTH);
  const right = Math.min(x + width + MARGIN, areaWidth - OUTLINE_WIDTH);
  const top = y < 0 ? y - MARGIN : Math.max(y - MARGIN, OUTLINE_WIDTH / 2);
  const bottom = y + height + MARGIN;
  const arc = `A${r} ${r} 0 0 1`;
  return [
    `M${left + r} ${top}H${right - r}${arc} ${right} ${top + r}`,
    `V${bottom - r}${arc} ${right - r} ${bottom}`,
    `H${left + r}${arc} ${left} ${bottom - r}`,
    `V${top + r}${arc} ${left + r} ${top}Z`,
  ].join("");
}

type SpotlightProps = { target: LayoutRectangle | null; top: number };

/** Dims the window from `top` down, except for an outlined hole around `target`. */
export function Spotlight({ target, top }: SpotlightProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const holePath = target
    ? getHolePath({ ...target, y: target.y - top }, width)
    : "";
  return (
    <View aria-hidden style={[styles.area, { top }]}>
      <Svg width="100%" height="100%">
        <Path
          d={FULL_AREA_PATH + holePath}
          fill={colors.scrim}
          fillRule="evenodd"
        />
        {target && (
          <Path
            d={holePath}
            fill="none"
            stroke={colors.accent}
            strokeWidth={OUTLINE_WIDTH}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...StyleSheet.absoluteFill, overflow: "hidden" },
});
