export function createSong(overrides = {}) {
  return {
    id: "song-1",
    title: "Test song",
    media: { type: "audioFile", fileName: "song-1.mp3" },
    fingerprint: "a".repeat(64),
    style: "bachata",
    durationMs: 64_000,
    lastPlayedAt: null,
    isSample: false,
    gridSummary: null,
    ...overrides,
  };
}
