import { useStore } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePlayback, type Playback } from "@/lib/playback/use-playback";
import { toastAtom } from "@/lib/ui/toast";

import { createEditorAtoms, type EditorAtoms } from "./editor-atoms";
import type { Formation } from "./formation";
import { editFormationAtom } from "./formation-editing";

type FormationEditor = EditorAtoms & {
  /** Applies and saves `edit`, which receives the edited beat. */
  editFormation: (
    edit: (formation: Formation, beatIndex: number) => Formation,
  ) => void;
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
    return {
      ...atoms,
      editFormation(edit) {
        const beatIndex = store.get(atoms.editedBeatIndexAtom);
        try {
          store.set(editFormationAtom, playback.songId, (formation) =>
            edit(formation, beatIndex),
          );
        } catch {
          store.set(toastAtom, {
            message: t("formation.saveFailed"),
            isError: true,
          });
        }
      },
    };
  }, [playback, store, t]);
}
