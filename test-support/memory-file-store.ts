const URI_PREFIX = "memory://";

/**
 * Creates a `FileStore` in memory. A write that would exceed `capacityByteCount` fails as on a
 * full disk. `addExternalFile` and `readUri` let a test play the picker and the players.
 */
export function createMemoryFileStore({ capacityByteCount = 2 ** 40 } = {}) {
  const contentByPath = new Map();
  const externalContentByUri = new Map();
  const getPath = ({ directory, name }) => `${directory}/${name}`;

  function getContent(path) {
    if (!contentByPath.has(path)) throw new Error(`no file at path=${path}`);
    return contentByPath.get(path);
  }

  function getFreeByteCount() {
    const contents = [...contentByPath.values()];
    return contents.reduce(
      (free, { length }) => free - length,
      capacityByteCount,
    );
  }

  function setContent(file, content) {
    const previousByteCount = contentByPath.get(getPath(file))?.length ?? 0;
    if (content.length - previousByteCount > getFreeByteCount()) {
      throw new Error("ENOSPC: no space left on device");
    }
    contentByPath.set(getPath(file), content);
  }

  /** Doubles the buffer when it is full, so that appending stays linear. */
  function extendContent(content, byteCount) {
    if (byteCount <= content.buffer.byteLength) {
      return new Uint8Array(content.buffer, 0, byteCount);
    }
    const extended = new Uint8Array(
      new ArrayBuffer(byteCount * 2),
      0,
      byteCount,
    );
    extended.set(content);
    return extended;
  }

  function readUri(uri) {
    return (
      externalContentByUri.get(uri) ?? getContent(uri.slice(URI_PREFIX.length))
    );
  }

  return {
    readUri,
    listPaths: () => [...contentByPath.keys()].sort(),
    addExternalFile: (uri, bytes) => externalContentByUri.set(uri, bytes),

    getByteCount: async (file) =>
      contentByPath.get(getPath(file))?.length ?? null,
    getFreeByteCount: async () => getFreeByteCount(),
    getUri: async (file) => URI_PREFIX + getPath(file),
    listFileNames: async (directory) =>
      [...contentByPath.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    readRange: async (file, offset, byteCount) =>
      getContent(getPath(file)).slice(offset, offset + byteCount),
    writeFile: async (file, bytes) => setContent(file, new Uint8Array(bytes)),
    async writeRange(file, offset, bytes) {
      const previous = getContent(getPath(file));
      if (offset > previous.length) {
        throw new Error(`offset=${offset} is past size=${previous.length}`);
      }
      const content = extendContent(
        previous,
        Math.max(previous.length, offset + bytes.length),
      );
      setContent(file, content);
      content.set(bytes, offset);
    },
    copyFile: async (source, destination) =>
      setContent(destination, getContent(getPath(source)).slice()),
    async moveFile(source, destination) {
      const content = getContent(getPath(source));
      contentByPath.delete(getPath(source));
      contentByPath.set(getPath(destination), content);
    },
    importFile: async (uri, destination) =>
      setContent(destination, new Uint8Array(readUri(uri))),
    async removeFile(file) {
      contentByPath.delete(getPath(file));
    },
  };
}
