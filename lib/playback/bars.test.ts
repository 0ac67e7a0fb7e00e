import { getBarNumber } from "@/lib/grid/counting";
import { createGrid } from "@/test-support/create-grid";

import { listBars } from "./bars";

const GRID = createGrid({ beatCount: 33, phraseStarts: [11, 23] });

test("starts with the pickup, counted backwards from the first phrase", () => {
  expect(listBars(GRID).slice(0, 2)).toMatchObject([
    { startIndex: 0, endIndex: 3, firstCount: 6, phraseIndex: -1 },
    { startIndex: 3, endIndex: 11, firstCount: 1, phraseIndex: -1 },
  ]);
});

test("marks a bar that a phrase cuts short, but not the song's last bar", () => {
  expect(listBars(GRID).filter((bar) => bar.isCutShort)).toMatchObject([
    { startIndex: 19, endIndex: 23 },
  ]);
});

test("numbers bars as the rest of the app does", () => {
  const bars = listBars(GRID);
  expect(bars.map((bar) => getBarNumber(GRID, bar.startIndex))).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});
