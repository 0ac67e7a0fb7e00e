import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TutorialTarget } from "@/components/tutorial/TutorialTarget";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { getGridAtom } from "@/lib/library/song-layout";
import { getLoadedSlotAtom } from "@/lib/notes/loaded-slot";
import {
  getFreeSlotNumbers,
  getNoteSlotsAtom,
  SLOT_COUNT,
  type NoteSlot,
} from "@/lib/notes/note-slots";
import { useNoteExport } from "@/lib/notes/use-note-export";
import { usePickNoteFile } from "@/lib/notes/use-open-note";
import { icons } from "@/lib/theme/icons";

import { EmptySlots } from "./EmptySlots";
import { SlotPromptSheet, type SlotPrompt } from "./SlotPromptSheet";
import { NOTE_SLOTS_TUTORIAL } from "./tutorials";
import { useLoadSlot } from "./use-load-slot";
import { UsedSlot, type SlotAction } from "./UsedSlot";

type NoteSlotsSheetProps = { songId: string; onClose: () => void };

export function NoteSlotsSheet({
  songId,
  onClose,
}: NoteSlotsSheetProps): ReactNode {
  const { t } = useTranslation();
  const slots = useAtomValue(getNoteSlotsAtom(songId));
  const loadedNumber = useAtomValue(getLoadedSlotAtom(songId))?.slotNumber;
  const canSave = useAtomValue(getGridAtom(songId)) !== null;
  const [expandedNumber, setExpandedNumber] = useState<number | null>(null);
  const [prompt, setPrompt] = useState<SlotPrompt | null>(null);
  const { requestLoad, loadPrompt } = useLoadSlot(songId, onClose);
  const { exportSlot } = useNoteExport(songId);
  const pickNoteFile = usePickNoteFile();
  const freeNumbers = getFreeSlotNumbers(slots);

  function promptToSave(slotNumber: number): void {
    setExpandedNumber(null);
    setPrompt({
      type: "save",
      slotNumber,
      name: t("notes.slots.defaultName", { slotNumber }),
    });
  }

  function handleAction(slot: NoteSlot, action: SlotAction): void {
    const { slotNumber, name } = slot;
    if (action === "load") requestLoad(slot);
    else if (action === "expand") setExpandedNumber(slotNumber);
    else if (action === "export") exportSlot(slotNumber);
    else setPrompt({ type: action, slotNumber, name });
  }

  function importNote(): void {
    onClose();
    pickNoteFile();
  }

  const footer = (
    <TutorialTarget name="saveSlot">
      {freeNumbers.length > 0 ? (
        <Button
          label={t("notes.slots.saveTo", { slotNumber: freeNumbers[0] })}
          icon={icons.saveNote}
          disabled={!canSave}
          onPress={() => promptToSave(freeNumbers[0])}
        />
      ) : (
        <Banner tint="primary" message={t("notes.slots.full")} />
      )}
    </TutorialTarget>
  );

  return (
    <>
      <Sheet
        title={t("notes.slots.title")}
        overline={t("notes.slots.usage", {
          used: slots.length,
          total: SLOT_COUNT,
        })}
        tutorial={NOTE_SLOTS_TUTORIAL}
        footer={footer}
        onClose={onClose}
      >
        {slots.length === 0 ? (
          <Text color="textSecondary">
            {t(canSave ? "notes.slots.intro" : "notes.slots.needsGrid")}
          </Text>
        ) : (
          <ListCard>
            {slots.map((slot) => (
              <UsedSlot
                key={slot.slotNumber}
                slot={slot}
                isLoaded={slot.slotNumber === loadedNumber}
                isExpanded={
                  slot.slotNumber === (expandedNumber ?? loadedNumber)
                }
                canSave={canSave}
                onAction={(action) => handleAction(slot, action)}
              />
            ))}
          </ListCard>
        )}
        <EmptySlots
          slotNumbers={freeNumbers}
          disabled={!canSave}
          onSelect={promptToSave}
        />
        <TutorialTarget name="importNoteFile">
          <Button
            label={t("notes.slots.importFile")}
            icon={icons.download}
            variant="text"
            isSmall
            onPress={importNote}
          />
        </TutorialTarget>
      </Sheet>
      {prompt && (
        <SlotPromptSheet
          songId={songId}
          prompt={prompt}
          onClose={() => setPrompt(null)}
        />
      )}
      {loadPrompt}
    </>
  );
}
