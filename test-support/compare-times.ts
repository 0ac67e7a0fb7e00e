import { getCount } from "@/lib/grid/counting";

/** The usual tolerance of beat tracking scores. */
const TOLERANCE_MS = 70;

export function listCountOneTimesMs(grid) {
  return grid.beatTimesMs.filter(
    (_, beatIndex) => getCount(grid, beatIndex) === 1,
  );
}

export function listPhraseStartTimesMs(grid) {
  return grid.phraseStarts.map((beatIndex) => grid.beatTimesMs[beatIndex]);
}

function listUnmatched(timesMs, otherTimesMs) {
  return timesMs.filter(
    (timeMs) =>
      !otherTimesMs.some(
        (otherMs) => Math.abs(otherMs - timeMs) <= TOLERANCE_MS,
      ),
  );
}

/** Times after the last expected one are not extra: the last chord rings on. */
export function compareTimes(actualMs, expectedMs) {
  return {
    missed: listUnmatched(expectedMs, actualMs),
    extra: listUnmatched(actualMs, expectedMs).filter(
      (timeMs) => timeMs < expectedMs.at(-1),
    ),
  };
}

export function expectSameTimes(actualMs, expectedMs) {
  expect(compareTimes(actualMs, expectedMs)).toEqual({ missed: [], extra: [] });
}
