import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { MAX_POST_LENGTH, type SlotReference } from "@/lib/crew/drafts";
import { useFormatters } from "@/lib/i18n/formatters";
import { getSongAtom } from "@/lib/library/song-store";
import { findSlot, getNoteSlotsAtom } from "@/lib/notes/note-slots";
import { icons } from "@/lib/theme/icons";

import { NotePreview } from "./NotePreview";

const COUNTER_START_LENGTH = MAX_POST_LENGTH - 200;

type DraftNoteProps = { slot: SlotReference; onRemove: () => void };

export function DraftNote({
  slot: { songId, slotNumber },
  onRemove,
}: DraftNoteProps): ReactNode {
  const { t } = useTranslation();
  const song = useAtomValue(getSongAtom(songId));
  const slot = findSlot(useAtomValue(getNoteSlotsAtom(songId)), slotNumber);
  return (
    <NotePreview
      fingerprint={song?.fingerprint ?? ""}
      name={slot?.name ?? t("crew.composer.noteDeleted")}
      detail={song?.title ?? ""}
      action={
        <IconButton
          label={t("crew.composer.removeNote")}
          icon={icons.close}
          variant="plain"
          onPress={onRemove}
        />
      }
    />
  );
}

/** Appears as a draft nears the limit. */
export function DraftLength({ length }: { length: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (length < COUNTER_START_LENGTH) return null;
  const isTooLong = length > MAX_POST_LENGTH;
  const values = {
    length: formatNumber(length),
    maxLength: formatNumber(MAX_POST_LENGTH),
  };
  return (
    <Text
      role={isTooLong ? "alert" : undefined}
      variant="caption"
      color={isTooLong ? "danger" : "textSecondary"}
      isTabular
      style={styles.length}
    >
      {t(isTooLong ? "crew.composer.tooLong" : "crew.composer.length", values)}
    </Text>
  );
}

const styles = StyleSheet.create({
  length: { textAlign: "right" },
});
