import { atom } from "jotai";

export type PlayerMode = "player" | "fullscreen" | "formation" | "tap";

export type PlayerSheet =
  | { type: "cellMenu"; beatIndex: number }
  | { type: "memo"; beatIndex: number }
  | { type: "phraseName"; phraseIndex: number }
  | { type: "menu" }
  | { type: "tempo" }
  | { type: "noteSlots" }
  | { type: "practice" }
  | { type: "shareGrid" };

/** Selects the header and body that surround the Player's media slot. */
export const playerModeAtom = atom<PlayerMode>("player");

/** The Player's open sheet, or null. */
export const playerSheetAtom = atom<PlayerSheet | null>(null);
