import { atom } from "jotai";

import type { Song } from "./song";

export type LibrarySheet =
  | { type: "add" }
  | {
      type: "menu" | "rename" | "delete" | "exportNotes" | "missingAudio";
      song: Song;
    };

export const librarySheetAtom = atom<LibrarySheet | null>(null);
