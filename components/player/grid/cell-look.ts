import { getPhraseTone, type Theme } from "@/lib/theme/theme";

import type { BarHighlight } from "./use-bar-highlight";

export type CellLook = {
  fillColor?: string;
  textColor: string;
  markColor?: string;
  outlineColor?: string;
  isCursor?: boolean;
};

/** Returns how a cell differs from its resting tint. */
export function getCellLook(
  theme: Theme,
  phraseIndex: number,
  beatIndex: number,
  { cursorIndex, warning }: BarHighlight,
): CellLook {
  const { solid, onSolid, tintStrong, onTint } = getPhraseTone(
    theme,
    phraseIndex,
  );
  const solidLook = {
    fillColor: solid,
    textColor: onSolid,
    markColor: onSolid,
  };
  if (beatIndex === cursorIndex) return { ...solidLook, isCursor: true };
  if (beatIndex === warning?.beatIndex)
    return { ...solidLook, outlineColor: tintStrong };
  if (cursorIndex === null) return { textColor: onTint };
  if (beatIndex < cursorIndex)
    return { fillColor: tintStrong, textColor: onTint };
  if (warning && beatIndex < cursorIndex + warning.remainingBeatCount) {
    const outlineColor = getPhraseTone(theme, warning.phraseIndex).solid;
    return { textColor: onTint, outlineColor };
  }
  return { textColor: onTint };
}
