import { atom } from "jotai";

import { memoizeByKey } from "@/lib/storage/record-atom";

import { getLayoutAtom, type SongLayout } from "./song-layout";

const MAX_UNDO_STEP_COUNT = 100;

type LayoutHistory = { past: SongLayout[]; future: SongLayout[] };

export const getLayoutHistoryAtom = memoizeByKey((_songId) =>
  atom<LayoutHistory>({ past: [], future: [] }),
);

/** Applies `edit`, saves the result and records one undo step. */
export const editLayoutAtom = atom(
  null,
  (get, set, songId: string, edit: (layout: SongLayout) => SongLayout) => {
    const previous = get(getLayoutAtom(songId));
    const edited = edit(previous);
    if (edited === previous) return;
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
  const current = get(getLayoutAtom(songId));
  set(getLayoutAtom(songId), past[past.length - 1]);
  set(getLayoutHistoryAtom(songId), {
    past: past.slice(0, -1),
    future: [current, ...future],
  });
});

export const redoLayoutEditAtom = atom(null, (get, set, songId: string) => {
  const { past, future } = get(getLayoutHistoryAtom(songId));
  if (future.length === 0) return;
  const current = get(getLayoutAtom(songId));
  set(getLayoutAtom(songId), future[0]);
  set(getLayoutHistoryAtom(songId), {
    past: [...past, current],
    future: future.slice(1),
  });
});
