import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { getLabelColor } from "@/lib/formation/dancer-colors";
import type { Dancer } from "@/lib/formation/formation";
import { useTheme } from "@/lib/theme/theme";
import { fonts, radius } from "@/lib/theme/tokens";
import { countCharacters } from "@/lib/ui/text";

/** Font sizes in diameters, by the label's character count. */
const FONT_SIZE_RATIOS = [0.44, 0.44, 0.38, 0.3];
const OUTLINE_WIDTH_RATIO = 0.055;

type DancerBadgeProps = {
  dancer: Pick<Dancer, "label" | "color">;
  diameter: number;
  hasOutline?: boolean;
};

export function DancerBadge({
  dancer: { label, color },
  diameter,
  hasOutline,
}: DancerBadgeProps): ReactNode {
  const { colors } = useTheme();
  const fontSize = diameter * FONT_SIZE_RATIOS[countCharacters(label)];
  return (
    <View
      style={[
        styles.badge,
        { width: diameter, height: diameter, backgroundColor: color },
        hasOutline && {
          borderWidth: diameter * OUTLINE_WIDTH_RATIO,
          borderColor: colors.white,
        },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          styles.label,
          // The box is wider than the badge, so that wide letters never wrap.
          { width: 2 * diameter, fontSize, color: getLabelColor(color) },
        ]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  label: {
    fontFamily: fonts.extraBold,
    letterSpacing: -0.2,
    textAlign: "center",
    includeFontPadding: false,
    pointerEvents: "none",
  },
});
