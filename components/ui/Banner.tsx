import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { icons, type IconSymbol } from "@/lib/theme/icons";
import { useTheme } from "@/lib/theme/theme";
import { radius, sizes, spacing } from "@/lib/theme/tokens";
import { useAnnouncement } from "@/lib/ui/use-announcement";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { getTintColors } from "./tint";
import { Touchable } from "./Touchable";

/** An action whose label would leave less than this wraps to its own line. */
const MIN_CONTENT_WIDTH = 190;

const DEFAULT_ICONS = {
  primary: icons.info,
  success: icons.checkCircle,
  warning: icons.warning,
  danger: icons.error,
};

type BannerProps = {
  message: string;
  tint?: keyof typeof DEFAULT_ICONS;
  icon?: IconSymbol;
  /** Shown as its icon if it has one, and as its label otherwise. */
  action?: { label: string; icon?: IconSymbol; onPress: () => void };
};

export function Banner({
  message,
  tint = "danger",
  icon = DEFAULT_ICONS[tint],
  action,
}: BannerProps): ReactNode {
  const { backgroundColor, color } = getTintColors(useTheme(), tint);
  useAnnouncement(message);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.content}>
        <Icon symbol={icon} size={20} color={color} />
        <Text variant="bodySmallStrong" style={[styles.message, { color }]}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          {action.icon ? (
            <Icon symbol={action.icon} size={20} color={color} />
          ) : (
            <Text
              variant="bodySmallStrong"
              style={[styles.actionLabel, { color }]}
            >
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  content: {
    flexGrow: 1,
    flexBasis: MIN_CONTENT_WIDTH,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -spacing.sm,
  },
  actionLabel: {
    paddingHorizontal: spacing.sm,
    textDecorationLine: "underline",
  },
});
