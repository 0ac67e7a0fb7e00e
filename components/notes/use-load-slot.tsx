import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { getLayoutAtom } from "@/lib/library/song-layout";
import {
  hasFormationConflict,
  loadSlotAtom,
  type FormationChoice,
} from "@/lib/notes/loaded-slot";
import { readSlotNote, type NoteSlot } from "@/lib/notes/note-slots";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { icons } from "@/lib/theme/icons";

type SlotIdentity = Pick<NoteSlot, "slotNumber" | "name">;

type SlotLoader = {
  /** Loads the slot, after asking if that would replace the song's formation. */
  requestLoad: (slot: SlotIdentity) => void;
  /** The question, for the caller to render. */
  formationPrompt: ReactNode;
};

export function useLoadSlot(songId: string, onLoaded: () => void): SlotLoader {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const [pendingSlot, setPendingSlot] = useState<SlotIdentity | null>(null);

  function loadSlot(
    { slotNumber, name }: SlotIdentity,
    choice: FormationChoice,
  ): void {
    setPendingSlot(null);
    const isLoaded = runAction(
      (store) => store.set(loadSlotAtom, songId, slotNumber, choice),
      t("notes.slots.loadedToast", { name }),
    );
    if (isLoaded) onLoaded();
  }

  function requestLoad(slot: SlotIdentity): void {
    runAction((store) => {
      const note = readSlotNote(store, songId, slot.slotNumber);
      if (hasFormationConflict(store.get(getLayoutAtom(songId)), note))
        setPendingSlot(slot);
      else loadSlot(slot, "keep");
    });
  }

  const formationPrompt = pendingSlot && (
    <Sheet
      title={t("notes.formationPrompt.title")}
      overline={pendingSlot.name}
      onClose={() => setPendingSlot(null)}
    >
      <Text color="textSecondary">{t("notes.formationPrompt.body")}</Text>
      <ListCard>
        <ListRow
          title={t("notes.formationPrompt.keep")}
          subtitle={t("notes.formationPrompt.keepHint")}
          icon={icons.check}
          tint="teal"
          onPress={() => loadSlot(pendingSlot, "keep")}
        />
        <ListRow
          title={t("notes.formationPrompt.replace")}
          subtitle={t("notes.formationPrompt.replaceHint")}
          icon={icons.swap}
          tint="amber"
          onPress={() => loadSlot(pendingSlot, "replace")}
        />
      </ListCard>
    </Sheet>
  );

  return { requestLoad, formationPrompt };
}
