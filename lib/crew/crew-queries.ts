import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { z } from "zod";

import { accountAtom } from "@/lib/account/account";
import { useSessionScope, type SessionScope } from "@/lib/account/session";
import { hasErrorCode } from "@/lib/api/api-error";
import { getData, type ApiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { useApi } from "@/lib/api/use-api";
import { i18n } from "@/lib/i18n/i18n";
import { createRecordAtom } from "@/lib/storage/record-atom";
import { toastAtom } from "@/lib/ui/toast";

import type { Crew } from "./crew-types";

export const MAX_CREW_NAME_LENGTH = 40;
export const CREWS_KEY = ["crews"];

/** The prefix of every query for the crew's content. */
export function getCrewKey(crewId: string): string[] {
  return ["crew", crewId];
}

export const selectedCrewIdAtom = createRecordAtom(
  "selected-crew",
  z.string().nullable(),
  null,
);

/** A former member keeps no saved copy of a crew's content, and learns why the crew is gone. */
function removeFormerCrews(
  { queryClient, store }: SessionScope,
  crews: Crew[],
): void {
  const isFormerCrew = (crewId: unknown): boolean =>
    !crews.some(({ id }) => id === crewId);
  queryClient.removeQueries({
    queryKey: ["crew"],
    predicate: ({ queryKey }) => isFormerCrew(queryKey[1]),
  });
  const name = queryClient
    .getQueryData<Crew[]>(CREWS_KEY)
    ?.find(({ id }) => isFormerCrew(id))?.name;
  if (name)
    store.set(toastAtom, { message: i18n.t("crew.accessEnded", { name }) });
}

function useCrewsQuery(isEnabled: boolean): UseQueryResult<Crew[]> {
  const scope = useSessionScope();
  return useQuery({
    queryKey: CREWS_KEY,
    async queryFn({ signal }) {
      const crews = await getData(scope.api.GET("/crews"));
      if (!signal.aborted) removeFormerCrews(scope, crews);
      return crews;
    },
    enabled: isEnabled,
  });
}

export function useCrews(): UseQueryResult<Crew[]> {
  return useCrewsQuery(useAtomValue(accountAtom) !== null);
}

/** The crew that the user last opened, or else their first one. */
export function useSelectedCrew(): Crew | undefined {
  const crews = useCrews().data;
  const selectedCrewId = useAtomValue(selectedCrewIdAtom);
  return crews?.find(({ id }) => id === selectedCrewId) ?? crews?.[0];
}

/** True without a network, and also when the server did not answer the last request for crews. */
export function useIsCrewOffline(): boolean {
  const isOnline = useIsOnline();
  const { error } = useCrewsQuery(false);
  return (
    !isOnline ||
    hasErrorCode(error, "network_unreachable", "timeout", "service_unavailable")
  );
}

/** Refetches what is on screen. A running request restarts, since it may predate the change. */
export async function refreshCrew(
  queryClient: QueryClient,
  crewId: string,
): Promise<void> {
  await Promise.all(
    [CREWS_KEY, getCrewKey(crewId)].map(async (queryKey) => {
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

/** For a request that returns a crew: saves the crew in the list, and selects it. */
function useCrewMutation<Variables>(
  request: (api: ApiClient, variables: Variables) => Promise<{ data?: Crew }>,
): UseMutationResult<Crew, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  const selectCrew = useSetAtom(selectedCrewIdAtom);
  return useMutation({
    mutationFn: (variables: Variables) => getData(request(api, variables)),
    onSuccess(crew) {
      queryClient.setQueryData<Crew[]>(CREWS_KEY, (crews = []) =>
        crews.some(({ id }) => id === crew.id)
          ? crews.map((other) => (other.id === crew.id ? crew : other))
          : [...crews, crew],
      );
      selectCrew(crew.id);
      void refreshCrew(queryClient, crew.id);
    },
  });
}

export function useCreateCrew(): UseMutationResult<Crew, Error, string> {
  return useCrewMutation((api, name) => api.POST("/crews", { body: { name } }));
}

export function useJoinCrew(): UseMutationResult<Crew, Error, string> {
  return useCrewMutation((api, inviteCode) =>
    api.POST("/crews/join", { body: { inviteCode } }),
  );
}

export function useRenameCrew(
  crewId: string,
): UseMutationResult<Crew, Error, string> {
  const params = { path: { crewId } };
  return useCrewMutation((api, name) =>
    api.PATCH("/crews/{crewId}", { params, body: { name } }),
  );
}

export function useRenewInviteCode(
  crewId: string,
): UseMutationResult<Crew, Error, void> {
  const params = { path: { crewId } };
  return useCrewMutation((api) =>
    api.POST("/crews/{crewId}/invite-code", { params }),
  );
}

export function useTransferOwnership(
  crewId: string,
  userId: string,
): UseMutationResult<Crew, Error, void> {
  const params = { path: { crewId } };
  return useCrewMutation((api) =>
    api.PUT("/crews/{crewId}/owner", { params, body: { userId } }),
  );
}

export function useExitCrew(
  crewId: string,
  action: "leave" | "delete",
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { crewId } };
  return useMutation({
    mutationFn: () =>
      action === "leave"
        ? api.DELETE("/crews/{crewId}/membership", { params })
        : api.DELETE("/crews/{crewId}", { params }),
    onSuccess() {
      queryClient.setQueryData<Crew[]>(CREWS_KEY, (crews) =>
        crews?.filter(({ id }) => id !== crewId),
      );
      void queryClient.invalidateQueries({ queryKey: CREWS_KEY });
    },
  });
}
