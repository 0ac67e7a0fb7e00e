import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { addOpacity } from "@/lib/theme/colors";
import type { IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { radius, sizes } from "@/lib/theme/tokens";

import { getButtonColors, type ButtonVariant } from "./button-colors";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type IconButtonProps = Omit<TouchableProps, "children"> & {
  /** A symbol, or a function that draws a custom glyph in the given colour. */
  icon: IconSymbol | ((color: string) => ReactNode);
  variant?: ButtonVariant;
  /** On a coloured background: the glyph's colour, over a translucent fill. */
  overlayColor?: string;
};

export function IconButton({
  icon,
  variant = "outlinePrimary",
  overlayColor,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { color, ...surface } = overlayColor
    ? {
        color: overlayColor,
        backgroundColor: addOpacity(colors.white, 0.22),
        borderColor: "transparent",
      }
    : getButtonColors(colors, variant);
  return (
    <Touchable style={[styles.button, surface, style]} {...props}>
      {typeof icon === "function" ? (
        icon(color)
      ) : (
        <Icon symbol={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
