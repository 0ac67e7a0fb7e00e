import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { useServices } from "@/lib/services/services";
import { toastAtom } from "@/lib/ui/toast";

import {
  IMPORT_NOTE_PATH,
  noteImportAtom,
  parseNoteImport,
  type NoteImport,
} from "./note-import";

function useShowImport(): (noteImport: NoteImport) => void {
  const setNoteImport = useSetAtom(noteImportAtom);
  return (noteImport) => {
    setNoteImport(noteImport);
    router.navigate(IMPORT_NOTE_PATH);
  };
}

/** Returns a function that opens the import preview for the text of a note file. */
export function useOpenNote(): (text: string) => void {
  const showImport = useShowImport();
  return (text) => showImport(parseNoteImport(text, null));
}

/** Returns a function that lets the user pick a note file, and opens its import preview. */
export function usePickNoteFile(): () => Promise<void> {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const showToast = useSetAtom(toastAtom);
  const showImport = useShowImport();
  return async () => {
    try {
      const file = await filePicker.pickNoteFile();
      if (!file) return;
      showImport({
        fileName: file.name,
        status: "unread",
        file,
        isTemporary: true,
      });
    } catch {
      showToast({ message: t("notes.error.picker"), isError: true });
    }
  };
}
