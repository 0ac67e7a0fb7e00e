import { getBlockingLimit } from "./plan-rules";

test.each([
  ["addFile", 2, 9, null],
  ["addFile", 3, 0, "songs"],
  ["addFile", 0, 10, "analyses"],
  ["addFile", 3, 10, "songs"],
  ["addVideo", 2, 10, null],
  ["addVideo", 3, 0, "songs"],
  ["reanalyze", 3, 9, null],
  ["reanalyze", 1, 10, "analyses"],
])(
  "%s with %i songs and %i analyses on the free plan is blocked by %s",
  (action, songCount, analysesUsed, expectedLimit) => {
    const usage = { isPro: false, songCount, analysesUsed };
    expect(getBlockingLimit(usage, action)).toBe(expectedLimit);
  },
);

test.each(["addFile", "addVideo", "reanalyze"])(
  "Pro allows %s past both limits",
  (action) => {
    const usage = { isPro: true, songCount: 50, analysesUsed: 10 };
    expect(getBlockingLimit(usage, action)).toBeNull();
  },
);
