import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { getSongAtom } from "@/lib/library/song-store";
import { getNoteSlotsAtom } from "@/lib/notes/note-slots";
import { useNoteExport } from "@/lib/notes/use-note-export";
import { icons } from "@/lib/theme/icons";

import { SlotRow } from "./SlotRow";

type ExportNotesSheetProps = { songId: string; onClose: () => void };

/** Exports a song's notes without opening the Player, so it works for a locked song too. */
export function ExportNotesSheet({
  songId,
  onClose,
}: ExportNotesSheetProps): ReactNode {
  const { t } = useTranslation();
  const song = useAtomValue(getSongAtom(songId));
  const slots = useAtomValue(getNoteSlotsAtom(songId));
  const { exportSlot, exportCurrentLayout } = useNoteExport(songId);
  const footer = song?.gridSummary && (
    <Button
      label={t("notes.export.current")}
      icon={icons.share}
      variant="tonal"
      onPress={exportCurrentLayout}
    />
  );
  return (
    <Sheet
      title={t("notes.export.title")}
      overline={song?.title}
      footer={footer}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {t(slots.length > 0 ? "notes.export.body" : "notes.export.empty")}
      </Text>
      {slots.length > 0 && (
        <ListCard>
          {slots.map((slot) => (
            <SlotRow
              key={slot.slotNumber}
              slot={slot}
              trailingIcon={icons.share}
              onPress={() => exportSlot(slot.slotNumber)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
