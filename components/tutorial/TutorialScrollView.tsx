import { useAtomValue } from "jotai";
import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { View, type ScrollViewProps } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";

import { spacing } from "@/lib/theme/tokens";
import { ScrollToTargetContext } from "@/lib/tutorial/targets";
import { activeTutorialAtom } from "@/lib/tutorial/tutorial";

/** Scrolls to each of its `TutorialTarget`s that a step highlights, and to the top afterwards. */
export function TutorialScrollView({
  contentContainerStyle,
  children,
  ...props
}: ScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();
  const isTutorialOpen = useAtomValue(activeTutorialAtom) !== null;

  const scrollToTarget = useCallback(
    (target: View) => {
      if (!contentRef.current) return;
      target.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y - spacing.xs),
          animated,
        }),
      );
    },
    [animated],
  );

  useEffect(() => {
    if (!isTutorialOpen) scrollRef.current?.scrollTo({ y: 0, animated });
  }, [isTutorialOpen, animated]);

  return (
    <ScrollView ref={scrollRef} {...props}>
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToTargetContext value={scrollToTarget}>
          {children}
        </ScrollToTargetContext>
      </View>
    </ScrollView>
  );
}
