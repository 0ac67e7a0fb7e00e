import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { SlotNumber } from "./SlotRow";

type EmptySlotsProps = {
  slotNumbers: number[];
  disabled: boolean;
  onSelect: (slotNumber: number) => void;
};

export function EmptySlots({
  slotNumbers,
  disabled,
  onSelect,
}: EmptySlotsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {slotNumbers.map((slotNumber) => (
        <Touchable
          key={slotNumber}
          label={t("notes.slots.emptyLabel", { slotNumber })}
          disabled={disabled}
          onPress={() => onSelect(slotNumber)}
          style={styles.slot}
        >
          <SlotNumber slotNumber={slotNumber} state="empty" />
          <Text
            variant="bodySmall"
            color="textSecondary"
            isCompact
            style={styles.label}
          >
            {t("notes.slots.empty")}
          </Text>
          <Icon symbol={icons.add} size={20} color={colors.primary} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    grid: {
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      rowGap: spacing.sm,
    },
    slot: {
      width: "49%",
      minHeight: 48,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.background,
    },
    label: { flex: 1 },
  }),
);
