import { deviceShareSheet } from "@/lib/services/device/share-sheet";
import type { NotesServices } from "@/lib/services/groups/notes";

export const notesServices: NotesServices = { shareSheet: deviceShareSheet };
