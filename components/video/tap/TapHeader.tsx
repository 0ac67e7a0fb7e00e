import { useIsFocused } from "expo-router";
import { useAtomValue, useStore } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import {
  getLayoutHistoryAtom,
  redoLayoutEditAtom,
} from "@/lib/library/layout-history";
import type { Song } from "@/lib/library/song";
import { getSongAtom } from "@/lib/library/song-store";
import { playerModeAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { goBack } from "@/lib/ui/navigation";
import { useBackButton } from "@/lib/ui/use-back-button";
import { openAddVideo } from "@/lib/video/add-video-route";
import { EMPTY_TAP_SESSION, listStretches } from "@/lib/video/tap-session";
import { getTapSessionAtom } from "@/lib/video/use-tap-along";

import { TAP_TUTORIAL } from "../tutorials";

export function TapHeader(): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { songId } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const sessionAtom = getTapSessionAtom(songId);
  const hasUnsavedTaps = listStretches(useAtomValue(sessionAtom)).length > 0;
  const [isConfirming, setIsConfirming] = useState(false);
  const hasGrid = Boolean(song?.gridSummary);

  function exitTapMode(): void {
    setIsConfirming(false);
    store.set(sessionAtom, EMPTY_TAP_SESSION);
    if (hasGrid) store.set(playerModeAtom, "player");
    else goBack();
  }

  useBackButton(() => setIsConfirming(true), useIsFocused() && hasUnsavedTaps);

  if (!song) return null;
  return (
    <>
      <ScreenHeader
        title={song.title}
        subtitle={t(hasGrid ? "video.tap.retapping" : "video.tap.noGrid")}
        leading={hasGrid ? "close" : "back"}
        onBack={hasUnsavedTaps ? () => setIsConfirming(true) : exitTapMode}
        tutorial={TAP_TUTORIAL}
        actions={
          !hasGrid && !hasUnsavedTaps && <GridSourceButtons song={song} />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("common.discard.title")}
          body={t("video.tap.discard")}
          confirmLabel={t("common.discard.confirm")}
          isDestructive
          onConfirm={exitTapMode}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** The other ways to get a grid. A song without one has no menu, which is where Redo normally is. */
function GridSourceButtons({ song: { id, media } }: { song: Song }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { future } = useAtomValue(getLayoutHistoryAtom(id));
  return (
    <>
      {future.length > 0 && (
        <IconButton
          label={t("common.redo")}
          icon={icons.redo}
          onPress={() => store.set(redoLayoutEditAtom, id)}
        />
      )}
      {media.type === "videoLink" && (
        <IconButton
          label={t("video.grids.title")}
          icon={icons.crew}
          onPress={() =>
            openAddVideo({ videoId: media.videoId, purpose: "grids" })
          }
        />
      )}
    </>
  );
}
