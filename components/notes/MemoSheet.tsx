import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Grid } from "@/lib/grid/grid";
import { MAX_MEMO_LENGTH } from "@/lib/grid/memo";
import { getMemoText } from "@/lib/grid/memo-edits";
import { getMemosAtom } from "@/lib/library/song-layout";
import { editMemoAtom } from "@/lib/notes/grid-editing";
import { useNoteAction } from "@/lib/notes/use-note-action";

import { LayoutTextSheet } from "./LayoutTextSheet";
import { useBeatLabels } from "./use-beat-labels";

type MemoSheetProps = {
  songId: string;
  grid: Grid;
  beatIndex: number;
  onClose: () => void;
};

export function MemoSheet({
  songId,
  grid,
  beatIndex,
  onClose,
}: MemoSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const savedText = getMemoText(useAtomValue(getMemosAtom(songId)), beatIndex);

  function saveMemo(text: string): boolean {
    return runAction(
      (store) => store.set(editMemoAtom, songId, beatIndex, text),
      savedText && !text ? t("notes.memo.deleted") : undefined,
    );
  }

  return (
    <LayoutTextSheet
      {...useBeatLabels(grid, beatIndex)}
      label={t("notes.memo.label")}
      placeholder={t("notes.memo.placeholder")}
      savedText={savedText}
      characterLimit={MAX_MEMO_LENGTH}
      isMultiline
      onSave={saveMemo}
      onClose={onClose}
    />
  );
}
