import { arrangePart } from "./arrangement";
import { parsePitch } from "./harmony";
import { LEAD_IN_MS, type Parts, type Score } from "./score";

function createScore(parts: Parts): Score {
  return {
    sampleId: "test",
    title: "Test",
    style: "salsa",
    bpm: 60,
    phrases: [{ name: "Intro", chords: "Gm Cm", parts }],
  };
}

test("plays an anticipated root from the next measure's chord", () => {
  const [note] = arrangePart(
    createScore({ uprightBass: [". . . >R", "."] }),
    "uprightBass",
  );
  expect(note).toMatchObject({
    pitch: parsePitch("C2"),
    startMs: LEAD_IN_MS + 3000,
  });
});

test("holds a tied note across measures", () => {
  const notes = arrangePart(
    createScore({ requinto: [". . . G4", "- . . ."] }),
    "requinto",
  );
  expect(notes.map((note) => note.endMs - note.startMs)).toEqual([2000]);
});

test("names a stroke that the instrument lacks", () => {
  expect(() => arrangePart(createScore({ bongo: ["slap"] }), "bongo")).toThrow(
    'expected a stroke (hi, lo), got "slap"',
  );
});
