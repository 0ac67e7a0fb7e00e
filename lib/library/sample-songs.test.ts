import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

import { MAX_WAVEFORM_PEAK } from "@/lib/analysis/waveform";
import { getPhraseBeatCounts } from "@/lib/grid/counting";
import { gridSchema } from "@/lib/grid/grid";
import { memoSchema } from "@/lib/grid/memo";

import { SAMPLE_SONGS, type SampleSong } from "./sample-songs";

function readAudio({ sampleId }: SampleSong) {
  return readFileSync(
    path.join(__dirname, `../../assets/samples/${sampleId}.m4a`),
  );
}

test("offers two bachatas and a salsa", () => {
  expect(SAMPLE_SONGS.map((song) => song.style)).toEqual([
    "bachata",
    "bachata",
    "salsa",
  ]);
});

test("keeps the audio under 5 MB together", () => {
  expect(Buffer.concat(SAMPLE_SONGS.map(readAudio)).length).toBeLessThan(
    5_000_000,
  );
});

test("has one 4-beat break, in the salsa", () => {
  const stylesWithBreak = SAMPLE_SONGS.flatMap(({ grid, style }) =>
    getPhraseBeatCounts(grid)
      .filter((beatCount) => beatCount % 8 === 4)
      .map(() => style),
  );
  expect(stylesWithBreak).toEqual(["salsa"]);
});

describe.each(SAMPLE_SONGS)("$title", (song) => {
  test("has a valid grid that ends before the audio does", () => {
    expect(gridSchema.parse(song.grid).beatTimesMs.at(-1)).toBeLessThan(
      song.durationMs,
    );
  });

  test("names every phrase", () => {
    expect(song.grid.phraseNames).not.toContain(null);
  });

  test("has valid memos, in order, on beats of the grid", () => {
    const beatIndices = song.memos.map(
      (memo) => memoSchema.parse(memo).beatIndex,
    );
    expect(beatIndices).toEqual(
      [...new Set(beatIndices)].sort((first, second) => first - second),
    );
    expect(beatIndices.at(-1)).toBeLessThan(song.grid.beatTimesMs.length);
  });

  test("has a waveform that spans silence to full height", () => {
    expect(Math.min(...song.waveform)).toBe(0);
    expect(Math.max(...song.waveform)).toBe(MAX_WAVEFORM_PEAK);
  });

  test("has the fingerprint of its audio file", () => {
    expect(song.fingerprint).toBe(
      createHash("sha256").update(readAudio(song)).digest("hex"),
    );
  });
});
