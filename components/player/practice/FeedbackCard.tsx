import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { getSongAtom } from "@/lib/library/song-store";
import {
  getIsMirroredAtom,
  isHapticCountOnAtom,
} from "@/lib/playback/practice-settings";
import { usePlayback } from "@/lib/playback/use-playback";

import { ToggleRow } from "./ToggleRow";

export function FeedbackCard(): ReactNode {
  const { t } = useTranslation();
  const { songId } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const [isHapticCountOn, setIsHapticCountOn] = useAtom(isHapticCountOnAtom);
  const [isMirrored, setIsMirrored] = useAtom(getIsMirroredAtom(songId));
  return (
    <ListCard>
      <ToggleRow
        label={t("practice.haptics.title")}
        subtitle={t("practice.haptics.hint")}
        isOn={isHapticCountOn}
        onChange={setIsHapticCountOn}
      />
      {song?.media.type === "videoFile" && (
        <ToggleRow
          label={t("practice.mirror.title")}
          subtitle={t("practice.mirror.hint")}
          isOn={isMirrored}
          onChange={setIsMirrored}
        />
      )}
    </ListCard>
  );
}
