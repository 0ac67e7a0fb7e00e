import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Dancers } from "@/components/ui/artwork/Dancers";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

const STAGE_WIDTH = 390;
const STAGE_HEIGHT = 300;
const TILE_SIZE = 44;

const COUNT_TILES = [
  { count: 5, tone: "violet", left: 22, top: 124, rotate: "-14deg" },
  { count: 6, tone: "teal", left: 58, top: 38, rotate: "-8deg" },
  { count: 7, tone: "red", left: 278, top: 26, rotate: "10deg" },
  { count: 8, tone: "plum", left: 328, top: 146, rotate: "12deg" },
] as const;

/** Fills the height that the form leaves, and scales the drawing to fit it. */
export function WelcomeArtwork(): ReactNode {
  const { colors, tones } = useTheme();
  const [scale, setScale] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(
          Math.min(layout.width / STAGE_WIDTH, layout.height / STAGE_HEIGHT),
        )
      }
    >
      <View style={[styles.stage, { transform: [{ scale }] }]}>
        <Rings
          color={colors.accent}
          opacity={0.16}
          radii={[250, 196]}
          centerY="57%"
        />
        <Rings color={colors.accent} opacity={1} radii={[140]} centerY="57%" />
        <View>
          <Dancers height={256} />
        </View>
        {COUNT_TILES.map(({ count, tone, left, top, rotate }) => (
          <View
            key={count}
            style={[
              styles.tile,
              count === 8 && styles.roundTile,
              {
                left,
                top,
                backgroundColor: tones[tone].solid,
                transform: [{ rotate }],
              },
            ]}
          >
            <Text
              variant="title"
              allowFontScaling={false}
              style={{ color: tones[tone].onSolid }}
            >
              {count}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    alignItems: "center",
    pointerEvents: "none",
  },
  stage: {
    position: "absolute",
    bottom: 0,
    width: STAGE_WIDTH,
    height: STAGE_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 8,
    transformOrigin: "bottom",
  },
  tile: {
    position: "absolute",
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  roundTile: { borderRadius: radius.full },
});
