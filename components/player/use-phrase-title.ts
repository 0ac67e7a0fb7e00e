import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { usePlayback } from "@/lib/playback/use-playback";

/** Returns the phrase's name, "Phrase n" if it has none, or "Pickup" for index -1. */
export function usePhraseTitle(phraseIndex: number): string {
  const { t } = useTranslation();
  const grid = useAtomValue(usePlayback().gridAtom);
  if (phraseIndex < 0) return t("player.pickup");
  return (
    grid?.phraseNames[phraseIndex] ??
    t("player.phrase", { number: phraseIndex + 1 })
  );
}
