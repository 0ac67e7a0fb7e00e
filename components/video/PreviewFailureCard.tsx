import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { StateCard } from "@/components/ui/StateCard";
import { icons } from "@/lib/theme/icons";
import { isPermanentFailure } from "@/lib/video/player-protocol";
import type { PreviewFailure } from "@/lib/video/use-video-preview";
import { MAX_VIDEO_DURATION_HOURS } from "@/lib/video/video-songs";

type PreviewFailureCardProps = {
  failure: PreviewFailure;
  onRetry?: () => void;
};

export function PreviewFailureCard({
  failure,
  onRetry,
}: PreviewFailureCardProps): ReactNode {
  const { t } = useTranslation();
  const isTooLong = failure === "tooLong";
  const isPermanent = isTooLong || isPermanentFailure(failure);
  const isOffline = failure === "videoOffline";
  return (
    <StateCard
      title={
        isTooLong
          ? t("video.preview.tooLong.title")
          : t(`player.failure.${failure}.title`)
      }
      body={
        isTooLong
          ? t("video.preview.tooLong.body", { hours: MAX_VIDEO_DURATION_HOURS })
          : t(`player.failure.${failure}.body`)
      }
      icon={isOffline ? icons.offline : icons.videoOff}
      tint={isOffline ? "warning" : "danger"}
      onRetry={isPermanent ? undefined : onRetry}
    >
      {isPermanent && (
        <View style={styles.badge}>
          <Badge
            label={t("video.preview.notAdded")}
            tint="success"
            icon={icons.checkCircle}
          />
        </View>
      )}
    </StateCard>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: "center" } });
