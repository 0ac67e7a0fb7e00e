import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { TextPromptSheet } from "@/components/ui/TextPromptSheet";
import { librarySheetAtom } from "@/lib/library/library-sheet";
import { MAX_SONG_TITLE_LENGTH, type Song } from "@/lib/library/song";
import { removeSongFiles } from "@/lib/library/song-files";
import {
  getSongAtom,
  removeSongAtom,
  updateSongAtom,
} from "@/lib/library/song-store";
import { normalizeSongTitle } from "@/lib/library/song-title";
import { useAddSongFile } from "@/lib/library/use-add-song-file";
import { getIsSongLockedAtom } from "@/lib/plan/plan-store";
import { useServices } from "@/lib/services/services";
import { icons } from "@/lib/theme/icons";
import { toastAtom } from "@/lib/ui/toast";

import { useDescribeSong } from "./SongFacts";

const DELETE_BODY_KEYS = {
  audioFile: "library.delete.fileBody",
  videoFile: "library.delete.fileBody",
  videoLink: "library.delete.body",
  sample: "library.delete.sampleBody",
} as const;

type SongSheetProps = { song: Song; onClose: () => void };

export function SongMenuSheet({ song, onClose }: SongSheetProps): ReactNode {
  const { t } = useTranslation();
  const describeSong = useDescribeSong();
  const isLocked = useAtomValue(getIsSongLockedAtom(song.id));
  const openSheet = useSetAtom(librarySheetAtom);
  return (
    <Sheet title={song.title} overline={describeSong(song)} onClose={onClose}>
      <ListCard>
        <ListRow
          title={t("common.rename")}
          icon={icons.edit}
          onPress={() => openSheet({ type: "rename", song })}
        />
        {isLocked && (
          <ListRow
            title={t("library.menu.exportNotes")}
            subtitle={t("library.menu.exportNotesHint")}
            icon={icons.share}
            onPress={() => openSheet({ type: "exportNotes", songId: song.id })}
          />
        )}
        <ListRow
          title={t("common.delete")}
          icon={icons.delete}
          tint="danger"
          onPress={() => openSheet({ type: "delete", songId: song.id })}
        />
      </ListCard>
    </Sheet>
  );
}

export function RenameSongSheet({ song, onClose }: SongSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateSong = useSetAtom(updateSongAtom);

  function renameSong(title: string): void {
    updateSong(song.id, { title: normalizeSongTitle(title) });
    onClose();
  }

  return (
    <TextPromptSheet
      title={t("library.rename.title")}
      label={t("library.rename.label")}
      initialText={song.title}
      characterLimit={MAX_SONG_TITLE_LENGTH}
      onSubmit={renameSong}
      onClose={onClose}
    />
  );
}

export function DeleteSongSheet({
  songId,
  onClose,
}: {
  songId: string;
  onClose: () => void;
}): ReactNode {
  const song = useAtomValue(getSongAtom(songId));
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const removeSong = useSetAtom(removeSongAtom);
  const showToast = useSetAtom(toastAtom);

  function deleteSong(): void {
    // Records go first: the next start removes any file that this call leaves.
    removeSong(songId);
    void removeSongFiles(fileStore, songId);
    showToast({ message: t("library.delete.done") });
    onClose();
  }

  return (
    <ConfirmSheet
      title={t("library.delete.title")}
      overline={song?.title}
      body={t(song ? DELETE_BODY_KEYS[song.media.type] : "library.delete.body")}
      confirmLabel={t("common.delete")}
      isDestructive
      onConfirm={deleteSong}
      onClose={onClose}
    />
  );
}

export function MissingAudioSheet({
  song,
  onClose,
}: SongSheetProps): ReactNode {
  const { t } = useTranslation();
  const restoreAudio = useAddSongFile({
    expectedFingerprint: song.fingerprint,
  });

  function pickFile(): void {
    onClose();
    restoreAudio();
  }

  return (
    <ConfirmSheet
      title={t("library.missingAudio.title")}
      overline={song.title}
      body={t("library.missingAudio.body")}
      confirmLabel={t("library.add.file")}
      onConfirm={pickFile}
      onClose={onClose}
    />
  );
}
