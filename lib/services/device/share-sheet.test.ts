import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceShareSheet } from "./share-sheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

async function shareText(text) {
  await deviceShareSheet.shareTextFile({
    fileName: "Drill.dancenote",
    text,
    mimeType: "application/json",
  });
  return shareAsync.mock.lastCall;
}

test("shares a file URL with the given name and MIME type", async () => {
  expect(await shareText("{}")).toEqual([
    expect.stringMatching(/^file:\/\/.*\/Drill\.dancenote$/),
    { mimeType: "application/json" },
  ]);
});

test("replaces an earlier file of that name, and keeps it for the receiving app", async () => {
  await shareText("an earlier and longer text");
  const [uri] = await shareText("Cambré 💃");
  expect(await new File(uri).text()).toBe("Cambré 💃");
});
