import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/lib/theme/tokens";

import { Text } from "./Text";

type SectionHeaderProps = {
  title: string;
  detail?: string;
  action?: ReactNode;
};

export function SectionHeader({
  title,
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xxs,
    paddingTop: 6,
  },
});
