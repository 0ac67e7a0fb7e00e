import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { IconButton } from "@/components/ui/IconButton";
import { PhraseStrip } from "@/components/ui/PhraseStrip";
import type { NoteSlot } from "@/lib/notes/note-slots";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { spacing } from "@/lib/theme/tokens";

import { ActionTiles } from "./ActionTiles";
import { SlotRow } from "./SlotRow";

export type SlotAction =
  "load" | "expand" | "overwrite" | "rename" | "export" | "delete";

type UsedSlotProps = {
  slot: NoteSlot;
  isLoaded: boolean;
  isExpanded: boolean;
  canSave: boolean;
  onAction: (action: SlotAction) => void;
};

/** A slot that loads when pressed, and shows its other actions when expanded. */
export function UsedSlot({
  slot,
  isLoaded,
  isExpanded,
  canSave,
  onAction,
}: UsedSlotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={isLoaded && styles.loaded}>
      <View style={styles.header}>
        <View style={styles.row}>
          <SlotRow
            slot={slot}
            isLoaded={isLoaded}
            onPress={() => onAction("load")}
          />
        </View>
        {isLoaded && (
          <View style={styles.badge}>
            <Badge label={t("notes.slots.loaded")} icon={icons.checkCircle} />
          </View>
        )}
        {!isExpanded && (
          <IconButton
            label={t("notes.slots.showActions", { name: slot.name })}
            icon={icons.more}
            variant="plain"
            onPress={() => onAction("expand")}
          />
        )}
      </View>
      {isExpanded && (
        <View style={styles.details}>
          <PhraseStrip phraseBeatCounts={slot.phraseBeatCounts} />
          <ActionTiles
            actions={[
              {
                label: t("common.save"),
                icon: icons.save,
                disabled: !canSave,
                onPress: () => onAction("overwrite"),
              },
              {
                label: t("common.rename"),
                icon: icons.edit,
                onPress: () => onAction("rename"),
              },
              {
                label: t("notes.slots.export"),
                icon: icons.share,
                onPress: () => onAction("export"),
              },
              {
                label: t("common.delete"),
                icon: icons.delete,
                isDestructive: true,
                onPress: () => onAction("delete"),
              },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    loaded: { backgroundColor: colors.primaryContainer },
    header: {
      flexDirection: "row",
      alignItems: "center",
      paddingRight: spacing.xs,
    },
    row: { flex: 1 },
    badge: { paddingRight: spacing.xs },
    details: {
      gap: 10,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
  }),
);
