import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";

import { Icon } from "./Icon";
import { getTintColors, type Tint } from "./tint";

type IconTileProps = { icon: IconSymbol; tint?: Tint; size?: number };

export function IconTile({
  icon,
  tint = "primary",
  size = 34,
}: IconTileProps): ReactNode {
  const { backgroundColor, color } = getTintColors(useTheme(), tint);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor,
        },
      ]}
    >
      <Icon symbol={icon} size={Math.round(size * 0.58)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
