import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { renamePhrase } from "@/lib/grid/count-edits";
import { MAX_PHRASE_NAME_LENGTH, type Grid } from "@/lib/grid/grid";
import { editGridAtom } from "@/lib/notes/grid-editing";
import { useNoteAction } from "@/lib/notes/use-note-action";

import { LayoutTextSheet } from "./LayoutTextSheet";
import { useBeatLabels } from "./use-beat-labels";

/** Dancers use these section names untranslated in every language. */
const SUGGESTED_NAMES = [
  "Intro",
  "Derecho",
  "Majao",
  "Mambo",
  "Montuno",
  "Break",
];

type PhraseNameSheetProps = {
  songId: string;
  grid: Grid;
  phraseIndex: number;
  onClose: () => void;
};

export function PhraseNameSheet({
  songId,
  grid,
  phraseIndex,
  onClose,
}: PhraseNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const { overline } = useBeatLabels(grid, grid.phraseStarts[phraseIndex]);

  function saveName(name: string): boolean {
    return runAction((store) =>
      store.set(editGridAtom, songId, (current) =>
        renamePhrase(current, phraseIndex, name),
      ),
    );
  }

  return (
    <LayoutTextSheet
      title={t("notes.phraseName.title")}
      overline={overline}
      label={t("notes.phraseName.label")}
      savedText={grid.phraseNames[phraseIndex] ?? ""}
      characterLimit={MAX_PHRASE_NAME_LENGTH}
      suggestions={SUGGESTED_NAMES}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
