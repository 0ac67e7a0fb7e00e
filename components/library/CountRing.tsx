import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { Text } from "@/components/ui/Text";
import { BEATS_PER_BAR } from "@/lib/grid/grid";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";
import { fonts } from "@/lib/theme/tokens";

const VIEW_SIZE = 208;
const CENTER = VIEW_SIZE / 2;
const STROKE_WIDTH = 17;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const DISC_RADIUS = 72;
/** The share of a segment left empty at each end, for its round cap and the gap. */
const SEGMENT_INSET = 0.18;

function getRingPoint(segmentPosition: number): string {
  const angle = (segmentPosition / BEATS_PER_BAR) * 2 * Math.PI;
  return `${CENTER + RING_RADIUS * Math.sin(angle)} ${CENTER - RING_RADIUS * Math.cos(angle)}`;
}

const SEGMENT_PATHS = Array.from(
  { length: BEATS_PER_BAR },
  (_, index) =>
    `M${getRingPoint(index + SEGMENT_INSET)}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${getRingPoint(index + 1 - SEGMENT_INSET)}`,
);

type CountRingProps = { fraction: number; bpm: number | null; size: number };

/** Shows progress as one bar of eight counts, and the tempo once it is known. */
export function CountRing({ fraction, bpm, size }: CountRingProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const count = Math.max(1, Math.ceil(fraction * BEATS_PER_BAR));
  const digitSize = size * 0.29;
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg
        viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={DISC_RADIUS}
          fill={theme.colors.background}
        />
        {SEGMENT_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill="none"
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            stroke={
              index < count
                ? getPhraseTone(theme, index).solid
                : theme.colors.surfaceMuted
            }
          />
        ))}
      </Svg>
      <Text
        allowFontScaling={false}
        style={[
          styles.digit,
          { fontSize: digitSize, lineHeight: digitSize * 1.1 },
        ]}
      >
        {bpm === null ? count : Math.round(bpm)}
      </Text>
      <Text variant="overline" color="textSecondary" allowFontScaling={false}>
        {t(bpm === null ? "library.import.count" : "library.import.bpm")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  digit: { fontFamily: fonts.displayBlack },
});
