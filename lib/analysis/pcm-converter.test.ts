import { synthesizeNoise } from "@/test-support/synthesize-song";

import { createPcmConverter } from "./pcm-converter";

function convertToIntegers(samples) {
  const { wavBytes } = createPcmConverter().convertSamples(
    Float32Array.from(samples),
  );
  const bytes = Buffer.from(wavBytes);
  return samples.map((_, index) => bytes.readInt16LE(2 * index));
}

test("writes 16-bit little-endian samples", () => {
  expect(convertToIntegers([0, 0.5, -0.25, 1 / 32_768])).toEqual([
    0, 16_384, -8192, 1,
  ]);
});

test("clips samples at and beyond full scale", () => {
  expect(convertToIntegers([1, -1, 1.7, -3])).toEqual([
    32_767, -32_768, 32_767, -32_768,
  ]);
});

test("averages two stereo frames into one mono sample", () => {
  const { monoSamples } = createPcmConverter().convertSamples(
    Float32Array.of(0.5, 0.25, 0, 0.25),
  );
  expect([...monoSamples]).toEqual([0.25]);
});

test("carries an odd frame over to the next chunk", () => {
  const samples = synthesizeNoise(0.01);
  const converter = createPcmConverter();
  const parts = [
    samples.subarray(0, 6),
    samples.subarray(6, 8),
    samples.subarray(8),
  ];
  expect(
    parts.flatMap((part) => [...converter.convertSamples(part).monoSamples]),
  ).toEqual([...createPcmConverter().convertSamples(samples).monoSamples]);
});

test("gives the same mono signal from the WAV bytes, at an unaligned offset too", () => {
  const { wavBytes, monoSamples } = createPcmConverter().convertSamples(
    synthesizeNoise(0.01),
  );
  const unaligned = Uint8Array.of(0, ...wavBytes).subarray(1);
  expect(createPcmConverter().convertWavBytes(unaligned)).toEqual(monoSamples);
});
