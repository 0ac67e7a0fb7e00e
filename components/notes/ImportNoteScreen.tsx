import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StateCard } from "@/components/ui/StateCard";
import { noteImportAtom, readNoteImportAtom } from "@/lib/notes/note-import";
import { usePickNoteFile } from "@/lib/notes/use-open-note";
import { useServices } from "@/lib/services/services";
import { icons } from "@/lib/theme/icons";

import { ImportHeader } from "./ImportHeader";
import { ImportPreview } from "./ImportPreview";
import { ImportResult } from "./ImportResult";

export function ImportNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const noteImport = useAtomValue(noteImportAtom);
  const readNoteImport = useSetAtom(readNoteImportAtom);
  const pickNoteFile = usePickNoteFile();

  useEffect(() => {
    void readNoteImport(filePicker);
  }, [noteImport, filePicker, readNoteImport]);

  if (noteImport?.status === "open") {
    const { note } = noteImport;
    // The key discards the song chosen for an earlier note.
    return <ImportPreview key={note.fingerprint} note={note} />;
  }
  if (noteImport?.status === "saved") return <ImportResult {...noteImport} />;
  if (noteImport?.status === "unread") {
    return (
      <Screen header={<ImportHeader />}>
        <StateCard title={t("notes.import.opening")} isLoading />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={t(noteImport ? "notes.import.pickAnother" : "notes.import.pick")}
        icon={icons.openFile}
        onPress={pickNoteFile}
      />
      <Button
        label={t("notes.import.backToLibrary")}
        variant="text"
        onPress={() => router.dismissTo("/")}
      />
    </>
  );
  return (
    <Screen header={<ImportHeader />} footer={footer}>
      {noteImport ? (
        <StateCard
          title={t("notes.import.failed")}
          body={t(`notes.import.reason.${noteImport.reason}`)}
          icon={icons.error}
          tint="danger"
        >
          <View style={styles.badge}>
            <Badge
              label={t("notes.import.unchanged")}
              icon={icons.checkCircle}
              tint="success"
            />
          </View>
        </StateCard>
      ) : (
        <StateCard
          title={t("notes.import.emptyTitle")}
          body={t("notes.import.emptyBody")}
          icon={icons.notes}
          tint="violet"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: "center" } });
