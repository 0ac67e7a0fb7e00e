import FFT from "fft.js";

import { synthesizeNoise } from "@/test-support/synthesize-song";

import { createPowerSpectrum, WINDOW_SIZE } from "./power-spectrum";

test.each([WINDOW_SIZE, 300])(
  "agrees with fft.js on %d samples",
  (sampleCount) => {
    const samples = synthesizeNoise(1).subarray(0, sampleCount);
    const windowed = Array.from(
      { length: WINDOW_SIZE },
      (_, index) =>
        (samples[index] ?? 0) *
        Math.sin((Math.PI * (index + 0.5)) / WINDOW_SIZE),
    );
    const expected = [];
    new FFT(WINDOW_SIZE).realTransform(expected, windowed);

    const powers = createPowerSpectrum()(samples);

    for (let bin = 1; bin < WINDOW_SIZE / 2; bin++) {
      expect(powers[bin] / 4).toBeCloseTo(
        expected[2 * bin] ** 2 + expected[2 * bin + 1] ** 2,
        6,
      );
    }
  },
);
