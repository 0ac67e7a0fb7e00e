import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BarPreview } from "@/components/player/grid/BarPreview";
import { Text } from "@/components/ui/Text";
import { getBarNumber } from "@/lib/grid/counting";
import type { Grid } from "@/lib/grid/grid";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

/** The bar of `beatIndex`, lit above a sheet that may cover it in the grid. */
export function SelectedBar({
  grid,
  beatIndex,
}: {
  grid: Grid;
  beatIndex: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text
        variant="label"
        isCentered
        isTabular
        allowFontScaling={false}
        style={styles.barNumber}
      >
        {getBarNumber(grid, beatIndex)}
      </Text>
      <View style={styles.cells}>
        <BarPreview beatIndex={beatIndex} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      marginHorizontal: spacing.xxs,
      paddingVertical: 6,
      paddingRight: 6,
      borderRadius: radius.cardLarge,
      backgroundColor: colors.surface,
    },
    barNumber: { width: 30 },
    cells: { flex: 1 },
  }),
);
