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
import { useIsTextEnlarged } from "@/lib/ui/use-is-text-enlarged";

type TileAction = {
  label: string;
  /** A symbol, or a few characters such as "×2". */
  icon: IconSymbol | string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
};

/** Tiles are equally wide unless a label has a longer word, which would break in the middle. */
const MAX_EQUAL_WIDTH_WORD_LENGTH = 8;

function getFlexGrow(label: string): number {
  const wordLengths = label.split(" ").map((word) => word.length);
  return Math.max(MAX_EQUAL_WIDTH_WORD_LENGTH, ...wordLengths);
}

/** A row of buttons, each with an icon above its label. Enlarged text gets two columns. */
export function ActionTiles({ actions }: { actions: TileAction[] }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const flexBasis = useIsTextEnlarged() ? "40%" : 0;
  return (
    <View style={styles.row}>
      {actions.map(({ icon, isDestructive, ...props }) => {
        const color = isDestructive ? "danger" : "primary";
        return (
          <Touchable
            key={props.label}
            style={[
              styles.tile,
              { flexBasis, flexGrow: getFlexGrow(props.label) },
            ]}
            {...props}
          >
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
    row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
    tile: {
      minHeight: sizes.button,
      alignItems: "center",
      gap: spacing.xxs,
      paddingHorizontal: spacing.xxs,
      paddingVertical: 7,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
