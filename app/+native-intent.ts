import { getDefaultStore } from "jotai";

import {
  createImportFromUrl,
  IMPORT_NOTE_PATH,
  noteImportAtom,
} from "@/lib/notes/note-import";

/** Sends an opened file to the import screen, on a cold or warm start. Links pass through. */
export function redirectSystemPath({ path }: { path: string }): string {
  const noteImport = createImportFromUrl(path);
  if (!noteImport) return path;
  getDefaultStore().set(noteImportAtom, noteImport);
  return IMPORT_NOTE_PATH;
}
