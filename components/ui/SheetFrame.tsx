import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { useAtomValue } from "jotai";
import { useId, useLayoutEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HelpButton } from "@/components/tutorial/HelpButton";
import { TutorialScrollView } from "@/components/tutorial/TutorialScrollView";
import { icons } from "@/lib/theme/icons";
import { createThemedStyles } from "@/lib/theme/theme";
import { durationsMs, radius, spacing } from "@/lib/theme/tokens";
import type { Tutorial } from "@/lib/tutorial/tutorial";
import { overlayTopInsetAtom } from "@/lib/ui/overlay-inset";
import { useBackButton } from "@/lib/ui/use-back-button";

import { IconButton } from "./IconButton";
import { SheetPortal, useIsFrontSheet } from "./SheetHost";
import { Text } from "./Text";

const HANDLE_HEIGHT = 20;
const ANIMATION = {
  duration: durationsMs.sheet,
  easing: Easing.out(Easing.cubic),
};

export type SheetFrameProps = {
  title: string;
  overline?: string;
  tutorial?: Tutorial;
  /** Called once the user has dismissed the sheet; the caller then unmounts it. */
  onClose: () => void;
  /** When set, the sheet stays open and this is called instead of dismissing it. */
  onDismissAttempt?: () => void;
  /** Stays under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Drawn on the scrim, directly above the sheet. */
  accessory?: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet that is open while it is mounted and as tall as its content. */
export function SheetFrame({
  title,
  overline,
  tutorial,
  onClose,
  onDismissAttempt,
  footer,
  accessory,
  children,
}: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const sheetId = useId();
  const isFront = useIsFrontSheet();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const overlayTop = useAtomValue(overlayTopInsetAtom);
  const sheetIndex = useSharedValue(-1);
  const sheetTop = useSharedValue(windowHeight);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: sheetIndex.get() + 1 }));
  const accessoryStyle = useAnimatedStyle(() => ({
    height: Math.max(0, sheetTop.get()),
  }));
  const maxHeight =
    windowHeight -
    Math.max(overlayTop, insets.top + spacing.md) -
    HANDLE_HEIGHT;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.md;

  function dismissSheet(): void {
    Keyboard.dismiss();
    if (onDismissAttempt) onDismissAttempt();
    else sheetRef.current?.close();
  }

  useBackButton(dismissSheet);
  // Otherwise a field under the scrim keeps the keyboard. The sheet's own fields mount later.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetPortal>
      <View
        role="dialog"
        aria-modal={isFront}
        aria-hidden={!isFront}
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={[styles.overlay, { top: overlayTop }]}
      >
        <Animated.View style={[styles.scrim, fadeStyle]}>
          <Pressable
            aria-hidden
            focusable={false}
            onPress={dismissSheet}
            style={StyleSheet.absoluteFill}
          />
          {accessory ? (
            <Animated.View
              aria-hidden
              style={[styles.accessory, accessoryStyle]}
            >
              {accessory}
            </Animated.View>
          ) : null}
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={sheetIndex}
          animatedPosition={sheetTop}
          animationConfigs={ANIMATION}
          enableContentPanningGesture={false}
          enablePanDownToClose={!onDismissAttempt}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={onClose}
        >
          <BottomSheetView style={{ maxHeight, paddingBottom }}>
            <View style={styles.header}>
              <View style={styles.texts}>
                {overline ? (
                  <Text variant="overline" color="primary" isCompact>
                    {overline}
                  </Text>
                ) : null}
                <Text
                  role="heading"
                  variant="title"
                  isCompact
                  numberOfLines={2}
                >
                  {title}
                </Text>
              </View>
              {tutorial && <HelpButton tutorial={tutorial} />}
              <IconButton
                label={t("common.close")}
                icon={icons.close}
                variant="muted"
                onPress={dismissSheet}
              />
            </View>
            <TutorialScrollView
              // The host reuses this frame for a sheet that replaces it, which must start at the top.
              key={sheetId}
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              {children}
            </TutorialScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </BottomSheetView>
        </BottomSheet>
      </View>
    </SheetPortal>
  );
}

/** Replaces the library's background and handle, which announce themselves in English. */
function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, overflow: "hidden" },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    accessory: {
      justifyContent: "flex-end",
      paddingBottom: spacing.md,
      pointerEvents: "none",
    },
    background: {
      ...StyleSheet.absoluteFill,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
      pointerEvents: "none",
    },
    handle: {
      height: HANDLE_HEIGHT,
      alignItems: "center",
      justifyContent: "center",
    },
    grabber: {
      width: 40,
      height: 5,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.sm,
    },
    texts: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.xxs },
    body: { flexGrow: 0, flexShrink: 1 },
    content: {
      gap: 10,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
  }),
);
