import {
  ANALYSIS_SAMPLE_RATE,
  BAND_COUNT,
  FRAME_SIZE,
  type AudioFeatures,
} from "./audio-features";
import { createFilterBank, type FilterBankOutput } from "./filter-bank";

/** Samples filtered at a time: 1.5 s. Fixed, so that chunk sizes cannot change the result. */
const BLOCK_SIZE = 128 * FRAME_SIZE;

/** Reduces one song to its features without holding its samples. */
interface FeatureExtractor {
  /** Takes the next chunk of mono audio at 22,050 Hz, of any length. */
  addSamples(monoSamples: Float32Array): void;
  /** Call once, after the last chunk. */
  finishFeatures(): AudioFeatures;
}

function concatenateArrays(parts: Float32Array[]): Float32Array {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  const result = new Float32Array(length);
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function createFeatureExtractor(): FeatureExtractor {
  const filterBlock = createFilterBank();
  const block = new Float32Array(BLOCK_SIZE);
  const outputs: FilterBankOutput[] = [];
  let blockLength = 0;

  return {
    addSamples(monoSamples) {
      let offset = 0;
      while (offset < monoSamples.length) {
        const part = monoSamples.subarray(
          offset,
          offset + BLOCK_SIZE - blockLength,
        );
        block.set(part, blockLength);
        offset += part.length;
        blockLength += part.length;
        if (blockLength === BLOCK_SIZE) {
          outputs.push(filterBlock(block));
          blockLength = 0;
        }
      }
    },
    finishFeatures() {
      const sampleCount = outputs.length * BLOCK_SIZE + blockLength;
      const wholeFramesLength = blockLength - (blockLength % FRAME_SIZE);
      const parts = [
        ...outputs.splice(0),
        filterBlock(block.subarray(0, wholeFramesLength)),
      ];
      return {
        durationMs: Math.round((sampleCount * 1000) / ANALYSIS_SAMPLE_RATE),
        frameCount: Math.floor(sampleCount / FRAME_SIZE),
        bandEnergies: Array.from({ length: BAND_COUNT }, (_, band) =>
          concatenateArrays(parts.map((part) => part.bandEnergies[band])),
        ),
        pitchSignal: concatenateArrays(parts.map((part) => part.pitchSignal)),
      };
    },
  };
}
