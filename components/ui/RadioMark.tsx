import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

import { Icon } from "./Icon";

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && (
        <Icon symbol={icons.check} size={16} color={colors.onPrimary} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    mark: {
      width: 24,
      height: 24,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      borderWidth: 2,
      borderColor: colors.borderStrong,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
