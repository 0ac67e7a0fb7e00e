import { useAtom } from "jotai";
import type { ReactNode } from "react";

import { ExportNotesSheet } from "@/components/notes/ExportNotesSheet";
import { librarySheetAtom } from "@/lib/library/library-sheet";

import { AddSheet } from "./AddSheet";
import {
  DeleteSongSheet,
  MissingAudioSheet,
  RenameSongSheet,
  SongMenuSheet,
} from "./SongSheets";

export function LibrarySheets(): ReactNode {
  const [sheet, setSheet] = useAtom(librarySheetAtom);
  const closeSheet = () => setSheet(null);
  switch (sheet?.type) {
    case "add":
      return <AddSheet onClose={closeSheet} />;
    case "menu":
      return <SongMenuSheet song={sheet.song} onClose={closeSheet} />;
    case "rename":
      return <RenameSongSheet song={sheet.song} onClose={closeSheet} />;
    case "delete":
      return <DeleteSongSheet songId={sheet.songId} onClose={closeSheet} />;
    case "exportNotes":
      return <ExportNotesSheet songId={sheet.songId} onClose={closeSheet} />;
    case "missingAudio":
      return <MissingAudioSheet song={sheet.song} onClose={closeSheet} />;
    default:
      return null;
  }
}
