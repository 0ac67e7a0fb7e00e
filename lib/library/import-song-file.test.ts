import { createStore } from "jotai";

import { analysesUsedAtom } from "@/lib/plan/plan-store";
import { DecodeError } from "@/lib/services/audio-decoder";
import { listRecordKeys } from "@/lib/storage/records";
import {
  createAudioServices,
  createBachataPcm,
} from "@/test-support/audio-services";

import { importSongFile } from "./import-song-file";
import { getWaveformAtom } from "./song-analysis";
import { getOriginalFile } from "./song-files";
import { getGridAtom } from "./song-layout";
import { allSongsAtom } from "./song-store";

jest.mock(
  "expo-crypto",
  () => jest.requireActual("@/test-support/expo-crypto-mock").expoCryptoMock,
);

const MEGABYTE = 2 ** 20;
const BACHATA_PCM = createBachataPcm(20);

function createImporter(fileStoreOptions) {
  const services = createAudioServices(fileStoreOptions);
  const store = createStore();
  const controller = new AbortController();

  function importBytes(bytes, { file, expectedFingerprint, ...options } = {}) {
    const uri = "content://picked";
    services.fileStore.addExternalFile(uri, bytes);
    const pickedFile = {
      uri,
      name: "01 - Sin_Prisa.mp3",
      mimeType: "audio/mpeg",
      byteCount: bytes.length,
      ...file,
    };
    return importSongFile(
      services,
      store,
      { file: pickedFile, expectedFingerprint },
      {
        signal: controller.signal,
        getStyle: () => undefined,
        onProgress: () => {},
        ...options,
      },
    );
  }

  return { ...services, store, controller, importBytes };
}

function expectNoTrace({ fileStore, store }) {
  expect(fileStore.listPaths()).toEqual([]);
  expect(listRecordKeys("song:")).toEqual([]);
  expect(store.get(analysesUsedAtom)).toBe(0);
}

async function expectFailure(importer, result, failure) {
  await expect(result).rejects.toMatchObject({ failure });
  expectNoTrace(importer);
}

describe("a successful import", () => {
  test("saves the song with its grid and waveform, and counts one analysis", async () => {
    const { importBytes, store } = createImporter();
    const { songId } = await importBytes(BACHATA_PCM);
    expect(store.get(allSongsAtom)).toMatchObject([
      { id: songId, title: "Sin Prisa", style: "bachata", durationMs: 20_000 },
    ]);
    expect(store.get(getGridAtom(songId)).bpm).toBeCloseTo(126, 0);
    expect(store.get(getWaveformAtom(songId))).not.toHaveLength(0);
    expect(store.get(analysesUsedAtom)).toBe(1);
  });

  test("keeps the original and a playback copy", async () => {
    const { importBytes, fileStore } = createImporter();
    const { songId } = await importBytes(BACHATA_PCM);
    expect(fileStore.listPaths()).toEqual([
      `cache/${songId}.wav`,
      `songs/${songId}.mp3`,
    ]);
  });

  test("writes no playback copy for a video", async () => {
    const { importBytes, fileStore } = createImporter();
    const file = { name: "class.webm", mimeType: "video/webm" };
    const { songId } = await importBytes(BACHATA_PCM, { file });
    expect(fileStore.listPaths()).toEqual([`songs/${songId}.webm`]);
  });

  test("reports progress that only rises, up to 1", async () => {
    const fractions = [];
    await createImporter().importBytes(BACHATA_PCM, {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test("uses a style that the user chooses during the analysis", async () => {
    const { importBytes, store } = createImporter();
    let style;
    await importBytes(BACHATA_PCM, {
      getStyle: () => style,
      onProgress: ({ stage }) => {
        if (stage === "count") style = "salsa";
      },
    });
    expect(store.get(allSongsAtom)[0].style).toBe("salsa");
  });

  test("evicts other songs' copies to make room", async () => {
    const { importBytes, fileStore } = createImporter({
      capacityByteCount: 50 * MEGABYTE,
    });
    const otherCopy = { directory: "cache", name: "other.wav" };
    await fileStore.writeFile(otherCopy, new Uint8Array(20 * MEGABYTE));
    await importBytes(BACHATA_PCM);
    expect(await fileStore.getByteCount(otherCopy)).toBeNull();
  });
});

describe("the same content again", () => {
  test("returns the existing song, and adds no file or analysis", async () => {
    const { importBytes, fileStore, store } = createImporter();
    const { songId } = await importBytes(BACHATA_PCM);
    const paths = fileStore.listPaths();
    const result = await importBytes(BACHATA_PCM, { file: { name: "b.mp3" } });
    expect(result).toEqual({ songId, isNew: false });
    expect(fileStore.listPaths()).toEqual(paths);
    expect(store.get(analysesUsedAtom)).toBe(1);
  });

  test("restores a missing original", async () => {
    const { importBytes, fileStore, store } = createImporter();
    await importBytes(BACHATA_PCM);
    const original = getOriginalFile(store.get(allSongsAtom)[0]);
    await fileStore.removeFile(original);
    await importBytes(BACHATA_PCM);
    expect(await fileStore.getByteCount(original)).toBe(BACHATA_PCM.length);
  });
});

describe("a failed import leaves no file, record or analysis", () => {
  test.each([
    ["empty", new Uint8Array(0)],
    ["silent", new Uint8Array(BACHATA_PCM.length)],
    ["tooShort", BACHATA_PCM.subarray(0, -1000)],
  ])("content that is %s", async (failure, bytes) => {
    const importer = createImporter();
    await expectFailure(importer, importer.importBytes(bytes), failure);
  });

  test.each([
    ["audio/mpeg", "unreadable"],
    ["video/webm", "noAudioTrack"],
  ])("undecodable %s", async (mimeType, failure) => {
    const importer = createImporter();
    importer.audioDecoder.decodeFile.mockRejectedValue(new DecodeError(null));
    await expectFailure(
      importer,
      importer.importBytes(BACHATA_PCM, { file: { mimeType } }),
      failure,
    );
  });

  test("a file over 2 GB, before copying it", async () => {
    const importer = createImporter();
    const importFile = jest.spyOn(importer.fileStore, "importFile");
    const file = { byteCount: 2048 * MEGABYTE + 1 };
    await expectFailure(
      importer,
      importer.importBytes(BACHATA_PCM, { file }),
      "tooLarge",
    );
    expect(importFile).not.toHaveBeenCalled();
  });

  test("a recording over 60 minutes, from its header", async () => {
    const importer = createImporter();
    importer.audioDecoder.decodeFile.mockImplementation(
      (_uri, { onDuration }) => onDuration(61 * 60_000),
    );
    await expectFailure(importer, importer.importBytes(BACHATA_PCM), "tooLong");
  });

  test("another file than the one to restore", async () => {
    const importer = createImporter();
    await expectFailure(
      importer,
      importer.importBytes(BACHATA_PCM, { expectedFingerprint: "other" }),
      "differentFile",
    );
  });

  test.each([
    ["the original", 33 * MEGABYTE],
    ["the playback copy", 37 * MEGABYTE],
  ])("no space for %s", async (_name, capacityByteCount) => {
    const importer = createImporter({ capacityByteCount });
    await expectFailure(
      importer,
      importer.importBytes(BACHATA_PCM),
      "diskFull",
    );
  });

  test("a disk that fills up during decoding", async () => {
    const importer = createImporter();
    function fillDisk() {
      importer.fileStore.getFreeByteCount = async () => 0;
      importer.fileStore.writeRange = () => Promise.reject(new Error("ENOSPC"));
    }
    await expectFailure(
      importer,
      importer.importBytes(BACHATA_PCM, { onProgress: fillDisk }),
      "diskFull",
    );
  });

  test.each([0.3, 0.85, 1])(
    "a cancel at progress %p",
    async (cancelFraction) => {
      const importer = createImporter();
      const result = importer.importBytes(BACHATA_PCM, {
        onProgress: ({ fraction }) => {
          if (fraction >= cancelFraction) importer.controller.abort();
        },
      });
      await expect(result).rejects.toThrow();
      expectNoTrace(importer);
    },
  );
});
