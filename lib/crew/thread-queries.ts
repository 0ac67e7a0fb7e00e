import { useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useMemo } from "react";

import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";

import { getCrewKey } from "./crew-queries";
import type { Thread } from "./crew-types";
import { usePagedList, type PagedList, type Pages } from "./paged-list";

export function getThreadsKey(crewId: string): QueryKey {
  return [...getCrewKey(crewId), "threads"];
}

export function useThreads(crewId: string): PagedList<Thread> {
  const api = useApi();
  const queryKey = useMemo(() => getThreadsKey(crewId), [crewId]);
  return usePagedList(queryKey, (query) =>
    getData(
      api.GET("/crews/{crewId}/threads", {
        params: { path: { crewId }, query },
      }),
    ),
  );
}

/** The title in the cached list of threads, for a song that is not in the library. */
export function useCachedThreadTitle(
  crewId: string,
  threadKey: string,
): string | null {
  const threads = useQueryClient()
    .getQueryData<Pages<Thread>>(getThreadsKey(crewId))
    ?.pages.flatMap(({ items }) => items);
  return (
    threads?.find((thread) => thread.threadKey === threadKey)?.title ?? null
  );
}
