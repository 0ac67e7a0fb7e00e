import { useCallback, useEffect, useState, type RefCallback } from "react";
import type { LayoutRectangle, View } from "react-native";

/** Often enough to follow a target through a screen or sheet transition. */
const MEASURE_INTERVAL_MS = 100;

const targetViews = new Map<string, View>();

/** Returns a ref that lets tutorial steps highlight the view under `name`. */
export function useTutorialTarget(name: string | undefined): RefCallback<View> {
  return useCallback(
    (view) => {
      if (!view || !name) return;
      targetViews.set(name, view);
      return () => {
        if (targetViews.get(name) === view) targetViews.delete(name);
      };
    },
    [name],
  );
}

/** Returns the target's frame in the window, or null while no such view is mounted. */
export function useTargetFrame(
  name: string | undefined,
): LayoutRectangle | null {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    function measureTarget(): void {
      const view = name ? targetViews.get(name) : undefined;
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
