import { randomUUID } from "expo-crypto";

import { throwIfAborted } from "@/lib/analysis/scheduler";
import { recordAnalysisAtom } from "@/lib/plan/plan-store";
import type { PickedFile } from "@/lib/services/file-picker";
import type { FileStore, StoredFile } from "@/lib/services/file-store";
import type { Store } from "@/lib/storage/record-atom";

import { trimAudioCache } from "./audio-cache";
import type { AudioServices } from "./decode-audio";
import { computeFingerprint } from "./fingerprint";
import {
  analyzeImportedFile,
  type ImportAnalysis,
  type ImportOptions,
} from "./import-analysis";
import { getMediaFormat } from "./media-format";
import { readMp4Properties } from "./mp4-container";
import { reserveDiskSpace } from "./playback-copy-writer";
import type { Song } from "./song";
import { getIsCountUncertainAtom, getWaveformAtom } from "./song-analysis";
import { classifyFileError, SongFileError } from "./song-file-error";
import {
  createPartialFile,
  getOriginalFile,
  removeSongFiles,
  reserveSongFiles,
} from "./song-files";
import { addSongAtom } from "./song-layout";
import { allSongsAtom, removeSongAtom } from "./song-store";
import { createTitleFromFileName } from "./song-title";

const MAX_FILE_BYTE_COUNT = 2 * 2 ** 30;

export type ImportRequest = {
  file: PickedFile;
  /** Set to restore a listed song's missing audio; any other file is then refused. */
  expectedFingerprint?: string;
};

export type ImportResult = { songId: string; isNew: boolean };

type CopiedFile = { file: StoredFile; byteCount: number; fingerprint: string };

async function copyPickedFile(
  fileStore: FileStore,
  pickedFile: PickedFile,
  songId: string,
): Promise<CopiedFile> {
  const reportedByteCount = pickedFile.byteCount ?? 0;
  if (reportedByteCount > MAX_FILE_BYTE_COUNT)
    throw new SongFileError("tooLarge");
  await reserveDiskSpace(fileStore, songId, reportedByteCount);

  const file = createPartialFile("songs", songId);
  await fileStore.importFile(pickedFile.uri, file);
  const byteCount = await fileStore.getByteCount(file);
  if (!byteCount) throw new SongFileError("empty");
  if (byteCount > MAX_FILE_BYTE_COUNT) throw new SongFileError("tooLarge");
  const fingerprint = await computeFingerprint(fileStore, file, byteCount);
  return { file, byteCount, fingerprint };
}

/** A phone restored from a backup has the song's records but not its audio. */
async function restoreOrDiscardCopy(
  fileStore: FileStore,
  copy: CopiedFile,
  existingSong: Song,
): Promise<void> {
  const original = getOriginalFile(existingSong);
  if (original && (await fileStore.getByteCount(original)) === null) {
    await fileStore.moveFile(copy.file, original);
  } else {
    await fileStore.removeFile(copy.file);
  }
}

function saveSong(
  store: Store,
  song: Pick<Song, "id" | "title" | "media" | "fingerprint">,
  { grid, style, isConfident, durationMs, waveform }: ImportAnalysis,
): void {
  store.set(getWaveformAtom(song.id), waveform);
  store.set(getIsCountUncertainAtom(song.id), !isConfident);
  store.set(
    addSongAtom,
    { ...song, style, durationMs, lastPlayedAt: null, isSample: false },
    { grid, memos: [], formation: null },
  );
  store.set(recordAnalysisAtom);
}

async function runImport(
  services: AudioServices,
  store: Store,
  { songId, file, expectedFingerprint }: ImportRequest & { songId: string },
  options: ImportOptions,
): Promise<ImportResult> {
  const { fileStore } = services;
  const copy = await copyPickedFile(fileStore, file, songId);
  const { fingerprint } = copy;
  throwIfAborted(options.signal);
  if (expectedFingerprint && fingerprint !== expectedFingerprint) {
    throw new SongFileError("differentFile");
  }
  const existingSong = store
    .get(allSongsAtom)
    .find((song) => song.fingerprint === fingerprint);
  if (existingSong) {
    await restoreOrDiscardCopy(fileStore, copy, existingSong);
    return { songId: existingSong.id, isNew: false };
  }

  const mp4Properties = await readMp4Properties(
    fileStore,
    copy.file,
    copy.byteCount,
  );
  if (mp4Properties?.isProtected) throw new SongFileError("protected");
  const { type, extension } = getMediaFormat(file, mp4Properties);
  const media = { type, fileName: `${songId}.${extension}` };
  await fileStore.moveFile(copy.file, {
    directory: "songs",
    name: media.fileName,
  });

  const song = {
    id: songId,
    title: createTitleFromFileName(file.name),
    media,
    fingerprint,
  };
  const analysis = await analyzeImportedFile(services, song, options);
  await trimAudioCache(fileStore, songId);
  throwIfAborted(options.signal);
  saveSong(store, song, analysis);
  return { songId, isNew: true };
}

/**
 * Copies, decodes and analyses a picked file, or finds the song that already has its content.
 * Rejects with `SongFileError`, after which no file or record remains and no analysis is counted.
 */
export function importSongFile(
  services: AudioServices,
  store: Store,
  request: ImportRequest,
  options: ImportOptions,
): Promise<ImportResult> {
  const songId = randomUUID();
  return reserveSongFiles(songId, async () => {
    try {
      return await runImport(services, store, { ...request, songId }, options);
    } catch (error) {
      const songFileError = await classifyFileError(services.fileStore, error);
      await removeSongFiles(services.fileStore, songId);
      store.set(removeSongAtom, songId);
      throw songFileError;
    }
  });
}
