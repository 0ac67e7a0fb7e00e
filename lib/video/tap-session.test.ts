import { getCount } from "@/lib/grid/counting";
import { gridSchema } from "@/lib/grid/grid";
import { createGrid } from "@/test-support/create-grid";
import { simulateTaps } from "@/test-support/simulate-taps";

import { fitTaps } from "./tap-fit";
import {
  addSessionTap,
  buildSessionGrid,
  EMPTY_TAP_SESSION,
} from "./tap-session";

const DURATION_MS = 64_000;

function listTaps(startMs, tapCount, beatMs = 500) {
  return Array.from(
    { length: tapCount },
    (_, index) => startMs + index * beatMs,
  );
}

function tapGrid(tapTimesMs, savedGrid = null) {
  const session = tapTimesMs.reduce(addSessionTap, EMPTY_TAP_SESSION);
  return buildSessionGrid(session, savedGrid, DURATION_MS);
}

function getCountAt(grid, timeMs) {
  expect(grid.beatTimesMs).toContain(timeMs);
  return getCount(grid, grid.beatTimesMs.indexOf(timeMs));
}

describe("without a grid", () => {
  test("makes the first tap the 1, with phrases of 32 beats across the song", () => {
    expect(tapGrid(listTaps(2200, 8))).toMatchObject({
      bpm: 120,
      firstBeatMs: 2200,
      beatTimesMs: listTaps(200, 128),
      phraseStarts: [4, 36, 68, 100],
      source: "manual",
    });
  });

  test("starts again after 2 s without a tap", () => {
    const grid = tapGrid([...listTaps(0, 8), ...listTaps(5600, 4, 400)]);
    expect(grid).toMatchObject({ bpm: 150, firstBeatMs: 5600 });
  });

  test("counts through a short rest once the dancer is tapping along", () => {
    const grid = tapGrid([...listTaps(0, 16), ...listTaps(10_500, 4)]);
    expect(getCountAt(grid, 10_500)).toBe(6);
  });

  test("keeps a long run after a rest, and continues from the next one", () => {
    const grid = tapGrid([...listTaps(0, 16), ...listTaps(20_100, 8, 400)]);
    expect(getCountAt(grid, 7500)).toBe(8);
    expect(getCountAt(grid, 20_100)).toBe(1);
    expect(grid.beatTimesMs.at(-1)).toBe(63_700);
  });

  test("replaces only the stretch that is tapped again after a rewind", () => {
    const grid = tapGrid([...listTaps(0, 64), ...listTaps(8040, 8)]);
    expect(getCountAt(grid, 8040)).toBe(1);
    expect(getCountAt(grid, 12_000)).toBe(1);
  });
});

describe("on a saved grid", () => {
  const savedGrid = createGrid({ phraseNames: [null, "Mambo", "Coro", null] });

  test("moves the tapped beats and no others", () => {
    const tapTimesMs = listTaps(12_120, 24);
    const grid = tapGrid(tapTimesMs, savedGrid);
    expect(grid.beatTimesMs).toEqual(
      savedGrid.beatTimesMs.toSpliced(24, 24, ...tapTimesMs),
    );
    expect(grid.phraseStarts).toEqual(savedGrid.phraseStarts);
  });

  test("moves a phrase's start to a first tap that is near it", () => {
    const grid = tapGrid(listTaps(17_000, 8), savedGrid);
    expect(grid.phraseStarts).toEqual([0, 34, 64, 96]);
    expect(grid.phraseNames).toEqual(savedGrid.phraseNames);
  });

  test("starts a phrase at a first tap that was not a 1", () => {
    const grid = tapGrid(listTaps(22_000, 8), savedGrid);
    expect(grid.phraseStarts).toEqual([0, 32, 44, 64, 96]);
  });

  test("keeps later phrases at their moments when the stretch gains beats", () => {
    const grid = tapGrid(listTaps(16_000, 40, 400), savedGrid);
    expect(grid.phraseStarts).toEqual([0, 32, 72, 104]);
    expect(getCountAt(grid, 48_000)).toBe(1);
  });

  test("makes a community grid the user's own", () => {
    const copy = createGrid({ source: "community", communityGridId: "g1" });
    expect(tapGrid(listTaps(0, 4), copy)).toMatchObject({
      source: "manual",
      communityGridId: null,
    });
  });
});

test.each([
  ["no grid", null],
  ["a saved grid", createGrid({ phraseStarts: [3, 7, 35, 36, 127] })],
])("gives a valid grid for erratic taps on %s", (_name, savedGrid) => {
  const grids = Array.from({ length: 60 }, (_, index) => {
    const seed = index + 1;
    const { tapTimesMs } = simulateTaps({
      seed,
      durationMs: 14_000,
      startBpm: 60 + 3 * seed,
      jitterMs: 150,
      missRate: 0.3,
      doubleRate: 0.3,
    });
    const beatTimesMs = fitTaps(tapTimesMs)?.beatTimesMs;
    if (!beatTimesMs) return null;
    const stretches = [7919, 3571].map((factor) =>
      beatTimesMs.map((timeMs) => timeMs + ((seed * factor) % 50_000)),
    );
    const session = { ...EMPTY_TAP_SESSION, stretches };
    return buildSessionGrid(session, savedGrid, DURATION_MS);
  }).filter(Boolean);
  expect(grids.length).toBeGreaterThan(50);
  expect(grids.filter((grid) => !gridSchema.safeParse(grid).success)).toEqual(
    [],
  );
});
