import { memo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { BEATS_PER_MEASURE } from "@/lib/grid/grid";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { COMPACT_MAX_FONT_SCALE, fonts, radius } from "@/lib/theme/tokens";

import { ROW_HEIGHT } from "./grid-metrics";

const CELL_INSET = 2;
const RING_OFFSET = 4;

type CountCellProps = {
  count: number;
  /** Omit it to let a `CellFill` beneath show through. */
  fillColor?: string;
  textColor: string;
  outlineColor?: string;
  isCursor?: boolean;
  markColor?: string;
  hasMemo?: boolean;
  hasKeyframe?: boolean;
};

/** Counts 4 and 8 are round, for the tap. */
function isRound(count: number): boolean {
  return count % BEATS_PER_MEASURE === 0;
}

export function CellFill({
  count,
  color,
}: {
  count: number;
  color: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isRound(count) && styles.round,
        { backgroundColor: color },
      ]}
    />
  );
}

export const CountCell = memo(function CountCell({
  count,
  fillColor,
  textColor,
  outlineColor,
  isCursor,
  markColor,
  hasMemo,
  hasKeyframe,
}: CountCellProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const shape = isRound(count) && styles.round;
  const mark = { backgroundColor: markColor ?? colors.textPrimary };
  return (
    <View style={styles.slot}>
      {isCursor && <View style={[styles.ring, shape]} />}
      <View style={[styles.cell, shape, { backgroundColor: fillColor }]}>
        {outlineColor ? (
          <View
            style={[styles.outline, shape, { borderColor: outlineColor }]}
          />
        ) : null}
        <Text
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[
            count % BEATS_PER_MEASURE === 1
              ? styles.downbeatDigit
              : styles.digit,
            isCursor && styles.cursorDigit,
            { color: textColor },
          ]}
        >
          {count}
        </Text>
        {hasMemo && <View style={[styles.memoDot, mark]} />}
        {hasKeyframe && (
          <View
            style={[styles.keyframeDiamond, hasMemo && styles.besideMemo, mark]}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    slot: { height: ROW_HEIGHT },
    cell: {
      height: ROW_HEIGHT - 2 * CELL_INSET,
      marginVertical: CELL_INSET,
      marginHorizontal: 1.5,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.cell,
    },
    round: { borderRadius: radius.full },
    ring: {
      position: "absolute",
      top: CELL_INSET - RING_OFFSET,
      bottom: CELL_INSET - RING_OFFSET,
      left: 1.5 - RING_OFFSET,
      right: 1.5 - RING_OFFSET,
      borderWidth: 2.5,
      borderRadius: radius.cell + RING_OFFSET,
      borderColor: colors.textPrimary,
      backgroundColor: colors.surface,
    },
    outline: {
      ...StyleSheet.absoluteFill,
      borderWidth: 2.5,
      borderRadius: radius.cell,
    },
    digit: { fontFamily: fonts.semiBold, fontSize: 15 },
    downbeatDigit: { fontFamily: fonts.extraBold, fontSize: 17 },
    cursorDigit: { fontFamily: fonts.displayBlack, fontSize: 20 },
    memoDot: {
      position: "absolute",
      top: 4,
      right: 4,
      width: 7,
      height: 7,
      borderRadius: radius.full,
    },
    keyframeDiamond: {
      position: "absolute",
      top: 5,
      right: 5,
      width: 7,
      height: 7,
      transform: [{ rotate: "45deg" }],
    },
    besideMemo: { right: undefined, left: 5 },
  }),
);
