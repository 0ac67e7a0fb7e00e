import { atom } from "jotai";

import type { Song } from "./song";

type LibrarySheet =
  | { type: "add" }
  | { type: "delete" | "exportNotes"; songId: string }
  | { type: "menu" | "rename" | "missingAudio"; song: Song };

export const librarySheetAtom = atom<LibrarySheet | null>(null);
