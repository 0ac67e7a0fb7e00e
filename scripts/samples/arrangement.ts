import { BEATS_PER_MEASURE } from "@/lib/grid/grid";

import {
  findPitch,
  getChordTone,
  parsePitch,
  SEMITONES_PER_OCTAVE,
  type Chord,
} from "./harmony";
import {
  INSTRUMENTS,
  type Instrument,
  type InstrumentName,
  type PitchedInstrument,
} from "./instruments";
import { parseMeasures, type Step } from "./notation";
import { getBeatTimeMs, getChords, type Phrase, type Score } from "./score";

const FIFTH_SEMITONES = 7;
/** Velocities vary by up to this much either way. Onsets never vary, so the grid stays exact. */
const VELOCITY_VARIATION = 6;
/** Multiples of the golden ratio spread evenly over [0, 1) and never repeat with the bar. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export interface Note {
  startMs: number;
  endMs: number;
  pitch: number;
  velocity: number;
}

export function listInstruments(score: Score): InstrumentName[] {
  const names = Object.keys(INSTRUMENTS) as InstrumentName[];
  return names.filter((name) =>
    score.phrases.some((phrase) => name in phrase.parts),
  );
}

/** Returns every note that one instrument plays in the song. */
export function arrangePart(score: Score, name: InstrumentName): Note[] {
  const instrument: Instrument = INSTRUMENTS[name];
  const sustainRatio = "strokes" in instrument ? 1 : instrument.sustainRatio;
  const chords = score.phrases.flatMap(getChords);
  const measures = score.phrases.flatMap((phrase) =>
    listMeasures(phrase, name),
  );
  return parseMeasures(measures).flatMap((step, stepIndex) =>
    step.symbols.map((symbol) => ({
      startMs: getBeatTimeMs(score, step.startBeat),
      endMs: getBeatTimeMs(
        score,
        step.startBeat + step.durationBeats * sustainRatio,
      ),
      pitch: resolveSymbol(instrument, symbol, getStepChord(chords, step)),
      velocity: varyVelocity(step.velocity, stepIndex),
    })),
  );
}

function listMeasures(phrase: Phrase, name: InstrumentName): string[] {
  const pattern = phrase.parts[name] ?? ["."];
  const measures = getChords(phrase).map(
    (_, measureIndex) => pattern[measureIndex % pattern.length],
  );
  const fill = phrase.fill?.[name];
  return fill ? [...measures.slice(0, -1), fill] : measures;
}

function getStepChord(chords: Chord[], step: Step): Chord {
  const measureIndex = Math.floor(step.startBeat / BEATS_PER_MEASURE);
  return chords[step.isAnticipation ? measureIndex + 1 : measureIndex];
}

function resolveSymbol(
  instrument: Instrument,
  symbol: string,
  chord: Chord,
): number {
  if (!("strokes" in instrument))
    return resolvePitch(instrument, symbol, chord);
  if (symbol in instrument.strokes) return instrument.strokes[symbol];
  const strokeNames = Object.keys(instrument.strokes).join(", ");
  throw new Error(`expected a stroke (${strokeNames}), got "${symbol}"`);
}

function resolvePitch(
  instrument: PitchedInstrument,
  symbol: string,
  chord: Chord,
): number {
  const lowestPitch = parsePitch(instrument.lowestPitch);
  const fifth = (chord.root + FIFTH_SEMITONES) % SEMITONES_PER_OCTAVE;
  if (symbol === "R") return findPitch([chord.root], lowestPitch, 1);
  if (symbol === "Q") return findPitch([fifth], lowestPitch, 1);
  if (/^\d$/.test(symbol))
    return getChordTone(chord, lowestPitch, Number(symbol));
  const pitch = parsePitch(symbol);
  if (!instrument.harmonyInterval) return pitch;
  return findPitch(
    [chord.root, ...chord.pitchClasses],
    pitch - instrument.harmonyInterval,
    -1,
  );
}

function varyVelocity(velocity: number, stepIndex: number): number {
  const variation = ((stepIndex * GOLDEN_RATIO) % 1) * 2 - 1;
  return Math.round(velocity + variation * VELOCITY_VARIATION);
}
