import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { LimitedTextScale, Text } from "@/components/ui/Text";
import { createThemedStyles } from "@/lib/theme/theme";
import { radius, shadows, spacing } from "@/lib/theme/tokens";
import { placeCard } from "@/lib/tutorial/placement";
import { useTargetFrame } from "@/lib/tutorial/targets";
import { finishTutorialAtom, type Tutorial } from "@/lib/tutorial/tutorial";
import { overlayTopInsetAtom } from "@/lib/ui/overlay-inset";
import { useAnnouncement } from "@/lib/ui/use-announcement";
import { useBackButton } from "@/lib/ui/use-back-button";

import { Spotlight } from "./Spotlight";

const ARROW_SIZE = 18;
const ARROW_MARGIN = 34;
/** With less height, as under a video, a regular card would cover its target. */
const MIN_REGULAR_AREA_HEIGHT = 620;

/** The keyboard would cover the card. A field with `autoFocus` can open it after the tutorial. */
function useHiddenKeyboard(): void {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useEffect(() => {
    if (isKeyboardVisible) Keyboard.dismiss();
  }, [isKeyboardVisible]);
}

export function TutorialOverlay({
  tutorial,
}: {
  tutorial: Tutorial;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const overlayTop = useAtomValue(overlayTopInsetAtom);
  const finishTutorial = useSetAtom(finishTutorialAtom);
  const [stepIndex, setStepIndex] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const step = tutorial.steps[stepIndex];
  const target = useTargetFrame(step.target);
  const closeTutorial = (): void => finishTutorial(tutorial);
  useBackButton(closeTutorial);
  useHiddenKeyboard();
  useAnnouncement(`${t(step.titleKey)}\n${t(step.bodyKey)}`);

  const stepCount = tutorial.steps.length;
  const isLastStep = stepIndex === stepCount - 1;
  const minY = Math.max(overlayTop, insets.top) + spacing.sm;
  const maxY = window.height - insets.bottom - spacing.sm;
  const isDense = maxY - minY < MIN_REGULAR_AREA_HEIGHT;
  const { cardTop, arrowEdge } = placeCard(target, cardHeight, minY, maxY);
  const targetCenterX = target ? target.x + target.width / 2 : 0;
  const arrowX = Math.min(
    Math.max(targetCenterX, ARROW_MARGIN),
    window.width - ARROW_MARGIN,
  );
  const arrowY = arrowEdge === "top" ? cardTop : cardTop + cardHeight;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t("common.tutorial.label")}
      onAccessibilityEscape={closeTutorial}
      style={styles.overlay}
    >
      <Spotlight target={target} top={overlayTop} />
      <View
        aria-live="polite"
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={[
          styles.card,
          isDense && styles.denseCard,
          {
            top: cardTop,
            maxHeight: maxY - minY,
            opacity: cardHeight > 0 ? 1 : 0,
          },
        ]}
      >
        <ScrollView
          contentContainerStyle={{ gap: isDense ? spacing.xs : spacing.md }}
        >
          <LimitedTextScale>
            <View style={styles.row}>
              <IconTile
                icon={step.icon}
                tint="amber"
                size={isDense ? 36 : 44}
              />
              <View style={styles.texts}>
                <Text variant="overline" color="primary">
                  {stepCount === 1
                    ? t(tutorial.nameKey)
                    : t("common.tutorial.progress", {
                        name: t(tutorial.nameKey),
                        step: stepIndex + 1,
                        total: stepCount,
                      })}
                </Text>
                <Text role="heading" variant={isDense ? "headline" : "title"}>
                  {t(step.titleKey)}
                </Text>
              </View>
            </View>
          </LimitedTextScale>
          <Text variant={isDense ? "bodySmall" : "body"} color="textSecondary">
            {t(step.bodyKey)}
          </Text>
        </ScrollView>
        <LimitedTextScale>
          <View style={styles.row}>
            <View style={styles.dots}>
              {stepCount > 1 &&
                tutorial.steps.map((_, index) => (
                  <View
                    key={index}
                    style={[
                      styles.dot,
                      index <= stepIndex && styles.reachedDot,
                    ]}
                  />
                ))}
            </View>
            {!isLastStep && (
              <Button
                label={t("common.tutorial.skip")}
                variant="text"
                isSmall
                onPress={closeTutorial}
                style={styles.skipButton}
              />
            )}
            <Button
              label={t(
                isLastStep ? "common.tutorial.finish" : "common.tutorial.next",
              )}
              isSmall
              onPress={
                isLastStep ? closeTutorial : () => setStepIndex(stepIndex + 1)
              }
              style={styles.nextButton}
            />
          </View>
        </LimitedTextScale>
      </View>
      {arrowEdge && (
        <View style={[styles.arrow, { left: arrowX, top: arrowY }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  // The dark `surface` is too close to the scrim.
  const backgroundColor = isDark ? colors.inverseSurface : colors.surface;
  return StyleSheet.create({
    overlay: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
    card: {
      position: "absolute",
      left: spacing.md,
      right: spacing.md,
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.cardLarge,
      backgroundColor,
      boxShadow: shadows.popover,
    },
    denseCard: { gap: spacing.xs, paddingVertical: spacing.md },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    texts: { flex: 1, gap: spacing.xxs },
    dots: { flex: 1, flexDirection: "row", gap: spacing.xs },
    dot: {
      flexShrink: 1,
      width: 20,
      height: 8,
      borderRadius: radius.full,
      backgroundColor: isDark ? colors.borderStrong : colors.border,
    },
    reachedDot: { backgroundColor: colors.primary },
    skipButton: { flexShrink: 1 },
    nextButton: { paddingHorizontal: spacing.xl },
    arrow: {
      position: "absolute",
      width: ARROW_SIZE,
      height: ARROW_SIZE,
      margin: -ARROW_SIZE / 2,
      borderRadius: 3,
      backgroundColor,
      transform: [{ rotate: "45deg" }],
    },
  });
});
