/** Work continues until a slice is this long, so a slice ends well within 50 ms. */
const SLICE_DURATION_MS = 12;

/** Shares the JavaScript thread between the analysis and the interface. */
export interface Scheduler {
  /** Yields to the event loop if the slice is used up. Rejects once the signal is aborted. */
  yieldIfDue(): Promise<void>;
  /** Calls `processRange` on consecutive ranges that cover 0 to `count`, yielding between them. */
  forEachRange(
    count: number,
    rangeSize: number,
    processRange: (start: number, end: number) => void,
  ): Promise<void>;
  /** Maps `items`, yielding between them. */
  mapItems<Item, Result>(
    items: readonly Item[],
    mapItem: (item: Item, index: number) => Result,
  ): Promise<Result[]>;
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (!signal?.aborted) return;
  const error = new Error("signal was aborted");
  error.name = "AbortError";
  throw error;
}

export function createScheduler(signal?: AbortSignal): Scheduler {
  let sliceStartMs = Date.now();

  async function yieldIfDue(): Promise<void> {
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
    throwIfAborted(signal);
  }

  return {
    yieldIfDue,
    async forEachRange(count, rangeSize, processRange) {
      for (let start = 0; start < count; start += rangeSize) {
        processRange(start, Math.min(count, start + rangeSize));
        await yieldIfDue();
      }
    },
    async mapItems(items, mapItem) {
      const results = [];
      for (let index = 0; index < items.length; index++) {
        results.push(mapItem(items[index], index));
        await yieldIfDue();
      }
      return results;
    },
  };
}
