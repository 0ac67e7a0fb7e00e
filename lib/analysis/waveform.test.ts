import {
  extractFeatures,
  mixInto,
  synthesizeTone,
} from "@/test-support/synthesize-song";

import { computeWaveform, MAX_WAVEFORM_PEAK } from "./waveform";

test("scales the peaks to the loudest passage", () => {
  const samples = synthesizeTone(0, 3);
  mixInto(samples, synthesizeTone(1000, 1), 1, 0.1);
  mixInto(samples, synthesizeTone(1000, 1), 2, 0.3);
  const peaks = computeWaveform(extractFeatures(samples));
  const getPeakAt = (seconds) =>
    peaks[Math.floor((seconds / 3) * peaks.length)];
  expect([0.5, 1.5, 2.5].map(getPeakAt)).toEqual([
    0,
    MAX_WAVEFORM_PEAK / 3,
    MAX_WAVEFORM_PEAK,
  ]);
});

test("draws silence flat", () => {
  expect(
    new Set(computeWaveform(extractFeatures(synthesizeTone(0, 1)))),
  ).toEqual(new Set([0]));
});
