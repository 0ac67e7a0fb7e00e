import type { AudioFeatures } from "./audio-features";
import type { Scheduler } from "./scheduler";
import { computeMean, standardizeValues } from "./statistics";

/** A rise counts only once it reaches this share of the band's mean energy. */
const BAND_FLOOR_RATIO = 0.1;
/** Share of the whole song's energy under which a band is treated as empty. */
const EMPTY_BAND_RATIO = 1e-4;
/** From this band down, one period of a note is longer than a frame and the energy ripples. */
const FIRST_LOW_BAND = 5;
/** The bass is slow to speak, so it times a beat less exactly than the other bands. */
const BAND_WEIGHTS = [1, 1, 1, 1, 1, 1, 0.5];
const ENVELOPE_Z_SCORE_LIMIT = 6;

export interface Onsets {
  /** Mean energy of each band, raised a little for an empty band. */
  bandMeans: number[];
  /** How sharply the energy rises, by band and then by frame. */
  bandFluxes: Float32Array[];
  /** Onset strength per frame over all bands, as a z-score. */
  envelope: Float32Array;
}

/**
 * Returns the log ratio of each frame's energy to the recent maximum where it is positive,
 * and adds it to `strengths`, weighted for the band.
 */
function computeBandFlux(
  energies: Float32Array,
  band: number,
  floor: number,
  strengths: Float32Array,
): Float32Array {
  const frameCount = energies.length;
  const flux = new Float32Array(frameCount);
  const weight = BAND_WEIGHTS[band];
  const isLowBand = band >= FIRST_LOW_BAND;
  let previous1 = 0;
  let previous2 = 0;
  let previous3 = 0;
  for (let frame = 0; frame < frameCount; frame++) {
    const energy = energies[frame];
    let recentMax = previous1 > previous2 ? previous1 : previous2;
    if (isLowBand && previous3 > recentMax) recentMax = previous3;
    if (energy > recentMax) {
      const rise = Math.log((energy + floor) / (recentMax + floor));
      flux[frame] = rise;
      strengths[frame] += weight * rise;
    }
    previous3 = previous2;
    previous2 = previous1;
    previous1 = energy;
  }
  return flux;
}

/** Smooths in place with [0.5, 1, 0.5], since instruments never strike in exactly one frame. */
function smoothStrengths(strengths: Float32Array): void {
  let previous = 0;
  let current = strengths[0];
  for (let frame = 0, last = strengths.length - 1; frame < last; frame++) {
    const next = strengths[frame + 1];
    strengths[frame] = current + 0.5 * (previous + next);
    previous = current;
    current = next;
  }
}

export async function detectOnsets(
  { frameCount, bandEnergies }: AudioFeatures,
  scheduler: Scheduler,
): Promise<Onsets> {
  const rawMeans = await scheduler.mapItems(bandEnergies, computeMean);
  const totalMean = rawMeans.reduce((sum, mean) => sum + mean);
  const bandMeans = rawMeans.map((mean) => mean + EMPTY_BAND_RATIO * totalMean);
  const envelope = new Float32Array(frameCount);
  const bandFluxes = await scheduler.mapItems(bandEnergies, (energies, band) =>
    computeBandFlux(
      energies,
      band,
      BAND_FLOOR_RATIO * bandMeans[band],
      envelope,
    ),
  );
  smoothStrengths(envelope);
  await scheduler.yieldIfDue();
  standardizeValues(envelope, ENVELOPE_Z_SCORE_LIMIT);
  await scheduler.yieldIfDue();
  return { bandMeans, bandFluxes, envelope };
}
