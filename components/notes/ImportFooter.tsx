import { useAtomValue } from "jotai";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LimitedTextScale, Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import type { Song } from "@/lib/library/song";
import { getGridAtom } from "@/lib/library/song-layout";
import { importToSlotAtom, loadFirstGridAtom } from "@/lib/notes/loaded-slot";
import { fitNoteToSong, type NoteShift } from "@/lib/notes/note-alignment";
import type { Note, NoteLayout } from "@/lib/notes/note-file";
import { noteImportAtom } from "@/lib/notes/note-import";
import { getFreeSlotNumbers, getNoteSlotsAtom } from "@/lib/notes/note-slots";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { spacing } from "@/lib/theme/tokens";

import { ReplaceSlotSheet } from "./ReplaceSlotSheet";

/** Says how the note fits `song`, and saves it to the first free slot or one that the user replaces. */
export function ImportFooter({
  note,
  song,
}: {
  note: Note;
  song: Song;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useNoteAction(song.id);
  const songGrid = useAtomValue(getGridAtom(song.id));
  const slots = useAtomValue(getNoteSlotsAtom(song.id));
  const fitted = useMemo(
    () => fitNoteToSong(note, song, songGrid),
    [note, song, songGrid],
  );
  const [isReplacing, setIsReplacing] = useState(false);
  const freeNumber = getFreeSlotNumbers(slots).at(0);

  function saveToSlot(slotNumber: number, layout: NoteLayout): void {
    const name = note.slotName || t("notes.import.defaultName");
    runAction((store) => {
      store.set(
        importToSlotAtom,
        song.id,
        { slotNumber, name, importedFrom: note.title },
        layout,
      );
      store.set(loadFirstGridAtom, song.id, slotNumber, note.style);
      store.set(noteImportAtom, (current) => ({
        fileName: current?.fileName ?? null,
        status: "saved",
        songId: song.id,
        slotNumber,
        name,
      }));
    });
  }

  if (!fitted) return <Banner message={t("notes.import.songTooShort")} />;
  return (
    <LimitedTextScale>
      <View style={styles.footer}>
        {note.fingerprint === song.fingerprint ? (
          <Text variant="bodySmall" color="textSecondary" isCentered>
            {t("notes.import.ownCopy")}
          </Text>
        ) : (
          <ShiftBanner shift={fitted.shift} />
        )}
        {freeNumber ? (
          <Button
            label={t("notes.import.saveTo", { slotNumber: freeNumber })}
            onPress={() => saveToSlot(freeNumber, fitted.layout)}
          />
        ) : (
          <Button
            label={t("notes.import.saveFull")}
            onPress={() => setIsReplacing(true)}
          />
        )}
        {isReplacing && (
          <ReplaceSlotSheet
            slots={slots}
            onReplace={(slotNumber) => saveToSlot(slotNumber, fitted.layout)}
            onClose={() => setIsReplacing(false)}
          />
        )}
      </View>
    </LimitedTextScale>
  );
}

function ShiftBanner({ shift }: { shift: NoteShift | null }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (!shift)
    return <Banner tint="warning" message={t("notes.import.notAligned")} />;
  const { offsetMs, isConfident } = shift;
  if (!isConfident)
    return <Banner tint="warning" message={t("notes.import.uncertainShift")} />;
  const seconds = formatNumber(Math.abs(offsetMs) / 1000, 2);
  return (
    <Banner
      tint="primary"
      message={
        offsetMs === 0
          ? t("notes.import.aligned")
          : t("notes.import.shifted", { seconds })
      }
    />
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
