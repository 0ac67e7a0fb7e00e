import type { ShareSheet } from "@/lib/services/share-sheet";

export type NotesServices = { shareSheet: ShareSheet };
