import type {
  FileDirectory,
  FileStore,
  StoredFile,
} from "@/lib/services/file-store";
import { mmkv } from "@/lib/storage/mmkv";

import type { Song } from "./song";
import { SONG_KEY_PREFIX } from "./song-records";

const PARTIAL_FILE_SUFFIX = ".partial";
const DIRECTORIES: FileDirectory[] = ["songs", "cache"];

const busySongIds: string[] = [];
let partialFileCount = 0;

/** Every file of a song is named `<songId>.<anything>`. */
export function getOwnerSongId(fileName: string): string {
  return fileName.split(".")[0];
}

/** Returns the imported file, or null for a sample or a video link. */
export function getOriginalFile({
  media,
}: Pick<Song, "media">): StoredFile | null {
  return "fileName" in media
    ? { directory: "songs", name: media.fileName }
    : null;
}

/** Returns an unused name for a file that is renamed once it is complete. */
export function createPartialFile(
  directory: FileDirectory,
  songId: string,
): StoredFile {
  const name = `${songId}.${++partialFileCount}${PARTIAL_FILE_SUFFIX}`;
  return { directory, name };
}

/** Protects the song's files from clean-up and cache eviction while `work` runs. */
export async function reserveSongFiles<Result>(
  songId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  busySongIds.push(songId);
  try {
    return await work();
  } finally {
    busySongIds.splice(busySongIds.indexOf(songId), 1);
  }
}

export function areSongFilesReserved(songId: string): boolean {
  return busySongIds.includes(songId);
}

async function removeMatchingFiles(
  fileStore: FileStore,
  isMatch: (fileName: string) => boolean,
): Promise<void> {
  for (const directory of DIRECTORIES) {
    for (const name of await fileStore.listFileNames(directory)) {
      if (isMatch(name)) await fileStore.removeFile({ directory, name });
    }
  }
}

export function removeSongFiles(
  fileStore: FileStore,
  songId: string,
): Promise<void> {
  return removeMatchingFiles(
    fileStore,
    (name) => getOwnerSongId(name) === songId,
  );
}

/**
 * Removes what an interrupted import or deletion left. It checks that a song's record exists,
 * not that it parses, so a song with an unreadable record keeps its audio.
 */
export function removeStrayFiles(fileStore: FileStore): Promise<void> {
  return removeMatchingFiles(fileStore, (name) => {
    const songId = getOwnerSongId(name);
    if (areSongFilesReserved(songId)) return false;
    return (
      name.endsWith(PARTIAL_FILE_SUFFIX) ||
      !mmkv.contains(`${SONG_KEY_PREFIX}${songId}:summary`)
    );
  });
}
