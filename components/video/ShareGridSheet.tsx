import { useAtomValue, useStore } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RulesSheet } from "@/components/moderation/RulesSheet";
import { Sheet } from "@/components/ui/Sheet";
import { LimitedTextScale } from "@/components/ui/Text";
import { accountAtom } from "@/lib/account/account";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Grid } from "@/lib/grid/grid";
import type { Song } from "@/lib/library/song";
import { getGridAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { usePlayback } from "@/lib/playback/use-playback";
import { toastAtom } from "@/lib/ui/toast";
import { useCommunityGrids, useShareGrid } from "@/lib/video/grid-queries";
import { getCreditedHandleAtom } from "@/lib/video/video-songs";

import { ShareButtons } from "./ShareButtons";
import { ShareGridSummary } from "./ShareGridSummary";
import { ShareNotice } from "./ShareNotice";
import { WithdrawSheet } from "./WithdrawSheet";

type ShareGridSheetProps = { onClose: () => void };

export function ShareGridSheet({ onClose }: ShareGridSheetProps): ReactNode {
  const { songId } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const grid = useAtomValue(getGridAtom(songId));
  if (song?.media.type !== "videoLink" || !grid) return null;
  const { videoId } = song.media;
  return <ShareForm {...{ song, videoId, grid, onClose }} />;
}

type ShareFormProps = ShareGridSheetProps & {
  song: Song;
  videoId: string;
  grid: Grid;
};

function ShareForm({
  song,
  videoId,
  grid,
  onClose,
}: ShareFormProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const account = useAtomValue(accountAtom);
  const creditedHandle = useAtomValue(getCreditedHandleAtom(song.id));
  const isOnline = useIsOnline();
  const ownGrid = useCommunityGrids(videoId).data?.find(({ isOwn }) => isOwn);
  const { mutate, isPending, error } = useShareGrid(videoId, grid);
  const [isShowingRules, setIsShowingRules] = useState(false);
  const [withdrawnGridId, setWithdrawnGridId] = useState<string | null>(null);

  function shareGrid(): void {
    setIsShowingRules(false);
    mutate(undefined, {
      onSuccess() {
        store.set(toastAtom, { message: t("video.share.done") });
        onClose();
      },
    });
  }

  if (withdrawnGridId) {
    return <WithdrawSheet gridId={withdrawnGridId} onClose={onClose} />;
  }
  if (isShowingRules) {
    const hideRules = () => setIsShowingRules(false);
    return <RulesSheet onAccepted={shareGrid} onClose={hideRules} />;
  }

  const otherHandle =
    creditedHandle === account?.handle ? null : creditedHandle;
  return (
    <Sheet
      title={t("video.share.title")}
      overline={song.title}
      footer={
        <LimitedTextScale>
          <ShareNotice
            error={error}
            otherHandle={otherHandle}
            ownUseCount={ownGrid?.useCount}
          />
          <ShareButtons
            isDisabled={!isOnline || otherHandle !== null}
            isLoading={isPending}
            onShare={
              account?.hasAcceptedRules
                ? shareGrid
                : () => setIsShowingRules(true)
            }
            onWithdraw={ownGrid && (() => setWithdrawnGridId(ownGrid.id))}
            onClose={onClose}
          />
        </LimitedTextScale>
      }
      onClose={onClose}
    >
      <ShareGridSummary grid={grid} />
    </Sheet>
  );
}
