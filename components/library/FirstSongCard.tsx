import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { StateCard } from "@/components/ui/StateCard";
import { useAddSongFile } from "@/lib/library/use-add-song-file";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

import { CountTilesArtwork } from "./CountTilesArtwork";

export function FirstSongCard(): ReactNode {
  const { t } = useTranslation();
  const addSongFile = useAddSongFile();
  return (
    <StateCard
      title={t("library.empty.title")}
      body={t("library.empty.body")}
      artwork={<CountTilesArtwork />}
    >
      <View style={styles.actions}>
        <Button
          label={t("library.add.file")}
          icon={icons.addFile}
          onPress={addSongFile}
          style={styles.action}
        />
        <Button
          label={t("library.add.video")}
          icon={icons.link}
          variant="tonal"
          onPress={() => router.navigate("/add-video")}
          style={styles.action}
        />
      </View>
    </StateCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
});
