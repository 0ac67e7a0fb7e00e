import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { isVideoSong, type Song } from "@/lib/library/song";
import { playerModeAtom, playerSheetAtom } from "@/lib/playback/player-ui";
import { icons } from "@/lib/theme/icons";
import { openAddVideo } from "@/lib/video/add-video-route";

/** The rows of the Player's menu that only videos have. */
export function VideoMenuCard({ song }: { song: Song }): ReactNode {
  const { t } = useTranslation();
  const setSheet = useSetAtom(playerSheetAtom);
  const setMode = useSetAtom(playerModeAtom);
  if (!isVideoSong(song) || !song.gridSummary) return null;
  const videoId = song.media.type === "videoLink" && song.media.videoId;
  return (
    <ListCard>
      <ListRow
        icon={icons.tap}
        tint="violet"
        title={t("video.tap.along")}
        subtitle={t("video.tap.menuHint")}
        onPress={() => {
          setSheet(null);
          setMode("tap");
        }}
      />
      {videoId && (
        <ListRow
          icon={icons.share}
          tint="sky"
          title={t("video.share.title")}
          subtitle={t("video.share.menuHint")}
          onPress={() => setSheet({ type: "shareGrid" })}
        />
      )}
      {videoId && (
        <ListRow
          icon={icons.grid}
          tint="plum"
          title={t("video.grids.title")}
          subtitle={t("video.grids.menuHint")}
          onPress={() => {
            setSheet(null);
            openAddVideo({ videoId, purpose: "grids" });
          }}
        />
      )}
    </ListCard>
  );
}
