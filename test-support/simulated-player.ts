/** The time that successive reports take to reach JavaScript, as on a busy phone. */
const REPORT_LATENCIES_MS = [2, 19, 4, 31, 3, 9, 45, 5, 12, 2, 26];

/**
 * Creates a `MediaPlayer` that runs on Jest's fake timers. Its reports arrive late, it takes
 * `startupMs` to move after a play or a seek, and it can round rates as an embedded player does.
 */
export function createSimulatedPlayer(
  listener,
  {
    getDurationMs = (_uri) => 64_000,
    reportIntervalMs = 50,
    startupMs = 60,
    rateStep = 0.05,
  } = {},
) {
  let source = null;
  let state = "paused";
  let rate = 1;
  let anchorMs = 0;
  let movingSinceMs = 0;
  let reportCount = 0;

  function getPositionMs() {
    const elapsedMs =
      state === "playing" ? Math.max(0, Date.now() - movingSinceMs) : 0;
    const positionMs = anchorMs + elapsedMs * rate;
    const durationMs = getDurationMs(source.uri);
    return source.isRepeating
      ? positionMs % durationMs
      : Math.min(positionMs, durationMs);
  }

  let lastDeliveryMs = 0;
  function reportStatus() {
    const status = { state, rate, positionMs: getPositionMs() };
    const latencyMs =
      REPORT_LATENCIES_MS[reportCount++ % REPORT_LATENCIES_MS.length];
    lastDeliveryMs = Math.max(lastDeliveryMs, Date.now() + latencyMs);
    const reportedSource = source;
    setTimeout(() => {
      if (source === reportedSource) listener.onStatus(status);
    }, lastDeliveryMs - Date.now());
  }

  function changeState(nextState, positionMs = getPositionMs()) {
    state = nextState;
    anchorMs = positionMs;
    movingSinceMs = Date.now() + startupMs;
    reportStatus();
  }

  const interval = setInterval(() => {
    if (state !== "playing") return;
    if (getPositionMs() >= getDurationMs(source.uri)) changeState("ended");
    else reportStatus();
  }, reportIntervalMs);

  return {
    getPositionMs,
    getSource: () => source,
    getState: () => state,
    getRate: () => rate,
    /** Changes the state from outside the app, as the lock screen or a slow network does. */
    change: changeState,
    fail: listener.onError,

    async load(nextSource, positionMs) {
      source = nextSource;
      state = "paused";
      anchorMs = positionMs;
    },
    play: () => state === "paused" && changeState("playing"),
    pause: () => changeState("paused"),
    seek: (positionMs) =>
      changeState(state === "ended" ? "paused" : state, positionMs),
    async setRate(requestedRate) {
      anchorMs = getPositionMs();
      movingSinceMs = Math.max(movingSinceMs, Date.now());
      rate =
        Math.round(Math.round(requestedRate / rateStep) * rateStep * 100) / 100;
      return rate;
    },
    release: () => clearInterval(interval),
  };
}
