import { createGrid } from "@/test-support/create-grid";

import { getCountState } from "./count-state";

const MEMOS = [
  { beatIndex: 8, text: "Spot turn" },
  { beatIndex: 12, text: "Cambré" },
  { beatIndex: 60, text: "Dip" },
];

function getState(beatIndex, overrides = {}) {
  return getCountState(
    {
      grid: createGrid(),
      memos: MEMOS,
      loop: null,
      warningBeatCount: 2,
      ...overrides,
    },
    beatIndex,
  );
}

function createLoop(startIndex, endIndex, countInIndex = startIndex) {
  return { loop: { startIndex, endIndex, countInIndex } };
}

test.each([1, 2, 3, 4])(
  "starts the warning %s beats before a phrase change",
  (warningBeatCount) => {
    expect(
      getState(31 - warningBeatCount, { warningBeatCount }).warning,
    ).toBeNull();
    expect(
      getState(32 - warningBeatCount, { warningBeatCount }).warning,
    ).toEqual({
      beatIndex: 32,
      phraseIndex: 1,
      remainingBeatCount: warningBeatCount,
    });
  },
);

test("gives no warning at the end of the song", () => {
  expect(getState(127).warning).toBeNull();
});

test("gives no warning for a phrase that the loop never reaches", () => {
  expect(getState(31, createLoop(0, 32)).warning).toBeNull();
});

test("warns of the phrase that the loop returns to", () => {
  expect(getState(39, createLoop(24, 40)).warning).toMatchObject({
    beatIndex: 24,
    phraseIndex: 0,
  });
});

test("locates the bar within a phrase that ends on a short bar", () => {
  const grid = createGrid({ phraseStarts: [4, 40] });
  expect(getState(13, { grid })).toMatchObject({
    barNumber: 3,
    phraseBarNumber: 2,
    phraseBarCount: 5,
  });
});

test("shows the current memo and the next one", () => {
  expect(getState(9)).toMatchObject({
    currentMemo: "Spot turn",
    nextMemo: { text: "Cambré", remainingBeatCount: 3 },
  });
});

test("drops a memo after two bars", () => {
  expect([getState(27).currentMemo, getState(28).currentMemo]).toEqual([
    "Cambré",
    null,
  ]);
});

test("takes the next memo from the loop's next pass", () => {
  expect(getState(14, createLoop(8, 16)).nextMemo).toEqual({
    text: "Spot turn",
    remainingBeatCount: 2,
  });
});

test("marks the beats before A as the count-in", () => {
  const states = [3, 4, 7, 8].map((beatIndex) =>
    getState(beatIndex, createLoop(8, 16, 4)),
  );
  expect(states.map(({ isCountIn }) => isCountIn)).toEqual([
    false,
    true,
    true,
    false,
  ]);
});
