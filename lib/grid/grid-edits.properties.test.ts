import * as fc from "fast-check";

import { createGrid } from "@/test-support/create-grid";

import {
  canStartPhraseAt,
  countFromBeat,
  removePhraseStart,
  renamePhrase,
  shiftCount,
  startPhraseAt,
  swapOneAndFive,
} from "./count-edits";
import { getCount, getNearestBeatIndex } from "./counting";
import { gridSchema } from "./grid";
import { replaceGrid, TIE_BIAS_MS } from "./replace-grid";
import {
  applyTappedTempo,
  doubleTempo,
  halveTempo,
  setBpm,
  shiftBeatTimes,
  shiftByHalfBeat,
} from "./tempo-edits";

const RUN_OPTIONS = { seed: 20270111, numRuns: 500 };
const DURATION_MS = 60_000;

const bpmArbitrary = fc.integer({ min: 400, max: 2400 }).map((n) => n / 10);

/** Grids with timing jitter, a pickup of any length and phrases of any length. */
const gridArbitrary = fc
  .record({
    bpm: bpmArbitrary,
    offsetMs: fc.integer({ min: 0, max: 3000 }),
    jitterMs: fc.array(fc.nat(30), { minLength: 7, maxLength: 7 }),
    starts: fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 10 }),
  })
  .map(({ bpm, offsetMs, jitterMs, starts }) => {
    const beatCount = Math.floor(((DURATION_MS - offsetMs) * bpm) / 60_000);
    const phraseStarts = [...new Set(starts.map((n) => n % beatCount))].sort(
      (a, b) => a - b,
    );
    const grid = createGrid({ bpm, beatCount, phraseStarts });
    const beatTimesMs = grid.beatTimesMs.map(
      (timeMs, index) => timeMs + offsetMs + jitterMs[index % 7],
    );
    return { ...grid, beatTimesMs, firstBeatMs: beatTimesMs[phraseStarts[0]] };
  });

const toBeatIndex = (grid, n) => n % grid.beatTimesMs.length;
const toPhraseIndex = (grid, n) => n % grid.phraseStarts.length;

const EDITS = {
  countFromBeat: (grid, { n }) => countFromBeat(grid, toBeatIndex(grid, n)),
  startPhraseAt: (grid, { n }) => startPhraseAt(grid, toBeatIndex(grid, n)),
  removePhraseStart: (grid, { n }) =>
    removePhraseStart(grid, grid.phraseStarts[toPhraseIndex(grid, n)]),
  renamePhrase: (grid, { n }) =>
    renamePhrase(grid, toPhraseIndex(grid, n), `Name ${n}`),
  shiftCount: (grid, { n }) => shiftCount(grid, (n % 15) - 7),
  swapOneAndFive,
  setBpm: (grid, { bpm }) => setBpm(grid, bpm, DURATION_MS),
  applyTappedTempo: (grid, { n, bpm }) =>
    applyTappedTempo(grid, {
      bpm,
      firstBeatMs: n % DURATION_MS,
      durationMs: DURATION_MS,
    }),
  halveTempo,
  doubleTempo,
  shiftBeatTimes: (grid, { n }) =>
    shiftBeatTimes(grid, (n % 1001) - 500, DURATION_MS),
  shiftByHalfBeat: (grid) => shiftByHalfBeat(grid, DURATION_MS),
};

const editArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  n: fc.nat(),
  bpm: bpmArbitrary,
});
const editsArbitrary = fc.array(editArbitrary, { maxLength: 12 });
const applyEdit = (grid, edit) => EDITS[edit.name](grid, edit);

const editedGridArbitrary = fc
  .tuple(gridArbitrary, editsArbitrary)
  .map(([grid, edits]) => edits.reduce(applyEdit, grid));

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters), RUN_OPTIONS);
}

function createLayout(grid, numbers) {
  const beatIndices = [
    ...new Set(numbers.map((n) => toBeatIndex(grid, n))),
  ].sort((a, b) => a - b);
  return {
    grid,
    memos: beatIndices.map((beatIndex) => ({
      beatIndex,
      text: `${beatIndex}`,
    })),
    formation: { keyframes: beatIndices.map((beatIndex) => ({ beatIndex })) },
  };
}

test("the grid is valid after any sequence of edits", () => {
  assertProperty(editedGridArbitrary, (grid) => {
    expect(gridSchema.safeParse(grid).error).toBeUndefined();
  });
});

test("firstBeatMs is the time of a 1 after any sequence of edits", () => {
  assertProperty(editedGridArbitrary, (grid) => {
    const anchorIndex = grid.beatTimesMs.indexOf(grid.firstBeatMs);
    expect(anchorIndex).toBeGreaterThanOrEqual(0);
    expect(getCount(grid, anchorIndex)).toBe(1);
  });
});

test("an edit that changes the grid sets source to manual", () => {
  assertProperty(gridArbitrary, editArbitrary, (grid, edit) => {
    const edited = applyEdit(grid, edit);
    fc.pre(edited !== grid);
    expect(edited.source).toBe("manual");
  });
});

test("countFromBeat leaves that beat on 1 and makes it firstBeatMs", () => {
  assertProperty(editedGridArbitrary, fc.nat(), (grid, n) => {
    const beatIndex = toBeatIndex(grid, n);
    const edited = countFromBeat(grid, beatIndex);
    expect(getCount(edited, beatIndex)).toBe(1);
    expect(edited.firstBeatMs).toBe(grid.beatTimesMs[beatIndex]);
  });
});

test("startPhraseAt adds that start and changes no earlier count", () => {
  assertProperty(editedGridArbitrary, fc.nat(), (grid, n) => {
    const beatIndex = toBeatIndex(grid, n);
    fc.pre(canStartPhraseAt(grid, beatIndex));
    const edited = startPhraseAt(grid, beatIndex);
    const getEarlierCounts = (source) =>
      Array.from({ length: beatIndex }, (_, index) => getCount(source, index));
    expect(edited.phraseStarts).toContain(beatIndex);
    expect(getEarlierCounts(edited)).toEqual(getEarlierCounts(grid));
  });
});

test("setBpm keeps firstBeatMs", () => {
  assertProperty(editedGridArbitrary, bpmArbitrary, (grid, bpm) => {
    expect(setBpm(grid, bpm, DURATION_MS).firstBeatMs).toBe(grid.firstBeatMs);
  });
});

test("no memo or keyframe is lost, reordered or left outside the grid", () => {
  const numbersArbitrary = fc.array(fc.nat(), { maxLength: 20 });
  assertProperty(
    gridArbitrary,
    numbersArbitrary,
    editsArbitrary,
    (grid, numbers, edits) => {
      const layout = createLayout(grid, numbers);
      const edited = edits.reduce(
        (current, edit) => replaceGrid(current, applyEdit(current.grid, edit)),
        layout,
      );
      const beatIndices = edited.memos.map(({ beatIndex }) => beatIndex);
      const getTexts = ({ memos }) => memos.map(({ text }) => text);
      expect(getTexts(edited)).toEqual(getTexts(layout));
      expect(beatIndices).toEqual(
        [...edited.grid.beatTimesMs.keys()].filter((index) =>
          beatIndices.includes(index),
        ),
      );
      expect(edited.formation.keyframes).toEqual(
        beatIndices.map((beatIndex) => ({ beatIndex })),
      );
    },
  );
});

test("a memo stays on the beat nearest to its moment", () => {
  assertProperty(
    editedGridArbitrary,
    fc.nat(),
    editArbitrary,
    (grid, n, edit) => {
      const layout = createLayout(grid, [n]);
      const momentMs = grid.beatTimesMs[layout.memos[0].beatIndex];
      const edited = replaceGrid(layout, applyEdit(grid, edit));
      const getErrorMs = (beatIndex) =>
        Math.abs(edited.grid.beatTimesMs[beatIndex] - momentMs);
      expect(getErrorMs(edited.memos[0].beatIndex)).toBeLessThanOrEqual(
        getErrorMs(getNearestBeatIndex(edited.grid, momentMs)) +
          2 * TIE_BIAS_MS,
      );
    },
  );
});
