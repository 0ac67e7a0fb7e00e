export { ImportNoteScreen as default } from "@/components/notes/ImportNoteScreen";
