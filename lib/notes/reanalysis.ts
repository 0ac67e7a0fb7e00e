import { atom } from "jotai";

import type { DanceStyle, Grid } from "@/lib/grid/grid";
import { copyPhraseNames } from "@/lib/grid/phrases";
import { fitToTrackedBeats } from "@/lib/grid/tempo-edits";
import { getIsCountUncertainAtom } from "@/lib/library/song-analysis";
import { updateSongAtom } from "@/lib/library/song-store";
import { recordAnalysisAtom } from "@/lib/plan/plan-store";

import { editGridAtom } from "./grid-editing";

/** Only "reanalyze" counts as an analysis; the other two re-track what was already analysed. */
export type ReanalysisRequest =
  | { type: "reanalyze" }
  | { type: "switchStyle"; style: DanceStyle }
  | { type: "fit"; targetBpm: number };

type ReanalysisResult = { grid: Grid; style: DanceStyle; isConfident: boolean };

/** Puts the result in place as one undo step. Memos, keyframes and phrase names are kept. */
export const applyReanalysisAtom = atom(
  null,
  (
    _get,
    set,
    songId: string,
    { type }: ReanalysisRequest,
    { grid, style, isConfident }: ReanalysisResult,
  ) => {
    if (type === "fit") {
      set(editGridAtom, songId, (current) => fitToTrackedBeats(current, grid));
      return;
    }
    set(editGridAtom, songId, (current) => copyPhraseNames(current, grid));
    set(updateSongAtom, songId, { style });
    set(getIsCountUncertainAtom(songId), !isConfident);
    if (type === "reanalyze") set(recordAnalysisAtom);
  },
);

/** A video link has no audio to track, so only its style changes. */
export const setLinkStyleAtom = atom(
  null,
  (_get, set, songId: string, style: DanceStyle) => {
    // An unchanged copy of the grid records the undo step that restores the style.
    set(editGridAtom, songId, (grid) => ({ ...grid }));
    set(updateSongAtom, songId, { style });
  },
);
