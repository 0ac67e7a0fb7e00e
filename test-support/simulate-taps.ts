import type { Grid } from "@/lib/grid/grid";

const MS_PER_MINUTE = 60_000;

/** The Lehmer generator. Returns a function that gives values between 0 and 1. */
function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (seed * 2_654_435) % modulus;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function sampleNormal(random: () => number) {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

/**
 * Returns the beats of a song whose tempo drifts linearly, and a dancer's taps on them.
 * `jitterMs` is the standard deviation. A doubled tap lands anywhere before the next beat.
 */
export function simulateTaps({
  seed = 1,
  durationMs = 240_000,
  startBpm = 180,
  endBpm = 195,
  jitterMs = 25,
  missRate = 0,
  doubleRate = 0,
}) {
  const random = createRandom(seed);
  const beatTimesMs = [];
  const tapTimesMs = [];
  for (let timeMs = 1000; timeMs < durationMs - 500;) {
    const bpm = startBpm + ((endBpm - startBpm) * timeMs) / durationMs;
    const beatMs = MS_PER_MINUTE / bpm;
    const tapMs = timeMs + jitterMs * sampleNormal(random);
    // The first tap defines the 1, so it is never missed.
    if (beatTimesMs.length === 0 || random() >= missRate) {
      tapTimesMs.push(tapMs);
      if (random() < doubleRate) tapTimesMs.push(tapMs + random() * beatMs);
    }
    beatTimesMs.push(timeMs);
    timeMs += beatMs;
  }
  return { beatTimesMs, tapTimesMs: tapTimesMs.sort((a, b) => a - b) };
}

/** Compares beats by their index from the first tap, so a slipped count makes every later beat wrong. */
export function measureBeatErrors(grid: Grid, expectedTimesMs: number[]) {
  const firstIndex = grid.beatTimesMs.indexOf(grid.firstBeatMs);
  return expectedTimesMs.map((timeMs, index) =>
    Math.abs((grid.beatTimesMs[firstIndex + index] ?? Infinity) - timeMs),
  );
}

export function computeFractionWithin(errorsMs: number[], toleranceMs: number) {
  return (
    errorsMs.filter((errorMs) => errorMs <= toleranceMs).length /
    errorsMs.length
  );
}
