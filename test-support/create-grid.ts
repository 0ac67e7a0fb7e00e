/** Creates an even 120 BPM grid (500 ms a beat) with 128 beats unless overridden. */
export function createGrid({
  bpm = 120,
  beatCount = 128,
  phraseStarts = [0, 32, 64, 96],
  ...overrides
} = {}) {
  const beatTimesMs = Array.from({ length: beatCount }, (_, beatIndex) =>
    Math.round((beatIndex * 60_000) / bpm),
  );
  return {
    bpm,
    firstBeatMs: beatTimesMs[phraseStarts[0]],
    beatTimesMs,
    phraseStarts,
    phraseNames: phraseStarts.map(() => null),
    source: "auto",
    communityGridId: null,
    ...overrides,
  };
}
