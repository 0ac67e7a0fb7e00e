import { atom } from "jotai";

import { editLayoutAtom } from "@/lib/library/layout-history";
import { getFormationAtom } from "@/lib/library/song-layout";

import type { Formation } from "./formation";

/** Creates or deletes the song's formation, as one undo step. */
export const replaceFormationAtom = atom(
  null,
  (_get, set, songId: string, formation: Formation | null) =>
    set(editLayoutAtom, songId, (layout) =>
      formation === layout.formation ? layout : { ...layout, formation },
    ),
);

/** Applies `edit` to the song's formation and saves it, as one undo step. */
export const editFormationAtom = atom(
  null,
  (get, set, songId: string, edit: (formation: Formation) => Formation) => {
    const formation = get(getFormationAtom(songId));
    if (formation) set(replaceFormationAtom, songId, edit(formation));
  },
);
