import { createStore, del, entries, set } from "idb-keyval";

import type { FileStore, StoredFile } from "@/lib/services/file-store";

const database = createStore("conteo-files", "files");

/** A file that is receiving ranged writes is a byte array. It is saved when it is next used whole. */
type Content = Blob | Uint8Array<ArrayBuffer>;

const contentByPathPromise = entries<string, Blob>(database).then(
  (savedEntries) => new Map<string, Content>(savedEntries),
);
const objectUrlByBlob = new WeakMap<Blob, string>();

function getPath({ directory, name }: StoredFile): string {
  return `${directory}/${name}`;
}

function getSize(content: Content): number {
  return content instanceof Blob ? content.size : content.length;
}

async function getContent(file: StoredFile): Promise<Content> {
  const content = (await contentByPathPromise).get(getPath(file));
  if (!content) throw new Error(`no file at path=${getPath(file)}`);
  return content;
}

async function saveBlob(file: StoredFile, blob: Blob): Promise<Blob> {
  await set(getPath(file), blob, database);
  (await contentByPathPromise).set(getPath(file), blob);
  return blob;
}

async function getBlob(file: StoredFile): Promise<Blob> {
  const content = await getContent(file);
  return content instanceof Blob ? content : new Blob([content]);
}

async function readBytes(content: Content): Promise<Uint8Array<ArrayBuffer>> {
  return content instanceof Blob
    ? new Uint8Array(await content.arrayBuffer())
    : content;
}

/** Doubles the buffer when it is full, so that appending stays linear. */
function extendBytes(
  bytes: Uint8Array<ArrayBuffer>,
  byteCount: number,
): Uint8Array<ArrayBuffer> {
  if (byteCount <= bytes.length) return bytes;
  if (byteCount <= bytes.buffer.byteLength) {
    return new Uint8Array(bytes.buffer, 0, byteCount);
  }
  const extended = new Uint8Array(new ArrayBuffer(byteCount * 2), 0, byteCount);
  extended.set(bytes);
  return extended;
}

async function removeFile(file: StoredFile): Promise<void> {
  const contentByPath = await contentByPathPromise;
  const content = contentByPath.get(getPath(file));
  const objectUrl = content instanceof Blob && objectUrlByBlob.get(content);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  contentByPath.delete(getPath(file));
  await del(getPath(file), database);
}

async function copyFile(
  source: StoredFile,
  destination: StoredFile,
): Promise<void> {
  // slice() gives the copy its own identity, and so its own object URL.
  await saveBlob(destination, (await getBlob(source)).slice());
}

export const browserFileStore: FileStore = {
  copyFile,
  removeFile,

  async getByteCount(file) {
    const content = (await contentByPathPromise).get(getPath(file));
    return content ? getSize(content) : null;
  },

  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async getUri(file) {
    const content = await getContent(file);
    const blob =
      content instanceof Blob
        ? content
        : await saveBlob(file, new Blob([content]));
    const objectUrl = objectUrlByBlob.get(blob) ?? URL.createObjectURL(blob);
    objectUrlByBlob.set(blob, objectUrl);
    return objectUrl;
  },

  async listFileNames(directory) {
    const prefix = `${directory}/`;
    return [...(await contentByPathPromise).keys()]
      .filter((path) => path.startsWith(prefix))
      .map((path) => path.slice(prefix.length));
  },

  async readRange(file, offset, byteCount) {
    const content = await getContent(file);
    return readBytes(content.slice(offset, offset + byteCount));
  },

  async writeFile(file, bytes) {
    await saveBlob(file, new Blob([bytes.slice()]));
  },

  async writeRange(file, offset, bytes) {
    const content = extendBytes(
      await readBytes(await getContent(file)),
      offset + bytes.length,
    );
    content.set(bytes, offset);
    (await contentByPathPromise).set(getPath(file), content);
  },

  async moveFile(source, destination) {
    await copyFile(source, destination);
    await removeFile(source);
  },

  async importFile(uri, destination) {
    await saveBlob(destination, await (await fetch(uri)).blob());
  },
};
