/** 186 ms of the pitch signal: about one eighth note, and enough to separate bass semitones. */
export const WINDOW_SIZE = 512;
/** The real window is transformed as half as many complex points. */
const POINT_COUNT = WINDOW_SIZE / 2;
const RADIX = 4;

// The chroma's FFT is a third of the analysis, so it is written here for one size. On Hermes
// it takes half the time of fft.js, because it reads each twiddle factor once per stage,
// applies the window as it loads, and never reorders its output.

function createTable(
  length: number,
  getValue: (index: number) => number,
): Float64Array {
  return new Float64Array(length).map((_, index) => getValue(index));
}

const WINDOW = createTable(WINDOW_SIZE, (index) =>
  Math.sin((Math.PI * (index + 0.5)) / WINDOW_SIZE),
);
const COSINES = createTable(WINDOW_SIZE, (index) =>
  Math.cos((2 * Math.PI * index) / WINDOW_SIZE),
);
const SINES = createTable(
  WINDOW_SIZE,
  (index) => -Math.sin((2 * Math.PI * index) / WINDOW_SIZE),
);
/** Where the transform leaves each bin: at its index with the four base-4 digits reversed. */
const BIN_INDICES = createTable(
  POINT_COUNT,
  (bin) =>
    ((bin & 3) << 6) | ((bin & 12) << 2) | ((bin & 48) >> 2) | (bin >> 6),
);

/**
 * The first decimation-in-frequency stage, which also windows the samples. Even samples are
 * the real parts and odd samples the imaginary parts. Its butterfly is that of `runStage`;
 * a shared function would cost more on Hermes than the butterfly itself.
 */
// prettier-ignore
function runFirstStage(real: Float64Array, imaginary: Float64Array, samples: Float32Array): void {
  const span = POINT_COUNT / RADIX, window = WINDOW, cosines = COSINES, sines = SINES;
  for (let a = 0; a < span; a++) {
    const b = a + span, c = b + span, d = c + span;
    let from = 2 * a;
    const aRe = window[from] * samples[from], aIm = window[++from] * samples[from];
    from = 2 * b;
    const bRe = window[from] * samples[from], bIm = window[++from] * samples[from];
    from = 2 * c;
    const cRe = window[from] * samples[from], cIm = window[++from] * samples[from];
    from = 2 * d;
    const dRe = window[from] * samples[from], dIm = window[++from] * samples[from];
    const sumAcRe = aRe + cRe, sumAcIm = aIm + cIm, diffAcRe = aRe - cRe, diffAcIm = aIm - cIm;
    const sumBdRe = bRe + dRe, sumBdIm = bIm + dIm, diffBdRe = bRe - dRe, diffBdIm = bIm - dIm;
    const re1 = diffAcRe + diffBdIm, im1 = diffAcIm - diffBdRe;
    const re2 = sumAcRe - sumBdRe,   im2 = sumAcIm - sumBdIm;
    const re3 = diffAcRe - diffBdIm, im3 = diffAcIm + diffBdRe;
    const cos1 = cosines[2 * a], sin1 = sines[2 * a];
    const cos2 = cos1 * cos1 - sin1 * sin1, sin2 = 2 * cos1 * sin1;
    const cos3 = cos1 * cos2 - sin1 * sin2, sin3 = cos1 * sin2 + sin1 * cos2;
    real[a] = sumAcRe + sumBdRe;       imaginary[a] = sumAcIm + sumBdIm;
    real[b] = re1 * cos1 - im1 * sin1; imaginary[b] = re1 * sin1 + im1 * cos1;
    real[c] = re2 * cos2 - im2 * sin2; imaginary[c] = re2 * sin2 + im2 * cos2;
    real[d] = re3 * cos3 - im3 * sin3; imaginary[d] = re3 * sin3 + im3 * cos3;
  }
}

/** One decimation-in-frequency stage: radix-4 butterflies over points `span` apart. */
// prettier-ignore
function runStage(real: Float64Array, imaginary: Float64Array, span: number): void {
  const count = POINT_COUNT, groupSize = RADIX * span, cosines = COSINES, sines = SINES;
  const angleStep = WINDOW_SIZE / groupSize;
  for (let offset = 0; offset < span; offset++) {
    const angle = offset * angleStep;
    const cos1 = cosines[angle],     sin1 = sines[angle];
    const cos2 = cosines[2 * angle], sin2 = sines[2 * angle];
    const cos3 = cosines[3 * angle], sin3 = sines[3 * angle];
    for (let a = offset; a < count; a += groupSize) {
      const b = a + span, c = b + span, d = c + span;
      const aRe = real[a], aIm = imaginary[a], bRe = real[b], bIm = imaginary[b];
      const cRe = real[c], cIm = imaginary[c], dRe = real[d], dIm = imaginary[d];
      const sumAcRe = aRe + cRe, sumAcIm = aIm + cIm, diffAcRe = aRe - cRe, diffAcIm = aIm - cIm;
      const sumBdRe = bRe + dRe, sumBdIm = bIm + dIm, diffBdRe = bRe - dRe, diffBdIm = bIm - dIm;
      const re1 = diffAcRe + diffBdIm, im1 = diffAcIm - diffBdRe;
      const re2 = sumAcRe - sumBdRe,   im2 = sumAcIm - sumBdIm;
      const re3 = diffAcRe - diffBdIm, im3 = diffAcIm + diffBdRe;
      real[a] = sumAcRe + sumBdRe; imaginary[a] = sumAcIm + sumBdIm;
      real[b] = re1 * cos1 - im1 * sin1; imaginary[b] = re1 * sin1 + im1 * cos1;
      real[c] = re2 * cos2 - im2 * sin2; imaginary[c] = re2 * sin2 + im2 * cos2;
      real[d] = re3 * cos3 - im3 * sin3; imaginary[d] = re3 * sin3 + im3 * cos3;
    }
  }
}

/** Separates the even and odd samples' transforms, and combines them two bins at a time. */
// prettier-ignore
function writePowers(powers: Float64Array, real: Float64Array, imaginary: Float64Array): void {
  const binIndices = BIN_INDICES, cosines = COSINES, sines = SINES;
  for (let bin = 1, mirror = POINT_COUNT - 1; bin <= mirror; bin++, mirror--) {
    const a = binIndices[bin], b = binIndices[mirror];
    const aRe = real[a], aIm = imaginary[a], bRe = real[b], bIm = imaginary[b];
    const evenRe = aRe + bRe, evenIm = aIm - bIm, oddRe = aIm + bIm, oddIm = bRe - aRe;
    const cos = cosines[bin], sin = sines[bin];
    const turnedRe = oddRe * cos - oddIm * sin, turnedIm = oddRe * sin + oddIm * cos;
    const sumRe = evenRe + turnedRe, sumIm = evenIm + turnedIm;
    const diffRe = evenRe - turnedRe, diffIm = evenIm - turnedIm;
    powers[bin] = sumRe * sumRe + sumIm * sumIm;
    powers[mirror] = diffRe * diffRe + diffIm * diffIm;
  }
}

/**
 * Returns a function that gives the power spectrum, times 4 and without bin 0, of up to
 * WINDOW_SIZE samples under a sine window. The next call reuses the result's array.
 */
export function createPowerSpectrum(): (samples: Float32Array) => Float64Array {
  const real = new Float64Array(POINT_COUNT);
  const imaginary = new Float64Array(POINT_COUNT);
  const powers = new Float64Array(POINT_COUNT);
  return (samples) => {
    let padded = samples;
    if (samples.length < WINDOW_SIZE) {
      padded = new Float32Array(WINDOW_SIZE);
      padded.set(samples);
    }
    runFirstStage(real, imaginary, padded);
    for (let span = POINT_COUNT / RADIX ** 2; span >= 1; span /= RADIX)
      runStage(real, imaginary, span);
    writePowers(powers, real, imaginary);
    return powers;
  };
}
