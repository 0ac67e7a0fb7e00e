import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import {
  canRemovePhraseStart,
  canStartPhraseAt,
  countFromBeat,
  removePhraseStart,
  startPhraseAt,
} from "@/lib/grid/count-edits";
import { getPhraseIndex } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { getMemoText } from "@/lib/grid/memo-edits";
import { getMemosAtom } from "@/lib/library/song-layout";
import { editGridAtom } from "@/lib/notes/grid-editing";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { icons } from "@/lib/theme/icons";

import { LoopButtons } from "./LoopButtons";
import { SelectedBar } from "./SelectedBar";
import { useBeatLabels } from "./use-beat-labels";

const COUNT_EDITS = [
  {
    key: "countFromHere",
    icon: icons.countOne,
    tint: "red",
    isAvailable: () => true,
    edit: countFromBeat,
  },
  {
    key: "startPhrase",
    icon: icons.flag,
    tint: "amber",
    isAvailable: canStartPhraseAt,
    edit: startPhraseAt,
  },
  {
    key: "removePhrase",
    icon: icons.remove,
    tint: "amber",
    isAvailable: canRemovePhraseStart,
    edit: removePhraseStart,
  },
] as const;

type CellMenuSheetProps = {
  songId: string;
  grid: Grid;
  beatIndex: number;
  onClose: () => void;
};

export function CellMenuSheet({
  songId,
  grid,
  beatIndex,
  onClose,
}: CellMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const openSheet = useSetAtom(playerSheetAtom);
  const hasMemo =
    getMemoText(useAtomValue(getMemosAtom(songId)), beatIndex) !== "";
  const phraseIndex = getPhraseIndex(grid, beatIndex);

  function applyEdit({ key, edit }: (typeof COUNT_EDITS)[number]): void {
    const isApplied = runAction(
      (store) =>
        store.set(editGridAtom, songId, (current) => edit(current, beatIndex)),
      t(`notes.cell.${key}.done`),
    );
    if (isApplied) onClose();
  }

  return (
    <Sheet
      {...useBeatLabels(grid, beatIndex)}
      accessory={<SelectedBar grid={grid} beatIndex={beatIndex} />}
      onClose={onClose}
    >
      <ListCard>
        {COUNT_EDITS.filter(({ isAvailable }) =>
          isAvailable(grid, beatIndex),
        ).map((countEdit) => (
          <ListRow
            key={countEdit.key}
            title={t(`notes.cell.${countEdit.key}.title`)}
            subtitle={t(`notes.cell.${countEdit.key}.hint`)}
            icon={countEdit.icon}
            tint={countEdit.tint}
            onPress={() => applyEdit(countEdit)}
          />
        ))}
      </ListCard>
      <LoopButtons beatIndex={beatIndex} onDone={onClose} />
      <ListCard>
        <ListRow
          title={t(hasMemo ? "notes.cell.editMemo" : "notes.cell.addMemo")}
          icon={icons.memo}
          tint="teal"
          onPress={() => openSheet({ type: "memo", beatIndex })}
        />
        {phraseIndex >= 0 && (
          <ListRow
            title={t("notes.phraseName.title")}
            icon={icons.edit}
            tint="violet"
            onPress={() => openSheet({ type: "phraseName", phraseIndex })}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
