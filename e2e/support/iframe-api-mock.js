// A mock of the documented IFrame Player API. It runs inside the app's real player page.
// The video ID's prefix selects a behaviour:
//   error100___  raises that code once the player is ready
//   probe150___  has no duration before playback, and raises that code on playback
//   probe______  has no duration before playback
//   late150____  loads normally, and raises that code on playback
//   long_______  lasts 10 hours
(() => {
  const [UNSTARTED, ENDED, PLAYING, PAUSED, BUFFERING] = [-1, 0, 1, 2, 3];
  const RATE_STEP = 0.25;
  const POSITION_INTERVAL_MS = 265;
  const BUFFERING_DURATION_MS = 80;
  const DURATION_SECONDS = 212;
  const LONG_DURATION_SECONDS = 10 * 60 * 60;

  class Player {
    state = UNSTARTED;
    rate = 1;
    isMuted = false;
    isStalled = false;
    reportedMs = 0;
    anchor = { positionMs: 0, wallTimeMs: 0 };
    seekTargetsMs = [];

    constructor(elementId, { videoId, playerVars, events }) {
      const [, behaviour, code] =
        /^(error|probe|late|long)(\d*)/.exec(videoId) ?? [];
      Object.assign(this, { events, behaviour, errorCode: Number(code) });
      this.hasMetadata = behaviour !== "error" && behaviour !== "probe";
      this.durationSeconds =
        behaviour === "long" ? LONG_DURATION_SECONDS : DURATION_SECONDS;
      document.getElementById(elementId).style.cssText =
        "height: 100%; background: linear-gradient(#3b2147, #f09a56 70%, #f6c48f 70%)";
      window.mockPlayer = this;
      setInterval(() => this.updatePosition(), POSITION_INTERVAL_MS);

      if (playerVars.origin !== window.origin) this.emit("onError", 153);
      this.emit("onReady");
      if (behaviour === "error") this.emit("onError", this.errorCode);
    }

    emit(eventName, data) {
      setTimeout(() => this.events[eventName]({ target: this, data }));
    }

    /** Reads the app's `Date`, so that a test that steps it moves both. */
    getExactPositionMs() {
      const { positionMs, wallTimeMs } = this.anchor;
      if (this.state !== PLAYING) return positionMs;
      return positionMs + (window.top.Date.now() - wallTimeMs) * this.rate;
    }

    setAnchor(positionMs = this.getExactPositionMs()) {
      this.anchor = { positionMs, wallTimeMs: window.top.Date.now() };
      this.reportedMs = positionMs;
    }

    setState(state) {
      clearTimeout(this.bufferingTimer);
      if (state === this.state) return;
      this.setAnchor();
      this.state = state;
      this.emit("onStateChange", state);
    }

    updatePosition() {
      this.reportedMs = this.getExactPositionMs();
      if (this.reportedMs >= this.durationSeconds * 1000) this.setState(ENDED);
    }

    bufferAndPlay() {
      this.setState(BUFFERING);
      if (this.isStalled) return;
      this.bufferingTimer = setTimeout(() => {
        if (this.errorCode) return this.emit("onError", this.errorCode);
        this.hasMetadata = true;
        this.setState(PLAYING);
      }, BUFFERING_DURATION_MS);
    }

    /** Not part of the API: buffers until it is called again with false. */
    setStalled(isStalled) {
      this.isStalled = isStalled;
      this.bufferAndPlay();
    }

    playVideo() {
      if (this.state === ENDED) this.setAnchor(0);
      if (this.state !== PLAYING) this.bufferAndPlay();
    }

    pauseVideo() {
      if ([PLAYING, BUFFERING].includes(this.state)) this.setState(PAUSED);
    }

    /** A paused player stays paused. In any other state it plays. */
    seekTo(seconds) {
      this.seekTargetsMs.push(Math.round(seconds * 1000));
      this.setAnchor(seconds * 1000);
      if (this.state !== PAUSED) this.bufferAndPlay();
    }

    /** Rounds toward 1, and raises no event if the rate stays the same. */
    setPlaybackRate(suggestedRate) {
      const rate = 1 + Math.trunc((suggestedRate - 1) / RATE_STEP) * RATE_STEP;
      if (rate === this.rate) return;
      this.setAnchor();
      this.rate = rate;
      this.emit("onPlaybackRateChange", rate);
    }

    mute = () => (this.isMuted = true);
    unMute = () => (this.isMuted = false);
    getPlayerState = () => this.state;
    getPlaybackRate = () => this.rate;
    getCurrentTime = () => this.reportedMs / 1000;
    getDuration = () => (this.hasMetadata ? this.durationSeconds : 0);
    getVideoData = () => ({ title: "Sensual turn combo" });
  }

  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
})();
