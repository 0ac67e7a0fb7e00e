import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_WAVEFORM_PEAK } from "@/lib/analysis/waveform";
import { getBeatIndexAt, getPhraseIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import type { Song } from "@/lib/library/song";
import { getWaveformAtom } from "@/lib/library/song-analysis";
import { getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

const COLUMN_COUNT = 44;
const MAX_COLUMN_HEIGHT = 24;
const MIN_COLUMN_HEIGHT = 6;
/** About one beat. The loudest peak of a whole column would make all columns equally tall. */
const PEAKS_PER_SAMPLE = 8;
const CURSOR_HEIGHT = 32;

type ResumeWaveformProps = { song: Song; grid: Grid; positionMs: number };

/** A still miniature of the song, with a mark at `positionMs`. */
export function ResumeWaveform({
  song,
  grid,
  positionMs,
}: ResumeWaveformProps): ReactNode {
  const theme = useTheme();
  const peaks = useAtomValue(getWaveformAtom(song.id));
  const cursorIndex = Math.min(
    COLUMN_COUNT - 1,
    Math.floor((positionMs / song.durationMs) * COLUMN_COUNT),
  );

  const peaksPerColumn = peaks.length / COLUMN_COUNT;

  function getColumnStyle(columnIndex: number) {
    if (columnIndex === cursorIndex) {
      return {
        height: CURSOR_HEIGHT,
        backgroundColor: theme.colors.textPrimary,
      };
    }
    const fraction = (columnIndex + 0.5) / COLUMN_COUNT;
    const start = Math.floor(columnIndex * peaksPerColumn);
    const peak = Math.max(0, ...peaks.slice(start, start + PEAKS_PER_SAMPLE));
    const beatIndex = getBeatIndexAt(grid, fraction * song.durationMs);
    return {
      height: Math.max(
        MIN_COLUMN_HEIGHT,
        (peak / MAX_WAVEFORM_PEAK) * MAX_COLUMN_HEIGHT,
      ),
      backgroundColor: getPhraseTone(theme, getPhraseIndex(grid, beatIndex))
        .solid,
    };
  }

  return (
    <View aria-hidden style={styles.waveform}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.column, getColumnStyle(columnIndex)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, flexDirection: "row", alignItems: "center", gap: 2 },
  column: { flex: 1, borderRadius: radius.full },
});
