import { useTranslation } from "react-i18next";

import { usePhraseTitle } from "@/components/player/use-phrase-title";
import { getBarNumber, getCount, getPhraseIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { formatDuration } from "@/lib/i18n/formatters";

/** Returns the heading of a sheet about one beat: "Phrase 3 · 0:35" and "Bar 10, count 3". */
export function useBeatLabels(
  grid: Grid,
  beatIndex: number,
): { overline: string; title: string } {
  const { t } = useTranslation();
  const phraseTitle = usePhraseTitle(getPhraseIndex(grid, beatIndex));
  return {
    overline: `${phraseTitle} · ${formatDuration(grid.beatTimesMs[beatIndex])}`,
    title: t("notes.cell.title", {
      barNumber: getBarNumber(grid, beatIndex),
      countNumber: getCount(grid, beatIndex),
    }),
  };
}
