const INT16_SCALE = 32_768;
const INT16_MAX = 32_767;
const INT16_MIN = -32_768;
/** Two stereo frames at 44.1 kHz make one mono sample at 22.05 kHz. */
const GROUP_SIZE = 4;
const MONO_SCALE = 1 / (GROUP_SIZE * INT16_SCALE);

export interface ConvertedChunk {
  /** The chunk as 16-bit little-endian stereo, to append to the WAV copy's data. */
  wavBytes: Uint8Array;
  /** The chunk as mono at 22,050 Hz, for the feature extractor. */
  monoSamples: Float32Array;
}

/**
 * Converts one song's consecutive chunks of interleaved 44.1 kHz stereo. A chunk has any
 * whole number of samples. Both methods give the same mono signal for the same audio.
 */
interface PcmConverter {
  /** Takes a decoder chunk. Samples outside -1 to 1 are clipped. */
  convertSamples(samples: Float32Array): ConvertedChunk;
  /** Takes bytes of the WAV copy's data, and returns their mono samples. */
  convertWavBytes(wavBytes: Uint8Array): Float32Array;
}

function quantizeSamples(samples: Float32Array): Int16Array {
  const count = samples.length;
  const pcm = new Int16Array(count);
  // Hermes reads a local variable faster than a module's constant.
  const scale = INT16_SCALE;
  const max = INT16_MAX;
  const min = INT16_MIN;
  for (let index = 0; index < count; index++) {
    const value = samples[index] * scale;
    pcm[index] = value > max ? max : value < min ? min : value;
  }
  return pcm;
}

function mixGroups(pcm: Int16Array): Float32Array {
  const count = Math.floor(pcm.length / GROUP_SIZE);
  const mono = new Float32Array(count);
  const scale = MONO_SCALE;
  const step = GROUP_SIZE;
  for (let index = 0, from = 0; index < count; index++, from += step) {
    mono[index] =
      (pcm[from] + pcm[from + 1] + pcm[from + 2] + pcm[from + 3]) * scale;
  }
  return mono;
}

export function createPcmConverter(): PcmConverter {
  let remainder = new Int16Array(0);

  function mixToMono(pcm: Int16Array): Float32Array {
    let joined = pcm;
    if (remainder.length > 0) {
      joined = new Int16Array(remainder.length + pcm.length);
      joined.set(remainder);
      joined.set(pcm, remainder.length);
    }
    const mono = mixGroups(joined);
    remainder = joined.slice(mono.length * GROUP_SIZE);
    return mono;
  }

  return {
    convertSamples(samples) {
      const pcm = quantizeSamples(samples);
      return {
        wavBytes: new Uint8Array(pcm.buffer),
        monoSamples: mixToMono(pcm),
      };
    },
    convertWavBytes(wavBytes) {
      // The copy aligns the bytes: an Int16Array cannot start at an odd offset.
      return mixToMono(new Int16Array(new Uint8Array(wavBytes).buffer));
    },
  };
}
