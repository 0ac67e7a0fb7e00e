import { getBeatIndexAt } from "@/lib/grid/counting";
import type { Store } from "@/lib/storage/record-atom";

import { getHeardTimeMs } from "./clock";
import type { PlaybackAtoms } from "./playback-atoms";

/** A timer, a render and the next frame take about this long, so a beat is announced early. */
const RENDER_LEAD_MS = 16;
/** Bounds the timer's rate while the clock holds just short of a beat. */
const MIN_TIMEOUT_MS = 4;

/** Keeps `beatIndexAtom` on the beat that is heard. Returns a function that stops it. */
export function startBeatTicker(
  store: Store,
  { gridAtom, clockAtom, beatIndexAtom }: PlaybackAtoms,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateBeat(): void {
    clearTimeout(timer);
    const grid = store.get(gridAtom);
    if (!grid) return store.set(beatIndexAtom, -1);

    const clock = store.get(clockAtom);
    const timeMs = getHeardTimeMs(
      clock,
      Date.now(),
      RENDER_LEAD_MS * clock.rate,
    );
    const beatIndex = getBeatIndexAt(grid, timeMs);
    store.set(beatIndexAtom, beatIndex);

    const nextChangeMs = Math.min(
      grid.beatTimesMs[beatIndex + 1] ?? Infinity,
      clock.loop?.endMs ?? Infinity,
    );
    if (!clock.isRunning || nextChangeMs === Infinity) return;
    const timeoutMs = Math.ceil((nextChangeMs - timeMs) / clock.rate);
    timer = setTimeout(updateBeat, Math.max(MIN_TIMEOUT_MS, timeoutMs));
  }

  const unsubscribers = [
    store.sub(clockAtom, updateBeat),
    store.sub(gridAtom, updateBeat),
  ];
  updateBeat();
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
