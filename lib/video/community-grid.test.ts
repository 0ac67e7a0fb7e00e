import { createEvenGrid } from "@/lib/grid/even-grid";
import { createGrid } from "@/test-support/create-grid";

import { createGridRequest, createLocalGrid } from "./community-grid";

const VIDEO_ID = "k7Qe2mXb9Lw";
const EVEN_GRID = createEvenGrid({
  bpm: 126.37,
  firstBeatMs: 5230,
  durationMs: 212_000,
});
const UNEVEN_GRID = createGrid({
  beatTimesMs: [0, 480, 1000, 1530],
  phraseStarts: [0],
});

test("sends even beats as a count", () => {
  expect(createGridRequest(VIDEO_ID, EVEN_GRID)).toMatchObject({
    beatCount: EVEN_GRID.beatTimesMs.length,
    beatTimesMs: null,
  });
});

test.each([
  ["even", EVEN_GRID],
  ["uneven", UNEVEN_GRID],
])("gives the receiver the same %s beats, as a community grid", (_, grid) => {
  const response = { ...createGridRequest(VIDEO_ID, grid), id: "g1" };
  expect(createLocalGrid(response)).toEqual({
    ...grid,
    source: "community",
    communityGridId: "g1",
  });
});

test("sends no phrase names", () => {
  const grid = createGrid({ phraseStarts: [0], phraseNames: ["Mambo"] });
  expect(JSON.stringify(createGridRequest(VIDEO_ID, grid))).not.toMatch(
    "Mambo",
  );
});

test("refuses a response whose phrases lie outside its beats", () => {
  const request = createGridRequest(VIDEO_ID, UNEVEN_GRID);
  expect(() =>
    createLocalGrid({ ...request, id: "g1", phraseStarts: [4] }),
  ).toThrow("each an index of beatTimesMs");
});
