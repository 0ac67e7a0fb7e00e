import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type RefCallback,
} from "react";
import type { LayoutRectangle, View } from "react-native";

/** Often enough to follow a target through a screen or sheet transition. */
const MEASURE_INTERVAL_MS = 100;

type ScrollToTarget = (view: View) => void;

/** Null outside a `TutorialScrollView`. */
export const ScrollToTargetContext = createContext<ScrollToTarget | null>(null);

const targets = new Map<
  string,
  { view: View; scrollToTarget: ScrollToTarget | null }
>();

/** Returns a ref that lets tutorial steps highlight the view under `name`. */
export function useTutorialTarget(name: string | undefined): RefCallback<View> {
  const scrollToTarget = use(ScrollToTargetContext);
  return useCallback(
    (view) => {
      if (!view || !name) return;
      targets.set(name, { view, scrollToTarget });
      return () => {
        if (targets.get(name)?.view === view) targets.delete(name);
      };
    },
    [name, scrollToTarget],
  );
}

/** Scrolls to the target and returns its frame in the window, or null while it is not mounted. */
export function useTargetFrame(
  name: string | undefined,
): LayoutRectangle | null {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    const getTarget = () => (name ? targets.get(name) : undefined);
    const target = getTarget();
    target?.scrollToTarget?.(target.view);

    function measureTarget(): void {
      const view = getTarget()?.view;
      if (!view) return setFrame(null);
      view.measureInWindow((x, y, width, height) =>
        setFrame((previous) =>
          previous?.x === x &&
          previous.y === y &&
          previous.width === width &&
          previous.height === height
            ? previous
            : { x, y, width, height },
        ),
      );
    }
    measureTarget();
    const interval = setInterval(measureTarget, MEASURE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [name]);
  return frame;
}
