import type { Grid } from "./grid";

export function getLastBeatMs({ beatTimesMs }: Grid): number {
  return beatTimesMs[beatTimesMs.length - 1];
}
