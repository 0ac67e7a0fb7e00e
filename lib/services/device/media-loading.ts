import { MediaError, type MediaListener } from "@/lib/services/media-player";

/** The clock extrapolates between reports, so they need not come every frame. */
export const STATUS_INTERVAL_MS = 50;

export type LoadWaiter = {
  /** Resolves at the first `check` that finds the source loaded. */
  wait: () => Promise<void>;
  check: () => void;
  /** Rejects the pending `wait`, or tells the listener if nothing is loading. */
  fail: (message: string) => void;
};

/** Turns a native player's load events into a promise. */
export function createLoadWaiter(
  isLoaded: () => boolean,
  listener: MediaListener,
): LoadWaiter {
  let pending: { resolve: () => void; reject: (error: Error) => void } | null =
    null;

  function checkStatus(): void {
    if (!pending || !isLoaded()) return;
    pending.resolve();
    pending = null;
  }

  return {
    check: checkStatus,
    wait: () =>
      new Promise((resolve, reject) => {
        pending = { resolve, reject };
        checkStatus();
      }),
    fail(message) {
      const error = new MediaError("unreadable", message);
      if (pending) pending.reject(error);
      else listener.onError(error);
      pending = null;
    },
  };
}
