import { useTranslation } from "react-i18next";

import type { CountState } from "@/lib/playback/count-state";

import { usePhraseTitle } from "../use-phrase-title";

type CountHeading = { title: string; overline: string; shortOverline: string };

/** Names the current phrase and bar, or the next phrase during its warning. */
export function useCountHeading(state: CountState): CountHeading {
  const { t } = useTranslation();
  const title = usePhraseTitle((state.warning ?? state).phraseIndex);

  function getNotice(): string | null {
    if (state.warning)
      return t("player.inBeats", { count: state.warning.remainingBeatCount });
    if (state.isBeforeFirstBeat) return t("player.count.ready");
    return state.isCountIn ? t("player.count.countIn") : null;
  }

  const notice = getNotice();
  return {
    title,
    shortOverline: state.warning
      ? t("player.count.inShort", { beats: state.warning.remainingBeatCount })
      : (notice ?? t("player.count.bar", { bar: state.barNumber })),
    overline:
      notice ??
      t("player.count.barOfPhrase", {
        bar: state.barNumber,
        number: state.phraseBarNumber,
        total: state.phraseBarCount,
      }),
  };
}
