import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { danceStyleSchema, type DanceStyle, type Grid } from "@/lib/grid/grid";
import { useFormatters } from "@/lib/i18n/formatters";
import type { Song } from "@/lib/library/song";
import {
  setLinkStyleAtom,
  type ReanalysisRequest,
} from "@/lib/notes/reanalysis";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { FREE_ANALYSIS_LIMIT } from "@/lib/plan/plan-rules";
import { planUsageAtom } from "@/lib/plan/plan-store";
import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { icons } from "@/lib/theme/icons";

type AnalysisOptionsProps = {
  song: Song;
  grid: Grid | null;
  onStart: (request: ReanalysisRequest) => void;
};

/** The style switch and, for a song whose audio is on the device, fitting and re-analysis. */
export function AnalysisOptions({
  song,
  grid,
  onStart,
}: AnalysisOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const { isPro, analysesUsed } = useAtomValue(planUsageAtom);
  const { requireAllowance } = usePlanGate();
  const runAction = useNoteAction(song.id);
  const hasAudio = song.media.type !== "videoLink";
  const remainingCount = FREE_ANALYSIS_LIMIT - analysesUsed;
  const freePlanCost =
    remainingCount > 0
      ? t("notes.reanalysis.cost", { count: remainingCount })
      : t("notes.reanalysis.noneLeft");

  function switchStyle(style: DanceStyle): void {
    if (style === song.style) return;
    if (hasAudio) onStart({ type: "switchStyle", style });
    else runAction((store) => store.set(setLinkStyleAtom, song.id, style));
  }

  return (
    <ListCard>
      {/* Disabled, not hidden: a row that appears would move the tap pad under the finger. */}
      {hasAudio && grid && (
        <ListRow
          title={t("notes.reanalysis.fit")}
          subtitle={t("notes.reanalysis.fitHint", { bpm: formatBpm(grid.bpm) })}
          trailingIcon={icons.sparkles}
          disabled={grid.source !== "manual"}
          onPress={() => onStart({ type: "fit", targetBpm: grid.bpm })}
        />
      )}
      <ListRow
        title={t("notes.reanalysis.style")}
        subtitle={hasAudio ? t("notes.reanalysis.styleHint") : undefined}
        trailing={
          <SegmentedControl
            label={t("notes.reanalysis.style")}
            options={danceStyleSchema.options.map((value) => ({
              value,
              label: t(`common.style.${value}`),
            }))}
            value={song.style}
            onChange={switchStyle}
            isInline
            style={styles.styleControl}
          />
        }
      />
      {hasAudio && (
        <ListRow
          title={t("notes.reanalysis.title")}
          subtitle={isPro ? t("notes.reanalysis.proHint") : freePlanCost}
          trailingIcon={
            isPro || remainingCount > 0 ? icons.refresh : icons.lock
          }
          onPress={() =>
            requireAllowance("reanalyze", () => onStart({ type: "reanalyze" }))
          }
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  styleControl: { marginRight: -6 },
});
