import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getPhraseEndIndex } from "@/lib/grid/counting";
import { BEATS_PER_BAR, type Grid } from "@/lib/grid/grid";
import { isInBar, type Bar } from "@/lib/playback/bars";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { fonts, spacing } from "@/lib/theme/tokens";

import { BarFills } from "./BarFills";
import { getCellLook } from "./cell-look";
import { CountRow } from "./CountRow";
import { GRID_RIGHT_MARGIN, GUTTER_WIDTH, ROW_HEIGHT } from "./grid-metrics";
import { GridCell, type CellHandlers } from "./GridCell";
import { PhraseLabel } from "./PhraseLabel";
import { useBarHighlight } from "./use-bar-highlight";

/** "Back to 1" needs the room of this many cells. */
const MIN_HINT_CELL_COUNT = 3;

type BarRowProps = CellHandlers & {
  grid: Grid;
  bar: Bar;
  memoTexts: ReadonlyMap<number, string>;
  keyframeIndices?: ReadonlySet<number>;
  loopStartIndex?: number;
  /** Undefined while A waits for its B. */
  loopEndIndex?: number;
};

export const BarRow = memo(function BarRow({
  grid,
  bar,
  memoTexts,
  keyframeIndices,
  loopStartIndex = Infinity,
  loopEndIndex = -1,
  ...handlers
}: BarRowProps): ReactNode {
  const theme = useTheme();
  const highlight = useBarHighlight(bar);
  const { cursorIndex, warning } = highlight;
  const { barNumber, startIndex, firstCount, phraseIndex } = bar;
  const phraseEndIndex = getPhraseEndIndex(grid, phraseIndex);

  function renderCell(count: number): ReactNode {
    const beatIndex = startIndex + count - firstCount;
    if (!isInBar(bar, beatIndex)) return null;
    return (
      <GridCell
        {...getCellLook(theme, phraseIndex, beatIndex, highlight)}
        {...handlers}
        beatIndex={beatIndex}
        barNumber={barNumber}
        count={count}
        memoText={memoTexts.get(beatIndex)}
        hasKeyframe={keyframeIndices?.has(beatIndex)}
        isLoopStart={beatIndex === loopStartIndex}
        isLoopEnd={beatIndex === loopEndIndex - 1}
      />
    );
  }

  return (
    <View style={styles.bar}>
      {bar.isPhraseStart && (
        <PhraseLabel
          phraseIndex={phraseIndex}
          startMs={grid.beatTimesMs[startIndex]}
          beatCount={phraseEndIndex - startIndex}
          remainingBeatCount={
            warning?.beatIndex === startIndex
              ? warning.remainingBeatCount
              : undefined
          }
        />
      )}
      <View style={styles.row}>
        <BarNumber
          bar={bar}
          isCurrent={cursorIndex !== null}
          isLooped={loopStartIndex < bar.endIndex && loopEndIndex > startIndex}
        />
        <View style={styles.cells}>
          <BarFills bar={bar} phraseEndIndex={phraseEndIndex} />
          {bar.isCutShort && (
            <ShortBarHint beatCount={bar.endIndex - startIndex} />
          )}
          <CountRow
            renderCount={renderCell}
            raisedCount={
              cursorIndex === null
                ? undefined
                : cursorIndex - startIndex + firstCount
            }
          />
        </View>
      </View>
    </View>
  );
});

type BarNumberProps = { bar: Bar; isCurrent: boolean; isLooped: boolean };

const BarNumber = memo(function BarNumber({
  bar,
  isCurrent,
  isLooped,
}: BarNumberProps): ReactNode {
  const { t } = useTranslation();
  const { seekToBeat } = usePlayback();
  const restingColor = isCurrent ? "textPrimary" : "textSecondary";
  return (
    <Touchable
      label={t("player.grid.goToBar", { bar: bar.barNumber })}
      feedback="dim"
      onPress={() => seekToBeat(bar.startIndex)}
      style={styles.gutter}
    >
      <Text
        variant="caption"
        color={isLooped ? "onPrimary" : restingColor}
        allowFontScaling={false}
        isTabular
        style={[
          isCurrent && styles.currentNumber,
          bar.barNumber > 99 && styles.longNumber,
        ]}
      >
        {bar.barNumber}
      </Text>
    </Touchable>
  );
});

function ShortBarHint({ beatCount }: { beatCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasRoomForText = BEATS_PER_BAR - beatCount >= MIN_HINT_CELL_COUNT;
  return (
    <View
      style={[styles.hint, { left: `${(100 * beatCount) / BEATS_PER_BAR}%` }]}
    >
      <Icon symbol={icons.returnLeft} size={15} color={colors.textSecondary} />
      {hasRoomForText && (
        <Text
          variant="caption"
          color="textSecondary"
          isCompact
          style={styles.hintText}
        >
          {t("player.grid.backToOne")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: GRID_RIGHT_MARGIN },
  row: { flexDirection: "row" },
  gutter: {
    width: GUTTER_WIDTH,
    height: ROW_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: spacing.xxs,
  },
  currentNumber: { fontFamily: fonts.extraBold },
  longNumber: { fontSize: 9 },
  cells: { flex: 1 },
  hint: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.sm,
  },
  hintText: { flexShrink: 1 },
});
