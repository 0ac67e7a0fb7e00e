import { useStore } from "jotai";
import { useTranslation } from "react-i18next";

import type { TranslationKey } from "@/lib/i18n/i18n";
import { getLayoutAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { useServices } from "@/lib/services/services";
import { toastAtom } from "@/lib/ui/toast";

import {
  createNote,
  NOTE_MIME_TYPE,
  NoteError,
  serializeNote,
  type Note,
} from "./note-file";
import { getNoteFileName } from "./note-file-name";
import { readSlotNote } from "./note-slots";

function getErrorKey(error: unknown): TranslationKey {
  if (!(error instanceof NoteError)) return "notes.error.exportFailed";
  return error.reason === "tooLarge"
    ? "notes.error.exportTooLarge"
    : "notes.error.slotUnreadable";
}

type NoteExport = {
  exportSlot: (slotNumber: number) => Promise<void>;
  /** Exports work that is in no slot. Its slot name is empty. */
  exportCurrentLayout: () => Promise<void>;
};

/** Offers a song's notes to other apps as `.dancenote` files. A failure shows as a toast. */
export function useNoteExport(songId: string): NoteExport {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const store = useStore();

  function readCurrentNote(): Note {
    const song = store.get(getSongAtom(songId));
    const { grid, memos, formation } = store.get(getLayoutAtom(songId));
    if (!song || !grid) throw new Error(`songId=${songId} has no grid`);
    return createNote(song, "", { grid, memos, formation });
  }

  async function shareNote(readNote: () => Note): Promise<void> {
    try {
      const note = readNote();
      await shareSheet.shareTextFile({
        fileName: getNoteFileName(note),
        text: serializeNote(note),
        mimeType: NOTE_MIME_TYPE,
      });
    } catch (error) {
      store.set(toastAtom, { message: t(getErrorKey(error)), isError: true });
    }
  }

  return {
    exportSlot: (slotNumber) =>
      shareNote(() => readSlotNote(store, songId, slotNumber)),
    exportCurrentLayout: () => shareNote(readCurrentNote),
  };
}
