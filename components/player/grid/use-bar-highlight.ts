import { useAtomValue } from "jotai";
import { selectAtom } from "jotai/utils";
import { useMemo } from "react";

import { isInBar, type Bar } from "@/lib/playback/bars";
import type { CountState, PhraseWarning } from "@/lib/playback/count-state";
import { usePlayback } from "@/lib/playback/use-playback";

export type BarHighlight = {
  cursorIndex: number | null;
  /** Set in the cursor's bar and in the bar where the change arrives. */
  warning: PhraseWarning | null;
};

const NO_HIGHLIGHT: BarHighlight = { cursorIndex: null, warning: null };

function getBarHighlight(bar: Bar, state: CountState | null): BarHighlight {
  if (!state || state.isBeforeFirstBeat) return NO_HIGHLIGHT;
  const { beatIndex, warning } = state;
  if (isInBar(bar, beatIndex)) return { cursorIndex: beatIndex, warning };
  return warning && isInBar(bar, warning.beatIndex)
    ? { cursorIndex: null, warning }
    : NO_HIGHLIGHT;
}

/** Renders the caller only on the beats that concern its bar. */
export function useBarHighlight(bar: Bar): BarHighlight {
  const { countStateAtom } = usePlayback();
  return useAtomValue(
    useMemo(
      () => selectAtom(countStateAtom, (state) => getBarHighlight(bar, state)),
      [countStateAtom, bar],
    ),
  );
}
