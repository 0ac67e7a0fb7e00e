import { useAtom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { getGridAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { playerSheetAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";

import { CellMenuSheet } from "./CellMenuSheet";
import { MemoSheet } from "./MemoSheet";
import { NoteSlotsSheet } from "./NoteSlotsSheet";
import { PhraseNameSheet } from "./PhraseNameSheet";
import { TempoSheet } from "./TempoSheet";

/** Shows the Player's open sheet, if it is one that edits the grid, memos or slots. */
export function NoteSheets(): ReactNode {
  const { songId } = usePlayback();
  const song = useAtomValue(getSongAtom(songId));
  const grid = useAtomValue(getGridAtom(songId));
  const [sheet, setSheet] = useAtom(playerSheetAtom);
  const onClose = () => setSheet(null);
  const props = { songId, onClose };
  switch (sheet?.type) {
    case "cellMenu":
      return (
        grid && (
          <CellMenuSheet {...props} grid={grid} beatIndex={sheet.beatIndex} />
        )
      );
    case "memo":
      return (
        grid && <MemoSheet {...props} grid={grid} beatIndex={sheet.beatIndex} />
      );
    case "phraseName":
      return (
        grid && (
          <PhraseNameSheet
            {...props}
            grid={grid}
            phraseIndex={sheet.phraseIndex}
          />
        )
      );
    case "tempo":
      return song && <TempoSheet song={song} onClose={onClose} />;
    case "noteSlots":
      return <NoteSlotsSheet {...props} />;
    default:
      return null;
  }
}
