import { isVideoId } from "./video-id";

export const SITE_ORIGIN = "https://www.youtube.com";

/** The API has no time event. Polling fast catches each of its updates while it is fresh. */
const POLL_INTERVAL_MS = 20;
const MIN_STATUS_INTERVAL_MS = 100;
/** A live stream's duration grows with every update. */
const MIN_DURATION_STEP_MS = 1000;
/** The API is silent when it rounds a requested rate to the current one. */
const RATE_TIMEOUT_MS = 200;

/**
 * Speaks the protocol of player-protocol.ts. It is a string because Hermes compiles functions to
 * bytecode, so their source cannot be handed to a WebView.
 */
const PAGE_SCRIPT = `
const UNSTARTED = -1, ENDED = 0, PLAYING = 1, PAUSED = 2, BUFFERING = 3, CUED = 5;
const STATE_NAMES = { [ENDED]: "ended", [PLAYING]: "playing", [BUFFERING]: "buffering" };

let player;
let isPlayRequested = false;
// True during the muted playback that loads a video's metadata.
let isProbing = false;
// seekTo starts a player that has not started or has ended, so such a seek waits for "play".
let deferredSeekMs = config.positionMs || null;
let reportedDurationMs = 0;
let lastStatus = { text: "", postedAtMs: 0 };
let rateTimer = null;

function postToApp(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function postStatus() {
  if (reportedDurationMs === 0 || isProbing) return;
  const isSeekDeferred = deferredSeekMs !== null;
  const status = {
    type: "status",
    state: (!isSeekDeferred && STATE_NAMES[player.getPlayerState()]) || "paused",
    positionMs: isSeekDeferred ? deferredSeekMs : Math.round(player.getCurrentTime() * 1000),
    rate: player.getPlaybackRate(),
  };
  const text = JSON.stringify(status);
  if (text === lastStatus.text) return;
  lastStatus = { text, postedAtMs: performance.now() };
  postToApp(status);
}

function postMetadata() {
  const durationMs = Math.round(player.getDuration() * 1000);
  if (isProbing || durationMs < reportedDurationMs + ${MIN_DURATION_STEP_MS}) return;
  reportedDurationMs = durationMs;
  // getVideoData is not in the API's reference, so the app works without a title.
  const videoData = player.getVideoData && player.getVideoData();
  postToApp({ type: "metadata", title: (videoData && videoData.title) || "", durationMs });
}

function settleRate() {
  clearTimeout(rateTimer);
  postToApp({ type: "rateSettled", rate: player.getPlaybackRate() });
  postStatus();
}

function applyDeferredSeek() {
  if (deferredSeekMs === null) return;
  const seconds = deferredSeekMs / 1000;
  deferredSeekMs = null;
  player.seekTo(seconds, true);
}

const commandHandlers = {
  play() {
    isPlayRequested = true;
    applyDeferredSeek();
    player.playVideo();
  },
  pause() {
    isPlayRequested = false;
    player.pauseVideo();
  },
  seek({ positionMs }) {
    deferredSeekMs = positionMs;
    const isIdle = [UNSTARTED, ENDED, CUED].includes(player.getPlayerState());
    if (isIdle && !isPlayRequested) return;
    applyDeferredSeek();
    if (!isPlayRequested) player.pauseVideo();
  },
  setRate({ rate }) {
    if (rate === player.getPlaybackRate()) settleRate();
    else rateTimer = setTimeout(settleRate, ${RATE_TIMEOUT_MS});
    player.setPlaybackRate(rate);
  },
};

function runCommand(command) {
  commandHandlers[command.type](command);
}

function handleReady() {
  // A video that cannot be played has no duration, and may raise its error only on playback.
  if (!player.getDuration()) {
    isProbing = true;
    player.mute();
    player.playVideo();
  }
  setInterval(() => {
    postMetadata();
    if (performance.now() - lastStatus.postedAtMs >= ${MIN_STATUS_INTERVAL_MS}) postStatus();
  }, ${POLL_INTERVAL_MS});
}

function handleProbeState(state) {
  if (state === PLAYING) player.pauseVideo();
  if (state !== PAUSED) return;
  isProbing = false;
  player.unMute();
}

function handleStateChange({ data: state }) {
  if (isProbing) return handleProbeState(state);
  // The player's own controls start and stop it too.
  if ([PLAYING, PAUSED, ENDED].includes(state)) isPlayRequested = state === PLAYING;
  if (state === PLAYING) applyDeferredSeek();
  postStatus();
}

function onYouTubeIframeAPIReady() {
  player = new YT.Player("player", {
    width: "100%",
    height: "100%",
    videoId: config.videoId,
    playerVars: { playsinline: 1, fs: 0, rel: 0, iv_load_policy: 3, origin: window.origin },
    events: {
      onReady: handleReady,
      onStateChange: handleStateChange,
      onPlaybackRateChange: settleRate,
      onError: ({ data: code }) => postToApp({ type: "playerError", code }),
    },
  });
}
`;

/** Returns the HTML that embeds the site's player, paused at `positionMs`. */
export function createPlayerPage(videoId: string, positionMs: number): string {
  if (!isVideoId(videoId)) {
    throw new Error(`expected an 11-character videoId, got "${videoId}"`);
  }
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>
  html, body { height: 100%; margin: 0; overflow: hidden; background: black; }
  #player { display: block; }
</style>
<div id="player"></div>
<script>
const config = ${JSON.stringify({ videoId, positionMs: Math.round(positionMs) })};
${PAGE_SCRIPT}
</script>
<script src="${SITE_ORIGIN}/iframe_api" onerror="postToApp({ type: 'apiUnreachable' })"></script>`;
}
