import { useAtomValue, useStore } from "jotai";
import { memo, useCallback, useMemo, useRef, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { getNearestBeatIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { getMemosAtom } from "@/lib/library/song-layout";
import { listBars, type Bar } from "@/lib/playback/bars";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { BarRow } from "./BarRow";
import {
  getBarOffsets,
  getRowSpan,
  GRID_PADDING,
  GUTTER_WIDTH,
  type RowSpan,
} from "./grid-metrics";
import { useFollowCursor } from "./use-follow-cursor";

/** The rows kept mounted, in viewport heights. */
const WINDOW_SIZE = 3;
/** Rows mounted in one task. A longer task would hold up the count. */
const ROW_BATCH_SIZE = 2;

type BeatGridProps = {
  /** Beats that show a diamond. Keep the set's identity between renders. */
  keyframeIndices?: ReadonlySet<number>;
  /** Replaces opening the memo editor. Keep its identity between renders. */
  onPressCell?: (beatIndex: number) => void;
};

/** The song as rows of 8 counts. It fills the remaining height of its parent. */
export const BeatGrid = memo(function BeatGrid(
  props: BeatGridProps,
): ReactNode {
  const grid = useAtomValue(usePlayback().gridAtom);
  const styles = useStyles();
  return grid ? (
    <BarList grid={grid} {...props} />
  ) : (
    <View style={styles.list} />
  );
});

function BarList({
  grid,
  keyframeIndices,
  onPressCell,
}: BeatGridProps & { grid: Grid }): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const { songId, loopAtom, pendingLoopStartMsAtom } = usePlayback();
  const memos = useAtomValue(getMemosAtom(songId));
  const loop = useAtomValue(loopAtom);
  const pendingStartMs = useAtomValue(pendingLoopStartMsAtom);
  const listRef = useRef<FlatList<Bar>>(null);

  const bars = useMemo(() => listBars(grid), [grid]);
  const offsets = useMemo(() => getBarOffsets(bars), [bars]);
  const memoTexts = useMemo(
    () => new Map(memos.map(({ beatIndex, text }) => [beatIndex, text])),
    [memos],
  );
  const loopRows =
    loop && getRowSpan(bars, offsets, loop.startIndex, loop.endIndex - 1);
  const scrollProps = useFollowCursor(listRef, { bars, offsets, loop });
  const openMemo = useCallback(
    (beatIndex: number) =>
      store.set(playerSheetAtom, { type: "memo", beatIndex }),
    [store],
  );
  const openCellMenu = useCallback(
    (beatIndex: number) =>
      store.set(playerSheetAtom, { type: "cellMenu", beatIndex }),
    [store],
  );
  const loopStartIndex =
    pendingStartMs === null
      ? loop?.startIndex
      : getNearestBeatIndex(grid, pendingStartMs);

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      testID="beat-grid"
      data={bars}
      keyExtractor={({ barNumber }) => String(barNumber)}
      getItemLayout={(_, index) => ({
        index,
        offset: offsets[index],
        length: offsets[index + 1] - offsets[index],
      })}
      renderItem={({ item }) => (
        <BarRow
          grid={grid}
          bar={item}
          memoTexts={memoTexts}
          keyframeIndices={keyframeIndices}
          loopStartIndex={loopStartIndex}
          loopEndIndex={loop?.endIndex}
          onPressCell={onPressCell ?? openMemo}
          onLongPressCell={openCellMenu}
        />
      )}
      ListHeaderComponent={
        <View style={styles.padding}>
          {loopRows && <LoopFrame {...loopRows} />}
        </View>
      }
      ListFooterComponent={<View style={styles.padding} />}
      initialNumToRender={8}
      maxToRenderPerBatch={ROW_BATCH_SIZE}
      windowSize={WINDOW_SIZE}
      // The loop's frame overflows the header, which Android would otherwise detach.
      removeClippedSubviews={false}
      showsVerticalScrollIndicator={false}
      style={styles.list}
    />
  );
}

/** Lies beneath the rows, so that it hides no cursor ring or flag. */
function LoopFrame({ top, bottom }: RowSpan): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.loopFrame, { top: top - 2, height: bottom - top + 4 }]}
    >
      <View style={styles.loopInterior} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    list: { flex: 1 },
    padding: { height: GRID_PADDING },
    loopFrame: {
      position: "absolute",
      left: 5,
      right: 5,
      padding: 1.5,
      paddingLeft: GUTTER_WIDTH - 8,
      borderRadius: radius.control,
      backgroundColor: colors.primary,
      pointerEvents: "none",
    },
    loopInterior: {
      flex: 1,
      borderTopRightRadius: radius.control - 1.5,
      borderBottomRightRadius: radius.control - 1.5,
      backgroundColor: colors.surface,
    },
  }),
);
