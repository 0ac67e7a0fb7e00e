import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { startOfMonth } from "date-fns/startOfMonth";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { Schemas } from "@/lib/api/api-types";
import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";
import { useServices } from "@/lib/services/services";

import { getCrewKey } from "./crew-queries";
import type { CrewEvent } from "./crew-types";

export const MAX_EVENT_TITLE_LENGTH = 80;
export const MAX_EVENT_PLACE_LENGTH = 120;

function getEventsKey(crewId: string): QueryKey {
  return [...getCrewKey(crewId), "events"];
}

export function refreshEvents(
  queryClient: QueryClient,
  crewId: string,
): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getEventsKey(crewId) });
}

/** The events of `month` and later, earliest first. */
export function useEvents(
  crewId: string,
  month: Date,
): UseQueryResult<CrewEvent[]> {
  const api = useApi();
  const currentMonth = startOfMonth(new Date());
  const pastMonth = month < currentMonth ? startOfMonth(month) : null;
  const query = { from: (pastMonth ?? currentMonth).toISOString() };
  return useQuery({
    // The current and later months share a key without a date, so a saved copy never loses its key.
    queryKey: [...getEventsKey(crewId), pastMonth?.getTime() ?? null],
    queryFn: () =>
      getData(
        api.GET("/crews/{crewId}/events", {
          params: { path: { crewId }, query },
        }),
      ),
  });
}

/** Creates an event if `eventId` is undefined. */
export function useSaveEvent(
  crewId: string,
  eventId: string | undefined,
): UseMutationResult<CrewEvent, Error, Schemas["EventRequest"]> {
  const api = useApi();
  const queryClient = useQueryClient();
  // One idempotency key per form, so that saving again after a lost response adds no second event.
  const [clientId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (body) =>
      getData(
        eventId
          ? api.PUT("/crews/{crewId}/events/{eventId}", {
              params: { path: { crewId, eventId } },
              body,
            })
          : api.POST("/crews/{crewId}/events", {
              params: { path: { crewId } },
              body: { ...body, clientId },
            }),
      ),
    onSuccess: () => refreshEvents(queryClient, crewId),
  });
}

export function useDeleteEvent(
  crewId: string,
  eventId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { crewId, eventId } };
  return useMutation({
    mutationFn: () =>
      api.DELETE("/crews/{crewId}/events/{eventId}", { params }),
    onSuccess: () => refreshEvents(queryClient, crewId),
  });
}

/** Offers the event to other apps as an iCalendar file. */
export function useShareEvent(
  crewId: string,
  eventId: string,
): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { shareSheet } = useServices();
  return useMutation({
    async mutationFn() {
      const text = await getData(
        api.GET("/crews/{crewId}/events/{eventId}/ics", {
          params: { path: { crewId, eventId } },
          parseAs: "text",
        }),
      );
      const file = { fileName: "event.ics", mimeType: "text/calendar" };
      await shareSheet.shareTextFile({ ...file, text });
    },
  });
}
