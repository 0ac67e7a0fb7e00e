import type { Atom } from "jotai";

import { getSongAtom } from "@/lib/library/song-store";
import type { MediaListener, MediaPlayer } from "@/lib/services/media-player";
import type { Store } from "@/lib/storage/record-atom";

import { findNextBarStart, findPreviousBarStart } from "./bar-jump";
import { startBeatTicker } from "./beat-ticker";
import { getHeardTimeMs } from "./clock";
import { createLoopActions, type LoopActions } from "./loop-actions";
import type { PlaybackAtoms, PlaybackStatus } from "./playback-atoms";
import { getPlaybackMemoryAtom } from "./playback-memory";
import { getSpeedRampAtom, headphoneDelayMsAtom } from "./practice-settings";
import type { SourceProvider } from "./source-provider";
import { getRampSpeed, offsetSpeed } from "./speed";
import { Transport } from "./transport";

/** Grid edits and slider moves come in bursts, and each would render the source again. */
const SOURCE_REFRESH_DEBOUNCE_MS = 300;

const READY_STATUS: PlaybackStatus = { type: "ready" };

export type Media<Player extends MediaPlayer = MediaPlayer> = {
  createPlayer: (listener: MediaListener) => Player;
  sources: SourceProvider;
};

export type PlaybackController<Player extends MediaPlayer = MediaPlayer> =
  LoopActions & {
    player: Player;
    /** Returns the song time that the user hears now: corrected for the headphone delay. */
    getSongTimeMs: () => number;
    play: () => void;
    pause: () => void;
    togglePlay: () => void;
    seek: (timeMs: number) => void;
    seekToBeat: (beatIndex: number) => void;
    /** Moves to the previous or next count of 1. From a loop's last bar, the next one is A. */
    jumpBar: (direction: -1 | 1) => void;
    /** Turns a speed ramp off. Steps on until a player that rounds rates takes a new one. */
    stepSpeed: (direction: -1 | 1) => Promise<void>;
    /** Loads the source again after a failure. */
    retry: () => void;
    saveMemory: () => void;
    close: () => void;
  };

/** Starts loading the song at its remembered position, speed and loop. */
export function openPlaybackController<Player extends MediaPlayer>(
  store: Store,
  songId: string,
  atoms: PlaybackAtoms,
  { createPlayer, sources }: Media<Player>,
): PlaybackController<Player> {
  const memoryAtom = getPlaybackMemoryAtom(songId);
  const rampAtom = getSpeedRampAtom(songId);
  const getGrid = () => store.get(atoms.gridAtom);
  const getPassRange = () => store.get(atoms.loopAtom)?.passRange ?? null;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  const transport = new Transport(createPlayer, sources, {
    onClock: (clock) => store.set(atoms.clockAtom, clock),
    onPlayingChange: (isPlaying) => store.set(atoms.isPlayingAtom, isPlaying),
    onRateChange: (rate) => store.set(atoms.speedAtom, rate),
    onReady: () => store.set(atoms.statusAtom, READY_STATUS),
    onWrap: () => startPass(store.get(atoms.passNumberAtom) + 1),
    onError: ({ reason }) =>
      store.set(atoms.statusAtom, { type: "failed", reason }),
  });

  const getSongTimeMs = () => getHeardTimeMs(transport.clock, Date.now());

  function startPass(passNumber: number): void {
    store.set(atoms.passNumberAtom, passNumber);
    const ramp = store.get(rampAtom);
    if (ramp.isOn && getPassRange()) {
      void transport.setRate(getRampSpeed(ramp, passNumber));
    }
  }

  function restartLoop(): void {
    const passRange = getPassRange();
    transport.setLoop(passRange);
    if (passRange) transport.seek(passRange.startMs);
    startPass(1);
  }

  function refreshSourceSoon(): void {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(() => {
      transport.setLoop(getPassRange());
      transport.refreshSource();
    }, SOURCE_REFRESH_DEBOUNCE_MS);
  }

  function saveMemory(): void {
    // Saving after the song's deletion would leave an orphaned record.
    if (!store.get(getSongAtom(songId))) return;
    store.set(memoryAtom, (memory) => ({
      ...memory,
      positionMs: transport.hasEnded ? 0 : getSongTimeMs(),
      speed: offsetSpeed(store.get(atoms.speedAtom), 0),
    }));
  }

  function seekToBeat(beatIndex: number): void {
    transport.seek(getGrid()?.beatTimesMs[beatIndex] ?? 0);
  }

  function jumpBar(direction: -1 | 1): void {
    const grid = getGrid();
    if (!grid) return;
    const beatIndex = store.get(atoms.beatIndexAtom);
    if (direction < 0) {
      return seekToBeat(
        findPreviousBarStart(grid, beatIndex, transport.isPlaying) ?? -1,
      );
    }
    const barStartIndex = findNextBarStart(grid, beatIndex);
    const loop = store.get(atoms.loopAtom);
    if (
      loop &&
      beatIndex < loop.endIndex &&
      (barStartIndex ?? Infinity) >= loop.endIndex
    ) {
      seekToBeat(loop.startIndex);
    } else if (barStartIndex !== null) {
      seekToBeat(barStartIndex);
    }
  }

  async function stepSpeed(direction: -1 | 1): Promise<void> {
    if (store.get(rampAtom).isOn) {
      store.set(rampAtom, (ramp) => ({ ...ramp, isOn: false }));
    }
    const initialSpeed = store.get(atoms.speedAtom);
    let speed = initialSpeed;
    while (offsetSpeed(speed, direction) !== speed) {
      speed = offsetSpeed(speed, direction);
      if ((await transport.setRate(speed)) !== initialSpeed) break;
    }
    saveMemory();
  }

  function watch<Value>(
    watched: Atom<Value>,
    onChange: (value: Value) => void,
  ) {
    return store.sub(watched, () => onChange(store.get(watched)));
  }

  const memory = store.get(memoryAtom);
  transport.setDelay(store.get(headphoneDelayMsAtom));
  void transport.setRate(memory.speed);
  transport.seek(memory.positionMs);
  transport.setLoop(getPassRange());
  startPass(1);

  const unsubscribers = [
    startBeatTicker(store, atoms),
    watch(atoms.loopAtom, refreshSourceSoon),
    watch(atoms.clickTrackAtom, refreshSourceSoon),
    watch(atoms.isPlayingAtom, saveMemory),
    watch(atoms.beatIndexAtom, () => transport.isPlaying || saveMemory()),
    watch(headphoneDelayMsAtom, (delayMs) => transport.setDelay(delayMs)),
    watch(rampAtom, ({ isOn }) => isOn && restartLoop()),
  ];

  return {
    ...createLoopActions(store, songId, atoms, restartLoop),
    player: transport.player,
    getSongTimeMs,
    play: () => transport.play(),
    pause: () => transport.pause(),
    togglePlay: () =>
      transport.isPlaying ? transport.pause() : transport.play(),
    seek: (timeMs) => transport.seek(Math.max(0, timeMs)),
    seekToBeat,
    jumpBar,
    stepSpeed,
    retry() {
      store.set(atoms.statusAtom, { type: "preparing", progress: null });
      transport.refreshSource();
    },
    saveMemory,
    close() {
      clearTimeout(refreshTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      saveMemory();
      transport.release();
    },
  };
}
