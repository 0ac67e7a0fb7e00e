import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle } from "react-native-svg";

import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useGridCredit } from "@/components/video/use-grid-credit";
import { getSongAtom } from "@/lib/library/song-store";
import { getLoadedSlotAtom } from "@/lib/notes/loaded-slot";
import { playerModeAtom, playerSheetAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";

import { PLAYER_TUTORIAL } from "./tutorials";
import { useLoopDescription } from "./use-loop-description";

const FORMATION_DOTS = [
  [12, 5],
  [7.5, 12],
  [16.5, 12],
  [3, 19],
  [12, 19],
  [21, 19],
];

function renderFormationGlyph(color: string): ReactNode {
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24">
      {FORMATION_DOTS.map(([x, y]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={2.7} fill={color} />
      ))}
    </Svg>
  );
}

export function PlayerHeader(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { songId } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const slot = useAtomValue(getLoadedSlotAtom(songId));
  const loopDescription = useLoopDescription();
  const gridCredit = useGridCredit(songId);
  if (!song) return null;
  const facts = [gridCredit ?? t(`common.style.${song.style}`), slot?.name];
  return (
    <ScreenHeader
      title={song.title}
      subtitle={loopDescription ?? facts.filter(Boolean).join(" · ")}
      tutorial={PLAYER_TUTORIAL}
      actions={
        <>
          <IconButton
            label={t("player.formation")}
            icon={renderFormationGlyph}
            onPress={() => store.set(playerModeAtom, "formation")}
          />
          <IconButton
            label={t("player.menu.title")}
            icon={icons.more}
            onPress={() => store.set(playerSheetAtom, { type: "menu" })}
          />
        </>
      }
    />
  );
}
