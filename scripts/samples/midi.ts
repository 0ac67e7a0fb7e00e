import { writeMidi, type MidiEvent } from "midi-file";

import type { Note } from "./arrangement";
import type { Instrument } from "./instruments";

const PERCUSSION_CHANNEL = 9;
const CONTROLLER = { reverb: 91, chorus: 93 };
/** At MIDI's default tempo of 120 BPM, this resolution makes a tick 1 ms long. */
const TICKS_PER_BEAT = 500;
/** Measured delay from a MIDI event to FluidSynth's first output sample. */
const SYNTH_LATENCY_MS = 3;

/** Returns a Standard MIDI File of one instrument that lasts `durationMs`. */
export function encodeMidi(
  instrument: Instrument,
  notes: Note[],
  durationMs: number,
): Uint8Array {
  const channel = "strokes" in instrument ? PERCUSSION_CHANNEL : 0;
  const programNumber = "strokes" in instrument ? 0 : instrument.program;
  const advanceMs = SYNTH_LATENCY_MS + (instrument.attackMs ?? 0);
  // Until the last step, deltaTime holds each event's absolute time.
  const events: MidiEvent[] = [
    { type: "programChange", deltaTime: 0, channel, programNumber },
    {
      type: "controller",
      deltaTime: 0,
      channel,
      controllerType: CONTROLLER.reverb,
      value: instrument.reverb,
    },
    {
      type: "controller",
      deltaTime: 0,
      channel,
      controllerType: CONTROLLER.chorus,
      value: instrument.chorus ?? 0,
    },
    ...notes.flatMap(({ startMs, endMs, pitch, velocity }): MidiEvent[] => [
      {
        type: "noteOn",
        deltaTime: Math.round(startMs - advanceMs),
        channel,
        noteNumber: pitch,
        velocity,
      },
      {
        type: "noteOff",
        deltaTime: Math.round(endMs - advanceMs),
        channel,
        noteNumber: pitch,
        velocity: 0,
      },
    ]),
    { type: "endOfTrack", deltaTime: durationMs, meta: true },
  ];
  events.sort((first, second) => first.deltaTime - second.deltaTime);
  const track = events.map((event, eventIndex) => ({
    ...event,
    deltaTime: event.deltaTime - (events[eventIndex - 1]?.deltaTime ?? 0),
  }));
  return Uint8Array.from(
    writeMidi({
      header: { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT },
      tracks: [track],
    }),
  );
}
