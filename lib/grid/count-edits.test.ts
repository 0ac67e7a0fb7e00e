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
import { getCount } from "./counting";

const grid = createGrid({
  phraseStarts: [8, 40, 72],
  phraseNames: ["Intro", "Majao", "Mambo"],
});

describe("countFromBeat", () => {
  test.each([
    ["forward from count 3", 18, [10, 42, 74]],
    ["backward from count 7", 22, [6, 38, 70]],
    ["forward on the tie at count 5", 20, [12, 44, 76]],
  ])("moves the phrase starts %s", (_name, beatIndex, expected) => {
    expect(countFromBeat(grid, beatIndex).phraseStarts).toEqual(expected);
  });

  test("moves a start that leaves the song inward by 8 beats", () => {
    const edited = countFromBeat(createGrid({ phraseStarts: [0, 32] }), 15);
    expect(edited.phraseStarts).toEqual([7, 31]);
  });

  test("removes a start that meets its neighbour while moving inward", () => {
    const edited = countFromBeat(
      createGrid({ phraseStarts: [0, 8], phraseNames: ["Intro", "Derecho"] }),
      15,
    );
    expect(edited).toMatchObject({
      phraseStarts: [7],
      phraseNames: ["Derecho"],
    });
  });
});

describe("startPhraseAt", () => {
  test("moves later starts with the new count and keeps their names", () => {
    expect(startPhraseAt(grid, 28)).toMatchObject({
      phraseStarts: [8, 28, 44, 76],
      phraseNames: ["Intro", null, "Majao", "Mambo"],
    });
  });

  test("takes over a later start that moves onto the beat", () => {
    expect(startPhraseAt(grid, 38)).toMatchObject({
      phraseStarts: [8, 38, 70],
      phraseNames: ["Intro", "Majao", "Mambo"],
    });
  });

  test("makes the pickup a phrase so that its counts stay", () => {
    expect(startPhraseAt(grid, 4).phraseStarts).toEqual([0, 4, 12, 44, 76]);
  });

  test("is unavailable inside a partial pickup bar", () => {
    expect(canStartPhraseAt(createGrid({ phraseStarts: [3] }), 1)).toBe(false);
  });
});

describe("removePhraseStart", () => {
  test("removes the start with its name", () => {
    expect(removePhraseStart(grid, 40)).toMatchObject({
      phraseStarts: [8, 72],
      phraseNames: ["Intro", "Mambo"],
    });
  });

  test("keeps the only start", () => {
    const singlePhraseGrid = createGrid({ phraseStarts: [0] });
    expect(removePhraseStart(singlePhraseGrid, 0)).toBe(singlePhraseGrid);
  });
});

test("shiftCount moves firstBeatMs with the phrase starts", () => {
  expect(shiftCount(grid, -1)).toMatchObject({
    phraseStarts: [7, 39, 71],
    firstBeatMs: 3500,
  });
});

test("swapOneAndFive turns a 1 into a 5", () => {
  expect(getCount(swapOneAndFive(grid), 16)).toBe(5);
});

test("renamePhrase clears the name when the text is blank", () => {
  expect(renamePhrase(grid, 1, "  ").phraseNames[1]).toBeNull();
});
