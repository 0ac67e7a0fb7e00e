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
/** Three splits, each with the last input and output of two allpasses. */
const STATE_SIZE = 12;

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
 * An allpass is `y = gain * (x - previousY) + previousX`. The sum of a split's two
 * allpasses is twice its low band, and their difference twice its high band.
 *
 * Shaped for Hermes, which interprets every array access and loop step: one iteration takes
 * 8 samples through all three splits (a, b and c) in local variables, and `do…while` spares
 * the copies of those variables that a `for` makes in each iteration.
 */
// prettier-ignore
function splitThreeOctaves(
  input: Float32Array,
  frameSize: number,
  state: Float64Array,
): OctaveSplit {
  const frameCount = input.length / frameSize;
  const highEnergies = [0, 1, 2].map(() => new Float32Array(frameCount));
  const lowSignal = new Float32Array(input.length / PITCH_DECIMATION);
  // Shifted views spare an addition per sample.
  const [input1, input2, input3, input4, input5, input6, input7] =
    [1, 2, 3, 4, 5, 6, 7].map((shift) => input.subarray(shift));
  // The unary plus tells the compiler that a value is a number, which removes type checks.
  const evenGain = +EVEN_COEFFICIENT, oddGain = +ODD_COEFFICIENT;
  let a6 = +state[0], a7 = +state[1], evenA = +state[2],  oddA = +state[3];
  let b2 = +state[4], b3 = +state[5], evenB = +state[6],  oddB = +state[7];
  let c0 = +state[8], c1 = +state[9], evenC = +state[10], oddC = +state[11];

  for (let frame = 0, index = 0; frame < frameCount; frame++) {
    let energyA = 0, energyB = 0, energyC = 0, high = 0;
    evenA += DENORMAL_OFFSET; oddA += DENORMAL_OFFSET;
    const end = index + +frameSize;
    do {
      const a0 = input[index], a1 = input1[index];
      evenA = evenGain * (a0 - evenA) + a6;
      oddA  = oddGain  * (a1 - oddA)  + a7;
      high = evenA - oddA; energyA += high * high;
      const b0 = evenA + oddA;

      const a2 = input2[index], a3 = input3[index];
      evenA = evenGain * (a2 - evenA) + a0;
      oddA  = oddGain  * (a3 - oddA)  + a1;
      high = evenA - oddA; energyA += high * high;
      const b1 = evenA + oddA;

      evenB = evenGain * (b0 - evenB) + b2;
      oddB  = oddGain  * (b1 - oddB)  + b3;
      high = evenB - oddB; energyB += high * high;
      const nextC0 = evenB + oddB;

      const a4 = input4[index], a5 = input5[index];
      evenA = evenGain * (a4 - evenA) + a2;
      oddA  = oddGain  * (a5 - oddA)  + a3;
      high = evenA - oddA; energyA += high * high;
      b2 = evenA + oddA;

      a6 = input6[index]; a7 = input7[index];
      evenA = evenGain * (a6 - evenA) + a4;
      oddA  = oddGain  * (a7 - oddA)  + a5;
      high = evenA - oddA; energyA += high * high;
      b3 = evenA + oddA;

      evenB = evenGain * (b2 - evenB) + b0;
      oddB  = oddGain  * (b3 - oddB)  + b1;
      high = evenB - oddB; energyB += high * high;
      const nextC1 = evenB + oddB;

      evenC = evenGain * (nextC0 - evenC) + c0;
      oddC  = oddGain  * (nextC1 - oddC)  + c1;
      high = evenC - oddC; energyC += high * high;
      c0 = nextC0; c1 = nextC1;
      lowSignal[index * 0.125] = (evenC + oddC) * 0.125;
      index += 8;
    } while (index < end);
    // Split n has frameSize / 2^n samples a frame and a power gain of 4^n.
    highEnergies[0][frame] = energyA / (2 * frameSize);
    highEnergies[1][frame] = energyB / (4 * frameSize);
    highEnergies[2][frame] = energyC / (8 * frameSize);
  }
  state.set([a6, a7, evenA, oddA, b2, b3, evenB, oddB, c0, c1, evenC, oddC]);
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
