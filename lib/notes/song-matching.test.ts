import { createTestNote } from "@/test-support/create-note";
import { createSong } from "@/test-support/create-song";

import { rankSongsForNote } from "./song-matching";

const note = createTestNote({ title: "Dímelo Bajito" });

function createCopy(title, bpm) {
  const gridSummary = { bpm, phraseBeatCounts: [] };
  return createSong({ title, fingerprint: title, gridSummary });
}

test("suggests the fingerprint match over an equal title", () => {
  const renamed = createSong({ title: "Track 01" });
  const songs = [createCopy("Dímelo Bajito", 120), renamed];
  expect(rankSongsForNote(note, songs).map(({ kind }) => kind)).toEqual([
    "exact",
    "none",
  ]);
});

test("suggests a similar title over an equal tempo", () => {
  const copy = createCopy("03_DIMELO_BAJITO (official video)", 121);
  const songs = [createCopy("Luna de Papel", 120), copy];
  expect(rankSongsForNote(note, songs)[0]).toEqual({
    song: copy,
    kind: "closest",
  });
});

test("the tempo decides between equal titles", () => {
  const songs = [
    createCopy("Dímelo Bajito", 180),
    createCopy("Dímelo Bajito", 60),
  ];
  expect(rankSongsForNote(note, songs)[0].song).toBe(songs[1]);
});

test("suggests no song when title and tempo are both unrelated", () => {
  const songs = [createCopy("Cuba Soy", 192)];
  expect(rankSongsForNote(note, songs)[0].kind).toBe("none");
});
