import { SymbolView } from "expo-symbols";
import semiBold from "expo-symbols/androidWeights/semiBold";
import type { ReactNode } from "react";
import { PixelRatio, Platform, View } from "react-native";

import type { IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";

const WEIGHT = { ios: "semibold", android: semiBold } as const;

/** SF Symbols fill their whole box, while Material Symbols leave a margin. */
const SF_SYMBOL_SCALE = 0.84;

type IconProps = { symbol: IconSymbol; size?: number; color?: string };

export function Icon({ symbol, size = 22, color }: IconProps): ReactNode {
  const { colors } = useTheme();
  // Android draws the symbol as text, which the user's font scale would push out of its box.
  const isSfSymbol = Platform.OS === "ios";
  const glyphSize = isSfSymbol
    ? size * SF_SYMBOL_SCALE
    : size / PixelRatio.getFontScale();
  const box = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[box, { alignItems: "center", justifyContent: "center" }]}
    >
      <SymbolView
        name={{ ...symbol, web: symbol.android }}
        size={glyphSize}
        style={isSfSymbol ? undefined : box}
        tintColor={color ?? colors.textPrimary}
        weight={WEIGHT}
      />
    </View>
  );
}
