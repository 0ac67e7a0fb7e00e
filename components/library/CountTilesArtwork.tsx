import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

const TILES = [
  {
    toneName: "red",
    size: 62,
    rotate: "-10deg",
    top: 8,
    borderRadius: radius.card,
  },
  {
    toneName: "violet",
    size: 57,
    rotate: "5deg",
    top: -8,
    borderRadius: radius.card,
  },
  {
    toneName: "teal",
    size: 56,
    rotate: "-5deg",
    top: 11,
    borderRadius: radius.card,
  },
  {
    toneName: "amber",
    size: 54,
    rotate: "9deg",
    top: -7,
    borderRadius: radius.full,
  },
] as const;

export function CountTilesArtwork(): ReactNode {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.stage, { backgroundColor: tones.amber.tint }]}
    >
      <Rings
        color={tones.amber.solid}
        opacity={0.13}
        radii={[190, 140, 90]}
        centerY="115%"
      />
      {TILES.map(({ toneName, size, rotate, ...shape }, tileIndex) => (
        <View
          key={toneName}
          style={[
            styles.tile,
            shape,
            {
              width: size,
              height: size,
              backgroundColor: tones[toneName].solid,
              transform: [{ rotate }],
            },
          ]}
        >
          <Text
            variant="display"
            allowFontScaling={false}
            style={{ color: tones[toneName].onSolid }}
          >
            {tileIndex + 1}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: 132,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    overflow: "hidden",
  },
  tile: { alignItems: "center", justifyContent: "center" },
});
