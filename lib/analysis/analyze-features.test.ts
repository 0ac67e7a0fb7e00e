import { gridSchema } from "@/lib/grid/grid";
import {
  compareTimes,
  expectSameTimes,
  listCountOneTimesMs,
  listPhraseStartTimesMs,
} from "@/test-support/compare-times";
import {
  extractFeatures,
  mixInto,
  synthesizeClickTrack,
  synthesizeNoise,
  synthesizeSong,
  synthesizeTone,
} from "@/test-support/synthesize-song";

import { analyzeFeatures } from "./analyze-features";
import { ANALYSIS_SAMPLE_RATE } from "./audio-features";
import { computeMean } from "./statistics";

const BACHATA = synthesizeSong({ style: "bachata", bpm: 128 });
const SALSA = synthesizeSong({ style: "salsa", bpm: 190 });

function analyzeSamples(samples, options = {}) {
  return analyzeFeatures(extractFeatures(samples), options);
}

function createSilence(seconds) {
  return new Float32Array(seconds * ANALYSIS_SAMPLE_RATE);
}

describe("beats", () => {
  test.each([
    ["bachata", 96],
    ["bachata", 128],
    ["bachata", 155],
    ["salsa", 160],
    ["salsa", 215],
  ])("finds the tempo of a click track as %s at %d BPM", async (style, bpm) => {
    const { grid } = await analyzeSamples(
      synthesizeClickTrack(bpm, 80).samples,
      { style },
    );
    expect(grid.bpm).toBeCloseTo(bpm, 0);
  });

  test("puts a beat on every click, the first and last included", async () => {
    const track = synthesizeClickTrack(128, 64);
    const { grid } = await analyzeSamples(track.samples);
    expectSameTimes(grid.beatTimesMs, track.beatTimesMs);
  });

  test("has a mean signed error under 10 ms", async () => {
    const { grid } = await analyzeSamples(BACHATA.samples);
    const errorsMs = BACHATA.beatTimesMs.map(
      (timeMs, beat) => grid.beatTimesMs[beat] - timeMs,
    );
    expect(Math.abs(computeMean(errorsMs))).toBeLessThan(10);
  });

  test("doubles a tempo that is half of the style's", async () => {
    const { grid } = await analyzeSamples(
      synthesizeClickTrack(64, 40).samples,
      { style: "bachata" },
    );
    expect(grid.bpm).toBeCloseTo(128, 0);
  });

  test.each([140, 230])(
    "keeps a salsa's tempo of %d BPM, outside the range",
    async (bpm) => {
      const song = synthesizeSong({ style: "salsa", bpm });
      const { grid } = await analyzeSamples(song.samples);
      expectSameTimes(listCountOneTimesMs(grid), song.countOneTimesMs);
    },
  );

  test("follows a band that speeds up by 12%", async () => {
    const song = synthesizeSong({ style: "salsa", bpm: 175, endBpm: 196 });
    const { grid } = await analyzeSamples(song.samples);
    expectSameTimes(grid.beatTimesMs, song.beatTimesMs);
  });

  test("tracks near targetBpm instead of the style's range", async () => {
    const { grid } = await analyzeSamples(BACHATA.samples, {
      style: "bachata",
      targetBpm: 65.5,
    });
    expect(grid.bpm).toBeCloseTo(64, 0);
  });

  test.each([40, 240])(
    "returns a valid grid for targetBpm %d",
    async (targetBpm) => {
      const { grid } = await analyzeSamples(BACHATA.samples, { targetBpm });
      expect(gridSchema.parse(grid)).toEqual(grid);
    },
  );

  test.each([0, 241, NaN])("rejects targetBpm %d", async (targetBpm) => {
    await expect(
      analyzeSamples(BACHATA.samples, { targetBpm }),
    ).rejects.toThrow("targetBpm must be from 40 to 240");
  });
});

describe("the count", () => {
  test.each([
    ["bachata", BACHATA],
    ["salsa", SALSA],
  ])("recognises a %s with confidence", async (style, song) => {
    expect(await analyzeSamples(song.samples)).toMatchObject({
      style,
      isConfident: true,
    });
  });

  test.each([104, 156])(
    "recognises a bachata at %d BPM, which a salsa's pulse also fits",
    async (bpm) => {
      const { style, grid } = await analyzeSamples(
        synthesizeSong({ style: "bachata", bpm }).samples,
      );
      expect([style, Math.round(grid.bpm)]).toEqual(["bachata", bpm]);
    },
  );

  test("uses the style that it is given", async () => {
    const { style } = await analyzeSamples(SALSA.samples, { style: "bachata" });
    expect(style).toBe("bachata");
  });

  test("finds the 1 of a salsa whose bass anticipates it", async () => {
    const { grid } = await analyzeSamples(SALSA.samples);
    expectSameTimes(listCountOneTimesMs(grid), SALSA.countOneTimesMs);
  });

  test("finds the phrases", async () => {
    const { grid } = await analyzeSamples(BACHATA.samples);
    expectSameTimes(listPhraseStartTimesMs(grid), BACHATA.phraseStartTimesMs);
  });

  test.each([
    ["an inserted 4-beat measure", [{}, { measureCount: 9 }, {}, {}]],
    ["an 8-beat break", [{}, {}, { measureCount: 2, isBreak: true }, {}, {}]],
    ["an intro without percussion", [{ hasDrums: false }, {}, {}, {}]],
  ])("keeps the 1 through %s", async (_, phrases) => {
    const song = synthesizeSong({ style: "salsa", bpm: 184, phrases });
    const { grid } = await analyzeSamples(song.samples);
    expectSameTimes(listCountOneTimesMs(grid), song.countOneTimesMs);
  });

  test("restarts the count after a pause that is no whole number of beats", async () => {
    const song = synthesizeSong({
      style: "bachata",
      bpm: 128,
      phrases: [{}, {}, { pauseSeconds: 2.6 }, {}],
    });
    const { grid } = await analyzeSamples(song.samples);
    expect(
      compareTimes(listCountOneTimesMs(grid), song.countOneTimesMs).missed,
    ).toEqual([]);
  });

  test("sets firstBeatMs to the first phrase's 1 when the song starts inside a measure", async () => {
    const cutMs = BACHATA.beatTimesMs[30] - 20;
    const { grid } = await analyzeSamples(
      BACHATA.samples.subarray(
        Math.round((cutMs * ANALYSIS_SAMPLE_RATE) / 1000),
      ),
    );
    expect(grid.phraseStarts[0]).toBe(2);
    expect(grid.firstBeatMs).toBe(grid.beatTimesMs[2]);
  });
});

describe("audio without music", () => {
  test.each([0, 30])("rejects %d s of silence", async (seconds) => {
    await expect(analyzeSamples(createSilence(seconds))).rejects.toMatchObject({
      name: "AnalysisError",
      reason: "silent",
    });
  });

  test("rejects a single sound", async () => {
    const samples = createSilence(30);
    mixInto(samples, synthesizeTone(440, 0.5, 9), 10, 0.5);
    await expect(analyzeSamples(samples)).rejects.toMatchObject({
      reason: "noBeat",
    });
  });

  test("gives noise a valid grid and no confidence", async () => {
    const { grid, isConfident } = await analyzeSamples(synthesizeNoise(30));
    expect(gridSchema.parse(grid)).toEqual(grid);
    expect(isConfident).toBe(false);
  });

  test("has no confidence in syllables at a speaker's irregular pace", async () => {
    const samples = createSilence(40);
    const variations = synthesizeNoise(1);
    for (let time = 0, index = 0; time < 39; index += 2) {
      mixInto(
        samples,
        synthesizeTone(170 + 100 * variations[index], 0.2, 12),
        time,
        0.3,
      );
      time += 0.25 + 0.3 * variations[index + 1];
    }
    expect((await analyzeSamples(samples)).isConfident).toBe(false);
  });

  test("has no confidence in the 1 of a metronome", async () => {
    const { isConfident } = await analyzeSamples(
      synthesizeClickTrack(180, 96).samples,
    );
    expect(isConfident).toBe(false);
  });
});

describe("progress and cancellation", () => {
  test("reports rising fractions through the stages, with the BPM once it is known", async () => {
    const events = [];
    const { grid } = await analyzeSamples(BACHATA.samples, {
      onProgress: (event) => events.push(event),
    });
    const fractions = events.map((event) => event.fraction);
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect([...new Set(events.map((event) => event.stage))]).toEqual([
      "beats",
      "count",
      "phrases",
    ]);
    expect(events[0]).toEqual({ stage: "beats", fraction: 0, bpm: null });
    expect(events.at(-1)).toEqual({
      stage: "phrases",
      fraction: 1,
      bpm: grid.bpm,
    });
  });

  test.each(["beats", "count", "phrases"])(
    "stops when aborted in the %s stage",
    async (abortStage) => {
      const controller = new AbortController();
      const analysis = analyzeSamples(BACHATA.samples, {
        signal: controller.signal,
        onProgress: ({ stage }) => stage === abortStage && controller.abort(),
      });
      await expect(analysis).rejects.toMatchObject({ name: "AbortError" });
    },
  );
});
