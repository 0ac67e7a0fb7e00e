import { atom } from "jotai";
import { z } from "zod";

import type { TranslationKey } from "@/lib/i18n/i18n";
import { createRecordAtom } from "@/lib/storage/record-atom";
import type { IconSymbol } from "@/lib/theme/icons";

import type { TutorialId } from "./tutorial-ids";

export type TutorialStep = {
  /** The name of the `TutorialTarget` to highlight. */
  target?: string;
  icon: IconSymbol;
  titleKey: TranslationKey;
  bodyKey: TranslationKey;
};

export type Tutorial = {
  id: TutorialId;
  nameKey: TranslationKey;
  steps: TutorialStep[];
};

export const seenTutorialIdsAtom = createRecordAtom(
  "seen-tutorials",
  z.array(z.string()),
  [],
);

export const activeTutorialAtom = atom<Tutorial | null>(null);

export const openUnseenTutorialAtom = atom(
  null,
  (get, set, tutorial: Tutorial) => {
    if (!get(seenTutorialIdsAtom).includes(tutorial.id))
      set(activeTutorialAtom, tutorial);
  },
);

/** Closes the tutorial without marking it seen, because its screen went away. */
export const interruptTutorialAtom = atom(
  null,
  (get, set, tutorial: Tutorial) => {
    if (get(activeTutorialAtom)?.id === tutorial.id)
      set(activeTutorialAtom, null);
  },
);

export const finishTutorialAtom = atom(
  null,
  (_get, set, tutorial: Tutorial) => {
    set(seenTutorialIdsAtom, (ids) =>
      ids.includes(tutorial.id) ? ids : [...ids, tutorial.id],
    );
    set(activeTutorialAtom, null);
  },
);
