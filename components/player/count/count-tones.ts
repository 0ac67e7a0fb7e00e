import type { CountState } from "@/lib/playback/count-state";
import { getPhraseTone, type Theme, type Tone } from "@/lib/theme/theme";

export const WARNING_TRANSITION = {
  transitionProperty: "backgroundColor",
  transitionDuration: 90,
} as const;

export type CountTones = {
  /** The phrase that is playing, behind the digit. */
  digitTone: Tone;
  /** Around the digit: the next phrase during its warning. */
  surroundTone: Tone;
  /** Rings darken a dark tone and lighten a light one, so that text only gains contrast. */
  ringColor: string;
  ringOpacity: number;
};

export function getCountTones(theme: Theme, state: CountState): CountTones {
  const { black, white } = theme.colors;
  const surroundTone = getPhraseTone(
    theme,
    (state.warning ?? state).phraseIndex,
  );
  const isDarkTone = surroundTone.onSolid === white;
  return {
    digitTone: getPhraseTone(theme, state.phraseIndex),
    surroundTone,
    ringColor: isDarkTone ? black : white,
    ringOpacity: isDarkTone ? 0.045 : 0.09,
  };
}
