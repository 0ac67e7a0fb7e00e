import { createWavHeader, getWavFrameCount } from "@/lib/audio/wav";
import {
  createAudioServices,
  createBachataPcm,
} from "@/test-support/audio-services";
import { createSong } from "@/test-support/create-song";

import { analyzeSong } from "./analyze-song";
import { ensurePlaybackCopy } from "./playback-copy";
import { getOriginalFile } from "./song-files";

const BACHATA_PCM = createBachataPcm(20);
const SONG = createSong();
const OPTIONS = { signal: new AbortController().signal };

async function createServicesWithOriginal() {
  const services = createAudioServices();
  await services.fileStore.writeFile(getOriginalFile(SONG), BACHATA_PCM);
  return services;
}

describe("ensurePlaybackCopy", () => {
  test("writes every decoded sample behind a header of the right length", async () => {
    const services = await createServicesWithOriginal();
    const file = await ensurePlaybackCopy(services, SONG, OPTIONS);
    const bytes = await services.fileStore.readRange(file, 0, Infinity);
    const header = createWavHeader(getWavFrameCount(bytes.length));
    expect(Buffer.concat([header, BACHATA_PCM]).equals(bytes)).toBe(true);
  });

  test("reuses an existing copy", async () => {
    const services = await createServicesWithOriginal();
    await ensurePlaybackCopy(services, SONG, OPTIONS);
    await ensurePlaybackCopy(services, SONG, OPTIONS);
    expect(services.audioDecoder.decodeFile).toHaveBeenCalledTimes(1);
  });

  test("leaves no truncated copy after a cancel", async () => {
    const services = await createServicesWithOriginal();
    const controller = new AbortController();
    const result = ensurePlaybackCopy(services, SONG, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(result).rejects.toThrow();
    expect(await services.fileStore.listFileNames("cache")).toEqual([]);
  });

  test("reports a missing original", async () => {
    await expect(
      ensurePlaybackCopy(createAudioServices(), SONG, OPTIONS),
    ).rejects.toMatchObject({ failure: "missing" });
  });
});

describe("analyzeSong", () => {
  test("gives the same result from the playback copy as from the original", async () => {
    const services = await createServicesWithOriginal();
    const expectedResult = await analyzeSong(services, SONG, OPTIONS);
    await ensurePlaybackCopy(services, SONG, OPTIONS);
    await services.fileStore.removeFile(getOriginalFile(SONG));
    expect(await analyzeSong(services, SONG, OPTIONS)).toEqual(expectedResult);
  });

  test("tracks the requested style", async () => {
    const services = await createServicesWithOriginal();
    const options = { ...OPTIONS, style: "salsa" };
    expect((await analyzeSong(services, SONG, options)).style).toBe("salsa");
  });
});
