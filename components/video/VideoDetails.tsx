import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LimitedTextScale } from "@/components/ui/Text";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";
import type { AddVideoParams } from "@/lib/video/add-video-route";
import { useCommunityGrids } from "@/lib/video/grid-queries";
import { useAddVideo } from "@/lib/video/use-add-video";
import { useVideoPreview } from "@/lib/video/use-video-preview";

import { CommunityGridList } from "./CommunityGridList";
import { LoadingRow } from "./LoadingRow";
import { PreviewFailureCard } from "./PreviewFailureCard";
import { PreviewFrame } from "./PreviewFrame";
import { ScrollBody } from "./ScrollBody";

type VideoDetailsProps = {
  videoId: string;
  purpose?: AddVideoParams["purpose"];
};

/** Calls `onEmpty` if the server's first answer has no grids, but not when a block empties the list. */
function useOnNoGrids(
  videoId: string,
  isEnabled: boolean,
  onEmpty: () => void,
): void {
  const { data: grids, isSuccess, isFetching } = useCommunityGrids(videoId);
  const isAnswered = useIsFocused() && isEnabled && isSuccess && !isFetching;
  const hasDecidedRef = useRef(false);
  const handleAnswer = useEffectEvent(() => grids?.length === 0 && onEmpty());
  useEffect(() => {
    if (!isAnswered || hasDecidedRef.current) return;
    hasDecidedRef.current = true;
    handleAnswer();
  }, [isAnswered]);
}

/** The video in its player, and the ways to get a grid for it. */
export function VideoDetails({
  videoId,
  purpose,
}: VideoDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { player, video, failure, retry } = useVideoPreview(videoId);
  const { song, pendingGridId, openPlayer, openWithGrid, addAndGoBack } =
    useAddVideo(videoId);
  useOnNoGrids(videoId, video !== null && !purpose, () => {
    if (video) openPlayer(video);
  });

  if (failure) {
    return (
      <ScrollBody>
        <PreviewFailureCard failure={failure} onRetry={retry} />
      </ScrollBody>
    );
  }
  const hasGrid = Boolean(song?.gridSummary);
  return (
    <>
      <PreviewFrame>{player && <player.View />}</PreviewFrame>
      <ScrollBody>
        {song && !purpose && (
          <Banner tint="primary" message={t("video.preview.inLibrary")} />
        )}
        {!video && <LoadingRow label={t("video.preview.checking")} />}
        {video && purpose !== "note" && (
          <CommunityGridList
            videoId={videoId}
            pendingGridId={pendingGridId}
            onUse={(communityGrid) => openWithGrid(video, communityGrid)}
          />
        )}
      </ScrollBody>
      <View style={styles.footer}>
        <LimitedTextScale>
          {purpose === "note" ? (
            <Button
              label={t("video.preview.add")}
              icon={icons.add}
              disabled={!video}
              onPress={() => video && addAndGoBack(video)}
            />
          ) : (
            <Button
              label={t(
                hasGrid ? "video.preview.open" : "video.preview.tapMyself",
              )}
              icon={hasGrid ? icons.playCircle : icons.tap}
              variant="outline"
              disabled={!video}
              onPress={() => video && openPlayer(video)}
            />
          )}
        </LimitedTextScale>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
