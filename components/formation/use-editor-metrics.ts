import { useWindowDimensions } from "react-native";

import { useHasVideo } from "@/lib/playback/use-playback";

type EditorMetrics = {
  timelineHeight: number;
  /** The stage shrinks before the grid falls below this height. */
  minGridHeight: number;
  /** Under a video on a small phone, the timeline and the grid take turns in one row. */
  hasSingleRow: boolean;
};

const MIN_REGULAR_WINDOW_HEIGHT = 760;
const TIMELINE_HEIGHT = 72;
const COMPACT_TIMELINE_HEIGHT = 52;
const TWO_ROW_GRID_HEIGHT = 96;
const ONE_ROW_GRID_HEIGHT = 52;

export function useEditorMetrics(): EditorMetrics {
  const hasVideo = useHasVideo();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return {
    timelineHeight:
      hasVideo || isCompact ? COMPACT_TIMELINE_HEIGHT : TIMELINE_HEIGHT,
    minGridHeight: hasVideo ? ONE_ROW_GRID_HEIGHT : TWO_ROW_GRID_HEIGHT,
    hasSingleRow: hasVideo && isCompact,
  };
}
