export type PickedFile = {
  uri: string;
  /** The display name, with its extension. */
  name: string;
  mimeType: string | null;
  /** Null if the document provider does not report a size. */
  byteCount: number | null;
};

export class FileTooLargeError extends Error {
  constructor(maxByteCount: number) {
    super(`file is larger than maxByteCount=${maxByteCount}`);
    this.name = "FileTooLargeError";
  }
}

/** Files outside the app. A pick resolves to null if the user cancels it. */
export interface FilePicker {
  pickMediaFile(): Promise<PickedFile | null>;
  /** Offers every file type, because messengers drop a note's extension and MIME type. */
  pickNoteFile(): Promise<PickedFile | null>;
  /**
   * Reads a picked file, or one that another app opened in this app, as UTF-8. Rejects with
   * `FileTooLargeError` if it has more than `maxByteCount` bytes.
   */
  readText(uri: string, maxByteCount: number): Promise<string>;
  /** Frees whatever the pick allocated. `file.uri` is unreadable afterwards. */
  releaseFile(file: PickedFile): Promise<void>;
}
