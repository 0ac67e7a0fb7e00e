/**
 * "songs" holds the imported originals, outside cloud backup. "cache" holds audio derived from
 * them, which the operating system may delete at any time.
 */
export type FileDirectory = "songs" | "cache";

export type StoredFile = { directory: FileDirectory; name: string };

/** The app's private files. A method that creates a file replaces any file of that name. */
export interface FileStore {
  /** Returns null if the file does not exist. */
  getByteCount(file: StoredFile): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI that the players and the decoder can open. It is valid until the file changes. */
  getUri(file: StoredFile): Promise<string>;
  listFileNames(directory: FileDirectory): Promise<string[]>;
  /** Returns fewer than `byteCount` bytes where the file ends. The result starts at byteOffset 0 of its buffer. */
  readRange(
    file: StoredFile,
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  writeFile(file: StoredFile, bytes: Uint8Array): Promise<void>;
  /** Overwrites or extends an existing file. `offset` is at most the file's size. */
  writeRange(
    file: StoredFile,
    offset: number,
    bytes: Uint8Array,
  ): Promise<void>;
  copyFile(source: StoredFile, destination: StoredFile): Promise<void>;
  moveFile(source: StoredFile, destination: StoredFile): Promise<void>;
  /** Copies the content of a URI from `FilePicker`. */
  importFile(uri: string, destination: StoredFile): Promise<void>;
  /** Does nothing if the file does not exist. */
  removeFile(file: StoredFile): Promise<void>;
}
