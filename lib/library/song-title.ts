import { MAX_SONG_TITLE_LENGTH } from "./song";

const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{1,4}|3gp)$/i;

/** "03 - ", "3. " or "03 ", but not the number in "7 Días" or "24-7". */
const TRACK_NUMBER_PATTERN = /^(\d{1,2}( - |[.)] )|0\d[ .-])/;

/** What downloaders and file managers append: "(Official Video)", "[320 kbps]", "(1)". */
const DOWNLOAD_TAG_PATTERN =
  /[([](?:(?:official|oficial|music|video|vídeo|audio|lyrics?|letra|hd|hq|4k|\d+ ?kbps|\d) ?)+[)\]]/gi;

const SLUG_PATTERN = /^[^\sA-Z]*[a-z]-[^\sA-Z]+$/;

/** Returns the lower-case extension without its dot, or null. */
export function getFileExtension(fileName: string): string | null {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? null;
}

/** Collapses white space and control characters, and applies the length limit. */
export function normalizeSongTitle(text: string): string {
  const singleLine = text
    .normalize("NFC")
    .replace(/[\s\u0000-\u001f]+/g, " ")
    .trim();
  return [...singleLine].slice(0, MAX_SONG_TITLE_LENGTH).join("").trim();
}

export function createTitleFromFileName(fileName: string): string {
  const stem = fileName.replace(EXTENSION_PATTERN, "").replace(/_|%20/g, " ");
  const words = SLUG_PATTERN.test(stem) ? stem.replace(/-/g, " ") : stem;
  const title = normalizeSongTitle(
    words.replace(TRACK_NUMBER_PATTERN, "").replace(DOWNLOAD_TAG_PATTERN, " "),
  ).replace(/^[- ]+|[- ]+$/g, "");
  if (title === "") return normalizeSongTitle(fileName);
  return title === title.toLowerCase()
    ? normalizeSongTitle(title[0].toUpperCase() + title.slice(1))
    : title;
}
