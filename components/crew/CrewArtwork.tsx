import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Logo } from "@/components/ui/artwork/Logo";
import { Rings } from "@/components/ui/Rings";
import { Text } from "@/components/ui/Text";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius } from "@/lib/theme/tokens";

const MAX_HEIGHT = 256;
/** On a short phone the circle shrinks, so that the card's button stays on screen. */
const MAX_WINDOW_SHARE = 0.3;
const CIRCLE_RADIUS = 84;
const DOT_SIZE = 46;

/** Clockwise from the lower left. The eighth position, at the bottom, is the user's. */
const DANCERS = [
  { initials: "LU", tone: "red" },
  { initials: "DI", tone: "teal" },
  { initials: "MA", tone: "amber" },
  { initials: "NU", tone: "violet" },
  { initials: "AN", tone: "sky" },
  { initials: "TE", tone: "orange" },
  { initials: "SO", tone: "lime" },
] as const;

function getDotPosition(positionIndex: number) {
  const angle = (2 * Math.PI * positionIndex) / (DANCERS.length + 1);
  return {
    left: CIRCLE_RADIUS * (1 - Math.sin(angle)) - DOT_SIZE / 2,
    top: CIRCLE_RADIUS * (1 + Math.cos(angle)) - DOT_SIZE / 2,
  };
}

/** Dancers in a rueda around the logo, with a place left for the user. */
export function CrewArtwork(): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_HEIGHT, windowHeight * MAX_WINDOW_SHARE);
  const transform = [{ scale: height / MAX_HEIGHT }];
  return (
    <View aria-hidden style={[styles.artwork, { height }]}>
      <Rings color={tones.violet.solid} opacity={0.06} radii={[196, 146]} />
      <View style={[styles.circle, { transform }]}>
        <Logo size={56} />
        {DANCERS.map(({ initials, tone }, index) => (
          <View
            key={initials}
            style={[
              styles.dot,
              getDotPosition(index + 1),
              { backgroundColor: tones[tone].solid },
            ]}
          >
            <Text
              variant="bodyStrong"
              allowFontScaling={false}
              style={{ color: tones[tone].onSolid }}
            >
              {initials}
            </Text>
          </View>
        ))}
        <View style={[styles.dot, styles.userDot, getDotPosition(0)]}>
          <Text
            variant="caption"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ color: tones.violet.onTint }}
          >
            {t("crew.you")}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) =>
  StyleSheet.create({
    artwork: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: tones.violet.tint,
    },
    circle: {
      width: 2 * CIRCLE_RADIUS,
      height: 2 * CIRCLE_RADIUS,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: tones.violet.tint,
    },
    dot: {
      position: "absolute",
      width: DOT_SIZE,
      height: DOT_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      borderWidth: 3,
      borderColor: colors.surface,
    },
    userDot: {
      borderWidth: 2,
      borderStyle: "dashed",
      borderColor: tones.violet.onTint,
      backgroundColor: colors.surface,
    },
  }),
);
