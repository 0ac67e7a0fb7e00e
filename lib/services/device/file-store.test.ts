import { Directory, File, Paths } from "expo-file-system";

import { deviceFileStore } from "./file-store";

// expo-file-system runs on the in-memory native module that its package ships for Jest.
const mockExcludeFromBackup = jest.fn();
jest.mock("expo", () => ({
  requireNativeModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));

const COPY = { directory: "cache", name: "a.wav" };
const ORIGINAL = { directory: "songs", name: "a.mp3" };

async function readAll(file) {
  return [...(await deviceFileStore.readRange(file, 0, 100))];
}

afterEach(() => {
  for (const root of [Paths.cache, Paths.document]) {
    root.list().forEach((entry) => entry.delete());
  }
  mockExcludeFromBackup.mockClear();
});

test("overwrites and extends a file at an offset", async () => {
  await deviceFileStore.writeFile(COPY, Uint8Array.of(1, 2, 3));
  await deviceFileStore.writeRange(COPY, 2, Uint8Array.of(8, 9));
  expect(await readAll(COPY)).toEqual([1, 2, 8, 9]);
});

test("reads a range", async () => {
  await deviceFileStore.writeFile(COPY, Uint8Array.of(1, 2, 3, 4));
  expect([...(await deviceFileStore.readRange(COPY, 1, 2))]).toEqual([2, 3]);
});

test("replaces a longer file", async () => {
  await deviceFileStore.writeFile(COPY, Uint8Array.of(1, 2, 3));
  await deviceFileStore.writeFile(COPY, Uint8Array.of(9));
  expect(await readAll(COPY)).toEqual([9]);
});

test("rejects a ranged write to a missing file", async () => {
  await expect(
    deviceFileStore.writeRange(COPY, 0, Uint8Array.of(1)),
  ).rejects.toThrow("no file");
});

test("moves a file over an existing one", async () => {
  const partial = { directory: "cache", name: "a.1.partial" };
  await deviceFileStore.writeFile(COPY, Uint8Array.of(1));
  await deviceFileStore.writeFile(partial, Uint8Array.of(2, 3));
  await deviceFileStore.moveFile(partial, COPY);
  expect(await deviceFileStore.listFileNames("cache")).toEqual(["a.wav"]);
  expect(await readAll(COPY)).toEqual([2, 3]);
});

test("copies a file independently of its source", async () => {
  const mix = { directory: "cache", name: "a.click.wav" };
  await deviceFileStore.writeFile(COPY, Uint8Array.of(1));
  await deviceFileStore.copyFile(COPY, mix);
  await deviceFileStore.writeRange(mix, 0, Uint8Array.of(2));
  expect([await readAll(COPY), await readAll(mix)]).toEqual([[1], [2]]);
});

test("imports into a directory that is excluded from backup", async () => {
  const pickedFile = new File(Paths.cache, "picked song.mp3");
  pickedFile.write(Uint8Array.of(7));
  await deviceFileStore.importFile(pickedFile.uri, ORIGINAL);
  const [[excludedUri]] = mockExcludeFromBackup.mock.calls;
  expect([...(await new File(excludedUri, "a.mp3").bytes())]).toEqual([7]);
});

test("works after the system purges the cache", async () => {
  await deviceFileStore.writeFile(COPY, Uint8Array.of(1));
  new Directory(Paths.cache, "audio").delete();
  await deviceFileStore.removeFile(COPY);
  expect(await deviceFileStore.getByteCount(COPY)).toBeNull();
  expect(await deviceFileStore.listFileNames("cache")).toEqual([]);
  await deviceFileStore.writeFile(COPY, Uint8Array.of(2));
  expect(await readAll(COPY)).toEqual([2]);
});
