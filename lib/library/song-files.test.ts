import { createStore } from "jotai";

import { mmkv } from "@/lib/storage/mmkv";
import { createSong } from "@/test-support/create-song";
import { createMemoryFileStore } from "@/test-support/memory-file-store";

import {
  removeSongFiles,
  removeStrayFiles,
  reserveSongFiles,
} from "./song-files";
import { putSongFirstAtom } from "./song-store";

async function createFileStoreWith(paths) {
  const fileStore = createMemoryFileStore();
  for (const path of paths) {
    const [directory, name] = path.split("/");
    await fileStore.writeFile({ directory, name }, new Uint8Array(1));
  }
  return fileStore;
}

test("removes the original and every cache file of one song", async () => {
  const fileStore = await createFileStoreWith([
    "songs/a.mp3",
    "cache/a.wav",
    "cache/a.loop.wav",
    "songs/ab.mp3",
  ]);
  await removeSongFiles(fileStore, "a");
  expect(fileStore.listPaths()).toEqual(["songs/ab.mp3"]);
});

describe("removeStrayFiles", () => {
  test("removes what an interrupted import left", async () => {
    const fileStore = await createFileStoreWith([
      "songs/a.mp3",
      "cache/a.1.partial",
    ]);
    await removeStrayFiles(fileStore);
    expect(fileStore.listPaths()).toEqual([]);
  });

  test("removes only the partial files of a listed song", async () => {
    createStore().set(putSongFirstAtom, createSong({ id: "a" }));
    const fileStore = await createFileStoreWith([
      "songs/a.mp3",
      "cache/a.wav",
      "cache/a.1.partial",
    ]);
    await removeStrayFiles(fileStore);
    expect(fileStore.listPaths()).toEqual(["cache/a.wav", "songs/a.mp3"]);
  });

  test("keeps the audio of a song whose record is unreadable", async () => {
    mmkv.set("song:a:summary", "{truncated");
    const fileStore = await createFileStoreWith(["songs/a.mp3"]);
    await removeStrayFiles(fileStore);
    expect(fileStore.listPaths()).toEqual(["songs/a.mp3"]);
  });

  test("keeps the files of a running import", async () => {
    const fileStore = await createFileStoreWith(["songs/a.1.partial"]);
    await reserveSongFiles("a", () => removeStrayFiles(fileStore));
    expect(fileStore.listPaths()).toEqual(["songs/a.1.partial"]);
  });
});
