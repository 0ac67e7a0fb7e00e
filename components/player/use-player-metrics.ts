import { useWindowDimensions } from "react-native";

/** The vertical budget of a tall phone, and of one that must still show five rows of the grid. */
const REGULAR_METRICS = {
  gap: 8,
  waveformHeight: 56,
  countCardHeight: 176,
  videoCountCardHeight: 120,
  toolHeight: 48,
  transportHeight: 64,
};

const COMPACT_METRICS: PlayerMetrics = {
  gap: 6,
  waveformHeight: 44,
  countCardHeight: 136,
  videoCountCardHeight: 100,
  toolHeight: 44,
  transportHeight: 52,
};

const MIN_REGULAR_WINDOW_HEIGHT = 760;

type PlayerMetrics = typeof REGULAR_METRICS;

export function usePlayerMetrics(): PlayerMetrics {
  const { height } = useWindowDimensions();
  return height < MIN_REGULAR_WINDOW_HEIGHT ? COMPACT_METRICS : REGULAR_METRICS;
}
