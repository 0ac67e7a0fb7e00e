import { execFileSync } from "node:child_process";

import { createMemoryFileStore } from "@/test-support/memory-file-store";

import { readMp4Properties } from "./mp4-container";

const AUDIO_INPUT = "-f lavfi -i sine=d=1";
const VIDEO_INPUT = "-f lavfi -i color=d=1:s=32x32 -c:v mpeg4";
const FRAGMENTED = "-movflags empty_moov";
const KEY = "0".repeat(32);
const ENCRYPTED = `-encryption_scheme cenc-aes-ctr -encryption_key ${KEY} -encryption_kid ${KEY}`;

function encodeFile(options) {
  return execFileSync("ffmpeg", `-v error ${options} -`.split(" "));
}

async function readProperties(bytes) {
  const fileStore = createMemoryFileStore();
  const file = { directory: "songs", name: "a" };
  await fileStore.writeFile(file, bytes);
  return readMp4Properties(fileStore, file, bytes.length);
}

test.each([
  ["audio-only MP4", `${AUDIO_INPUT} -f mp4`, false, false],
  ["MP4 video", `${AUDIO_INPUT} ${VIDEO_INPUT} -f mp4`, true, false],
  ["MOV video", `${AUDIO_INPUT} ${VIDEO_INPUT} -f mov`, true, false],
  ["encrypted audio", `${AUDIO_INPUT} ${ENCRYPTED} -f mp4`, false, true],
])("recognizes %s", async (_name, options, hasVideo, isProtected) => {
  expect(await readProperties(encodeFile(`${options} ${FRAGMENTED}`))).toEqual({
    hasVideo,
    isProtected,
  });
});

test("skips a box with a 64-bit size", async () => {
  const largeBox = Buffer.from("000000016d6461740000000000000011ff", "hex");
  const movie = encodeFile(`${AUDIO_INPUT} -f mp4 ${FRAGMENTED}`);
  expect(await readProperties(Buffer.concat([largeBox, movie]))).not.toBeNull();
});

test("returns null for another container", async () => {
  expect(await readProperties(encodeFile(`${AUDIO_INPUT} -f wav`))).toBeNull();
});

test("returns null for a truncated movie header", async () => {
  const movie = encodeFile(`${AUDIO_INPUT} -f mp4 ${FRAGMENTED}`);
  expect(await readProperties(movie.subarray(0, 100))).toBeNull();
});
