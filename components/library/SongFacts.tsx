import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import { isVideoSong, type Song } from "@/lib/library/song";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

/** Returns a function that gives "File · Bachata · 128 BPM". */
export function useDescribeSong(): (song: Song) => string {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  return (song) => {
    const kind = song.isSample
      ? "sample"
      : isVideoSong(song)
        ? "video"
        : "file";
    return [
      t(`library.kind.${kind}`),
      t(`common.style.${song.style}`),
      song.gridSummary ? formatBpm(song.gridSummary.bpm) : t("library.noGrid"),
    ].join(" · ");
  };
}

type SongFactsProps = { song: Song; color: string; suffix?: string };

export function SongFacts({ song, color, suffix }: SongFactsProps): ReactNode {
  const describeSong = useDescribeSong();
  return (
    <View style={styles.row}>
      <Icon
        symbol={isVideoSong(song) ? icons.video : icons.music}
        size={15}
        color={color}
      />
      <Text variant="bodySmall" style={[styles.text, { color }]}>
        {suffix ? `${describeSong(song)} · ${suffix}` : describeSong(song)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
});
