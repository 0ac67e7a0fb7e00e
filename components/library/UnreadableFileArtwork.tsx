import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Rings } from "@/components/ui/Rings";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, shadows, spacing } from "@/lib/theme/tokens";

const SOUND_HEIGHTS = [14, 30, 48, 26, 62, 40, 70, 34, 54, 24, 16];
const SILENCE_HEIGHT = 4.5;

/** A waveform that goes flat after a crossed-out note. */
export function UnreadableFileArtwork(): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stage}>
      <Rings color={tones.red.solid} opacity={0.05} radii={[170, 120, 72]} />
      {SOUND_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.column, { height }]} />
      ))}
      <View style={styles.tile}>
        <Icon symbol={icons.musicOff} size={38} color={colors.danger} />
      </View>
      {SOUND_HEIGHTS.map((_, index) => (
        <View key={index} style={[styles.column, styles.silentColumn]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    stage: {
      height: 140,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 5,
      overflow: "hidden",
      backgroundColor: colors.dangerContainer,
    },
    column: {
      width: SILENCE_HEIGHT,
      borderRadius: radius.full,
      backgroundColor: tones.red.solid,
    },
    silentColumn: { height: SILENCE_HEIGHT, opacity: 0.4 },
    tile: {
      width: 72,
      height: 72,
      marginHorizontal: spacing.xs,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.cardLarge,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
      transform: [{ rotate: "-6deg" }],
    },
  }),
);
