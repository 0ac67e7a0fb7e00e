import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import cafeYCanela from "@/assets/samples/cafe-y-canela.json";
import fuegoEnElMalecon from "@/assets/samples/fuego-en-el-malecon.json";
import lunaDePapel from "@/assets/samples/luna-de-papel.json";
import { extractFileFeatures } from "@/scripts/decode-audio";
import {
  compareTimes,
  expectSameTimes,
  listCountOneTimesMs,
  listPhraseStartTimesMs,
} from "@/test-support/compare-times";

import { analyzeFeatures } from "./analyze-features";

function getSamplePath({ sampleId }) {
  return path.join(__dirname, "../../assets/samples", `${sampleId}.m4a`);
}

async function analyzeFile(filePath) {
  return analyzeFeatures(await extractFileFeatures(filePath));
}

describe.each([lunaDePapel, cafeYCanela, fuegoEnElMalecon])(
  "$title",
  (sample) => {
    let result;
    beforeAll(async () => {
      result = await analyzeFile(getSamplePath(sample));
    });

    test("has its style and tempo recognised with confidence", () => {
      expect(result).toMatchObject({ style: sample.style, isConfident: true });
      expect(result.grid.bpm).toBeCloseTo(sample.grid.bpm, 0);
    });

    test("has every beat found", () => {
      expectSameTimes(result.grid.beatTimesMs, sample.grid.beatTimesMs);
    });

    test("has every 1 found", () => {
      expectSameTimes(
        listCountOneTimesMs(result.grid),
        listCountOneTimesMs(sample.grid),
      );
    });

    test("has its phrase starts found, with at most two differences", () => {
      const { missed, extra } = compareTimes(
        listPhraseStartTimesMs(result.grid),
        listPhraseStartTimesMs(sample.grid),
      );
      expect(missed.length + extra.length).toBeLessThanOrEqual(2);
    });
  },
);

describe("the salsa with a 4-beat break", () => {
  const directory = mkdtempSync(path.join(tmpdir(), "conteo-analysis-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  test.each([
    ["as a 48 kHz WAV", "48k.wav", ["-ar", "48000"], 0],
    ["as a CBR MP3", "cbr.mp3", ["-b:a", "128k"], 0],
    ["as a VBR MP3 at 48 kHz", "vbr.mp3", ["-q:a", "6", "-ar", "48000"], 0],
    ["in mono", "mono.wav", ["-ac", "1"], 0],
    ["30 dB quieter", "quiet.wav", ["-af", "volume=-30dB"], 0],
    [
      "behind 12 s of silence",
      "late.wav",
      ["-af", "adelay=12000:all=1"],
      12_000,
    ],
  ])("gets the same 1s %s", async (_, fileName, outputOptions, delayMs) => {
    const filePath = path.join(directory, fileName);
    execFileSync("ffmpeg", [
      "-v",
      "error",
      "-i",
      getSamplePath(fuegoEnElMalecon),
      ...outputOptions,
      filePath,
    ]);
    const { grid } = await analyzeFile(filePath);
    expectSameTimes(
      listCountOneTimesMs(grid),
      listCountOneTimesMs(fuegoEnElMalecon.grid).map(
        (timeMs) => timeMs + delayMs,
      ),
    );
  });
});
