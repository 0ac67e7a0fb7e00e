import { router } from "expo-router";
import { useAtomValue, useStore } from "jotai";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "@/lib/api/use-error-message";
import { songsByFingerprintAtom } from "@/lib/crew/crew-songs";
import type { Song } from "@/lib/library/song";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { getIsSongLockedAtom } from "@/lib/plan/plan-store";
import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { goBack } from "@/lib/ui/navigation";
import { toastAtom } from "@/lib/ui/toast";

import type { CommunityGrid } from "./community-grid";
import { useCopyGrid } from "./grid-queries";
import {
  addVideoSongAtom,
  getGridAuthorAtom,
  saveVideoGridAtom,
  type Video,
} from "./video-songs";

export type AddVideo = {
  /** The Library's song for this video, if it has one already. */
  song: Song | undefined;
  /** The ID of the community grid that is being fetched. */
  pendingGridId: string | undefined;
  openPlayer: (video: Video) => void;
  openWithGrid: (video: Video, communityGrid: CommunityGrid) => void;
  addAndGoBack: (video: Video) => void;
};

/** Returns to the song's Player if it is open beneath this screen, and replaces the screen if not. */
function showPlayer(songId: string): void {
  router.dismissTo({ pathname: "/song/[songId]", params: { songId } });
}

/** The ways to leave Add video. Each adds the song unless it exists, once the plan allows it. */
export function useAddVideo(videoId: string): AddVideo {
  const { t } = useTranslation();
  const store = useStore();
  const { requireAllowance, openPaywall } = usePlanGate();
  const getErrorMessage = useErrorMessage();
  const copyGrid = useCopyGrid();
  const song = useAtomValue(songsByFingerprintAtom).get(videoId);
  const runAction = useNoteAction(song?.id ?? "");

  function requireSongAllowance(proceed: () => void): void {
    if (!song) requireAllowance("addVideo", proceed);
    else if (store.get(getIsSongLockedAtom(song.id)))
      openPaywall("lockedSong", proceed);
    else proceed();
  }

  /** Reads the Library again, so that a double tap adds one song. */
  function ensureSong(video: Video): string {
    const existingSong = store.get(songsByFingerprintAtom).get(videoId);
    return existingSong?.id ?? store.set(addVideoSongAtom, video);
  }

  function copyAndOpen(
    video: Video,
    { id: gridId, authorHandle: handle }: CommunityGrid,
  ): void {
    const message = t("video.grids.replaced", { handle });
    copyGrid.mutate(gridId, {
      onSuccess: (grid) =>
        runAction(
          () => {
            const songId = ensureSong(video);
            store.set(saveVideoGridAtom, songId, grid);
            store.set(getGridAuthorAtom(songId), { gridId, handle });
            showPlayer(songId);
          },
          song?.gridSummary ? message : undefined,
        ),
      onError: (error) =>
        store.set(toastAtom, {
          message: getErrorMessage(error),
          isError: true,
        }),
    });
  }

  return {
    song,
    pendingGridId: copyGrid.isPending ? copyGrid.variables : undefined,
    openPlayer: (video) =>
      requireSongAllowance(() =>
        runAction(() => showPlayer(ensureSong(video))),
      ),
    openWithGrid: (video, communityGrid) =>
      requireSongAllowance(() => copyAndOpen(video, communityGrid)),
    addAndGoBack: (video) =>
      requireSongAllowance(() => {
        if (runAction(() => ensureSong(video))) goBack();
      }),
  };
}
