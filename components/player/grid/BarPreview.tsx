import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import {
  getCount,
  getPhraseEndIndex,
  getPhraseIndex,
} from "@/lib/grid/counting";
import { usePlayback } from "@/lib/playback/use-playback";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";

import { getCellLook } from "./cell-look";
import { CountCell } from "./CountCell";
import { CountRow } from "./CountRow";

/** The bar of `beatIndex` with the cursor on that beat, for display only. */
export function BarPreview({ beatIndex }: { beatIndex: number }): ReactNode {
  const theme = useTheme();
  const grid = useAtomValue(usePlayback().gridAtom);
  if (!grid) return null;
  const phraseIndex = getPhraseIndex(grid, beatIndex);
  const cursorCount = getCount(grid, beatIndex);
  const highlight = { cursorIndex: beatIndex, warning: null };

  const renderCell = (count: number) => {
    const cellIndex = beatIndex + count - cursorCount;
    if (cellIndex < 0 || cellIndex >= getPhraseEndIndex(grid, phraseIndex))
      return null;
    return (
      <CountCell
        count={count}
        fillColor={getPhraseTone(theme, phraseIndex).tint}
        {...getCellLook(theme, phraseIndex, cellIndex, highlight)}
      />
    );
  };

  return (
    <View aria-hidden>
      <CountRow renderCount={renderCell} raisedCount={cursorCount} />
    </View>
  );
}

/** The bar that is playing, which keeps counting. */
export function LiveBarPreview(): ReactNode {
  const state = useAtomValue(usePlayback().countStateAtom);
  return state && <BarPreview beatIndex={state.beatIndex} />;
}
