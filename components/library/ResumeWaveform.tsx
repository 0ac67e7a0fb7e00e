import { useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Grid } from "@/lib/grid/grid";
import type { Song } from "@/lib/library/song";
import { getWaveformAtom } from "@/lib/library/song-analysis";
import { listWaveformBars } from "@/lib/playback/waveform-view";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

const BAR_COUNT = 44;
const MIN_BAR_HEIGHT = 5;
const BAR_HEIGHT_RANGE = 19;
const CURSOR_HEIGHT = 32;

type ResumeWaveformProps = { song: Song; grid: Grid; positionMs: number };

/** A still miniature of the Player's waveform, with a mark at `positionMs`. */
export function ResumeWaveform({
  song,
  grid,
  positionMs,
}: ResumeWaveformProps): ReactNode {
  const { id, durationMs } = song;
  const theme = useTheme();
  const peaks = useAtomValue(getWaveformAtom(id));
  const bars = useMemo(
    () =>
      listWaveformBars(
        { peaks, durationMs, grid },
        { startMs: 0, endMs: durationMs },
        BAR_COUNT,
      ),
    [peaks, durationMs, grid],
  );
  const cursorIndex = Math.min(
    BAR_COUNT - 1,
    Math.floor((positionMs / durationMs) * BAR_COUNT),
  );
  const cursorStyle = {
    height: CURSOR_HEIGHT,
    backgroundColor: theme.colors.textPrimary,
  };
  return (
    <View aria-hidden style={styles.waveform}>
      {bars.map(({ level, phraseIndex }, barIndex) => (
        <View
          key={barIndex}
          style={[
            styles.bar,
            {
              height: MIN_BAR_HEIGHT + level ** 2 * BAR_HEIGHT_RANGE,
              backgroundColor: getPhraseTone(theme, phraseIndex).solid,
            },
            barIndex === cursorIndex && cursorStyle,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, flexDirection: "row", alignItems: "center", gap: 2 },
  bar: { flex: 1, borderRadius: radius.full },
});
