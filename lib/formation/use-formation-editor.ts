import { useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePlayback, type Playback } from "@/lib/playback/use-playback";
import { toastAtom } from "@/lib/ui/toast";

import { createEditorAtoms, type EditorAtoms } from "./editor-atoms";
import type { Formation } from "./formation";
import { editFormationAtom, replaceFormationAtom } from "./formation-editing";

type FormationEditor = EditorAtoms & {
  /** Applies and saves `edit`, which receives the edited beat. */
  editFormation: (
    edit: (formation: Formation, beatIndex: number) => Formation,
  ) => void;
  replaceFormation: (formation: Formation | null) => void;
};

/** A context would not reach the Player's header and sheets, which render outside the editor. */
const atomsByPlayback = new WeakMap<Playback, EditorAtoms>();

function getEditorAtoms(playback: Playback): EditorAtoms {
  const atoms =
    atomsByPlayback.get(playback) ??
    createEditorAtoms(playback.songId, playback);
  atomsByPlayback.set(playback, atoms);
  return atoms;
}

/** Returns the editor's state for the open song. The object is stable. */
export function useFormationEditor(): FormationEditor {
  const { t } = useTranslation();
  const store = useStore();
  const playback = usePlayback();
  return useMemo(() => {
    const atoms = getEditorAtoms(playback);
    const { songId } = playback;

    function saveOrReport(save: () => void): void {
      try {
        save();
      } catch {
        const message = t("formation.saveFailed");
        store.set(toastAtom, { message, isError: true });
      }
    }

    return {
      ...atoms,
      editFormation(edit) {
        const beatIndex = store.get(atoms.editedBeatIndexAtom);
        saveOrReport(() =>
          store.set(editFormationAtom, songId, (formation) =>
            edit(formation, beatIndex),
          ),
        );
      },
      replaceFormation(formation) {
        saveOrReport(() => store.set(replaceFormationAtom, songId, formation));
      },
    };
  }, [playback, store, t]);
}
