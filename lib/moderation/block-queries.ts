import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/lib/api/api-types";
import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";
import { useErrorMessage } from "@/lib/api/use-error-message";
import { CREWS_KEY } from "@/lib/crew/crew-queries";
import type { Crew } from "@/lib/crew/crew-types";
import { removeCachedPosts } from "@/lib/crew/post-cache";
import { toastAtom } from "@/lib/ui/toast";

export type UserSummary = Schemas["BlockedUser"];

const BLOCKS_KEY = ["blocks"];

export function useBlockedUsers(): UseQueryResult<UserSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: () => getData(api.GET("/blocks")),
  });
}

export function useBlockUser(
  userId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.PUT("/blocks/{userId}", { params: { path: { userId } } }),
    onSuccess() {
      // Feeds that are off screen are not refetched, and would show the posts offline.
      for (const { id } of queryClient.getQueryData<Crew[]>(CREWS_KEY) ?? []) {
        removeCachedPosts(queryClient, id, (post) => post.author.id === userId);
      }
      void queryClient.invalidateQueries();
    },
  });
}

/** Reports the outcome in a toast, since the control that started it may be gone by then. */
export function useUnblockUser({
  id: userId,
  handle,
}: UserSummary): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const getErrorMessage = useErrorMessage();
  const showToast = useSetAtom(toastAtom);
  return useMutation({
    mutationFn: () =>
      api.DELETE("/blocks/{userId}", { params: { path: { userId } } }),
    onSuccess() {
      queryClient.setQueryData<UserSummary[]>(BLOCKS_KEY, (users) =>
        users?.filter(({ id }) => id !== userId),
      );
      void queryClient.invalidateQueries();
      showToast({ message: t("crew.blocked.done", { handle }) });
    },
    onError: (error) =>
      showToast({ message: getErrorMessage(error), isError: true }),
  });
}
