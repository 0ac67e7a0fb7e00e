import { atom, type Getter } from "jotai";

import { getLastBeatMs } from "@/lib/grid/beat-times";
import type { Grid } from "@/lib/grid/grid";
import { setMemo } from "@/lib/grid/memo-edits";
import { replaceGrid } from "@/lib/grid/replace-grid";
import {
  discardLastEditAtom,
  editLayoutAtom,
} from "@/lib/library/layout-history";
import {
  getGridAtom,
  getLayoutAtom,
  type SongLayout,
} from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { memoizeByKey } from "@/lib/storage/record-atom";

export type GridEdit = (grid: Grid, durationMs: number) => Grid;

/** A video link's duration is 0 until its player has loaded, so the grid's own length counts too. */
function getDurationMs(get: Getter, songId: string): number {
  const grid = get(getGridAtom(songId));
  return Math.max(
    get(getSongAtom(songId))?.durationMs ?? 0,
    grid ? getLastBeatMs(grid) : 0,
  );
}

/** Applies `edit` as one undo step, keeping memos and keyframes at their moments. */
export const editGridAtom = atom(
  null,
  (get, set, songId: string, edit: GridEdit) =>
    set(editLayoutAtom, songId, (layout) =>
      layout.grid
        ? replaceGrid(layout, edit(layout.grid, getDurationMs(get, songId)))
        : layout,
    ),
);

export const editMemoAtom = atom(
  null,
  (_get, set, songId: string, beatIndex: number, text: string) =>
    set(editLayoutAtom, songId, (layout) => {
      const memos = setMemo(layout.memos, beatIndex, text);
      return memos === layout.memos ? layout : { ...layout, memos };
    }),
);

/** A control's setting, such as +20 ms of fine timing. `key` identifies the control. */
type Adjustment = { key: string; value?: number };

type AppliedAdjustment = Adjustment & { base: SongLayout; result: SongLayout };

const getLastAdjustmentAtom = memoizeByKey((_songId) =>
  atom<AppliedAdjustment | null>(null),
);

/** The last adjustment, or null once another edit or an undo has followed it. */
export const getActiveAdjustmentAtom = memoizeByKey((songId) =>
  atom((get) => {
    const adjustment = get(getLastAdjustmentAtom(songId));
    return adjustment?.result === get(getLayoutAtom(songId))
      ? adjustment
      : null;
  }),
);

/**
 * Applies a control's setting. Consecutive settings of one control share an undo step, and each
 * starts from the layout before the first, so that rounding cannot accumulate and move a memo.
 * Returning the base grid withdraws the adjustment.
 */
export const adjustGridAtom = atom(
  null,
  (
    get,
    set,
    songId: string,
    adjustment: Adjustment,
    createGrid: (baseGrid: Grid | null, durationMs: number) => Grid | null,
  ) => {
    const active = get(getActiveAdjustmentAtom(songId));
    const isRevision = active?.key === adjustment.key;
    const base = isRevision ? active.base : get(getLayoutAtom(songId));
    const grid = createGrid(base.grid, getDurationMs(get, songId));
    const edited = grid ? replaceGrid(base, grid) : base;
    if (edited === base) {
      if (isRevision) set(discardLastEditAtom, songId);
      return;
    }
    if (isRevision) set(getLayoutAtom(songId), edited);
    else set(editLayoutAtom, songId, () => edited);
    const result = get(getLayoutAtom(songId));
    set(getLastAdjustmentAtom(songId), { ...adjustment, base, result });
  },
);
