/** Counts code points, as the stored schemas and the server do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Picks one of `options` for `key`, always the same one. */
export function pickByHash<Option>(
  key: string,
  options: readonly Option[],
): Option {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 31 + key.charCodeAt(index)) >>> 0;
  }
  return options[hash % options.length];
}
