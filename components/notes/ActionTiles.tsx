import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { IconSymbol } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import {
  COMPACT_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from "@/lib/theme/tokens";

type TileAction = {
  label: string;
  /** A symbol, or a few characters such as "×2". */
  icon: IconSymbol | string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** A row of equally wide buttons, each with an icon above its label. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, isDestructive, ...props }) => {
        const color = isDestructive ? "danger" : "primary";
        return (
          <Touchable key={props.label} style={styles.tile} {...props}>
            {typeof icon === "string" ? (
              <Text variant="button" color={color} isCompact>
                {icon}
              </Text>
            ) : (
              <Icon symbol={icon} size={20} color={colors[color]} />
            )}
            <Text
              variant="label"
              color={color}
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {props.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: 6 },
    tile: {
      flex: 1,
      minHeight: sizes.button,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
      paddingHorizontal: spacing.xxs,
      paddingVertical: 6,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
