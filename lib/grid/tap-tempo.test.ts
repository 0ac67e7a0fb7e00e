import { addTap, getTappedBpm } from "./tap-tempo";

function createRun(gapsMs, speed = 1) {
  let clockTimeMs = 0;
  return [0, ...gapsMs].reduce((run, gapMs) => {
    clockTimeMs += gapMs;
    return addTap(run, { clockTimeMs, songTimeMs: clockTimeMs * speed, speed });
  }, null);
}

test("gives no tempo before the fourth tap", () => {
  expect(getTappedBpm(createRun([500, 500]))).toBeNull();
});

test("averages four taps", () => {
  expect(getTappedBpm(createRun([480, 500, 520]))).toBe(120);
});

test("averages only the last eight taps", () => {
  const gapsMs = [1000, 1100, ...Array(6).fill(400)];
  expect(getTappedBpm(createRun(gapsMs))).toBe(120);
});

test.each([249, 1501])("ignores a gap of %i ms", (gapMs) => {
  expect(getTappedBpm(createRun([500, gapMs, 500, 500]))).toBe(120);
});

test.each([
  [250, 240],
  [1500, 40],
])("accepts gaps of %i ms", (gapMs, expectedBpm) => {
  expect(getTappedBpm(createRun([gapMs, gapMs, gapMs]))).toBe(expectedBpm);
});

test("does not let a double contact shorten the next gap", () => {
  expect(getTappedBpm(createRun([500, 60, 440, 500]))).toBe(120);
});

test("starts a new run after 2 s without a tap", () => {
  expect(createRun([500, 500, 500, 2000])).toMatchObject({
    firstTap: { songTimeMs: 3500 },
    gapsMs: [],
  });
});

test.each([0.5, 0.75, 1.25])("gives the song's tempo at speed %p", (speed) => {
  const gapsMs = Array(4).fill(300 / speed);
  expect(getTappedBpm(createRun(gapsMs, speed))).toBe(200);
});
