import { atom, type Atom, type PrimitiveAtom } from "jotai";

import type { Grid } from "@/lib/grid/grid";
import { getGridAtom, getMemosAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import type { MediaErrorReason } from "@/lib/services/media-player";
import { warningBeatCountAtom } from "@/lib/settings/settings";

import { INITIAL_CLOCK, type Clock } from "./clock";
import { getCountState, type CountState } from "./count-state";
import { resolveLoop, type Loop } from "./loop";
import { getPlaybackMemoryAtom } from "./playback-memory";
import {
  clickVolumePercentAtom,
  countInBeatCountAtom,
  getStepPatternAtom,
  isClickOnAtom,
} from "./practice-settings";
import { listClicks, type ClickTrack } from "./rendering/click-track";

export type PlaybackStatus =
  /** `progress`, from 0 to 1, is set while a missing playback copy is rebuilt. */
  | { type: "preparing"; progress: number | null }
  | { type: "ready" }
  | { type: "failed"; reason: MediaErrorReason };

/** The state of one open song. Only the controller writes to it, apart from `previewGridAtom`. */
export type PlaybackAtoms = {
  /** The grid that is counted and drawn. */
  gridAtom: Atom<Grid | null>;
  /** Stands in for the saved grid while it is set, without being saved. */
  previewGridAtom: PrimitiveAtom<Grid | null>;
  statusAtom: PrimitiveAtom<PlaybackStatus>;
  isPlayingAtom: PrimitiveAtom<boolean>;
  /** The rate that the player took. */
  speedAtom: PrimitiveAtom<number>;
  /** Changes with every report of the player, so no component should render from it. */
  clockAtom: PrimitiveAtom<Clock>;
  /** The beat that the user hears, or -1 before the first beat. */
  beatIndexAtom: PrimitiveAtom<number>;
  /** Null without a grid. */
  countStateAtom: Atom<CountState | null>;
  loopAtom: Atom<Loop | null>;
  /** The song time of an A that has no B yet. */
  pendingLoopStartMsAtom: PrimitiveAtom<number | null>;
  /** Counts the loop's passes from 1. */
  passNumberAtom: PrimitiveAtom<number>;
  clickTrackAtom: Atom<ClickTrack | null>;
};

export function createPlaybackAtoms(songId: string): PlaybackAtoms {
  const previewGridAtom = atom<Grid | null>(null);
  const gridAtom = atom(
    (get) => get(previewGridAtom) ?? get(getGridAtom(songId)),
  );
  const savedLoopAtom = atom((get) => get(getPlaybackMemoryAtom(songId)).loop);
  const durationMsAtom = atom((get) => get(getSongAtom(songId))?.durationMs);
  const beatIndexAtom = atom(-1);
  const loopAtom = atom((get) => {
    const grid = get(gridAtom);
    const savedLoop = get(savedLoopAtom);
    if (!grid || !savedLoop) return null;
    return resolveLoop(grid, savedLoop, {
      countInBeatCount: get(countInBeatCountAtom),
      durationMs: get(durationMsAtom) ?? 0,
    });
  });

  return {
    gridAtom,
    previewGridAtom,
    statusAtom: atom<PlaybackStatus>({ type: "preparing", progress: null }),
    isPlayingAtom: atom(false),
    speedAtom: atom(1),
    clockAtom: atom(INITIAL_CLOCK),
    beatIndexAtom,
    loopAtom,
    pendingLoopStartMsAtom: atom<number | null>(null),
    passNumberAtom: atom(1),

    countStateAtom: atom((get) => {
      const grid = get(gridAtom);
      if (!grid) return null;
      const context = {
        grid,
        memos: get(getMemosAtom(songId)),
        loop: get(loopAtom),
        warningBeatCount: get(warningBeatCountAtom),
      };
      return getCountState(context, get(beatIndexAtom));
    }),

    clickTrackAtom: atom((get) => {
      const grid = get(gridAtom);
      if (!grid || !get(isClickOnAtom)) return null;
      const clicks = listClicks(grid, get(getStepPatternAtom(songId)));
      return { clicks, volume: get(clickVolumePercentAtom) / 100 };
    }),
  };
}
