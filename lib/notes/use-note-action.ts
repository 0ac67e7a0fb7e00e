import { useStore } from "jotai";
import { useTranslation } from "react-i18next";

import { GridCapacityError } from "@/lib/grid/replace-grid";
import type { TranslationKey } from "@/lib/i18n/i18n";
import { undoLayoutEditAtom } from "@/lib/library/layout-history";
import { getLayoutAtom } from "@/lib/library/song-layout";
import type { Store } from "@/lib/storage/record-atom";
import { toastAtom } from "@/lib/ui/toast";

import { NoteError } from "./note-file";

function getErrorKey(error: unknown): TranslationKey {
  if (error instanceof GridCapacityError) return "notes.error.tooFewBeats";
  if (error instanceof NoteError) return "notes.error.slotUnreadable";
  return "common.saveFailed";
}

/** Runs a change to saved data, and returns whether it succeeded. */
export type RunNoteAction = (
  action: (store: Store) => void,
  successMessage?: string,
) => boolean;

/** Shows a failure as a toast, and `successMessage` with Undo if the song's layout changed. */
export function useNoteAction(songId: string): RunNoteAction {
  const { t } = useTranslation();
  const store = useStore();
  const getLayout = () => store.get(getLayoutAtom(songId));
  return (action, successMessage) => {
    const previousLayout = getLayout();
    try {
      action(store);
    } catch (error) {
      store.set(toastAtom, { message: t(getErrorKey(error)), isError: true });
      return false;
    }
    if (!successMessage) return true;
    const editedLayout = getLayout();
    const undoAction = {
      label: t("common.undo"),
      onPress: () => {
        // After a later edit, an undo would revert something else than the toast names.
        if (getLayout() === editedLayout) store.set(undoLayoutEditAtom, songId);
      },
    };
    store.set(toastAtom, {
      message: successMessage,
      action: editedLayout === previousLayout ? undefined : undoAction,
    });
    return true;
  };
}
