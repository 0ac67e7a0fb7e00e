import {
  extractFeatures,
  synthesizeNoise,
  synthesizeTone,
} from "@/test-support/synthesize-song";

import { createFeatureExtractor } from "./feature-extractor";
import { computeMean } from "./statistics";

test.each([
  [8000, 0],
  [4000, 1],
  [2000, 2],
  [1000, 3],
  [500, 4],
  [250, 5],
  [80, 6],
])("puts the energy of a %d Hz tone in band %d", (frequencyHz, band) => {
  const { bandEnergies } = extractFeatures(synthesizeTone(frequencyHz, 2));
  expect(computeMean(bandEnergies[band])).toBeCloseTo(0.5, 1);
});

test("gives the same features for any chunk size", () => {
  const samples = synthesizeNoise(4);
  const extractor = createFeatureExtractor();
  for (let start = 0; start < samples.length; start += 1001) {
    extractor.addSamples(samples.subarray(start, start + 1001));
  }
  expect(extractor.finishFeatures()).toEqual(extractFeatures(samples));
});

test("counts a last partial frame in the duration only", () => {
  expect(extractFeatures(synthesizeNoise(2))).toMatchObject({
    durationMs: 2000,
    frameCount: 172,
  });
});
