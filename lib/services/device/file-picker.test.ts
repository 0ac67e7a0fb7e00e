import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { FileTooLargeError } from "@/lib/services/file-picker";

import { deviceFilePicker } from "./file-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function createTextFile(text) {
  const file = new File(Paths.cache, "picked");
  file.write(text);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test("resolves to null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFilePicker.pickMediaFile()).toBeNull();
});

test("returns a document whose provider reports no size or type", async () => {
  const asset = { uri: "content://documents/1", name: "Song", lastModified: 1 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await deviceFilePicker.pickMediaFile()).toEqual({
    uri: asset.uri,
    name: "Song",
    mimeType: null,
    byteCount: null,
  });
});

test("reads text of exactly the size limit", async () => {
  const { uri } = createTextFile("Café");
  expect(await deviceFilePicker.readText(uri, 5)).toBe("Café");
});

test("refuses text over the size limit", async () => {
  const { uri } = createTextFile("Café");
  await expect(deviceFilePicker.readText(uri, 4)).rejects.toThrow(
    FileTooLargeError,
  );
});

test("deletes the temporary copy on iOS", async () => {
  const file = createTextFile("audio");
  await deviceFilePicker.releaseFile({ uri: file.uri });
  expect(file.exists).toBe(false);
});

test("never deletes the user's document on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const file = createTextFile("audio");
  await deviceFilePicker.releaseFile({ uri: file.uri });
  expect(file.exists).toBe(true);
});
