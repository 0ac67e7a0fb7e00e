import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HelpButton } from "@/components/tutorial/HelpButton";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import { getSongAtom } from "@/lib/library/song-store";
import { playerModeAtom } from "@/lib/playback/player-ui";
import { useHasVideo, usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { sizes, spacing } from "@/lib/theme/tokens";

import { FULLSCREEN_TUTORIAL } from "../tutorials";
import { useLoopDescription } from "../use-loop-description";

/** `overlayColor` is set when the header lies on the phrase's colour. */
export const FullscreenHeader = memo(function FullscreenHeader({
  overlayColor,
}: {
  overlayColor?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBpm, formatSpeed } = useFormatters();
  const { songId, speedAtom } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const speed = useAtomValue(speedAtom);
  const setMode = useSetAtom(playerModeAtom);
  const loopDescription = useLoopDescription();
  const textStyle = { color: overlayColor ?? colors.textPrimary };
  if (!song?.gridSummary) return null;
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="headline" isCompact style={textStyle}>
          {song.title}
        </Text>
        <Text variant="caption" isCompact style={textStyle}>
          {loopDescription ?? formatBpm(song.gridSummary.bpm)} ·{" "}
          {formatSpeed(speed)}
        </Text>
      </View>
      <IconButton
        label={t("player.fullscreen.close")}
        icon={icons.collapse}
        overlayColor={overlayColor}
        onPress={() => setMode("player")}
      />
      <HelpButton tutorial={FULLSCREEN_TUTORIAL} overlayColor={overlayColor} />
    </View>
  );
});

/** With a video, the colour fills only the area below it, and the header stays above. */
export function FullscreenVideoHeader(): ReactNode {
  return useHasVideo() && <FullscreenHeader />;
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
});
