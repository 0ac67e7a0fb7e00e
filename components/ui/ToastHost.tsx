import { useAtom, useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { icons } from "@/lib/theme/icons";
import { createThemedStyles, useTheme } from "@/lib/theme/theme";
import { radius, shadows, sizes, spacing } from "@/lib/theme/tokens";
import { overlayTopInsetAtom } from "@/lib/ui/overlay-inset";
import { toastAtom } from "@/lib/ui/toast";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

/** Shows toasts under the header, clear of the transport, sheets and the keyboard. */
export function ToastHost(): ReactNode {
  const [toast, setToast] = useAtom(toastAtom);
  const overlayTop = useAtomValue(overlayTopInsetAtom);
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const styles = useStyles();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, setToast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const top = Math.max(overlayTop, insets.top + sizes.header) + spacing.xs;
  return (
    <View role="status" style={[styles.toast, { top }]}>
      <View style={styles.content}>
        <Icon
          symbol={isError ? icons.error : icons.checkCircle}
          size={20}
          color={colors.accent}
        />
        <Text variant="bodySmallStrong" color="white" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="accent" isCompact>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    toast: {
      position: "absolute",
      left: spacing.md,
      right: spacing.md,
      flexDirection: "row",
      alignItems: "center",
      borderRadius: radius.card,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.popover,
      pointerEvents: "box-none",
    },
    content: {
      flex: 1,
      minHeight: 56,
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      padding: spacing.md,
      pointerEvents: "none",
    },
    message: { flex: 1 },
    action: {
      minHeight: sizes.touchTarget,
      justifyContent: "center",
      paddingHorizontal: spacing.lg,
    },
  }),
);
