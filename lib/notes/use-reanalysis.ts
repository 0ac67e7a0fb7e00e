import { useSetAtom } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { analyzeSong } from "@/lib/library/analyze-song";
import type { Song } from "@/lib/library/song";
import { SongFileError } from "@/lib/library/song-file-error";
import { useServices } from "@/lib/services/services";
import { toastAtom } from "@/lib/ui/toast";

import { applyReanalysisAtom, type ReanalysisRequest } from "./reanalysis";
import { useNoteAction } from "./use-note-action";

type Reanalysis = {
  /** From 0 to 1 while one runs, and otherwise null. */
  progress: number | null;
  start: (request: ReanalysisRequest) => Promise<void>;
  cancel: () => void;
};

/** Analyses `song` again. Cancelling or unmounting changes nothing and counts no analysis. */
export function useReanalysis(song: Song): Reanalysis {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useNoteAction(song.id);
  const showToast = useSetAtom(toastAtom);
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startReanalysis(request: ReanalysisRequest): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const result = await analyzeSong(services, song, {
        style: song.style,
        ...request,
        signal,
        onProgress: (fraction) => signal.aborted || setProgress(fraction),
      });
      if (signal.aborted) return;
      runAction(
        (store) => store.set(applyReanalysisAtom, song.id, request, result),
        t(`notes.reanalysis.done.${request.type}`),
      );
    } catch (error) {
      if (signal.aborted) return;
      const failure =
        error instanceof SongFileError ? error.failure : "unreadable";
      showToast({ message: t(`library.failure.${failure}`), isError: true });
    }
    setProgress(null);
  }

  function cancelReanalysis(): void {
    controllerRef.current?.abort();
    setProgress(null);
  }

  return { progress, start: startReanalysis, cancel: cancelReanalysis };
}
