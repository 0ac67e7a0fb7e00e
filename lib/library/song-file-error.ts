import { AnalysisError } from "@/lib/analysis/analysis-error";
import { DecodeError } from "@/lib/services/audio-decoder";
import type { FileStore } from "@/lib/services/file-store";

export type SongFileFailure =
  | "unreadable"
  | "noAudioTrack"
  | "empty"
  | "silent"
  | "noBeat"
  | "protected"
  | "tooShort"
  | "tooLong"
  | "tooLarge"
  | "diskFull"
  | "missing"
  | "differentFile";

export class SongFileError extends Error {
  constructor(
    readonly failure: SongFileFailure,
    cause?: unknown,
  ) {
    super(`song file rejected with failure=${failure}`, { cause });
    this.name = "SongFileError";
  }
}

/** Left free for the song's records and for the rest of the phone. */
const DISK_RESERVE_BYTE_COUNT = 32 * 2 ** 20;

export async function hasFreeSpace(
  fileStore: FileStore,
  byteCount: number,
): Promise<boolean> {
  const freeByteCount = await fileStore.getFreeByteCount();
  return freeByteCount >= byteCount + DISK_RESERVE_BYTE_COUNT;
}

/**
 * The file system reports a full disk only in localized text, so this measures the free space.
 * Call it before removing the partial files.
 */
export async function classifyFileError(
  fileStore: FileStore,
  error: unknown,
): Promise<SongFileError> {
  if (error instanceof SongFileError) return error;
  if (error instanceof AnalysisError)
    return new SongFileError(error.reason, error);
  const isDiskFull =
    !(error instanceof DecodeError) && !(await hasFreeSpace(fileStore, 0));
  return new SongFileError(isDiskFull ? "diskFull" : "unreadable", error);
}
