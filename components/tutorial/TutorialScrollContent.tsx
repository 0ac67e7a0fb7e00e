import { useAtomValue } from "jotai";
import {
  useCallback,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from "react";
import { View, type ScrollView, type ViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { spacing } from "@/lib/theme/tokens";
import { ScrollToTargetContext } from "@/lib/tutorial/targets";
import { activeTutorialAtom } from "@/lib/tutorial/tutorial";

type TutorialScrollContentProps = Pick<ViewProps, "style" | "children"> & {
  /** The scroll view whose only child this is. */
  scrollRef: RefObject<Pick<ScrollView, "scrollTo"> | null>;
};

/** Scrolls to each of its `TutorialTarget`s that a step highlights, and to the top afterwards. */
export function TutorialScrollContent({
  scrollRef,
  style,
  children,
}: TutorialScrollContentProps): ReactNode {
  const contentRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);
  const animated = !useReducedMotion();
  const isTutorialOpen = useAtomValue(activeTutorialAtom) !== null;

  const scrollToTarget = useCallback(
    (target: View) => {
      if (!contentRef.current) return;
      hasScrolledRef.current = true;
      target.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y - spacing.xs),
          animated,
        }),
      );
    },
    [scrollRef, animated],
  );

  useEffect(() => {
    if (isTutorialOpen || !hasScrolledRef.current) return;
    hasScrolledRef.current = false;
    scrollRef.current?.scrollTo({ y: 0, animated });
  }, [isTutorialOpen, scrollRef, animated]);

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <ScrollToTargetContext value={scrollToTarget}>
        {children}
      </ScrollToTargetContext>
    </View>
  );
}
