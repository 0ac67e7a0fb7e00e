import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { getCreditedHandleAtom } from "@/lib/video/video-songs";

/** Names the author of a community grid until the user edits it. */
export function useGridCredit(songId: string): string | null {
  const { t } = useTranslation();
  const handle = useAtomValue(getCreditedHandleAtom(songId));
  return handle && t("video.grids.credit", { handle });
}
