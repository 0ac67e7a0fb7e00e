import { useAtomValue, useStore } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { VideoMenuCard } from "@/components/video/VideoMenuCard";
import { openThread } from "@/lib/crew/thread-navigation";
import {
  getLayoutHistoryAtom,
  redoLayoutEditAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { getSongAtom } from "@/lib/library/song-store";
import { playerModeAtom, playerSheetAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

export function PlayerMenuSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const { songId } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const { past, future } = useAtomValue(getLayoutHistoryAtom(songId));

  function openFullscreen(): void {
    onClose();
    store.set(playerModeAtom, "fullscreen");
  }

  return (
    <Sheet
      overline={song?.title}
      title={t("player.menu.title")}
      onClose={onClose}
    >
      <View style={styles.history}>
        <Button
          label={t("common.undo")}
          icon={icons.undo}
          variant="outline"
          disabled={past.length === 0}
          onPress={() => store.set(undoLayoutEditAtom, songId)}
          style={styles.historyButton}
        />
        <Button
          label={t("common.redo")}
          icon={icons.redo}
          variant="outline"
          disabled={future.length === 0}
          onPress={() => store.set(redoLayoutEditAtom, songId)}
          style={styles.historyButton}
        />
      </View>
      {song && <VideoMenuCard song={song} />}
      <ListCard>
        <ListRow
          icon={icons.speed}
          title={t("player.menu.fixGrid")}
          subtitle={t("player.menu.fixGridHint")}
          onPress={() => store.set(playerSheetAtom, { type: "tempo" })}
        />
        <ListRow
          icon={icons.expand}
          tint="amber"
          title={t("player.fullscreen.open")}
          subtitle={t("player.menu.fullscreenHint")}
          onPress={openFullscreen}
        />
        {song && (
          <ListRow
            icon={icons.thread}
            tint="teal"
            title={t("crew.thread.name")}
            subtitle={t("crew.thread.menuHint")}
            onPress={() => {
              onClose();
              openThread(song.fingerprint);
            }}
          />
        )}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  history: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  historyButton: { flexGrow: 1, minWidth: "40%" },
});
