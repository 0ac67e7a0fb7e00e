import { useAtom } from "jotai";
import { startTransition, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { TextField } from "@/components/ui/TextField";
import { searchQueryAtom } from "@/lib/library/library-items";
import { icons } from "@/lib/theme/icons";
import { spacing } from "@/lib/theme/tokens";

export function SearchField(): ReactNode {
  const { t } = useTranslation();
  const [appliedQuery, applyQuery] = useAtom(searchQueryAtom);
  const [query, setQuery] = useState(appliedQuery);

  function changeQuery(text: string): void {
    setQuery(text);
    // The list renders at low priority, so that typing never waits for it.
    startTransition(() => applyQuery(text));
  }

  return (
    <View style={styles.container}>
      <TextField
        label={t("library.search.label")}
        isLabelHidden
        placeholder={t("library.search.label")}
        icon={icons.search}
        value={query}
        onChangeText={changeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          query !== "" && (
            <IconButton
              label={t("library.search.clear")}
              icon={icons.close}
              variant="plain"
              onPress={() => changeQuery("")}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
