import { router, useFocusEffect, useIsFocused } from "expo-router";
import { useAtom, useSetAtom } from "jotai";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { DanceStyle } from "@/lib/grid/grid";
import {
  addSongRequestAtom,
  type AddSongRequest,
} from "@/lib/library/use-add-song-file";
import { useSongImport } from "@/lib/library/use-song-import";
import { toastAtom } from "@/lib/ui/toast";

import { ImportFailureView } from "./ImportFailureView";
import { ImportProgressView } from "./ImportProgressView";

export function AddSongScreen(): ReactNode {
  const [pendingRequest, setPendingRequest] = useAtom(addSongRequestAtom);
  const [request, setRequest] = useState(pendingRequest);

  // Only the focused screen takes a request, so that each picked file is imported once.
  useFocusEffect(
    useCallback(() => {
      if (pendingRequest) {
        setRequest(pendingRequest);
        setPendingRequest(null);
      } else if (!request) {
        router.dismissTo("/");
      }
    }, [pendingRequest, request, setPendingRequest]),
  );

  return request && <SongImport key={request.id} request={request} />;
}

function SongImport({ request }: { request: AddSongRequest }): ReactNode {
  const { t } = useTranslation();
  const showToast = useSetAtom(toastAtom);
  const [style, setStyle] = useState<DanceStyle>();
  const { progress, result, failure } = useSongImport(request, style);
  const isFocused = useIsFocused();

  // A note opened from another app can cover this screen; `replace` would then close that one.
  useEffect(() => {
    if (!result || !isFocused) return;
    if (request.returnTo) router.dismissTo(request.returnTo);
    else router.replace(`/song/${result.songId}`);
    if (!result.isNew && !request.expectedFingerprint) {
      showToast({ message: t("library.import.alreadyAdded") });
    }
  }, [result, isFocused, request, showToast, t]);

  if (failure) return <ImportFailureView request={request} failure={failure} />;
  return (
    <ImportProgressView
      fileName={request.file.name}
      progress={progress}
      style={style}
      onChangeStyle={setStyle}
    />
  );
}
