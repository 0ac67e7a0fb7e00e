import { z } from "zod";

import { formationSchema } from "@/lib/formation/formation";
import { getLastBeatMs } from "@/lib/grid/beat-times";
import {
  createTextSchema,
  danceStyleSchema,
  gridSchema,
} from "@/lib/grid/grid";
import { memoSchema } from "@/lib/grid/memo";
import { anchorGridAt } from "@/lib/grid/phrases";
import { MAX_SONG_TITLE_LENGTH, type Song } from "@/lib/library/song";

export const NOTE_FORMAT = "dancenote";
const NOTE_VERSION = 1;
export const NOTE_MIME_TYPE = "application/vnd.conteo.dancenote+json";
export const MAX_NOTE_BYTE_COUNT = 2 * 1024 * 1024;
export const MAX_SLOT_NAME_LENGTH = 40;

const MAX_FINGERPRINT_LENGTH = 64;
/** Half a beat at 240 BPM. A grid that is denser on average was not made for music. */
const MIN_MEAN_BEAT_MS = 125;
const BYTE_ORDER_MARK = /^\uFEFF/;
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F-\u009F]+/g;

/** Titles and slot names show on one line, and the server refuses control characters in them. */
function toSingleLine(text: string): string {
  return text.replace(CONTROL_CHARACTERS, " ").trim();
}

/** What a slot holds: a song's layout that has a grid. */
export const noteLayoutSchema = z.object({
  grid: gridSchema,
  memos: z.array(memoSchema),
  formation: formationSchema.nullable().default(null),
});

const headerSchema = z.object({
  format: z.literal(NOTE_FORMAT),
  version: z.int().positive(),
});

const noteSchema = z.object({
  fingerprint: z.string().min(1).max(MAX_FINGERPRINT_LENGTH),
  title: createTextSchema(MAX_SONG_TITLE_LENGTH).overwrite(toSingleLine),
  slotName: createTextSchema(MAX_SLOT_NAME_LENGTH).overwrite(toSingleLine),
  style: danceStyleSchema,
  durationMs: z.int().nonnegative(),
  ...noteLayoutSchema.shape,
});

export type NoteLayout = z.infer<typeof noteLayoutSchema>;
export type Note = z.infer<typeof noteSchema>;

export type NoteErrorReason =
  "unreadable" | "notANote" | "damaged" | "tooLarge" | "newerVersion";

export class NoteError extends Error {
  constructor(
    readonly reason: NoteErrorReason,
    message: string,
  ) {
    super(message);
    this.name = "NoteError";
  }
}

function assertNoteSize(text: string): void {
  if (
    text.length > MAX_NOTE_BYTE_COUNT ||
    new TextEncoder().encode(text).length > MAX_NOTE_BYTE_COUNT
  ) {
    throw new NoteError(
      "tooLarge",
      `note exceeds ${MAX_NOTE_BYTE_COUNT} bytes`,
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ""));
  } catch (error) {
    const reason = text.includes(`"${NOTE_FORMAT}"`) ? "damaged" : "notANote";
    throw new NoteError(reason, `invalid JSON: ${String(error)}`);
  }
}

function assertSupportedHeader(json: unknown): void {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw new NoteError("notANote", z.prettifyError(header.error));
  }
  if (header.data.version > NOTE_VERSION) {
    throw new NoteError(
      "newerVersion",
      `version ${header.data.version} exceeds ${NOTE_VERSION}`,
    );
  }
}

/** Checks what relates one field to another. `memos` are sorted. */
function assertConsistentLayout({ grid, memos, formation }: NoteLayout): void {
  const beatCount = grid.beatTimesMs.length;
  const spanMs = getLastBeatMs(grid) - grid.beatTimesMs[0];
  if (spanMs < (beatCount - 1) * MIN_MEAN_BEAT_MS) {
    throw new NoteError("damaged", `${beatCount} beats span ${spanMs} ms`);
  }
  for (const items of [memos, formation?.keyframes ?? []]) {
    items.forEach(({ beatIndex }, index) => {
      if (beatIndex >= beatCount || beatIndex === items[index - 1]?.beatIndex) {
        throw new NoteError(
          "damaged",
          `beatIndex ${beatIndex} is repeated or outside the ${beatCount} beats`,
        );
      }
    });
  }
}

export function createNote(
  { fingerprint, title, style, durationMs }: Song,
  slotName: string,
  { grid, memos, formation }: NoteLayout,
): Note {
  const header = { fingerprint, title, slotName, style, durationMs };
  return { ...header, grid, memos, formation };
}

/** Returns the text of a `.dancenote` file. Throws `NoteError` if no app could open it. */
export function serializeNote(note: Note): string {
  const text = JSON.stringify({
    format: NOTE_FORMAT,
    version: NOTE_VERSION,
    ...note,
  });
  assertNoteSize(text);
  return text;
}

/** Parses the text of a `.dancenote` file, or throws `NoteError`. Unknown keys are dropped. */
export function parseNote(text: string): Note {
  assertNoteSize(text);
  const json = parseJson(text);
  assertSupportedHeader(json);
  const result = noteSchema.safeParse(json);
  if (!result.success) {
    throw new NoteError("damaged", z.prettifyError(result.error));
  }
  const { grid, memos } = result.data;
  const note = {
    ...result.data,
    grid: anchorGridAt(grid, grid.firstBeatMs),
    memos: memos.sort((a, b) => a.beatIndex - b.beatIndex),
  };
  assertConsistentLayout(note);
  return note;
}
