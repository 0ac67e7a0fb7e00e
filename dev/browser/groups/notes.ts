import type { NotesServices } from "@/lib/services/groups/notes";

import { browserShareSheet } from "../share-sheet";

export const notesServices: NotesServices = { shareSheet: browserShareSheet };
