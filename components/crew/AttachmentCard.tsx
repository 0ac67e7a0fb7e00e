import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { useDownloadNote } from "@/lib/crew/attachment-queries";
import type { Attachment } from "@/lib/crew/crew-types";
import { useFormatters } from "@/lib/i18n/formatters";
import { useOpenNote } from "@/lib/notes/use-open-note";
import { toastAtom } from "@/lib/ui/toast";

import { NotePreview } from "./NotePreview";

const NO_BREAK_SPACE = "\u00A0";

type AttachmentCardProps = { crewId: string; attachment: Attachment };

export function AttachmentCard({
  crewId,
  attachment,
}: AttachmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatBpm } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const showToast = useSetAtom(toastAtom);
  const openNote = useOpenNote();
  const download = useDownloadNote(crewId);
  const tempo = formatBpm(attachment.bpm).replace(" ", NO_BREAK_SPACE);

  function importNote(): void {
    download.mutate(attachment.id, {
      onSuccess: (text) => openNote(text),
      onError: (error) =>
        showToast({ message: getErrorMessage(error), isError: true }),
    });
  }

  return (
    <NotePreview
      fingerprint={attachment.fingerprint}
      name={attachment.slotName}
      detail={`${attachment.songTitle} · ${tempo}`}
      phraseBeatCounts={attachment.phraseBeatCounts}
      action={
        <Button
          label={t("crew.post.import")}
          aria-label={t("crew.post.importNote", { name: attachment.slotName })}
          isSmall
          // The list recycles this card for other posts.
          isLoading={download.isPending && download.variables === attachment.id}
          onPress={importNote}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "45%" },
});
