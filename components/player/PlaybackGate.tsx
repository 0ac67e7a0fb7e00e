import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/ui/ProgressBar";
import { StateCard } from "@/components/ui/StateCard";
import { useHasVideo, usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

/** Shows its children unless playback has failed or the song's copy is being rebuilt. */
export function PlaybackGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { statusAtom, retry } = usePlayback();
  const status = useAtomValue(statusAtom);
  // Under a video there is no room for the card's artwork.
  const artwork = useHasVideo() ? <View /> : undefined;

  if (status.type === "failed") {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <StateCard
          title={t(`player.failure.${status.reason}.title`)}
          body={t(`player.failure.${status.reason}.body`)}
          icon={icons.musicOff}
          tint="danger"
          artwork={artwork}
          onRetry={retry}
        />
      </ScrollView>
    );
  }
  if (status.type === "preparing" && status.progress !== null) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <StateCard
          isLoading
          title={t("player.preparing.title")}
          body={t("player.preparing.body")}
        >
          <ProgressBar
            label={t("player.preparing.title")}
            fraction={status.progress}
          />
        </StateCard>
      </ScrollView>
    );
  }
  return children;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: spacing.md },
});
