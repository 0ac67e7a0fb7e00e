import { atom } from "jotai";

import {
  FileTooLargeError,
  type FilePicker,
  type PickedFile,
} from "@/lib/services/file-picker";

import {
  MAX_NOTE_BYTE_COUNT,
  NOTE_FORMAT,
  NoteError,
  parseNote,
  type Note,
  type NoteErrorReason,
} from "./note-file";

export const IMPORT_NOTE_PATH = "/import-note";

const FILE_URI_PATTERN = /^(?:file|content):\/\//i;
/** iOS copies an opened file to a directory of the app whose name ends in "Inbox". */
const INBOX_URI_PATTERN =
  /^file:.*\/Containers\/Data\/Application\/.*Inbox\/[^/]+$/;
const NOTE_NAME_PATTERN = new RegExp(`[^/:]+\\.${NOTE_FORMAT}$`, "i");

export type SavedImport = { songId: string; slotNumber: number; name: string };

export type NoteImport = { fileName: string | null } & (
  | { status: "unread"; file: PickedFile; isTemporary: boolean }
  | { status: "open"; note: Note }
  | { status: "failed"; reason: NoteErrorReason }
  | ({ status: "saved" } & SavedImport)
);

/** What the import screen shows. It is not a route parameter: the router would decode a URI twice. */
export const noteImportAtom = atom<NoteImport | null>(null);

export function parseNoteImport(
  text: string,
  fileName: string | null,
): NoteImport {
  try {
    return { fileName, status: "open", note: parseNote(text) };
  } catch (error) {
    if (!(error instanceof NoteError)) throw error;
    return { fileName, status: "failed", reason: error.reason };
  }
}

/** Returns null for a provider's opaque ID, which would mean nothing to the user. */
function getDisplayName(uri: string): string | null {
  try {
    return NOTE_NAME_PATTERN.exec(decodeURIComponent(uri))?.[0] ?? null;
  } catch {
    return null;
  }
}

/** Returns the import of a file that another app opened, or null if `url` is a link. */
export function createImportFromUrl(url: string): NoteImport | null {
  if (!FILE_URI_PATTERN.test(url)) return null;
  const fileName = getDisplayName(url);
  return {
    fileName,
    status: "unread",
    file: { uri: url, name: fileName ?? "", mimeType: null, byteCount: null },
    isTemporary: INBOX_URI_PATTERN.test(url),
  };
}

/** Reads an unread import. The content alone decides; name and MIME type are ignored. */
export const readNoteImportAtom = atom(
  null,
  async (get, set, filePicker: FilePicker) => {
    const request = get(noteImportAtom);
    if (request?.status !== "unread") return;
    const { file, fileName, isTemporary } = request;
    const result = await filePicker
      .readText(file.uri, MAX_NOTE_BYTE_COUNT)
      .then(
        (text) => parseNoteImport(text, fileName),
        (error): NoteImport => ({
          fileName,
          status: "failed",
          reason:
            error instanceof FileTooLargeError ? "tooLarge" : "unreadable",
        }),
      );
    // Another file may have been opened in the meantime.
    if (get(noteImportAtom) === request) set(noteImportAtom, result);
    if (isTemporary) await filePicker.releaseFile(file);
  },
);
