import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { PhraseStrip } from "@/components/ui/PhraseStrip";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useFormatters } from "@/lib/i18n/formatters";
import { librarySheetAtom } from "@/lib/library/library-sheet";
import { getSongAtom } from "@/lib/library/song-store";
import { useOpenSong } from "@/lib/library/use-open-song";
import { getIsSongLockedAtom } from "@/lib/plan/plan-store";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { SongArtwork } from "./SongArtwork";
import { SongFacts, useDescribeSong } from "./SongFacts";
import { SongMenuButton } from "./SongMenuButton";
import { UnreadableSongRow } from "./UnreadableSongRow";

const COVER_SIZE = 56;
const MENU_CLEARANCE = 22;

export const SongRow = memo(function SongRow({
  songId,
}: {
  songId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const song = useAtomValue(getSongAtom(songId));
  const isLocked = useAtomValue(getIsSongLockedAtom(songId));
  const openSheet = useSetAtom(librarySheetAtom);
  const openSong = useOpenSong();
  const describeSong = useDescribeSong();
  if (!song) return <UnreadableSongRow songId={songId} />;

  const lastPlayed = song.lastPlayedAt
    ? formatDay(song.lastPlayedAt)
    : t("library.notPlayed");
  const status = isLocked ? t("library.locked") : lastPlayed;
  return (
    <Card style={isLocked && styles.lockedCard}>
      <Touchable
        label={`${song.title}, ${describeSong(song)}, ${status}`}
        feedback="dim"
        onPress={() => openSong(song)}
        onLongPress={() => openSheet({ type: "menu", song })}
        style={styles.row}
      >
        {isLocked ? (
          <View style={styles.lockedCover}>
            <Icon symbol={icons.lock} color={colors.textSecondary} />
          </View>
        ) : (
          <SongArtwork song={song} size={COVER_SIZE} />
        )}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="button" numberOfLines={2} style={styles.title}>
              {song.title}
            </Text>
            {isLocked ? (
              <Badge label={status} tint="warning" />
            ) : (
              <Text variant="caption" color="textSecondary" isCompact>
                {status}
              </Text>
            )}
          </View>
          <View style={styles.facts}>
            <SongFacts
              song={song}
              suffix={isLocked && song.lastPlayedAt ? lastPlayed : undefined}
              color={colors.textSecondary}
            />
          </View>
          <PhraseStrip
            phraseBeatCounts={song.gridSummary?.phraseBeatCounts ?? []}
            isMuted={isLocked}
          />
        </View>
      </Touchable>
      <SongMenuButton song={song} style={styles.menuButton} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    lockedCard: { backgroundColor: colors.background },
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      padding: 11,
    },
    lockedCover: {
      width: COVER_SIZE,
      height: COVER_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.input,
      backgroundColor: colors.border,
    },
    texts: { flex: 1, gap: spacing.xxs },
    titleRow: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingRight: spacing.xxs,
    },
    title: { flex: 1 },
    facts: { paddingRight: MENU_CLEARANCE, paddingBottom: 5 },
    menuButton: { right: 0, bottom: 12 },
  }),
);
