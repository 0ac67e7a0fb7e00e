import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Bar } from "@/lib/playback/bars";
import { usePlayback } from "@/lib/playback/use-playback";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";

import { CellFill } from "./CountCell";
import { CountRow } from "./CountRow";

type BarFillsProps = { bar: Bar; phraseEndIndex: number };

/**
 * The fills behind a bar's cells. A played bar is darker until its phrase ends; that is switched
 * on the UI thread, so that a phrase change or a loop's wrap does not render all its bars.
 */
export const BarFills = memo(function BarFills({
  bar,
  phraseEndIndex,
}: BarFillsProps): ReactNode {
  const { beatIndex } = usePlayback();
  const tone = getPhraseTone(useTheme(), bar.phraseIndex);
  const { startIndex, endIndex, firstCount } = bar;
  const playedStyle = useAnimatedStyle(() => ({
    opacity:
      beatIndex.get() >= endIndex && beatIndex.get() < phraseEndIndex ? 1 : 0,
  }));

  const renderFills = (color: string) => (
    <CountRow
      style={StyleSheet.absoluteFill}
      renderCount={(count) =>
        count >= firstCount &&
        count - firstCount < endIndex - startIndex && (
          <CellFill count={count} color={color} />
        )
      }
    />
  );

  return (
    <>
      {renderFills(tone.tint)}
      <Animated.View style={[StyleSheet.absoluteFill, playedStyle]}>
        {renderFills(tone.tintStrong)}
      </Animated.View>
    </>
  );
});
