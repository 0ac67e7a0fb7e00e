import { atom, useAtom, useAtomValue, useStore } from "jotai";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Grid } from "@/lib/grid/grid";
import { getGridAtom } from "@/lib/library/song-layout";
import { getSongAtom } from "@/lib/library/song-store";
import { useNoteAction } from "@/lib/notes/use-note-action";
import { playerModeAtom } from "@/lib/playback/player-ui";
import { usePlayback } from "@/lib/playback/use-playback";
import { memoizeByKey } from "@/lib/storage/record-atom";

import {
  addSessionTap,
  buildSessionGrid,
  EMPTY_TAP_SESSION,
  type TapSession,
} from "./tap-session";
import { saveVideoGridAtom } from "./video-songs";

/** Starting over rewinds to this long before the run, so that the dancer can hear the 1 coming. */
const LEAD_IN_MS = 4000;

/** Outlives the screen, so that a swipe back does not lose a song's worth of taps. */
export const getTapSessionAtom = memoizeByKey((_songId) =>
  atom(EMPTY_TAP_SESSION),
);

export type TapAlong = {
  session: TapSession;
  /** The grid that saving would store, or null before the taps give a tempo. */
  tappedGrid: Grid | null;
  hasSavedGrid: boolean;
  recordTap: () => void;
  startOver: () => void;
  saveGrid: () => void;
};

/** Records taps against the open song, and shows their grid in place of the saved one. */
export function useTapAlong(): TapAlong {
  const { t } = useTranslation();
  const store = useStore();
  const playback = usePlayback();
  const { songId, previewGridAtom, passNumberAtom, pause } = playback;
  const [session, setSession] = useAtom(getTapSessionAtom(songId));
  const savedGrid = useAtomValue(getGridAtom(songId));
  const durationMs = useAtomValue(getSongAtom(songId))?.durationMs ?? 0;
  const runAction = useNoteAction(songId);
  const tappedGrid = useMemo(
    () => buildSessionGrid(session, savedGrid, durationMs),
    [session, savedGrid, durationMs],
  );

  useEffect(() => {
    store.set(previewGridAtom, tappedGrid);
    return () => store.set(previewGridAtom, null);
  }, [store, previewGridAtom, tappedGrid]);

  // A loop marks the stretch to tap. Taps after its wrap would start a new run on any count.
  const hasFit = session.fit !== null;
  useEffect(() => {
    if (hasFit) return store.sub(passNumberAtom, pause);
  }, [store, hasFit, passNumberAtom, pause]);

  function recordTap(): void {
    // While the video is paused or buffering, a tap marks no moment in the music.
    if (store.get(playback.clockAtom).isRunning) {
      const timeMs = playback.getSongTimeMs();
      setSession((current) => addSessionTap(current, timeMs));
    } else if (session.tapTimesMs.length === 0) {
      playback.play();
    }
  }

  function startOver(): void {
    const firstTapMs = (session.stretches[0] ?? session.tapTimesMs)[0];
    setSession(EMPTY_TAP_SESSION);
    playback.seek(firstTapMs - LEAD_IN_MS);
  }

  function saveGrid(): void {
    if (!tappedGrid) return;
    const isSaved = runAction(
      () => store.set(saveVideoGridAtom, songId, tappedGrid),
      t("video.tap.saved"),
    );
    if (!isSaved) return;
    setSession(EMPTY_TAP_SESSION);
    store.set(playerModeAtom, "player");
  }

  return {
    session,
    tappedGrid,
    hasSavedGrid: savedGrid !== null,
    recordTap,
    startOver,
    saveGrid,
  };
}
