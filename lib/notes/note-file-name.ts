import { NOTE_FORMAT, type Note } from "./note-file";

/** 60 code points of at most 4 bytes, plus the extension, fit the 255 bytes of a file name. */
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = "note";
/** Variation selectors and the keycap are marks, but belong to emoji. */
const UNSAFE_CHARACTERS = /(?:[^\p{L}\p{M}\p{N}]|\uFE0E|\uFE0F|\u20E3)+/gu;
const OUTER_HYPHENS = /^-|-$/g;

/** Returns a name of letters, digits and hyphens, which every file system and URI accepts. */
export function getNoteFileName({
  title,
  slotName,
}: Pick<Note, "title" | "slotName">): string {
  const safeName = `${title} ${slotName}`
    .normalize("NFC")
    .replace(UNSAFE_CHARACTERS, "-");
  const baseName = [...safeName]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join("")
    .replace(OUTER_HYPHENS, "");
  return `${baseName || DEFAULT_BASE_NAME}.${NOTE_FORMAT}`;
}
