import { getDefaultStore } from "jotai";

import { redirectSystemPath } from "@/app/+native-intent";
import { FileTooLargeError } from "@/lib/services/file-picker";
import { createTestNote } from "@/test-support/create-note";

import { serializeNote } from "./note-file";
import { noteImportAtom, readNoteImportAtom } from "./note-import";

const CONTENT_URI =
  "content://com.android.providers.downloads.documents/document/msf%3A42";
const IOS_CONTAINER =
  "file:///private/var/mobile/Containers/Data/Application/1F2E";
const note = createTestNote();
const store = getDefaultStore();

async function openFile(path, readText = async () => serializeNote(note)) {
  const filePicker = { readText: jest.fn(readText), releaseFile: jest.fn() };
  redirectSystemPath({ path });
  await store.set(readNoteImportAtom, filePicker);
  return filePicker;
}

beforeEach(() => store.set(noteImportAtom, null));

test.each([
  "conteo://join/AB12CD34",
  "conteo:///",
  "https://conteo.example/join/AB12CD34",
  "exp+conteo://expo-development-client/?url=file://bundle",
])("leaves %s to the router", (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
  expect(store.get(noteImportAtom)).toBeNull();
});

test("sends an opened file to the import screen", () => {
  expect(redirectSystemPath({ path: CONTENT_URI })).toBe("/import-note");
});

test("reads a content URI without an extension, and without decoding it", async () => {
  const { readText } = await openFile(CONTENT_URI);
  expect(readText.mock.calls[0][0]).toBe(CONTENT_URI);
  expect(store.get(noteImportAtom)).toEqual({
    fileName: null,
    status: "open",
    note,
  });
});

test.each([
  ["file:///inbox/D%C3%ADmelo%202.dancenote", "Dímelo 2.dancenote"],
  ["file:///inbox/100%.dancenote", null],
])("takes the display name from %s", async (path, expected) => {
  await openFile(path);
  expect(store.get(noteImportAtom).fileName).toBe(expected);
});

test.each([
  [`${IOS_CONTAINER}/Documents/Inbox/a.dancenote`, 1],
  [`${IOS_CONTAINER}/tmp/app.conteo.mobile-Inbox/a.dancenote`, 1],
  [`${IOS_CONTAINER}/Documents/songs/a.mp3`, 0],
  ["file:///private/var/mobile/Library/Mobile%20Documents/Inbox/a", 0],
])("deletes only the app's own copy: %s", async (path, expectedCount) => {
  const { releaseFile } = await openFile(path);
  expect(releaseFile).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [new FileTooLargeError(1), "tooLarge"],
  [new Error("permission denied"), "unreadable"],
])("reports %s as %s", async (error, reason) => {
  await openFile(CONTENT_URI, () => Promise.reject(error));
  expect(store.get(noteImportAtom)).toMatchObject({ status: "failed", reason });
});

test("a slow read does not replace a file that was opened later", async () => {
  let finishRead;
  const slowOpen = openFile(
    CONTENT_URI,
    () => new Promise((resolve) => (finishRead = resolve)),
  );
  await openFile("file:///later.dancenote");
  finishRead("{}");
  await slowOpen;
  expect(store.get(noteImportAtom).fileName).toBe("later.dancenote");
});
