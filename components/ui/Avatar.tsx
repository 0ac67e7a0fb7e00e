import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";
import { pickByHash } from "@/lib/ui/text";

import { Text } from "./Text";

export function Avatar({
  handle,
  size = 36,
}: {
  handle: string;
  size?: number;
}): ReactNode {
  const tone = pickByHash(handle, Object.values(useTheme().tones));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tone.solid },
      ]}
    >
      <Text
        variant="headline"
        allowFontScaling={false}
        style={{ color: tone.onSolid, fontSize: size * 0.35 }}
      >
        {[...handle].slice(0, 2).join("").toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
