import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/lib/i18n/formatters";
import type { NoteSlot } from "@/lib/notes/note-slots";
import { createThemedStyles } from "@/lib/theme/theme";

type SlotNumberProps = {
  slotNumber: number;
  state: "empty" | "used" | "loaded";
};

const NUMBER_COLORS = {
  empty: "textSecondary",
  used: "primary",
  loaded: "onPrimary",
} as const;

export function SlotNumber({ slotNumber, state }: SlotNumberProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[state]]}>
      <Text
        variant="bodySmallStrong"
        color={NUMBER_COLORS[state]}
        isCompact
        isTabular
      >
        {slotNumber}
      </Text>
    </View>
  );
}

type SlotRowProps = Omit<ListRowProps, "title" | "subtitle" | "leading"> & {
  slot: NoteSlot;
  isLoaded?: boolean;
};

/** A used slot: its number, name, date and contents. */
export function SlotRow({ slot, isLoaded, ...props }: SlotRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const day = formatDay(slot.updatedAt);
  const details = [
    t(
      slot.importedFrom === null
        ? "notes.slots.updated"
        : "notes.slots.imported",
      { day },
    ),
    t("notes.memoCount", { count: slot.memoCount }),
    ...(slot.hasFormation ? [t("notes.formation")] : []),
  ];
  return (
    <ListRow
      title={slot.name}
      subtitle={details.join(" · ")}
      leading={
        <SlotNumber
          slotNumber={slot.slotNumber}
          state={isLoaded ? "loaded" : "used"}
        />
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tile: {
      width: 30,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 9,
    },
    empty: {
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.borderStrong,
    },
    used: { backgroundColor: colors.primaryContainer },
    loaded: { backgroundColor: colors.primary },
  }),
);
