import { useStore } from "jotai";
import { useEffect, useRef, useState, type RefObject } from "react";
import type { FlatList, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Bar } from "@/lib/playback/bars";
import type { Loop } from "@/lib/playback/loop";
import { usePlayback } from "@/lib/playback/use-playback";

import { getFollowOffset, getRowSpan } from "./grid-metrics";

/** The grid stays where the user left it for this long after their last touch. */
const USER_SCROLL_HOLD_MS = 3000;

type GridLayout = { bars: Bar[]; offsets: number[]; loop: Loop | null };

/** Scrolls the list along with the cursor, without rendering it. Returns props for the list. */
export function useFollowCursor(
  listRef: RefObject<FlatList<Bar> | null>,
  { bars, offsets, loop }: GridLayout,
): ScrollViewProps {
  const store = useStore();
  const { countStateAtom, isPlayingAtom } = usePlayback();
  const isMotionReduced = useReducedMotion();
  const [viewportHeight, setViewportHeight] = useState(0);
  const scrollOffsetRef = useRef(0);
  const heldUntilMsRef = useRef(0);

  useEffect(() => {
    if (viewportHeight === 0) return;
    const passRows =
      loop && getRowSpan(bars, offsets, loop.countInIndex, loop.endIndex - 1);
    let followedIndex: number | undefined;

    function followCursor(): void {
      const beatIndex = store.get(countStateAtom)?.beatIndex;
      if (beatIndex === undefined || beatIndex === followedIndex) return;
      followedIndex = beatIndex;
      const row = getRowSpan(bars, offsets, beatIndex, beatIndex);
      const scrollOffset = scrollOffsetRef.current;
      const isVisible =
        row.top >= scrollOffset && row.bottom <= scrollOffset + viewportHeight;
      const isHeld = store.get(isPlayingAtom)
        ? Date.now() < heldUntilMsRef.current
        : isVisible;
      if (isHeld) return;

      const maxOffset =
        offsets[offsets.length - 1] + offsets[0] - viewportHeight;
      const followOffset = getFollowOffset(
        offsets,
        row,
        passRows,
        viewportHeight,
      );
      const offset = Math.max(0, Math.min(maxOffset, followOffset));
      const distance = Math.abs(offset - scrollOffset);
      if (distance < 1) return;
      const animated = !isMotionReduced && distance < viewportHeight;
      listRef.current?.scrollToOffset({ offset, animated });
    }

    followCursor();
    return store.sub(countStateAtom, followCursor);
  }, [
    store,
    countStateAtom,
    isPlayingAtom,
    listRef,
    bars,
    offsets,
    loop,
    viewportHeight,
    isMotionReduced,
  ]);

  function suspendFollowing(): void {
    heldUntilMsRef.current = Infinity;
  }

  function releaseSoon(): void {
    heldUntilMsRef.current = Date.now() + USER_SCROLL_HOLD_MS;
  }

  return {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onScroll({ nativeEvent }) {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
    // A drag cancels the touch that began it, so its own events take over the hold.
    onTouchStart: suspendFollowing,
    onTouchEnd: releaseSoon,
    onTouchCancel: releaseSoon,
    onScrollBeginDrag: suspendFollowing,
    onScrollEndDrag: releaseSoon,
  };
}
