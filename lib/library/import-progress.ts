import type { AnalysisProgress } from "@/lib/analysis/analyze-features";

/** `fraction` covers the whole import, and decoding is part of the "beats" stage. */
export type ImportProgress = AnalysisProgress & {
  /** Null until the decoder reports it. */
  durationMs: number | null;
};

/** Decoding's part of the progress bar, after its typical share of the time. */
const DECODING_SHARE = 0.8;

/** An estimate from less progress than this is dominated by the start-up cost. */
const MIN_ESTIMATE_FRACTION = 0.1;

export function getOverallFraction(
  phase: "decoding" | "analyzing",
  phaseFraction: number,
): number {
  return phase === "decoding"
    ? DECODING_SHARE * phaseFraction
    : DECODING_SHARE + (1 - DECODING_SHARE) * phaseFraction;
}

/** Returns whole seconds, at least 1, or null while it is too early to tell. */
export function estimateRemainingSeconds(
  fraction: number,
  elapsedMs: number,
): number | null {
  if (fraction < MIN_ESTIMATE_FRACTION) return null;
  return Math.max(1, Math.round((elapsedMs / 1000) * (1 / fraction - 1)));
}
