import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { getBarNumber } from "@/lib/grid/counting";
import { usePlayback } from "@/lib/playback/use-playback";

/** Returns the loop's bars and pass, such as "Bars 5–8 · pass 4", or null without a loop. */
export function useLoopDescription(): string | null {
  const { t } = useTranslation();
  const { gridAtom, loopAtom, passNumberAtom } = usePlayback();
  const grid = useAtomValue(gridAtom);
  const loop = useAtomValue(loopAtom);
  const pass = useAtomValue(passNumberAtom);
  if (!grid || !loop) return null;
  const first = getBarNumber(grid, loop.startIndex);
  const last = getBarNumber(grid, loop.endIndex - 1);
  return first === last
    ? t("player.loop.bar", { bar: first, pass })
    : t("player.loop.bars", { first, last, pass });
}
