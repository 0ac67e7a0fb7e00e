import { useAtomValue } from "jotai";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { allSongsAtom } from "@/lib/library/song-store";
import type { Note } from "@/lib/notes/note-file";
import { rankSongsForNote } from "@/lib/notes/song-matching";

import { AddSongOptions } from "./AddSongOptions";
import { ImportFooter } from "./ImportFooter";
import { ImportHeader } from "./ImportHeader";
import { NotePreviewCard } from "./NotePreviewCard";
import { SongChoices } from "./SongChoices";
import { IMPORT_NOTE_TUTORIAL } from "./tutorials";

export function ImportPreview({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const songs = useAtomValue(allSongsAtom);
  const matches = useMemo(() => rankSongsForNote(note, songs), [note, songs]);
  const [initialIds] = useState(() => new Set(songs.map(({ id }) => id)));
  const [chosenId, setChosenId] = useState<string | null>(null);
  // A song that was added from this screen was added for this note.
  const selected =
    matches.find(({ song }) => song.id === chosenId) ??
    matches.find(({ song }) => !initialIds.has(song.id)) ??
    matches.find(({ kind }) => kind !== "none");

  const footer = (
    <TutorialTarget name="importSave">
      {selected ? (
        <ImportFooter note={note} song={selected.song} />
      ) : (
        <Button
          label={t(
            songs.length > 0
              ? "notes.import.chooseSong"
              : "notes.import.addSongFirst",
          )}
          disabled
        />
      )}
    </TutorialTarget>
  );
  return (
    <Screen
      header={<ImportHeader tutorial={IMPORT_NOTE_TUTORIAL} />}
      footer={footer}
    >
      <NotePreviewCard note={note} />
      <SectionHeader title={t("notes.import.attachTo")} />
      {matches.length > 0 && (
        <SongChoices
          matches={matches}
          selected={selected}
          onSelect={setChosenId}
        />
      )}
      {matches[0]?.kind !== "exact" && (
        // It is the last choice, and so the first in an empty Library.
        <TutorialTarget name={`importSong.${matches.length}`}>
          <AddSongOptions note={note} onAdd={() => setChosenId(null)} />
        </TutorialTarget>
      )}
    </Screen>
  );
}
