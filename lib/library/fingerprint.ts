import { CryptoDigestAlgorithm, digest } from "expo-crypto";

import type { FileStore, StoredFile } from "@/lib/services/file-store";

const MAX_WHOLE_FILE_BYTE_COUNT = 32 * 2 ** 20;
const EXCERPT_BYTE_COUNT = 4 * 2 ** 20;
const SIZE_FIELD_BYTE_COUNT = 8;

/** Returns the size as a 64-bit big-endian integer, then the file's first and last 4 MB. */
async function readExcerpts(
  fileStore: FileStore,
  file: StoredFile,
  byteCount: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(SIZE_FIELD_BYTE_COUNT + 2 * EXCERPT_BYTE_COUNT);
  new DataView(bytes.buffer).setBigUint64(0, BigInt(byteCount));
  const tailOffset = byteCount - EXCERPT_BYTE_COUNT;
  bytes.set(
    await fileStore.readRange(file, 0, EXCERPT_BYTE_COUNT),
    SIZE_FIELD_BYTE_COUNT,
  );
  bytes.set(
    await fileStore.readRange(file, tailOffset, EXCERPT_BYTE_COUNT),
    SIZE_FIELD_BYTE_COUNT + EXCERPT_BYTE_COUNT,
  );
  return bytes;
}

/** Returns SHA-256 in hex: of the content, or of excerpts if the file is larger than 32 MB. */
export async function computeFingerprint(
  fileStore: FileStore,
  file: StoredFile,
  byteCount: number,
): Promise<string> {
  const bytes =
    byteCount > MAX_WHOLE_FILE_BYTE_COUNT
      ? await readExcerpts(fileStore, file, byteCount)
      : await fileStore.readRange(file, 0, byteCount);
  const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
  return Array.from(new Uint8Array(hash), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
}
