import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";

const TABS = [
  { routeName: "index", id: "library" },
  { routeName: "crew", id: "crew" },
  { routeName: "settings", id: "settings" },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, id }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? "primary" : "textSecondary";
        const label = t(`common.tabs.${id}`);
        return (
          <Touchable
            key={id}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon symbol={icons[id]} size={24} color={colors[color]} />
            </View>
            <Text variant="label" color={color} isCompact>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      paddingHorizontal: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      height: sizes.tabBar,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
    },
    pill: {
      width: 60,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      borderRadius: radius.full,
    },
    selectedPill: { backgroundColor: colors.primaryContainer },
  }),
);
