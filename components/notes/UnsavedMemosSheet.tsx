import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { saveSlotAtom } from "@/lib/notes/loaded-slot";
import { getFreeSlotNumbers, getNoteSlotsAtom } from "@/lib/notes/note-slots";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { icons } from "@/lib/theme/icons";

type UnsavedMemosSheetProps = {
  songId: string;
  slotName: string;
  onLoad: () => void;
  onClose: () => void;
};

/** Offers to save the current layout before a slot replaces it. */
export function UnsavedMemosSheet({
  songId,
  slotName,
  onLoad,
  onClose,
}: UnsavedMemosSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const slots = useAtomValue(getNoteSlotsAtom(songId));
  const freeNumber = getFreeSlotNumbers(slots).at(0);

  function saveAndLoad(slotNumber: number): void {
    const name = t("notes.slots.defaultName", { slotNumber });
    if (runAction((store) => store.set(saveSlotAtom, songId, slotNumber, name)))
      onLoad();
  }

  return (
    <Sheet
      title={t("notes.memoPrompt.title")}
      overline={slotName}
      onClose={onClose}
    >
      <Text color="textSecondary">{t("notes.memoPrompt.body")}</Text>
      <ListCard>
        {freeNumber !== undefined && (
          <ListRow
            title={t("notes.memoPrompt.save", { slotNumber: freeNumber })}
            icon={icons.saveNote}
            tint="teal"
            onPress={() => saveAndLoad(freeNumber)}
          />
        )}
        <ListRow
          title={t("notes.memoPrompt.replace")}
          icon={icons.swap}
          tint="amber"
          onPress={onLoad}
        />
      </ListCard>
    </Sheet>
  );
}
