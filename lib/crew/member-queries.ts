import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";

import { getCrewKey, refreshCrew } from "./crew-queries";
import type { Member } from "./crew-types";

export function useMembers(crewId: string): UseQueryResult<Member[]> {
  const api = useApi();
  const params = { path: { crewId } };
  return useQuery({
    queryKey: [...getCrewKey(crewId), "members"],
    queryFn: () => getData(api.GET("/crews/{crewId}/members", { params })),
  });
}

export function useRemoveMember(
  crewId: string,
  userId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.DELETE("/crews/{crewId}/members/{userId}", {
        params: { path: { crewId, userId } },
      }),
    onSuccess: () => refreshCrew(queryClient, crewId),
  });
}
