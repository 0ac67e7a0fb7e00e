import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { librarySheetAtom } from "@/lib/library/library-sheet";
import type { Song } from "@/lib/library/song";
import { icons } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";

/** Lies over a song's card, because a screen reader cannot reach a nested button. */
export function SongMenuButton({
  song,
  style,
}: {
  song: Song;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openSheet = useSetAtom(librarySheetAtom);
  return (
    <IconButton
      label={t("library.menu.open", { title: song.title })}
      icon={() => <Icon symbol={icons.more} color={colors.textSecondary} />}
      variant="plain"
      onPress={() => openSheet({ type: "menu", song })}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: "absolute" },
});
