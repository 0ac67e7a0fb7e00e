import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import {
  addMissingSamplesAtom,
  missingSamplesAtom,
} from "@/lib/library/sample-library";
import { useAddSongFile } from "@/lib/library/use-add-song-file";
import type { Note } from "@/lib/notes/note-file";
import { IMPORT_NOTE_PATH } from "@/lib/notes/note-import";
import { icons } from "@/lib/theme/icons";
import { openAddVideo } from "@/lib/video/add-video-route";
import { isVideoId } from "@/lib/video/video-id";

type AddSongOptionsProps = { note: Note; onAdd: () => void };

/** The ways to get the note's song into the Library and return to the import. */
export function AddSongOptions({
  note,
  onAdd,
}: AddSongOptionsProps): ReactNode {
  const { t } = useTranslation();
  const addSongFile = useAddSongFile({ returnTo: IMPORT_NOTE_PATH });
  const addMissingSamples = useSetAtom(addMissingSamplesAtom);
  const isForSample = useAtomValue(missingSamplesAtom).some(
    ({ fingerprint }) => fingerprint === note.fingerprint,
  );
  const isForVideo = isVideoId(note.fingerprint);
  const ownSongOption = isForVideo ? "addVideo" : "addSong";
  const option = isForSample ? "addSamples" : ownSongOption;

  function addSong(): void {
    onAdd();
    if (isForSample) addMissingSamples();
    else if (isForVideo)
      openAddVideo({ videoId: note.fingerprint, purpose: "note" });
    else addSongFile();
  }

  return (
    <ListCard>
      <ListRow
        title={t(`notes.import.${option}.title`)}
        subtitle={t(`notes.import.${option}.hint`)}
        icon={isForVideo ? icons.link : icons.addFile}
        hasChevron
        onPress={addSong}
      />
    </ListCard>
  );
}
