import { createGrid } from "./create-grid";
import { createSong } from "./create-song";

export function createTestFormation(beatIndices = [0, 8], x = 0.25) {
  const dancers = [
    { id: "a", label: "A", color: "#6A3DD6" },
    { id: "b", label: "B", color: "#3DD6BB" },
  ];
  const keyframes = beatIndices.map((beatIndex) => ({
    beatIndex,
    positions: dancers.map(({ id }) => ({ dancerId: id, x, y: 0.5 })),
  }));
  return { dancers, keyframes };
}

/** Creates a note for the song of `createSong`. */
export function createTestNote(overrides = {}) {
  const { fingerprint, title, style, durationMs } = createSong();
  return {
    fingerprint,
    title,
    slotName: "Footwork drill",
    style,
    durationMs,
    grid: createGrid(),
    memos: [{ beatIndex: 40, text: "Cambré" }],
    formation: null,
    ...overrides,
  };
}
