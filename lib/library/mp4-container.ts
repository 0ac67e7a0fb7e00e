import type { FileStore, StoredFile } from "@/lib/services/file-store";

export type Mp4Properties = { hasVideo: boolean; isProtected: boolean };

type Box = { type: string; contentOffset: number; endOffset: number };
type ReadBytes = (offset: number, byteCount: number) => Promise<Uint8Array>;

const BOX_HEADER_BYTE_COUNT = 8;
const LARGE_BOX_HEADER_BYTE_COUNT = 16;
/** Bounds the work on a file that only resembles MP4. Real containers have under 20 siblings. */
const MAX_SIBLING_COUNT = 64;
/** The handler type follows the version, the flags and a reserved field. */
const HANDLER_TYPE_OFFSET = 8;
/** The first entry's format follows the version, the flags, the entry count and the entry's size. */
const SAMPLE_FORMAT_OFFSET = 12;
/** FairPlay, Audible and Common Encryption. */
const PROTECTED_AUDIO_FORMATS = ["drms", "aavd", "enca"];

async function readTag(readBytes: ReadBytes, offset: number): Promise<string> {
  return String.fromCharCode(...(await readBytes(offset, 4)));
}

async function readBox(
  readBytes: ReadBytes,
  offset: number,
  parent: Box,
): Promise<Box | null> {
  const header = new Uint8Array(LARGE_BOX_HEADER_BYTE_COUNT);
  header.set(await readBytes(offset, header.length));
  const view = new DataView(header.buffer);
  // A size of 1 announces a 64-bit size, and 0 means "to the end of the parent".
  const isLarge = view.getUint32(0) === 1;
  const byteCount = isLarge
    ? Number(view.getBigUint64(BOX_HEADER_BYTE_COUNT))
    : view.getUint32(0) || parent.endOffset - offset;
  const box = {
    type: String.fromCharCode(...header.subarray(4, BOX_HEADER_BYTE_COUNT)),
    contentOffset: offset + (isLarge ? header.length : BOX_HEADER_BYTE_COUNT),
    endOffset: offset + byteCount,
  };
  const isValid =
    box.contentOffset <= box.endOffset && box.endOffset <= parent.endOffset;
  return isValid ? box : null;
}

/** Returns every box at the end of `typePath`, starting from the children of `parent`. */
async function findBoxes(
  readBytes: ReadBytes,
  parent: Box,
  typePath: string[],
): Promise<Box[]> {
  if (typePath.length === 0) return [parent];
  const matches: Box[] = [];
  let offset = parent.contentOffset;
  for (let boxIndex = 0; boxIndex < MAX_SIBLING_COUNT; boxIndex++) {
    const box = await readBox(readBytes, offset, parent);
    if (!box) break;
    if (box.type === typePath[0]) {
      matches.push(...(await findBoxes(readBytes, box, typePath.slice(1))));
    }
    offset = box.endOffset;
  }
  return matches;
}

/**
 * Reads the track headers of an MP4, M4A or MOV file, or returns null for any other content.
 * The phones' decoders report neither copy protection nor whether a picture exists.
 */
export async function readMp4Properties(
  fileStore: FileStore,
  file: StoredFile,
  byteCount: number,
): Promise<Mp4Properties | null> {
  const readBytes: ReadBytes = (offset, count) =>
    fileStore.readRange(file, offset, count);
  const root = { type: "", contentOffset: 0, endOffset: byteCount };
  const mediaBoxes = await findBoxes(readBytes, root, ["moov", "trak", "mdia"]);
  if (mediaBoxes.length === 0) return null;

  async function readTags(typePath: string[], offset: number) {
    const tags: string[] = [];
    for (const mediaBox of mediaBoxes) {
      for (const box of await findBoxes(readBytes, mediaBox, typePath)) {
        tags.push(await readTag(readBytes, box.contentOffset + offset));
      }
    }
    return tags;
  }

  const handlers = await readTags(["hdlr"], HANDLER_TYPE_OFFSET);
  const formats = await readTags(
    ["minf", "stbl", "stsd"],
    SAMPLE_FORMAT_OFFSET,
  );
  return {
    hasVideo: handlers.includes("vide"),
    isProtected: formats.some((tag) => PROTECTED_AUDIO_FORMATS.includes(tag)),
  };
}
