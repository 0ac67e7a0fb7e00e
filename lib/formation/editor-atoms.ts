import { atom, type Atom, type Getter, type PrimitiveAtom } from "jotai";

import { getFormationAtom } from "@/lib/library/song-layout";
import type { PlaybackAtoms } from "@/lib/playback/playback-atoms";

import type { Formation, Keyframe } from "./formation";
import type { TransferType } from "./keyframe-edits";
import {
  findKeyframeAt,
  findKeyframeBefore,
  findKeyframeFrom,
  getPointsAt,
} from "./keyframes";
import type { Point } from "./stage";

export type EditorSheet = "dancers" | "keyframe" | "options";

/** A drag only highlights its dancer. A tap also opens the toolbar. */
type DancerSelection = { dancerId: string; hasToolbar: boolean };

/** A move or duplication that waits for the user to choose its beat. */
export type Transfer = { type: TransferType; keyframe: Keyframe };

export type EditorAtoms = {
  /** The beat that edits apply to. Before the song's first beat, it is that beat. */
  editedBeatIndexAtom: Atom<number>;
  /** Undefined during playback, and on a beat without a keyframe. */
  editedKeyframeAtom: Atom<Keyframe | undefined>;
  /** The dancers' points at the edited beat, or null during playback. */
  editedPointsAtom: Atom<Point[] | null>;
  /** The ends of the move whose paths are drawn. */
  moveStartAtom: Atom<Keyframe | undefined>;
  moveEndAtom: Atom<Keyframe | undefined>;
  selectionAtom: PrimitiveAtom<DancerSelection | null>;
  transferAtom: PrimitiveAtom<Transfer | null>;
  sheetAtom: PrimitiveAtom<EditorSheet | null>;
};

/** Of the derived atoms, only `editedBeatIndexAtom` changes on every beat during playback. */
export function createEditorAtoms(
  songId: string,
  { beatIndexAtom, isPlayingAtom }: PlaybackAtoms,
): EditorAtoms {
  const editedBeatIndexAtom = atom((get) => Math.max(0, get(beatIndexAtom)));

  function queryFormation<Result>(
    get: Getter,
    query: (formation: Formation, beatIndex: number) => Result,
    beatOffset = 0,
  ): Result | undefined {
    const formation = get(getFormationAtom(songId));
    if (!formation) return undefined;
    return query(formation, get(editedBeatIndexAtom) + beatOffset);
  }

  // On a keyframe, the paused editor shows the move into it, and playback the move out of it.
  const getMoveOffset = (get: Getter) => (get(isPlayingAtom) ? 1 : 0);

  return {
    editedBeatIndexAtom,
    editedKeyframeAtom: atom((get) =>
      get(isPlayingAtom) ? undefined : queryFormation(get, findKeyframeAt),
    ),
    editedPointsAtom: atom((get) =>
      get(isPlayingAtom) ? null : (queryFormation(get, getPointsAt) ?? null),
    ),
    moveStartAtom: atom((get) =>
      queryFormation(get, findKeyframeBefore, getMoveOffset(get)),
    ),
    moveEndAtom: atom((get) =>
      queryFormation(get, findKeyframeFrom, getMoveOffset(get)),
    ),
    selectionAtom: atom<DancerSelection | null>(null),
    transferAtom: atom<Transfer | null>(null),
    sheetAtom: atom<EditorSheet | null>(null),
  };
}
