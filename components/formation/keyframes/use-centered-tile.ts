import { useEffect, useRef, useState, type RefObject } from "react";
import type { FlatList, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Keyframe } from "@/lib/formation/formation";

import { TILE_STRIDE } from "./KeyframeTile";

type ListProps = Pick<ScrollViewProps, "onLayout" | "onContentSizeChange"> & {
  ref: RefObject<FlatList<Keyframe> | null>;
};

/** Returns props for a list that scrolls the tile at `index` to its centre. */
export function useCenteredTile(index: number): ListProps {
  const ref = useRef<FlatList<Keyframe>>(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const previousIndexRef = useRef(index);

  useEffect(() => {
    const isNeighbor = Math.abs(index - previousIndexRef.current) === 1;
    previousIndexRef.current = index;
    const centeredOffset = (index + 0.5) * TILE_STRIDE - width / 2;
    ref.current?.scrollToOffset({
      offset: Math.max(0, Math.min(centeredOffset, contentWidth - width)),
      animated: isNeighbor && !isMotionReduced,
    });
  }, [index, width, contentWidth, isMotionReduced]);

  return {
    ref,
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    onContentSizeChange: (newWidth) => setContentWidth(newWidth),
  };
}
