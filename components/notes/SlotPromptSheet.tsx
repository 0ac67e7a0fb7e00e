import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { TextPromptSheet } from "@/components/ui/TextPromptSheet";
import { saveSlotAtom } from "@/lib/notes/loaded-slot";
import { MAX_SLOT_NAME_LENGTH } from "@/lib/notes/note-file";
import { deleteSlotAtom, renameSlotAtom } from "@/lib/notes/note-slots";
import { useNoteAction, type RunNoteAction } from "@/lib/notes/use-note-action";

export type SlotPrompt = {
  type: "save" | "overwrite" | "rename" | "delete";
  slotNumber: number;
  name: string;
};

type SlotPromptSheetProps = {
  songId: string;
  prompt: SlotPrompt;
  onClose: () => void;
};

/** Asks for the name or the confirmation that a change to a slot needs, and then makes it. */
export function SlotPromptSheet({
  songId,
  prompt: { type, slotNumber, name },
  onClose,
}: SlotPromptSheetProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const sheetProps = {
    title: t(`notes.slotPrompt.${type}`),
    overline: t("notes.slots.slot", { slotNumber }),
    onClose,
  };

  function runAndClose(...parameters: Parameters<RunNoteAction>): void {
    if (runAction(...parameters)) onClose();
  }

  function saveSlot(slotName: string): void {
    runAndClose(
      (store) => store.set(saveSlotAtom, songId, slotNumber, slotName),
      // A new slot is confirmed by its row; an overwritten one looks unchanged.
      type === "overwrite" ? t("notes.slots.saved", { slotNumber }) : undefined,
    );
  }

  function renameSlot(slotName: string): void {
    runAndClose((store) =>
      store.set(renameSlotAtom, songId, slotNumber, slotName),
    );
  }

  function deleteSlot(): void {
    runAndClose((store) => store.set(deleteSlotAtom, songId, slotNumber));
  }

  if (type === "save" || type === "rename") {
    return (
      <TextPromptSheet
        {...sheetProps}
        label={t("notes.slotPrompt.nameLabel")}
        initialText={name}
        characterLimit={MAX_SLOT_NAME_LENGTH}
        onSubmit={type === "save" ? saveSlot : renameSlot}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      body={t(`notes.slotPrompt.${type}Body`, { name })}
      confirmLabel={t(`notes.slotPrompt.${type}Confirm`)}
      isDestructive={type === "delete"}
      onConfirm={type === "delete" ? deleteSlot : () => saveSlot(name)}
    />
  );
}
