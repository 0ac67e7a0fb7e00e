import { useFocusEffect } from "expo-router";
import { atom, useAtom } from "jotai";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "@/lib/api/connectivity";
import { normalizeSongTitle } from "@/lib/library/song-title";
import type {
  MediaError,
  MediaErrorReason,
  VideoPlayer,
} from "@/lib/services/media-player";
import { useServices } from "@/lib/services/services";

import { createEmbeddedPlayer, type VideoMetadata } from "./embedded-player";
import { MAX_VIDEO_DURATION_HOURS, type Video } from "./video-songs";

const MS_PER_HOUR = 3_600_000;

export type PreviewFailure = MediaErrorReason | "tooLong";

type PreviewState = {
  player?: VideoPlayer;
  metadata?: VideoMetadata;
  failure?: PreviewFailure;
};

type VideoPreview = Pick<PreviewState, "player" | "failure"> & {
  /** Null until the player has loaded the video. */
  video: Video | null;
  retry: () => void;
};

/** Loads the video in the site's player, which is the only source of its title and duration. */
export function useVideoPreview(videoId: string): VideoPreview {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [stateAtom] = useState(() => atom<PreviewState>({}));
  const [{ player, metadata, failure }, setState] = useAtom(stateAtom);

  useEffect(() => {
    const onError = ({ reason }: MediaError) => setState({ failure: reason });
    const newPlayer = createEmbeddedPlayer(services, {
      onStatus() {},
      onError,
      onMetadata: (newMetadata) =>
        setState(
          newMetadata.durationMs > MAX_VIDEO_DURATION_HOURS * MS_PER_HOUR
            ? { failure: "tooLong" }
            : { player: newPlayer, metadata: newMetadata },
        ),
    });
    setState({ player: newPlayer });
    newPlayer
      .load({ uri: videoId, title: "", isRepeating: false }, 0)
      .catch(onError);
    return newPlayer.release;
  }, [services, videoId, isOnline, attemptCount, setState]);

  useFocusEffect(useCallback(() => player?.pause, [player]));

  return {
    player,
    failure,
    video: metadata
      ? {
          videoId,
          title: normalizeSongTitle(metadata.title) || t("video.untitled"),
          durationMs: metadata.durationMs,
        }
      : null,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
