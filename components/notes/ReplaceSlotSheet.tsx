import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import type { NoteSlot } from "@/lib/notes/note-slots";

import { SlotRow } from "./SlotRow";

type ReplaceSlotSheetProps = {
  slots: NoteSlot[];
  onReplace: (slotNumber: number) => void;
  onClose: () => void;
};

/** No slot is preselected, so that a double tap cannot destroy one. */
export function ReplaceSlotSheet({
  slots,
  onReplace,
  onClose,
}: ReplaceSlotSheetProps): ReactNode {
  const { t } = useTranslation();
  const [slotNumber, setSlotNumber] = useState<number | null>(null);
  const footer =
    slotNumber === null ? (
      <Button label={t("notes.replace.choose")} disabled />
    ) : (
      <Button
        label={t("notes.replace.confirm", { slotNumber })}
        variant="danger"
        onPress={() => onReplace(slotNumber)}
      />
    );
  return (
    <Sheet
      title={t("notes.replace.title")}
      overline={t("notes.replace.overline")}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textSecondary">{t("notes.replace.body")}</Text>
      <ListCard role="radiogroup" aria-label={t("notes.slots.title")}>
        {slots.map((slot) => (
          <SlotRow
            key={slot.slotNumber}
            slot={slot}
            isSelected={slot.slotNumber === slotNumber}
            onPress={() => setSlotNumber(slot.slotNumber)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
