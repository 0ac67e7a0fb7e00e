import {
  Directory,
  File,
  FileMode,
  Paths,
  type FileHandle,
} from "expo-file-system";

import type {
  FileDirectory,
  FileStore,
  StoredFile,
} from "@/lib/services/file-store";
import { excludeFromBackup } from "@/modules/backup-exclusion";

/** Created once, because each `Directory` and `File` parses its URI in JavaScript. */
const DIRECTORIES: Record<FileDirectory, Directory> = {
  songs: new Directory(Paths.document, "songs"),
  cache: new Directory(Paths.cache, "audio"),
};

function getFile({ directory, name }: StoredFile): File {
  return new File(DIRECTORIES[directory], name);
}

/** Creates the directory on every call, because the system can purge the cache while the app runs. */
function prepareDestination(file: StoredFile): File {
  const directory = DIRECTORIES[file.directory];
  directory.create({ idempotent: true, intermediates: true });
  if (file.directory === "songs") excludeFromBackup(directory.uri);
  return getFile(file);
}

function accessAtOffset<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  access: (handle: FileHandle) => Result,
): Result {
  // Android would create a missing file when opening it for writing.
  if (!file.exists) throw new Error(`no file at uri=${file.uri}`);
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return access(handle);
  } finally {
    handle.close();
  }
}

/** Uses a handle because `File.write` with `append` raises an uncatchable exception on a full iOS disk. */
function writeAtOffset(file: File, offset: number, bytes: Uint8Array): void {
  accessAtOffset(file, FileMode.ReadWrite, offset, (handle) =>
    handle.writeBytes(bytes),
  );
}

export const deviceFileStore: FileStore = {
  async getByteCount(storedFile) {
    const file = getFile(storedFile);
    return file.exists ? file.size : null;
  },

  async getFreeByteCount() {
    return Paths.availableDiskSpace;
  },

  async getUri(file) {
    return getFile(file).uri;
  },

  async listFileNames(directory) {
    // `list` would create a `File` for every song in the Library.
    return DIRECTORIES[directory].info().files ?? [];
  },

  async readRange(file, offset, byteCount) {
    return accessAtOffset(getFile(file), FileMode.ReadOnly, offset, (handle) =>
      handle.readBytes(byteCount),
    );
  },

  async writeFile(storedFile, bytes) {
    const file = prepareDestination(storedFile);
    file.create({ overwrite: true });
    writeAtOffset(file, 0, bytes);
  },

  async writeRange(file, offset, bytes) {
    writeAtOffset(getFile(file), offset, bytes);
  },

  async copyFile(source, destination) {
    await getFile(source).copy(prepareDestination(destination), {
      overwrite: true,
    });
  },

  async moveFile(source, destination) {
    await getFile(source).move(prepareDestination(destination), {
      overwrite: true,
    });
  },

  async importFile(uri, destination) {
    await new File(uri).copy(prepareDestination(destination), {
      overwrite: true,
    });
  },

  async removeFile(storedFile) {
    const file = getFile(storedFile);
    if (file.exists) file.delete();
  },
};
