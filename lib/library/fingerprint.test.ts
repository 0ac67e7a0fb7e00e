import { createMemoryFileStore } from "@/test-support/memory-file-store";

import { computeFingerprint } from "./fingerprint";

jest.mock(
  "expo-crypto",
  () => jest.requireActual("@/test-support/expo-crypto-mock").expoCryptoMock,
);

const MEGABYTE = 2 ** 20;

async function fingerprintBytes(bytes) {
  const fileStore = createMemoryFileStore();
  const file = { directory: "songs", name: "a.mp3" };
  await fileStore.writeFile(file, bytes);
  return computeFingerprint(fileStore, file, bytes.length);
}

function fingerprintZeros(byteCount, changedOffset) {
  const bytes = new Uint8Array(byteCount);
  if (changedOffset !== undefined) bytes[changedOffset] = 1;
  return fingerprintBytes(bytes);
}

test("is the SHA-256 of a small file", async () => {
  expect(await fingerprintBytes(Buffer.from("abc"))).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("covers the middle of a file only up to 32 MB", async () => {
  const [whole, excerpted] = [32 * MEGABYTE, 32 * MEGABYTE + 1];
  expect(await fingerprintZeros(whole, 16 * MEGABYTE)).not.toBe(
    await fingerprintZeros(whole),
  );
  expect(await fingerprintZeros(excerpted, 16 * MEGABYTE)).toBe(
    await fingerprintZeros(excerpted),
  );
});

test("covers the size, start and end of a larger file", async () => {
  const byteCount = 33 * MEGABYTE;
  const fingerprints = [
    await fingerprintZeros(byteCount),
    await fingerprintZeros(byteCount + 1),
    await fingerprintZeros(byteCount, 0),
    await fingerprintZeros(byteCount, byteCount - 1),
  ];
  expect(new Set(fingerprints).size).toBe(4);
});
