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
const FRAMES_PER_RANGE = 16_384;

export interface Onsets {
  /** Mean energy of each band, raised a little for an empty band. */
  bandMeans: number[];
  /** How sharply the energy rises, by band and then by frame. */
  bandFluxes: Float32Array[];
  /** Onset strength per frame over all bands, as a z-score. */
  envelope: Float32Array;
}

/** Writes the log ratio of each frame's energy to the recent maximum, where it is positive. */
function fillBandFlux(
  flux: Float32Array,
  energies: Float32Array,
  floor: number,
  isLowBand: boolean,
  start: number,
  end: number,
): void {
  let previous1 = energies[start - 1] ?? 0;
  let previous2 = energies[start - 2] ?? 0;
  let previous3 = energies[start - 3] ?? 0;
  for (let frame = start; frame < end; frame++) {
    const energy = energies[frame];
    let recentMax = previous1 > previous2 ? previous1 : previous2;
    if (isLowBand && previous3 > recentMax) recentMax = previous3;
    if (energy > recentMax) {
      flux[frame] = Math.log((energy + floor) / (recentMax + floor));
    }
    previous3 = previous2;
    previous2 = previous1;
    previous1 = energy;
  }
}

/** Writes the weighted sum of the bands, smoothed with [0.5, 1, 0.5]. */
function addToEnvelope(
  envelope: Float32Array,
  bandFluxes: Float32Array[],
  start: number,
  end: number,
): void {
  const bandCount = bandFluxes.length;
  for (let frame = start; frame < end; frame++) {
    let strength = 0;
    for (let band = 0; band < bandCount; band++) {
      strength += BAND_WEIGHTS[band] * bandFluxes[band][frame];
    }
    if (frame > 0) envelope[frame - 1] += 0.5 * strength;
    envelope[frame] += strength;
    envelope[frame + 1] += 0.5 * strength;
  }
}

export async function detectOnsets(
  { frameCount, bandEnergies }: AudioFeatures,
  scheduler: Scheduler,
): Promise<Onsets> {
  const rawMeans = await scheduler.mapItems(bandEnergies, computeMean);
  const totalMean = rawMeans.reduce((sum, mean) => sum + mean);
  const bandMeans = rawMeans.map((mean) => mean + EMPTY_BAND_RATIO * totalMean);
  const bandFluxes = bandEnergies.map(() => new Float32Array(frameCount));
  const envelope = new Float32Array(frameCount + 1);
  await scheduler.forEachRange(frameCount, FRAMES_PER_RANGE, (start, end) => {
    bandFluxes.forEach((flux, band) => {
      const floor = BAND_FLOOR_RATIO * bandMeans[band];
      fillBandFlux(
        flux,
        bandEnergies[band],
        floor,
        band >= FIRST_LOW_BAND,
        start,
        end,
      );
    });
    addToEnvelope(envelope, bandFluxes, start, end);
  });
  return {
    bandMeans,
    bandFluxes,
    envelope: standardizeValues(
      envelope.subarray(0, frameCount),
      ENVELOPE_Z_SCORE_LIMIT,
    ),
  };
}
