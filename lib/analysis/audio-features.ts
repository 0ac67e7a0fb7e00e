/** Sample rate of the mono signal that the analysis reads. */
export const ANALYSIS_SAMPLE_RATE = 22_050;
/** Samples per frame: 11.6 ms, short enough to separate sixteenth notes. */
export const FRAME_SIZE = 256;
export const FRAME_RATE = ANALYSIS_SAMPLE_RATE / FRAME_SIZE;
export const FRAME_DURATION_MS = 1000 / FRAME_RATE;
/** Octave bands: band 0 is 5.5–11 kHz and band 6 is under 172 Hz. */
export const BAND_COUNT = 7;
/** Three half-band splits leave the pitch signal, at 2,756 Hz. */
export const PITCH_DECIMATION = 8;
export const PITCH_SAMPLE_RATE = ANALYSIS_SAMPLE_RATE / PITCH_DECIMATION;
export const PITCH_SAMPLES_PER_FRAME = FRAME_SIZE / PITCH_DECIMATION;

/** All that the analysis keeps of the audio: about 0.8 MB a minute. */
export interface AudioFeatures {
  durationMs: number;
  frameCount: number;
  /** Mean square of the signal, indexed by band and then by frame. */
  bandEnergies: Float32Array[];
  /** The signal under 1,378 Hz, where the bass and the chords are. */
  pitchSignal: Float32Array;
}
