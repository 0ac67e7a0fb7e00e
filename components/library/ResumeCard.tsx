import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Rings } from "@/components/ui/Rings";
import { LimitedTextScale, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import {
  getBarNumber,
  getBeatIndexAt,
  getPhraseIndex,
} from "@/lib/grid/counting";
import { useFormatters } from "@/lib/i18n/formatters";
import { getGridAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { useOpenSong } from "@/lib/library/use-open-song";
import { getPlaybackMemoryAtom } from "@/lib/playback/playback-memory";
import { createThemedStyles, getPhraseTone, useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";

import { ResumeWaveform } from "./ResumeWaveform";
import { SongFacts, useDescribeSong } from "./SongFacts";
import { SongMenuButton } from "./SongMenuButton";

const PLAY_BUTTON_SIZE = 56;
const PLAY_GLYPH_PATH = "M8 5v14l11-7z";

/** The last played song, in the colour of the phrase at which the user left it. */
export function ResumeCard({ songId }: { songId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const theme = useTheme();
  const styles = useStyles();
  const song = useAtomValue(getSongAtom(songId));
  const grid = useAtomValue(getGridAtom(songId));
  const { positionMs } = useAtomValue(getPlaybackMemoryAtom(songId));
  const openSong = useOpenSong();
  const describeSong = useDescribeSong();
  if (!song?.lastPlayedAt) return null;

  const beatIndex = grid ? Math.max(0, getBeatIndexAt(grid, positionMs)) : 0;
  const phraseIndex = grid ? Math.max(0, getPhraseIndex(grid, beatIndex)) : 0;
  const { solid, onSolid } = getPhraseTone(theme, phraseIndex);
  const day = formatDay(song.lastPlayedAt);
  const glyphColor = onSolid === theme.colors.white ? solid : onSolid;
  return (
    <View style={[styles.card, { backgroundColor: solid }]}>
      <Rings
        color={theme.colors.black}
        opacity={0.05}
        radii={[170, 116, 64]}
        centerX="88%"
        centerY={44}
      />
      <Touchable
        label={`${song.title}, ${describeSong(song)}, ${day}`}
        feedback="dim"
        onPress={() => openSong(song)}
      >
        <View style={styles.texts}>
          <LimitedTextScale>
            <Text variant="overline" style={{ color: onSolid }}>
              {t("library.resume.overline", { day })}
            </Text>
            <Text
              variant="title"
              numberOfLines={2}
              style={[styles.title, { color: onSolid }]}
            >
              {song.title}
            </Text>
          </LimitedTextScale>
          <SongFacts song={song} color={onSolid} />
        </View>
        <View style={styles.position}>
          <Text variant="bodySmallStrong" isCompact isTabular>
            {grid
              ? t("library.resume.bar", {
                  barNumber: getBarNumber(grid, beatIndex),
                })
              : t("library.noGrid")}
          </Text>
          {grid && (
            <ResumeWaveform song={song} grid={grid} positionMs={positionMs} />
          )}
        </View>
      </Touchable>
      <Touchable
        label={t("library.resume.play")}
        onPress={() => openSong(song, { autoplay: "1" })}
        style={styles.playButton}
      >
        <Svg width={30} height={30} viewBox="0 0 24 24">
          <Path
            d={PLAY_GLYPH_PATH}
            fill={glyphColor}
            stroke={glyphColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </Touchable>
      <SongMenuButton song={song} style={styles.menuButton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { overflow: "hidden", borderRadius: radius.cardLarge },
    texts: {
      gap: 3,
      paddingTop: 14,
      paddingBottom: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: PLAY_BUTTON_SIZE + spacing.xl,
    },
    title: { fontSize: 26, lineHeight: 30 },
    position: {
      height: 46,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      margin: spacing.sm,
      marginTop: 0,
      paddingLeft: spacing.md,
      paddingRight: sizes.touchTarget,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    playButton: {
      position: "absolute",
      top: spacing.lg,
      right: spacing.lg,
      width: PLAY_BUTTON_SIZE,
      height: PLAY_BUTTON_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: colors.white,
    },
    menuButton: { right: spacing.sm, bottom: spacing.sm + 1 },
  }),
);
