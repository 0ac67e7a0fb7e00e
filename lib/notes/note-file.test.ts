import { readFileSync } from "node:fs";

import { createGrid } from "@/test-support/create-grid";
import {
  createTestFormation,
  createTestNote,
} from "@/test-support/create-note";

import { MAX_NOTE_BYTE_COUNT, parseNote, serializeNote } from "./note-file";
import { getNoteFileName } from "./note-file-name";

const fixtureText = readFileSync(
  "test-support/fixtures/version-1.dancenote",
  "utf8",
);
const fixtureJson = JSON.parse(fixtureText);
const serializeWith = (overrides) => serializeNote(createTestNote(overrides));

test("opens the version 1 fixture with every field", () => {
  const { format, version, ...expected } = fixtureJson;
  expect(parseNote(fixtureText)).toEqual(expected);
});

test("a serialized note parses to the same note", () => {
  const note = createTestNote({ formation: createTestFormation() });
  expect(parseNote(serializeNote(note))).toEqual(note);
});

test("opens a note without a formation key", () => {
  expect(parseNote(serializeWith({ formation: undefined })).formation).toBe(
    null,
  );
});

test.each([
  ["a byte order mark", `\uFEFF${fixtureText}`],
  ["CRLF line endings", fixtureText.replaceAll("\n", "\r\n")],
  [
    "reversed keys",
    JSON.stringify(Object.fromEntries(Object.entries(fixtureJson).reverse())),
  ],
  [
    "unknown keys",
    JSON.stringify({
      ...fixtureJson,
      editor: "other",
      grid: { ...fixtureJson.grid, swing: 0.1 },
    }),
  ],
  [
    "unsorted memos",
    JSON.stringify({ ...fixtureJson, memos: fixtureJson.memos.toReversed() }),
  ],
])("opens a note with %s normally", (_name, text) => {
  expect(parseNote(text)).toEqual(parseNote(fixtureText));
});

test("moves a firstBeatMs that is not a 1 to the 1 of its bar", () => {
  const text = serializeWith({ grid: createGrid({ firstBeatMs: 5010 }) });
  expect(parseNote(text).grid.firstBeatMs).toBe(4000);
});

test("puts a slot name with control characters on one line", () => {
  const text = serializeWith({ slotName: "Footwork\r\ndrill\0" });
  expect(parseNote(text).slotName).toBe("Footwork drill");
});

const memo = { beatIndex: 1, text: "Turn" };

test.each([
  ["an empty file", "", "notANote"],
  ["other JSON", '{"version":1}', "notANote"],
  ["JSON null", "null", "notANote"],
  ["a truncated file", fixtureText.slice(0, 600), "damaged"],
  ["version 2", '{"format":"dancenote","version":2}', "newerVersion"],
  ["over 2 MB", fixtureText.padEnd(MAX_NOTE_BYTE_COUNT + 1), "tooLarge"],
  ["over 2 MB in UTF-8", "舞".repeat(MAX_NOTE_BYTE_COUNT / 2), "tooLarge"],
])("rejects %s", (_name, text, reason) => {
  expect(() => parseNote(text)).toThrow(expect.objectContaining({ reason }));
});

test.each([
  ["bpm 241", { grid: createGrid({ bpm: 241 }) }],
  ["a memo past the grid", { memos: [{ ...memo, beatIndex: 128 }] }],
  ["two memos on one beat", { memos: [memo, memo] }],
  ["a long memo", { memos: [{ ...memo, text: "x".repeat(201) }] }],
  ["a long slot name", { slotName: "x".repeat(41) }],
  ["a keyframe past the grid", { formation: createTestFormation([128]) }],
  ["a dancer off the stage", { formation: createTestFormation([0], 1.1) }],
  [
    "beats 1 ms apart",
    { grid: createGrid({ beatTimesMs: [...Array(128).keys()] }) },
  ],
])("rejects a note with %s as damaged", (_name, overrides) => {
  expect(() => parseNote(serializeWith(overrides))).toThrow(
    expect.objectContaining({ reason: "damaged" }),
  );
});

test("refuses to serialize a note that no app could open", () => {
  const memos = Array(3000).fill({ ...memo, text: "💃".repeat(200) });
  expect(() => serializeWith({ memos })).toThrow(
    expect.objectContaining({ reason: "tooLarge" }),
  );
});

test.each([
  ["AC/DC: mix? ❤️💃", "Take #2", "AC-DC-mix-Take-2.dancenote"],
  ["../Di\u0301melo", "", "Dímelo.dancenote"],
  ["月の歌", "연습", "月の歌-연습.dancenote"],
  ["💃", "//", "note.dancenote"],
  ["𠮷".repeat(120), "A", `${"𠮷".repeat(60)}.dancenote`],
])("names the file of %p safely", (title, slotName, expected) => {
  expect(getNoteFileName({ title, slotName })).toBe(expected);
});
