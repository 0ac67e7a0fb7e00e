import { getBarNumber, getCount } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";

/** Returns the placeholders of the texts that name a beat, such as "Bar 14, count 1". */
export function getBeatName(
  grid: Grid,
  beatIndex: number,
): { bar: number; beat: number } {
  return {
    bar: getBarNumber(grid, beatIndex),
    beat: getCount(grid, beatIndex),
  };
}
