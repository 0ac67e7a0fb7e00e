import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COUNTS } from "@/components/player/grid/CountRow";
import { Text } from "@/components/ui/Text";
import { BEATS_PER_MEASURE } from "@/lib/grid/grid";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const CELL_SIZE = 34;

/** The outline of one bar, shown until the taps give a tempo. */
export function GridPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.placeholder}>
      <View style={styles.bar}>
        {COUNTS.map((count) => (
          <View
            key={count}
            style={[
              styles.cell,
              count % BEATS_PER_MEASURE === 0 && styles.round,
            ]}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary" isCompact>
        {t("video.tap.gridPlaceholder")}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    placeholder: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
      paddingVertical: spacing.xs,
      overflow: "hidden",
    },
    bar: {
      flexBasis: CELL_SIZE,
      flexShrink: 1,
      flexDirection: "row",
      gap: spacing.xs,
    },
    cell: {
      width: CELL_SIZE,
      borderRadius: radius.cell,
      backgroundColor: colors.border,
    },
    round: { borderRadius: radius.full },
  }),
);
