import { useAtomValue, useStore } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RulesSheet } from "@/components/moderation/RulesSheet";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { accountAtom } from "@/lib/account/account";
import { useRequireAccount } from "@/lib/account/use-require-account";
import { useIsOnline } from "@/lib/api/connectivity";
import type { Grid } from "@/lib/grid/grid";
import type { Song } from "@/lib/library/song";
import { getGridAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { toastAtom } from "@/lib/ui/toast";
import { useCommunityGrids, useShareGrid } from "@/lib/video/grid-queries";
import { getCreditedHandleAtom } from "@/lib/video/video-songs";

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
  const requireAccount = useRequireAccount();
  const isOnline = useIsOnline();
  const ownGrid = useCommunityGrids(videoId).data?.find(({ isOwn }) => isOwn);
  const { mutate, isPending, error } = useShareGrid(videoId, grid);
  const [isShowingRules, setIsShowingRules] = useState(false);
  const [withdrawnGridId, setWithdrawnGridId] = useState<string | null>(null);

  function signIn(): void {
    onClose();
    requireAccount(() => store.set(playerSheetAtom, { type: "shareGrid" }));
  }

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
  const footer = account?.handle ? (
    <Button
      label={t(ownGrid ? "video.share.update" : "video.share.title")}
      icon={icons.share}
      isLoading={isPending}
      disabled={!isOnline || otherHandle !== null}
      onPress={
        account.hasAcceptedRules ? shareGrid : () => setIsShowingRules(true)
      }
    />
  ) : (
    <Button
      label={t("video.share.signIn")}
      icon={icons.signIn}
      onPress={signIn}
    />
  );

  return (
    <Sheet
      title={t("video.share.title")}
      overline={song.title}
      footer={footer}
      onClose={onClose}
    >
      <ShareNotice
        error={error}
        otherHandle={otherHandle}
        ownUseCount={ownGrid?.useCount}
      />
      {ownGrid && (
        <Button
          label={t("video.withdraw.action")}
          variant="dangerText"
          isSmall
          onPress={() => setWithdrawnGridId(ownGrid.id)}
        />
      )}
      <ShareGridSummary grid={grid} />
    </Sheet>
  );
}
