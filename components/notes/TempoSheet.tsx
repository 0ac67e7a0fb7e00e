import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LiveBarPreview } from "@/components/player/grid/BarPreview";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { Song } from "@/lib/library/song";
import { getGridAtom } from "@/lib/library/song-layout";
import { useReanalysis } from "@/lib/notes/use-reanalysis";
import { useTempoEdits } from "@/lib/notes/use-tempo-edits";

import { AnalysisOptions } from "./AnalysisOptions";
import { BpmField } from "./BpmField";
import { GridAdjustments } from "./GridAdjustments";
import { TapPad } from "./TapPad";
import { TempoFooter } from "./TempoFooter";
import { TEMPO_TUTORIAL } from "./tutorials";

type TempoSheetProps = { song: Song; onClose: () => void };

export function TempoSheet({ song, onClose }: TempoSheetProps): ReactNode {
  const { t } = useTranslation();
  const grid = useAtomValue(getGridAtom(song.id));
  const { applyTaps } = useTempoEdits();
  const { progress, start, cancel } = useReanalysis(song);

  return (
    <>
      <Sheet
        title={t("notes.tempo.title")}
        overline={t("notes.tempo.overline")}
        tutorial={TEMPO_TUTORIAL}
        footer={<TempoFooter onDone={onClose} />}
        onClose={onClose}
      >
        <TutorialTarget name="tempoBpm">
          <BpmField />
        </TutorialTarget>
        <LiveBarPreview />
        <TapPad onTempo={applyTaps} />
        {grid && <GridAdjustments songId={song.id} bpm={grid.bpm} />}
        <AnalysisOptions song={song} grid={grid} onStart={start} />
      </Sheet>
      {progress !== null && (
        <Sheet
          title={t("notes.reanalysis.progress")}
          overline={song.title}
          footer={
            <Button
              label={t("common.cancel")}
              variant="outline"
              onPress={cancel}
            />
          }
          onClose={cancel}
        >
          <ProgressBar
            label={t("notes.reanalysis.progress")}
            fraction={progress}
          />
          <Text color="textSecondary">
            {t("notes.reanalysis.progressHint")}
          </Text>
        </Sheet>
      )}
    </>
  );
}
