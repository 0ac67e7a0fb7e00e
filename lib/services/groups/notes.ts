export type NotesServices = object;
