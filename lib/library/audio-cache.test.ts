import { createMemoryFileStore } from "@/test-support/memory-file-store";

import { trimAudioCache } from "./audio-cache";
import { reserveSongFiles } from "./song-files";

const MAX_BYTE_COUNT = 100;

async function cacheFile(fileStore, name, byteCount) {
  await fileStore.writeFile(
    { directory: "cache", name },
    new Uint8Array(byteCount),
  );
  await trimAudioCache(fileStore, name.split(".")[0], MAX_BYTE_COUNT);
}

test("evicts every file of the least recently used song", async () => {
  const fileStore = createMemoryFileStore();
  await cacheFile(fileStore, "a.wav", 40);
  await cacheFile(fileStore, "b.wav", 20);
  await cacheFile(fileStore, "b.click.wav", 20);
  await trimAudioCache(fileStore, "a", MAX_BYTE_COUNT);
  await cacheFile(fileStore, "c.wav", 40);
  expect(fileStore.listPaths()).toEqual(["cache/a.wav", "cache/c.wav"]);
});

test("keeps an active song that is larger than the limit", async () => {
  const fileStore = createMemoryFileStore();
  await cacheFile(fileStore, "a.wav", 10);
  await cacheFile(fileStore, "b.wav", 500);
  expect(fileStore.listPaths()).toEqual(["cache/b.wav"]);
});

test("keeps a song whose files are being written", async () => {
  const fileStore = createMemoryFileStore();
  await cacheFile(fileStore, "a.1.partial", 80);
  await reserveSongFiles("a", () => cacheFile(fileStore, "b.wav", 80));
  expect(fileStore.listPaths()).toEqual(["cache/a.1.partial", "cache/b.wav"]);
});

test("never evicts an original", async () => {
  const fileStore = createMemoryFileStore();
  const original = { directory: "songs", name: "a.mp3" };
  await fileStore.writeFile(original, new Uint8Array(500));
  await cacheFile(fileStore, "b.wav", 500);
  expect(await fileStore.getByteCount(original)).toBe(500);
});
