import {
  MediaError,
  type MediaListener,
  type MediaPlayer,
  type MediaSource,
  type MediaStatus,
} from "@/lib/services/media-player";

import {
  applyStatus,
  getPlayerTimeMs,
  getTimeToLoopEndMs,
  INITIAL_CLOCK,
  seekClock,
  setClockLoop,
  updateClock,
  wrapClock,
  type Clock,
} from "./clock";
import { isInRange, isSameRange } from "./loop";
import type { TimeRange } from "./playback-memory";
import type { SourceProvider } from "./source-provider";

export type TransportListener = {
  onClock?: (clock: Clock) => void;
  onPlayingChange?: (isPlaying: boolean) => void;
  onRateChange?: (rate: number) => void;
  onReady?: () => void;
  onWrap?: () => void;
  onError: (error: MediaError) => void;
};

/** Keeps one player, its source and its clock in step with a position, a rate and a loop. */
export class Transport<Player extends MediaPlayer = MediaPlayer> {
  readonly player: Player;
  clock = INITIAL_CLOCK;
  isPlaying = false;
  hasEnded = false;

  private loop: TimeRange | null = null;
  private rate = 1;
  private pendingRateCount = 0;
  /** Null while the player has no source or is loading one. */
  private loadedUri: string | null = null;
  /** A seek that has not been sent to the player yet. */
  private targetMs: number | null = null;
  private reportedState: MediaStatus["state"] = "paused";
  private isSynchronizing = false;
  private isOutdated = false;
  private isReleased = false;
  private loopEndTimer?: ReturnType<typeof setTimeout>;

  constructor(
    createPlayer: (listener: MediaListener) => Player,
    private readonly sources: SourceProvider,
    private readonly listener: TransportListener,
  ) {
    this.player = createPlayer({
      onStatus: (status) => this.handleStatus(status),
      onError: (error) => this.handleError(error),
    });
  }

  play(): void {
    if (this.hasEnded) this.seek(this.loop?.startMs ?? 0);
    this.setIsPlaying(true);
    if (this.loadedUri !== null && this.targetMs === null) this.player.play();
  }

  pause(): void {
    this.setIsPlaying(false);
    if (this.loadedUri !== null) this.player.pause();
    this.setClock(updateClock(this.clock, Date.now(), { isRunning: false }));
  }

  /** A position after the loop plays on to the song's end; one before it runs into the loop. */
  seek(timeMs: number): void {
    const loop = this.getLoopAhead(timeMs);
    this.moveTo(timeMs, seekClock({ ...this.clock, loop }, Date.now(), timeMs));
  }

  /** Moves to the loop's start if the position is outside it. */
  setLoop(loop: TimeRange | null): void {
    if (isSameRange(loop, this.loop)) return;
    this.loop = loop;
    if (loop && !isInRange(loop, this.getTimeMs())) this.seek(loop.startMs);
    else this.refreshSource();
  }

  /** Resolves to the rate that the player took. */
  async setRate(rate: number): Promise<number> {
    if (this.loadedUri === null) {
      this.adoptRate(rate);
      return rate;
    }
    this.rate = rate;
    this.pendingRateCount++;
    const takenRate = await this.player.setRate(rate);
    this.pendingRateCount--;
    if (this.pendingRateCount === 0) this.adoptRate(takenRate);
    return takenRate;
  }

  setDelay(delayMs: number): void {
    this.setClock(updateClock(this.clock, Date.now(), { delayMs }));
  }

  /** Prepares the source again, and swaps it in at the same position if it has changed. */
  refreshSource(): void {
    this.isOutdated = true;
    if (!this.isSynchronizing) void this.synchronize();
  }

  release(): void {
    this.isReleased = true;
    this.loadedUri = null;
    clearTimeout(this.loopEndTimer);
    this.player.release();
    this.sources.release?.();
  }

  private getTimeMs(): number {
    return this.targetMs ?? getPlayerTimeMs(this.clock, Date.now());
  }

  private getLoopAhead(timeMs: number): TimeRange | null {
    return this.loop && timeMs < this.loop.endMs ? this.loop : null;
  }

  private moveTo(timeMs: number, clock: Clock): void {
    this.hasEnded = false;
    this.targetMs = timeMs;
    this.setClock(clock);
    this.refreshSource();
  }

  /** Runs one preparation at a time. Requests that arrive meanwhile collapse into one more. */
  private async synchronize(): Promise<void> {
    this.isSynchronizing = true;
    try {
      while (this.isOutdated && !this.isReleased) {
        this.isOutdated = false;
        const { loop } = this;
        const clip = loop && isInRange(loop, this.getTimeMs()) ? loop : null;
        const source = await this.sources.prepare(clip);
        if (this.isOutdated || this.isReleased) continue;
        if (source.uri === this.loadedUri) this.continueInSource();
        else await this.loadSource(source, source.isRepeating ? clip : null);
        // The player may have failed as it started.
        if (this.loadedUri !== null) this.listener.onReady?.();
      }
    } catch (error) {
      this.handleError(error);
    }
    this.isSynchronizing = false;
  }

  private continueInSource(): void {
    const { targetMs } = this;
    const loop = this.getLoopAhead(this.getTimeMs());
    this.targetMs = null;
    if (!isSameRange(loop, this.clock.loop)) {
      this.setClock(setClockLoop(this.clock, Date.now(), loop));
    }
    if (targetMs === null) return;
    this.player.seek(targetMs - this.clock.sourceStartMs);
    // Playing starts after the seek, since a player that has ended ignores `play`.
    if (this.isPlaying && this.reportedState !== "playing") this.player.play();
  }

  private async loadSource(
    source: MediaSource,
    clip: TimeRange | null,
  ): Promise<void> {
    const currentMs = this.getTimeMs();
    const timeMs =
      clip && !isInRange(clip, currentMs) ? clip.startMs : currentMs;
    const sourceStartMs = clip?.startMs ?? 0;
    this.loadedUri = null;
    this.targetMs = null;
    this.setClock({
      ...seekClock(this.clock, Date.now(), timeMs),
      sourceStartMs,
      isRepeating: source.isRepeating,
      loop: this.getLoopAhead(timeMs),
    });
    await this.player.load(source, timeMs - sourceStartMs);
    if (this.isReleased) return;
    this.loadedUri = source.uri;
    this.reportedState = "paused";
    this.sources.discardUnused?.();
    void this.setRate(this.rate);
    if (this.isPlaying) this.player.play();
  }

  private handleStatus(status: MediaStatus): void {
    if (this.loadedUri === null) return;
    if (this.pendingRateCount === 0 && status.rate !== this.rate) {
      this.adoptRate(status.rate);
    }
    this.followState(status.state);
    if (this.targetMs !== null) return;

    const { wrapCount } = this.clock;
    const state = this.isPlaying ? status.state : "paused";
    this.setClock(applyStatus(this.clock, Date.now(), { ...status, state }));
    if (this.clock.wrapCount > wrapCount) this.listener.onWrap?.();
    // Timers stop in Android's background, but status events keep coming.
    else if (this.getTimeToSeekBackMs() <= 0) this.seekToLoopStart();
  }

  /**
   * The lock screen, a call or the embedded player's controls can start and stop the player.
   * Only a change of state counts, since a repeated one may predate `play` or `pause`.
   */
  private followState(state: MediaStatus["state"]): void {
    if (state === "buffering" || state === this.reportedState) return;
    this.reportedState = state;
    if (state === "playing") this.hasEnded = false;
    if (state !== "ended") {
      this.setIsPlaying(state === "playing");
    } else if (this.clock.loop && this.isPlaying) {
      this.seekToLoopStart();
    } else {
      this.hasEnded = true;
      this.pause();
    }
  }

  private getTimeToSeekBackMs(): number {
    if (this.clock.isRepeating) return Infinity;
    return getTimeToLoopEndMs(this.clock, Date.now());
  }

  private seekToLoopStart(): void {
    const { loop } = this.clock;
    if (!loop) return;
    this.moveTo(loop.startMs, wrapClock(this.clock, Date.now(), loop));
    this.listener.onWrap?.();
  }

  private setClock(clock: Clock): void {
    if (clock === this.clock || this.isReleased) return;
    this.clock = clock;
    clearTimeout(this.loopEndTimer);
    const timeoutMs = this.getTimeToSeekBackMs();
    if (Number.isFinite(timeoutMs)) {
      this.loopEndTimer = setTimeout(() => this.seekToLoopStart(), timeoutMs);
    }
    this.listener.onClock?.(clock);
  }

  private setIsPlaying(isPlaying: boolean): void {
    this.isPlaying = isPlaying;
    this.listener.onPlayingChange?.(isPlaying);
  }

  private adoptRate(rate: number): void {
    this.rate = rate;
    this.setClock(updateClock(this.clock, Date.now(), { rate }));
    this.listener.onRateChange?.(rate);
  }

  private handleError(error: unknown): void {
    if (this.isReleased) return;
    this.pause();
    this.loadedUri = null;
    this.listener.onError(
      error instanceof MediaError
        ? error
        : new MediaError("unreadable", String(error)),
    );
  }
}
