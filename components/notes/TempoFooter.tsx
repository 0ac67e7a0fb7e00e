import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PlayButton } from "@/components/player/controls/PlayButton";
import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import {
  getLayoutHistoryAtom,
  redoLayoutEditAtom,
  undoLayoutEditAtom,
} from "@/lib/library/layout-history";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { usePlayback } from "@/lib/playback/use-playback";
import { icons } from "@/lib/theme/icons";
import { sizes, spacing } from "@/lib/theme/tokens";

/** Has its own play button, because the sheet covers the Player's. */
export function TempoFooter({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { songId } = usePlayback();
  const { past, future } = useAtomValue(getLayoutHistoryAtom(songId));
  const runAction = useNoteAction(songId);
  return (
    <TutorialTarget name="tempoHistory" style={styles.row}>
      <PlayButton style={styles.iconButton} />
      <IconButton
        label={t("common.undo")}
        icon={icons.undo}
        variant="outline"
        disabled={past.length === 0}
        onPress={() =>
          runAction((store) => store.set(undoLayoutEditAtom, songId))
        }
        style={styles.iconButton}
      />
      <IconButton
        label={t("common.redo")}
        icon={icons.redo}
        variant="outline"
        disabled={future.length === 0}
        onPress={() =>
          runAction((store) => store.set(redoLayoutEditAtom, songId))
        }
        style={styles.iconButton}
      />
      <Button
        label={t("common.done")}
        onPress={onDone}
        style={styles.doneButton}
      />
    </TutorialTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  iconButton: { width: sizes.button, height: sizes.button },
  doneButton: { flex: 1 },
});
