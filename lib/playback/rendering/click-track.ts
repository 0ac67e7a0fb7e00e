import {
  convertMsToFrames,
  WAV_CHANNEL_COUNT,
  WAV_SAMPLE_RATE,
} from "@/lib/audio/wav";
import { getCount } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";

import { getStepKind, type StepPattern } from "../step-patterns";

const CLICK_DURATION_MS = 20;
export const CLICK_FRAME_COUNT = convertMsToFrames(CLICK_DURATION_MS);
const MAX_SAMPLE = 32_767;

/** Pitch and loudness tell the counts apart: the 1 is highest, and the 5 is a fifth below. */
const CLICK_TONES = {
  one: { frequencyHz: 2093, level: 1 },
  five: { frequencyHz: 1397, level: 0.9 },
  break: { frequencyHz: 1047, level: 0.85 },
  step: { frequencyHz: 880, level: 0.55 },
  tap: { frequencyHz: 587, level: 0.55 },
};

type ClickSound = keyof typeof CLICK_TONES;

export type Click = { frameIndex: number; sound: ClickSound };

/** `clicks` are in ascending order. `volume` is from 0 to 1. */
export type ClickTrack = { clicks: Click[]; volume: number };

/** Per frame: the click's sample, and the gain that ducks the music so that the sum cannot clip. */
type ClickWave = { samples: Float32Array; musicGains: Float32Array };

/** Adds the click to interleaved `samples`, which start at the song's frame `firstFrameIndex`. */
export type ClickMixer = (
  samples: Int16Array,
  firstFrameIndex: number,
  click: Click,
) => void;

function getClickSound(pattern: StepPattern, count: number): ClickSound | null {
  if (count === 1) return "one";
  if (count === 5) return "five";
  const kind = getStepKind(pattern, count);
  return kind === "pause" ? null : kind;
}

export function listClicks(grid: Grid, pattern: StepPattern): Click[] {
  return grid.beatTimesMs.flatMap((timeMs, beatIndex) => {
    const sound = getClickSound(pattern, getCount(grid, beatIndex));
    return sound ? { frameIndex: convertMsToFrames(timeMs), sound } : [];
  });
}

function createClickWave(sound: ClickSound, volume: number): ClickWave {
  const { frequencyHz, level } = CLICK_TONES[sound];
  const radiansPerFrame = (2 * Math.PI * frequencyHz) / WAV_SAMPLE_RATE;
  const samples = new Float32Array(CLICK_FRAME_COUNT);
  const musicGains = new Float32Array(CLICK_FRAME_COUNT);
  for (let frame = 0; frame < CLICK_FRAME_COUNT; frame++) {
    const envelope = volume * level * (1 - frame / CLICK_FRAME_COUNT) ** 2;
    samples[frame] = MAX_SAMPLE * envelope * Math.sin(radiansPerFrame * frame);
    musicGains[frame] = 1 - envelope;
  }
  return { samples, musicGains };
}

export function createClickMixer(volume: number): ClickMixer {
  const waves: Partial<Record<ClickSound, ClickWave>> = {};
  return (samples, firstFrameIndex, { frameIndex, sound }) => {
    const { samples: clickSamples, musicGains } = (waves[sound] ??=
      createClickWave(sound, volume));
    const offset = frameIndex - firstFrameIndex;
    const frameCount = samples.length / WAV_CHANNEL_COUNT;
    const endFrame = Math.min(CLICK_FRAME_COUNT, frameCount - offset);
    // Both channels are written out, since an inner loop doubles the time on Hermes.
    for (let frame = Math.max(0, -offset); frame < endFrame; frame++) {
      const left = (offset + frame) * 2;
      const musicGain = musicGains[frame];
      const clickSample = clickSamples[frame];
      samples[left] = samples[left] * musicGain + clickSample;
      samples[left + 1] = samples[left + 1] * musicGain + clickSample;
    }
  };
}
