import { createGrid } from "@/test-support/create-grid";

import { setMemo } from "./memo-edits";
import { GridCapacityError, replaceGrid } from "./replace-grid";
import { shiftByHalfBeat } from "./tempo-edits";

const slowGrid = createGrid({ bpm: 60, beatCount: 64, phraseStarts: [0] });

function moveMemos(beatIndices, grid, source = createGrid()) {
  const memos = beatIndices.map((beatIndex) => ({ beatIndex, text: "Turn" }));
  const layout = replaceGrid({ grid: source, memos, formation: null }, grid);
  return layout.memos.map(({ beatIndex }) => beatIndex);
}

test("gives the later of two colliding memos the next free beat", () => {
  expect(moveMemos([9, 10, 20], slowGrid)).toEqual([5, 6, 10]);
});

test("moves memos back when no later beat is free", () => {
  expect(moveMemos([125, 126, 127], slowGrid)).toEqual([61, 62, 63]);
});

test("keeps memos on their counts through a half-beat shift of jittered beats", () => {
  const source = createGrid({
    beatTimesMs: [0, 490, 1005, 1495, 2000],
    phraseStarts: [0],
  });
  const shifted = shiftByHalfBeat(source, 3000);
  expect(moveMemos([1, 2], shifted, source)).toEqual([1, 2]);
});

test("throws instead of dropping memos that outnumber the beats", () => {
  const beatIndices = [...Array(65).keys()];
  expect(() => moveMemos(beatIndices, slowGrid)).toThrow(GridCapacityError);
});

describe("setMemo", () => {
  const memos = [
    { beatIndex: 2, text: "Turn" },
    { beatIndex: 9, text: "Dip" },
  ];

  test("inserts in beat order", () => {
    expect(setMemo(memos, 4, " Wave ")[1]).toEqual({
      beatIndex: 4,
      text: "Wave",
    });
  });

  test("removes the memo when the text is blank", () => {
    expect(setMemo(memos, 2, " \n")).toEqual([memos[1]]);
  });
});
