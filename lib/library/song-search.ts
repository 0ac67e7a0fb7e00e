const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’´`]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ł: "l",
  ø: "o",
  đ: "d",
  ß: "ss",
  œ: "oe",
  æ: "ae",
};

/** Removes case, accents and apostrophes. */
export function foldSearchText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(/[łøđßœæ]/g, (letter) => BASE_LETTERS[letter]);
}

/** Returns a test that a folded title contains every word of `query`, in any order. */
export function createTitleMatcher(
  query: string,
): (foldedTitle: string) => boolean {
  const words = foldSearchText(query).split(/\s+/);
  return (foldedTitle) => words.every((word) => foldedTitle.includes(word));
}
