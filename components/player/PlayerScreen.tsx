import { useKeepAwake } from "expo-keep-awake";
import {
  useFocusEffect,
  useIsFocused,
  useLocalSearchParams,
} from "expo-router";
import { useAtomValue, useStore } from "jotai";
import { useCallback, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SongLockGuard } from "@/components/paywall/SongLockGuard";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { SheetHost } from "@/components/ui/SheetHost";
import { StateCard } from "@/components/ui/StateCard";
import { getGridAtom } from "@/lib/library/song-layout";
import { getSongAtom, markSongPlayedAtom } from "@/lib/library/song-store";
import { playerModeAtom, playerSheetAtom } from "@/lib/playback/player-ui";
import { useCountHaptics } from "@/lib/playback/use-count-haptics";
import { useOpenPlayback } from "@/lib/playback/use-open-playback";
import { PlaybackContext, usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { goBack } from "@/lib/ui/navigation";
import { useBackButton } from "@/lib/ui/use-back-button";

import { VideoSlot } from "./media/VideoSlot";
import { getModeView } from "./player-modes";
import { PlayerSheets } from "./PlayerSheets";

export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const { songId, autoplay } = useLocalSearchParams<{
    songId: string;
    autoplay?: string;
  }>();
  const song = useAtomValue(getSongAtom(songId));
  if (song)
    return (
      <SongLockGuard songId={songId}>
        <OpenSong key={songId} songId={songId} isAutoplay={Boolean(autoplay)} />
      </SongLockGuard>
    );
  return (
    <Screen>
      <StateCard
        title={t("player.notFound.title")}
        body={t("player.notFound.body")}
        icon={icons.musicOff}
      >
        <Button label={t("common.back")} onPress={goBack} />
      </StateCard>
    </Screen>
  );
}

function OpenSong({
  songId,
  isAutoplay,
}: {
  songId: string;
  isAutoplay: boolean;
}): ReactNode {
  const store = useStore();
  const playback = useOpenPlayback(songId);

  useEffect(() => {
    store.set(markSongPlayedAtom, songId);
    store.set(playerModeAtom, "player");
    store.set(playerSheetAtom, null);
  }, [store, songId]);

  useEffect(() => {
    if (isAutoplay) playback?.play();
  }, [isAutoplay, playback]);

  // A screen that covers the Player has no control to stop the music with.
  useFocusEffect(useCallback(() => playback?.pause, [playback]));

  return (
    playback && (
      <PlaybackContext value={playback}>
        <SheetHost>
          <PlayerLayout />
          <PlayerSheets />
        </SheetHost>
      </PlaybackContext>
    )
  );
}

/** The video keeps its position in the tree, so it plays on through a change of mode. */
function PlayerLayout(): ReactNode {
  const styles = useStyles();
  const store = useStore();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const mode = useAtomValue(playerModeAtom);
  const grid = useAtomValue(getGridAtom(usePlayback().songId));
  const { Header, Body } = getModeView(grid ? mode : "tap");

  useKeepAwake();
  useCountHaptics();
  useBackButton(
    () => store.set(playerModeAtom, "player"),
    isFocused && mode !== "player",
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Header />
      <VideoSlot />
      <Body />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
  }),
);
