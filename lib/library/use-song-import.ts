import { useStore } from "jotai";
import { useEffect, useEffectEvent, useState } from "react";

import type { DanceStyle } from "@/lib/grid/grid";
import { useServices } from "@/lib/services/services";

import {
  estimateRemainingSeconds,
  type ImportProgress,
} from "./import-progress";
import {
  importSongFile,
  type ImportRequest,
  type ImportResult,
} from "./import-song-file";
import { SongFileError, type SongFileFailure } from "./song-file-error";

export type TimedImportProgress = ImportProgress & {
  remainingSeconds: number | null;
};

type SongImport = {
  progress: TimedImportProgress;
  result: ImportResult | null;
  failure: SongFileFailure | null;
};

const INITIAL_PROGRESS: TimedImportProgress = {
  stage: "beats",
  bpm: null,
  fraction: 0,
  durationMs: null,
  remainingSeconds: null,
};

/** Keeps `previous` until the shown percentage changes, so that a long file causes at most 100 renders. */
function selectProgress(
  previous: TimedImportProgress,
  next: TimedImportProgress,
): TimedImportProgress {
  const isUnchanged =
    next.stage === previous.stage &&
    next.durationMs === previous.durationMs &&
    Math.round(next.fraction * 100) === Math.round(previous.fraction * 100);
  return isUnchanged ? previous : next;
}

/** Imports the file while the caller is mounted; unmounting cancels. `style` may change at any time. */
export function useSongImport(
  request: ImportRequest,
  style: DanceStyle | undefined,
): SongImport {
  const services = useServices();
  const store = useStore();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [failure, setFailure] = useState<SongFileFailure | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const getStyle = useEffectEvent(() => style);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const startTimeMs = Date.now();
    function onProgress(next: ImportProgress): void {
      const remainingSeconds = estimateRemainingSeconds(
        next.fraction,
        Date.now() - startTimeMs,
      );
      setProgress((previous) =>
        selectProgress(previous, { ...next, remainingSeconds }),
      );
    }
    importSongFile(services, store, request, {
      signal,
      onProgress,
      getStyle: () => getStyle(),
    })
      .then(setResult, (error) =>
        setFailure(
          error instanceof SongFileError ? error.failure : "unreadable",
        ),
      )
      .finally(() => services.filePicker.releaseFile(request.file));
    return () => controller.abort();
  }, [services, store, request]);

  return { progress, result, failure };
}
