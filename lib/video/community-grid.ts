import type { Schemas } from "@/lib/api/api-types";
import { createEvenBeatTimes, MS_PER_MINUTE } from "@/lib/grid/even-grid";
import { gridSchema, type Grid } from "@/lib/grid/grid";

export type CommunityGrid = Schemas["GridSummary"];

function listEvenBeats(
  { bpm, firstBeatMs }: Pick<Grid, "bpm" | "firstBeatMs">,
  beatCount: number,
): number[] {
  const durationMs = ((beatCount + 1) * MS_PER_MINUTE) / bpm;
  return createEvenBeatTimes({ bpm, firstBeatMs, durationMs }).slice(
    0,
    beatCount,
  );
}

/** Carries timing alone: no memos and no phrase names. Even beats travel as a count. */
export function createGridRequest(
  videoId: string,
  grid: Grid,
): Schemas["GridRequest"] {
  const { bpm, firstBeatMs, phraseStarts, beatTimesMs } = grid;
  const beatCount = beatTimesMs.length;
  const evenTimesMs = listEvenBeats(grid, beatCount);
  const isEven = beatTimesMs.every(
    (timeMs, beatIndex) => timeMs === evenTimesMs[beatIndex],
  );
  return {
    videoId,
    bpm,
    firstBeatMs,
    phraseStarts,
    beatCount,
    beatTimesMs: isEven ? null : beatTimesMs,
  };
}

/** Returns the user's own copy. Throws if the response is not a valid grid. */
export function createLocalGrid(response: Schemas["GridResponse"]): Grid {
  const { id, bpm, firstBeatMs, phraseStarts, beatCount } = response;
  return gridSchema.parse({
    bpm,
    firstBeatMs,
    beatTimesMs: response.beatTimesMs ?? listEvenBeats(response, beatCount),
    phraseStarts,
    phraseNames: phraseStarts.map(() => null),
    source: "community",
    communityGridId: id,
  });
}
