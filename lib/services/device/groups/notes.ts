import type { NotesServices } from "@/lib/services/groups/notes";

export const notesServices: NotesServices = {};
