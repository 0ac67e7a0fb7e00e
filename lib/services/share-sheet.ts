export type SharedTextFile = {
  /** Has no path separator, and needs no escaping in a URI beyond non-ASCII letters. */
  fileName: string;
  text: string;
  mimeType: string;
};

export interface ShareSheet {
  /** Offers `text` as a UTF-8 file to other apps. Resolves when the user has chosen or cancelled. */
  shareTextFile(file: SharedTextFile): Promise<void>;
}
