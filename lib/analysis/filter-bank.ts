import {
  FRAME_SIZE,
  PITCH_DECIMATION,
  PITCH_SAMPLES_PER_FRAME,
} from "./audio-features";

/** A half-band split sends even and odd samples through these two first-order allpasses. */
const EVEN_COEFFICIENT = 0.5899;
const ODD_COEFFICIENT = 0.1413;
/** Keeps the filters' state out of the denormal range, where arithmetic is slow. */
const DENORMAL_OFFSET = 1e-15;
/** Three splits, each with two allpasses. */
const STATE_SIZE = 6;

export interface FilterBankOutput {
  bandEnergies: Float32Array[];
  pitchSignal: Float32Array;
}

interface OctaveSplit {
  /** Mean square per frame of the three high bands, highest first. */
  highEnergies: Float32Array[];
  /** What is left under them, at an eighth of the input's rate. */
  lowSignal: Float32Array;
}

/**
 * Runs three cascaded half-band splits over whole frames, continuing from `state`.
 *
 * Shaped for Hermes, where an array access costs as much as five multiplications: the
 * splits are nested loops that pass samples in local variables, so each input is read
 * once and only one sample in eight is written. A split's gain of 2 is removed at the end.
 */
function splitThreeOctaves(
  input: Float32Array,
  frameSize: number,
  state: Float64Array,
): OctaveSplit {
  const frameCount = input.length / frameSize;
  const highEnergies = [0, 1, 2].map(() => new Float32Array(frameCount));
  const lowSignal = new Float32Array(input.length / PITCH_DECIMATION);
  const evenGain = EVEN_COEFFICIENT;
  const oddGain = ODD_COEFFICIENT;
  let evenState1 = state[0],
    oddState1 = state[1];
  let evenState2 = state[2],
    oddState2 = state[3];
  let evenState3 = state[4],
    oddState3 = state[5];
  let inputIndex = 0;
  let lowIndex = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    let energy1 = 0,
      energy2 = 0,
      energy3 = 0;
    const frameEnd = inputIndex + frameSize;
    while (inputIndex < frameEnd) {
      let evenIn3 = 0,
        oddIn3 = 0;
      for (let pair2 = 0; pair2 < 2; pair2++) {
        let evenIn2 = 0,
          oddIn2 = 0;
        for (let pair1 = 0; pair1 < 2; pair1++) {
          const evenIn1 = input[inputIndex++] + DENORMAL_OFFSET;
          const oddIn1 = input[inputIndex++] + DENORMAL_OFFSET;
          const even1 = evenGain * evenIn1 + evenState1;
          const odd1 = oddGain * oddIn1 + oddState1;
          evenState1 = evenIn1 - evenGain * even1;
          oddState1 = oddIn1 - oddGain * odd1;
          const high1 = even1 - odd1;
          energy1 += high1 * high1;
          evenIn2 = oddIn2;
          oddIn2 = even1 + odd1;
        }
        const even2 = evenGain * evenIn2 + evenState2;
        const odd2 = oddGain * oddIn2 + oddState2;
        evenState2 = evenIn2 - evenGain * even2;
        oddState2 = oddIn2 - oddGain * odd2;
        const high2 = even2 - odd2;
        energy2 += high2 * high2;
        evenIn3 = oddIn3;
        oddIn3 = even2 + odd2;
      }
      const even3 = evenGain * evenIn3 + evenState3;
      const odd3 = oddGain * oddIn3 + oddState3;
      evenState3 = evenIn3 - evenGain * even3;
      oddState3 = oddIn3 - oddGain * odd3;
      const high3 = even3 - odd3;
      energy3 += high3 * high3;
      lowSignal[lowIndex++] = (even3 + odd3) / 8;
    }
    // Split n has frameSize / 2^n samples a frame and a power gain of 4^n.
    highEnergies[0][frame] = energy1 / (2 * frameSize);
    highEnergies[1][frame] = energy2 / (4 * frameSize);
    highEnergies[2][frame] = energy3 / (8 * frameSize);
  }
  state.set([
    evenState1,
    oddState1,
    evenState2,
    oddState2,
    evenState3,
    oddState3,
  ]);
  return { highEnergies, lowSignal };
}

function computeFrameEnergies(
  signal: Float32Array,
  frameSize: number,
): Float32Array {
  const frameCount = signal.length / frameSize;
  const energies = new Float32Array(frameCount);
  for (let frame = 0, index = 0; frame < frameCount; frame++) {
    let energy = 0;
    for (const end = index + frameSize; index < end; index++) {
      const sample = signal[index];
      energy += sample * sample;
    }
    energies[frame] = energy / frameSize;
  }
  return energies;
}

/** Returns a function that splits consecutive blocks of whole frames into octave bands. */
export function createFilterBank(): (block: Float32Array) => FilterBankOutput {
  const upperState = new Float64Array(STATE_SIZE);
  const lowerState = new Float64Array(STATE_SIZE);
  return (block) => {
    const upper = splitThreeOctaves(block, FRAME_SIZE, upperState);
    const pitchSignal = upper.lowSignal;
    const lower = splitThreeOctaves(
      pitchSignal,
      PITCH_SAMPLES_PER_FRAME,
      lowerState,
    );
    const bassEnergies = computeFrameEnergies(
      lower.lowSignal,
      PITCH_SAMPLES_PER_FRAME / PITCH_DECIMATION,
    );
    return {
      bandEnergies: [
        ...upper.highEnergies,
        ...lower.highEnergies,
        bassEnergies,
      ],
      pitchSignal,
    };
  };
}
