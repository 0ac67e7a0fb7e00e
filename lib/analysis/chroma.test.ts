import {
  extractFeatures,
  mixInto,
  synthesizeTone,
} from "@/test-support/synthesize-song";

import { createChromaReader } from "./chroma";
import { createScheduler } from "./scheduler";
import { findMaximumIndex } from "./statistics";

const PITCH_CLASS_E = 4;
const PITCH_CLASS_A = 9;

async function readChroma(frequenciesHz) {
  const samples = synthesizeTone(0, 3);
  for (const frequencyHz of frequenciesHz)
    mixInto(samples, synthesizeTone(frequencyHz, 3), 0, 0.2);
  return createChromaReader(
    extractFeatures(samples).pitchSignal,
    createScheduler(),
  )([100]);
}

test("separates the bass note from the melody note", async () => {
  const { bass, mid } = await readChroma([82.41, 440]);
  expect([findMaximumIndex(bass), findMaximumIndex(mid)]).toEqual([
    PITCH_CLASS_E,
    PITCH_CLASS_A,
  ]);
});

test("keeps the octaves of a sharp band in one pitch class", async () => {
  const sharpenByCents = (frequencyHz, cents) =>
    frequencyHz * 2 ** (cents / 1200);
  const { mid } = await readChroma([
    sharpenByCents(440, 30),
    sharpenByCents(880, 58),
  ]);
  expect(mid[PITCH_CLASS_A]).toBeCloseTo(1, 1);
});
