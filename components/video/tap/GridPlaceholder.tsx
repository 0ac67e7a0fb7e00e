import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { COUNTS } from "@/components/player/grid/CountRow";
import { Text } from "@/components/ui/Text";
import { BEATS_PER_MEASURE } from "@/lib/grid/grid";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

const CELL_SIZE = 26;

/** The outline of one bar, shown until the taps give a tempo. */
export function GridPlaceholder(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <View style={styles.placeholder}>
      {!isTextEnlarged && (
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
      )}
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
      overflow: "hidden",
    },
    bar: {
      flexDirection: "row",
      gap: spacing.xs,
    },
    cell: {
      width: CELL_SIZE,
      height: CELL_SIZE,
      borderRadius: CELL_SIZE / 4,
      backgroundColor: colors.border,
    },
    round: { borderRadius: radius.full },
  }),
);
