import { focusManager, type QueryClient } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";

import { getSessionToken, useSessionScope } from "@/lib/account/session";
import { hasErrorCode } from "@/lib/api/api-error";
import { useIsOnline } from "@/lib/api/connectivity";
import {
  connectRealtime,
  getCrewSocketUrl,
  type SocketMessage,
} from "@/lib/api/realtime";
import { useServices } from "@/lib/services/services";

import { CREWS_KEY, refreshCrew, useCrews } from "./crew-queries";
import { refreshEvents } from "./event-queries";
import { addCachedPost, removeCachedPosts } from "./post-cache";

function applySocketMessage(
  queryClient: QueryClient,
  crewId: string,
  message: SocketMessage,
): void {
  switch (message.type) {
    case "post.created":
      return addCachedPost(queryClient, crewId, message.post);
    case "post.hidden":
      return removeCachedPosts(
        queryClient,
        crewId,
        ({ id }) => id === message.postId,
      );
    case "event.created":
      return void refreshEvents(queryClient, crewId);
    case "crew.changed":
      return void refreshCrew(queryClient, crewId);
  }
}

/**
 * Keeps the crew's queries live while the screen is in front. Only one screen is, so the crew
 * has one socket, and none during practice or in the background.
 */
export function useCrewRealtime(crewId: string): void {
  const scope = useSessionScope();
  const { apiUrl, socketFactory } = useServices();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isSuspended = hasErrorCode(useCrews().error, "account_suspended");
  const isEnabled =
    useIsOnline() && isScreenFocused && isAppActive && !isSuspended;

  useEffect(() => {
    const { queryClient } = scope;
    const token = getSessionToken(scope);
    if (!isEnabled || !token) return;
    return connectRealtime({
      openSocket: () =>
        socketFactory.openSocket(getCrewSocketUrl(apiUrl, crewId), token),
      onConnect: () => void refreshCrew(queryClient, crewId),
      onMessage: (message) => applySocketMessage(queryClient, crewId, message),
      // A refused handshake gives no reason. This request tells an outage from a removal
      // and from an ended session.
      onDisconnect: () =>
        void queryClient.invalidateQueries(
          { queryKey: CREWS_KEY },
          { cancelRefetch: false },
        ),
    });
  }, [scope, apiUrl, socketFactory, crewId, isEnabled]);
}
