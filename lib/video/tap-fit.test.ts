import {
  computeFractionWithin,
  measureBeatErrors,
  simulateTaps,
} from "@/test-support/simulate-taps";

import { fitTaps } from "./tap-fit";
import { createTappedGrid } from "./tapped-grid";

const SEEDS = Array.from({ length: 100 }, (_, index) => index + 1);

test.each([
  ["clean taps", {}],
  ["5% missed and 5% doubled", { missRate: 0.05, doubleRate: 0.05 }],
  ["15% missed and 15% doubled", { missRate: 0.15, doubleRate: 0.15 }],
])(
  "puts 95%% of beats within 50 ms at 180 to 195 BPM with 25 ms of jitter: %s",
  (_name, flaws) => {
    const failedSeeds = SEEDS.filter((seed) => {
      const { tapTimesMs, beatTimesMs } = simulateTaps({ seed, ...flaws });
      const grid = createTappedGrid(fitTaps(tapTimesMs).beatTimesMs, 240_000);
      const errorsMs = measureBeatErrors(grid, beatTimesMs);
      return computeFractionWithin(errorsMs, 50) < 0.95;
    });
    expect(failedSeeds).toEqual([]);
  },
);

test("needs four taps", () => {
  expect(fitTaps([0, 500, 1000])).toBeNull();
  expect(fitTaps([0, 500, 1000, 1500]).beatTimesMs).toEqual([
    0, 500, 1000, 1500,
  ]);
});

test("finds no tempo in taps faster than any dance", () => {
  expect(fitTaps([0, 100, 200, 300, 400, 500])).toBeNull();
});

test("fills in a missed beat", () => {
  expect(fitTaps([0, 500, 1500, 2000, 2500]).beatTimesMs).toEqual([
    0, 500, 1000, 1500, 2000, 2500,
  ]);
});

test("ignores a doubled tap", () => {
  expect(fitTaps([0, 500, 580, 1000, 1500, 2000]).beatTimesMs).toEqual([
    0, 500, 1000, 1500, 2000,
  ]);
});

test("keeps the count through a sudden change from 126 to 140 BPM", () => {
  const tapTimesMs = [0];
  for (let index = 1; index < 200; index++) {
    tapTimesMs.push(tapTimesMs[index - 1] + (index < 100 ? 476 : 429));
  }
  const { beatTimesMs } = fitTaps(tapTimesMs);
  expect(beatTimesMs).toHaveLength(200);
  expect(beatTimesMs[199]).toBe(tapTimesMs[199]);
});

test("tells steady taps from uneven ones", () => {
  expect(fitTaps([0, 510, 995, 1500, 2010, 2495]).isSteady).toBe(true);
  expect(fitTaps([0, 600, 950, 1580, 1930, 2560]).isSteady).toBe(false);
});
