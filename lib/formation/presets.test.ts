import { findCollisions } from "./collisions";
import {
  assignPresetPoints,
  getPresetPoints,
  matchesPreset,
  PRESET_IDS,
} from "./presets";
import { getSquaredDistance } from "./stage";

const DANCER_COUNTS = Array.from({ length: 23 }, (_, index) => index + 2);

test.each(PRESET_IDS)(
  "%s has a separate point for each of 2 to 24 dancers",
  (presetId) => {
    for (const dancerCount of DANCER_COUNTS) {
      const points = getPresetPoints(presetId, dancerCount);
      const distances = points.flatMap((a, index) =>
        points.slice(0, index).map((b) => Math.sqrt(getSquaredDistance(a, b))),
      );
      expect(points).toHaveLength(dancerCount);
      expect(Math.min(...distances)).toBeGreaterThan(0.045);
    }
  },
);

test("draws a rueda as a circle on the oblong stage", () => {
  for (const point of getPresetPoints("rueda", 8)) {
    expect(
      Math.sqrt(getSquaredDistance(point, { x: 0.5, y: 0.5 })),
    ).toBeCloseTo(0.32);
  }
});

test("points the tip of a V at the audience", () => {
  const [left, tip, right] = getPresetPoints("v", 3);
  expect(tip.y).toBeGreaterThan(left.y);
  expect(right.y).toBe(left.y);
});

test("sends each dancer to the nearest point rather than by number", () => {
  const [left, middle, right] = getPresetPoints("line", 3);
  const points = [
    { x: 0.9, y: 0.1 },
    { x: 0.1, y: 0.8 },
    { x: 0.5, y: 0.3 },
  ];
  expect(assignPresetPoints("line", points)).toEqual([right, left, middle]);
});

test("moves between any two presets without a collision", () => {
  for (const dancerCount of [5, 8, 24]) {
    for (const fromId of PRESET_IDS) {
      const from = getPresetPoints(fromId, dancerCount).reverse();
      const collisions = PRESET_IDS.flatMap((toId) =>
        findCollisions(from, assignPresetPoints(toId, from)),
      );
      expect(collisions).toEqual([]);
    }
  }
});

test("recognizes a preset whichever dancer takes which point", () => {
  const points = getPresetPoints("v", 6).reverse();
  expect(
    PRESET_IDS.filter((presetId) => matchesPreset(presetId, points)),
  ).toEqual(["v"]);
});
