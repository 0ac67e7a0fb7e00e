import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useLoopDescription } from "@/components/player/use-loop-description";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useFormationEditor } from "@/lib/formation/use-formation-editor";
import {
  getLayoutHistoryAtom,
  redoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { getFormationAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { playerModeAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";

import { DANCERS_TUTORIAL, FORMATION_TUTORIAL } from "./tutorials";

export function FormationHeader(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { songId } = usePlayback();
  const { sheetAtom } = useFormationEditor();
  const title = useAtomValue(getSongAtom(songId))?.title;
  const formation = useAtomValue(getFormationAtom(songId));
  const canRedo = useAtomValue(getLayoutHistoryAtom(songId)).future.length > 0;
  const loopDescription = useLoopDescription();
  const summary = formation
    ? t("formation.subtitle", { title, count: formation.dancers.length })
    : title;
  return (
    <ScreenHeader
      title={t("player.formation")}
      subtitle={loopDescription ?? summary}
      onBack={() => store.set(playerModeAtom, "player")}
      tutorial={formation ? FORMATION_TUTORIAL : DANCERS_TUTORIAL}
      actions={
        <>
          {canRedo && (
            <IconButton
              label={t("common.redo")}
              icon={icons.redo}
              onPress={() => store.set(redoLayoutEditAtom, songId)}
            />
          )}
          {formation && (
            <IconButton
              label={t("formation.options.title")}
              icon={icons.practice}
              onPress={() => store.set(sheetAtom, "options")}
            />
          )}
        </>
      }
    />
  );
}
