import { atom, type Getter, type Setter } from "jotai";

import type { DanceStyle } from "@/lib/grid/grid";
import { memoizeByKey } from "@/lib/storage/record-atom";

import { getLayoutAtom, type SongLayout } from "./song-layout";
import { getSongAtom, updateSongAtom } from "./song-store";

const MAX_UNDO_STEP_COUNT = 100;

/** Includes the style, because switching it re-tracks the grid and is undone with it. */
type LayoutSnapshot = SongLayout & { style: DanceStyle | undefined };

type LayoutHistory = { past: LayoutSnapshot[]; future: LayoutSnapshot[] };

export const getLayoutHistoryAtom = memoizeByKey((_songId) =>
  atom<LayoutHistory>({ past: [], future: [] }),
);

function getSnapshot(get: Getter, songId: string): LayoutSnapshot {
  const style = get(getSongAtom(songId))?.style;
  return { ...get(getLayoutAtom(songId)), style };
}

function restoreSnapshot(
  set: Setter,
  songId: string,
  { style, ...layout }: LayoutSnapshot,
): void {
  set(getLayoutAtom(songId), layout);
  if (style) set(updateSongAtom, songId, { style });
}

/** Applies `edit`, saves the result and records one undo step. */
export const editLayoutAtom = atom(
  null,
  (get, set, songId: string, edit: (layout: SongLayout) => SongLayout) => {
    const layout = get(getLayoutAtom(songId));
    const edited = edit(layout);
    if (edited === layout) return;
    const previous = getSnapshot(get, songId);
    set(getLayoutAtom(songId), edited);
    set(getLayoutHistoryAtom(songId), ({ past }) => ({
      past: [...past, previous].slice(-MAX_UNDO_STEP_COUNT),
      future: [],
    }));
  },
);

export const undoLayoutEditAtom = atom(null, (get, set, songId: string) => {
  const { past, future } = get(getLayoutHistoryAtom(songId));
  if (past.length === 0) return;
  const current = getSnapshot(get, songId);
  restoreSnapshot(set, songId, past[past.length - 1]);
  set(getLayoutHistoryAtom(songId), {
    past: past.slice(0, -1),
    future: [current, ...future],
  });
});

/** Undoes the last edit without offering to redo it. */
export const discardLastEditAtom = atom(null, (_get, set, songId: string) => {
  set(undoLayoutEditAtom, songId);
  set(getLayoutHistoryAtom(songId), ({ past }) => ({ past, future: [] }));
});

export const redoLayoutEditAtom = atom(null, (get, set, songId: string) => {
  const { past, future } = get(getLayoutHistoryAtom(songId));
  if (future.length === 0) return;
  const current = getSnapshot(get, songId);
  restoreSnapshot(set, songId, future[0]);
  set(getLayoutHistoryAtom(songId), {
    past: [...past, current],
    future: future.slice(1),
  });
});
