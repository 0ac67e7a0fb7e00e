import { useAtom } from "jotai";
import type { ReactNode } from "react";

import { NoteSheets } from "@/components/notes/NoteSheets";
import { ShareGridSheet } from "@/components/video/ShareGridSheet";
import { playerSheetAtom } from "@/lib/playback/player-ui";

import { PlayerMenuSheet } from "./PlayerMenuSheet";
import { PracticeSheet } from "./practice/PracticeSheet";

export function PlayerSheets(): ReactNode {
  const [sheet, setSheet] = useAtom(playerSheetAtom);
  const close = () => setSheet(null);
  return (
    <>
      <NoteSheets />
      {sheet?.type === "menu" && <PlayerMenuSheet onClose={close} />}
      {sheet?.type === "practice" && <PracticeSheet onClose={close} />}
      {sheet?.type === "shareGrid" && <ShareGridSheet onClose={close} />}
    </>
  );
}
