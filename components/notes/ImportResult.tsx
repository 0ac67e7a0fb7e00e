import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StateCard } from "@/components/ui/StateCard";
import { getSongAtom } from "@/lib/library/song-store";
import type { SavedImport } from "@/lib/notes/note-import";
import { getIsSongLockedAtom } from "@/lib/plan/plan-store";
import { usePlanGate } from "@/lib/plan/use-plan-gate";
import { icons } from "@/lib/theme/icons";
import { goBack } from "@/lib/ui/navigation";

import { ImportHeader } from "./ImportHeader";
import { useLoadSlot } from "./use-load-slot";

export function ImportResult({
  songId,
  slotNumber,
  name,
}: SavedImport): ReactNode {
  const { t } = useTranslation();
  const title = useAtomValue(getSongAtom(songId))?.title;
  const isLocked = useAtomValue(getIsSongLockedAtom(songId));
  const { openPaywall } = usePlanGate();
  const { requestLoad, loadPrompt } = useLoadSlot(songId, () =>
    router.dismissTo({ pathname: "/song/[songId]", params: { songId } }),
  );

  function openSong(): void {
    const loadSlot = () => requestLoad({ slotNumber, name });
    if (isLocked) openPaywall("lockedSong", loadSlot);
    else loadSlot();
  }

  const footer = (
    <>
      <Button
        label={t("notes.import.load")}
        icon={isLocked ? icons.lock : icons.playCircle}
        onPress={openSong}
      />
      <Button label={t("common.done")} variant="text" onPress={goBack} />
    </>
  );
  return (
    <Screen header={<ImportHeader />} footer={footer}>
      <StateCard
        title={t("notes.slots.saved", { slotNumber })}
        body={t("notes.import.savedBody", { name, title })}
        icon={icons.saveNote}
        tint="success"
      />
      {loadPrompt}
    </Screen>
  );
}
