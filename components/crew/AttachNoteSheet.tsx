import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StateCard } from "@/components/ui/StateCard";
import { allSongSlotsAtom } from "@/lib/crew/crew-songs";
import type { SlotReference } from "@/lib/crew/drafts";
import { icons } from "@/lib/theme/icons";

import { SongPickerSheet } from "./SongPickerSheet";

type AttachNoteSheetProps = {
  /** This song's notes are listed first. */
  fingerprint: string | null;
  onSelect: (slot: SlotReference) => void;
  onClose: () => void;
};

export function AttachNoteSheet({
  fingerprint,
  onSelect,
  onClose,
}: AttachNoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const rows = useAtomValue(allSongSlotsAtom).map(
    ({ song, slot: { slotNumber, name } }) => ({
      key: `${song.id}/${slotNumber}`,
      song,
      title: name,
      subtitle: song.title,
      onSelect: () => onSelect({ songId: song.id, slotNumber }),
    }),
  );
  return (
    <SongPickerSheet
      title={t("crew.attach.title")}
      body={t("crew.attach.body")}
      rows={[
        ...rows.filter(({ song }) => song.fingerprint === fingerprint),
        ...rows.filter(({ song }) => song.fingerprint !== fingerprint),
      ]}
      emptyState={
        <StateCard
          title={t("crew.attach.emptyTitle")}
          body={t("crew.attach.emptyBody")}
          icon={icons.notes}
          tint="violet"
        />
      }
      onClose={onClose}
    />
  );
}
