import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsOnline } from "@/lib/api/connectivity";
import type { AddVideoParams } from "@/lib/video/add-video-route";
import { parseVideoId } from "@/lib/video/video-id";

import { AddVideoIntro } from "./AddVideoIntro";
import { LinkField } from "./LinkField";
import { PreviewFailureCard } from "./PreviewFailureCard";
import { ScrollBody } from "./ScrollBody";
import { ADD_VIDEO_TUTORIAL } from "./tutorials";
import { VideoDetails } from "./VideoDetails";

export function AddVideoScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Partial<AddVideoParams>>();
  const isOnline = useIsOnline();
  const [text, setText] = useState(params.videoId ?? "");
  const videoId = parseVideoId(text);
  const purpose = videoId ? params.purpose : undefined;

  const header = (
    <>
      <ScreenHeader
        title={t(purpose === "grids" ? "video.grids.title" : "video.title")}
        tutorial={purpose ? undefined : ADD_VIDEO_TUTORIAL}
      />
      {!purpose && <LinkField text={text} onChangeText={setText} />}
    </>
  );
  return (
    <Screen header={header} isScrollable={false}>
      {videoId ? (
        <VideoDetails key={videoId} videoId={videoId} purpose={purpose} />
      ) : (
        <ScrollBody>
          {isOnline ? (
            <AddVideoIntro />
          ) : (
            <PreviewFailureCard failure="videoOffline" />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
