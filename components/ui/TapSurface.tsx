import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, spacing } from "@/lib/theme/tokens";

import { Icon } from "./Icon";
import { Rings } from "./Rings";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** TalkBack activates a control without a touch, so it fires no responder event. */
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

type TapSurfaceProps = {
  label: string;
  title: string;
  /** Shown in place of the dots that count the taps. */
  hint?: string;
  tapCount: number;
  maxTapCount: number;
  /** Called as the finger lands, with the event's `timeStamp`. */
  onTap: (timeStamp: number) => void;
  style?: StyleProp<ViewStyle>;
};

/** A large pad for tapping in time. */
export function TapSurface({
  label,
  title,
  hint,
  tapCount,
  maxTapCount,
  onTap,
  style,
}: TapSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ timeStamp }) => onTap(timeStamp)}
      // Unlike onPressIn, this has no delay and also reports a second finger.
      onResponderStart={({ timeStamp }) => onTap(timeStamp)}
      style={[styles.pad, style]}
    >
      <Rings color={colors.black} opacity={0.1} radii={[175, 135, 90]} />
      <Icon symbol={icons.tap} size={38} color={colors.accent} />
      <Text variant="title" color="white" isCentered>
        {title}
      </Text>
      {hint ? (
        <Text variant="bodySmall" color="white" isCentered>
          {hint}
        </Text>
      ) : (
        <View style={styles.dots}>
          {Array.from({ length: maxTapCount }, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index < tapCount && styles.filledDot]}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    pad: {
      minHeight: 124,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
      overflow: "hidden",
      padding: spacing.md,
      borderRadius: radius.countCard,
      backgroundColor: colors.brand,
    },
    dots: { height: 18, flexDirection: "row", alignItems: "center", gap: 6 },
    dot: {
      width: 10,
      height: 10,
      borderRadius: radius.full,
      borderWidth: 1.5,
      borderColor: colors.white,
    },
    filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  }),
);
