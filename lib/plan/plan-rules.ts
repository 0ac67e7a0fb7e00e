import type { SongIndexEntry } from "@/lib/library/song-store";

export const FREE_SONG_LIMIT = 3;
export const FREE_ANALYSIS_LIMIT = 10;

export type LimitedAction = "addFile" | "addVideo" | "reanalyze";
export type PlanLimit = "songs" | "analyses";

export type PlanUsage = {
  isPro: boolean;
  /** Excludes samples. */
  songCount: number;
  analysesUsed: number;
};

const LIMITS_BY_ACTION: Record<LimitedAction, PlanLimit[]> = {
  addFile: ["songs", "analyses"],
  addVideo: ["songs"],
  reanalyze: ["analyses"],
};

/** Returns the free-plan limit that blocks `action`, or null if the action is allowed. */
export function getBlockingLimit(
  usage: PlanUsage,
  action: LimitedAction,
): PlanLimit | null {
  if (usage.isPro) return null;
  const isReached = {
    songs: usage.songCount >= FREE_SONG_LIMIT,
    analyses: usage.analysesUsed >= FREE_ANALYSIS_LIMIT,
  };
  return LIMITS_BY_ACTION[action].find((limit) => isReached[limit]) ?? null;
}

export function incrementAnalysesUsed(analysesUsed: number): number {
  return Math.min(analysesUsed + 1, FREE_ANALYSIS_LIMIT);
}

export function getCountedSongIds(songIndex: SongIndexEntry[]): string[] {
  return songIndex.filter(({ isSample }) => !isSample).map(({ id }) => id);
}

/**
 * Returns the songs that stay open on the free plan: the most recently played, then the newest
 * unplayed. `songIds` are in index order. It stops at the limit, so start-up reads few summaries.
 */
function selectOpenSongIds(
  songIds: string[],
  isPlayed: (songId: string) => boolean,
): string[] {
  const playedIds: string[] = [];
  const unplayedIds: string[] = [];
  for (const songId of songIds) {
    if (playedIds.length === FREE_SONG_LIMIT) break;
    (isPlayed(songId) ? playedIds : unplayedIds).push(songId);
  }
  return [...playedIds, ...unplayedIds].slice(0, FREE_SONG_LIMIT);
}

/** Applies to the free plan. `songIndex` has the most recently played or added song first. */
export function getLockedSongIds(
  songIndex: SongIndexEntry[],
  isPlayed: (songId: string) => boolean,
): Set<string> {
  const songIds = getCountedSongIds(songIndex);
  const openSongIds = selectOpenSongIds(songIds, isPlayed);
  return new Set(songIds.filter((songId) => !openSongIds.includes(songId)));
}
