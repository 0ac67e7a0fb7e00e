import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getLayoutAtom } from "@/lib/library/song-layout";
import {
  hasFormationConflict,
  loadSlotAtom,
  type FormationChoice,
} from "@/lib/notes/loaded-slot";
import { readSlotNote, type NoteSlot } from "@/lib/notes/note-slots";
import { hasUnsavedMemos } from "@/lib/notes/unsaved-memos";
import { useNoteAction } from "@/lib/notes/use-note-action";

import { FormationConflictSheet } from "./FormationConflictSheet";
import { UnsavedMemosSheet } from "./UnsavedMemosSheet";

type SlotIdentity = Pick<NoteSlot, "slotNumber" | "name">;
type PendingLoad = { slot: SlotIdentity; conflict: "memos" | "formation" };

type SlotLoader = {
  /** Loads the slot, after asking if that would replace unsaved memos or the song's formation. */
  requestLoad: (slot: SlotIdentity) => void;
  /** The open question, for the caller to render. */
  loadPrompt: ReactNode;
};

export function useLoadSlot(songId: string, onLoaded: () => void): SlotLoader {
  const { t } = useTranslation();
  const runAction = useNoteAction(songId);
  const [pendingLoad, setPendingLoad] = useState<PendingLoad | null>(null);
  const closePrompt = (): void => setPendingLoad(null);

  function loadSlot(
    { slotNumber, name }: SlotIdentity,
    choice: FormationChoice,
  ): void {
    closePrompt();
    const isLoaded = runAction(
      (store) => store.set(loadSlotAtom, songId, slotNumber, choice),
      t("notes.slots.loadedToast", { name }),
    );
    if (isLoaded) onLoaded();
  }

  function loadAfterFormationCheck(slot: SlotIdentity): void {
    runAction((store) => {
      const note = readSlotNote(store, songId, slot.slotNumber);
      if (hasFormationConflict(store.get(getLayoutAtom(songId)), note))
        setPendingLoad({ slot, conflict: "formation" });
      else loadSlot(slot, "keep");
    });
  }

  function requestLoad(slot: SlotIdentity): void {
    runAction((store) => {
      if (hasUnsavedMemos(store, songId))
        setPendingLoad({ slot, conflict: "memos" });
      else loadAfterFormationCheck(slot);
    });
  }

  function renderPrompt({ slot, conflict }: PendingLoad): ReactNode {
    const props = { slotName: slot.name, onClose: closePrompt };
    return conflict === "memos" ? (
      <UnsavedMemosSheet
        {...props}
        songId={songId}
        onLoad={() => loadAfterFormationCheck(slot)}
      />
    ) : (
      <FormationConflictSheet
        {...props}
        onChoose={(choice) => loadSlot(slot, choice)}
      />
    );
  }

  return { requestLoad, loadPrompt: pendingLoad && renderPrompt(pendingLoad) };
}
