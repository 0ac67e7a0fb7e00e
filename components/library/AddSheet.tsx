import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import {
  addMissingSamplesAtom,
  missingSamplesAtom,
} from "@/lib/library/sample-library";
import { useAddSongFile } from "@/lib/library/use-add-song-file";
import { usePickNoteFile } from "@/lib/notes/use-open-note";
import { icons } from "@/lib/theme/icons";
import { toastAtom } from "@/lib/ui/toast";

export function AddSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const addSongFile = useAddSongFile();
  const pickNoteFile = usePickNoteFile();
  const missingSamples = useAtomValue(missingSamplesAtom);
  const addMissingSamples = useSetAtom(addMissingSamplesAtom);
  const showToast = useSetAtom(toastAtom);
  const sampleTitles = missingSamples.map(({ title }) => title).join(" · ");

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  // Samples are listed last, so in a long Library they appear out of view.
  function addSamples(): void {
    addMissingSamples();
    showToast({ message: sampleTitles });
  }

  return (
    <Sheet title={t("library.add.title")} onClose={onClose}>
      <ListCard>
        <ListRow
          title={t("library.add.file")}
          subtitle={t("library.add.fileHint")}
          icon={icons.addFile}
          tint="violet"
          hasChevron
          onPress={() => closeAndRun(addSongFile)}
        />
        <ListRow
          title={t("library.add.video")}
          subtitle={t("library.add.videoHint")}
          icon={icons.link}
          tint="red"
          hasChevron
          onPress={() => closeAndRun(() => router.navigate("/add-video"))}
        />
        <ListRow
          title={t("library.add.note")}
          subtitle={t("library.add.noteHint")}
          icon={icons.notes}
          tint="teal"
          hasChevron
          onPress={() => closeAndRun(pickNoteFile)}
        />
        {missingSamples.length > 0 && (
          <ListRow
            title={t("library.add.samples")}
            subtitle={sampleTitles}
            icon={icons.playCircle}
            tint="amber"
            onPress={() => closeAndRun(addSamples)}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
