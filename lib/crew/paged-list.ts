import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { trimPages } from "@/lib/api/cache-limits";

export const PAGE_SIZE = 50;

type Page<Item> = { items: Item[]; nextCursor: string | null };
export type Pages<Item> = InfiniteData<Page<Item>>;

export type PagedList<Item> = {
  query: UseInfiniteQueryResult<Pages<Item>>;
  items: Item[];
};

/** A list that is paged by cursor. `queryKey` must be memoized. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): PagedList<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      fetchPage({ cursor: pageParam ?? undefined, limit: PAGE_SIZE }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });

  // A refetch requests every loaded page, so a list that leaves the screen keeps only its start.
  useEffect(
    () => () => {
      const { data, dataUpdatedAt } =
        queryClient.getQueryState<Pages<Item>>(queryKey) ?? {};
      if (!data) return;
      const options = { updatedAt: dataUpdatedAt };
      queryClient.setQueryData(queryKey, trimPages(data), options);
    },
    [queryClient, queryKey],
  );

  const { data } = query;
  const items = useMemo(
    () => data?.pages.flatMap((page) => page.items) ?? [],
    [data],
  );
  return { query, items };
}

/**
 * Applies `update` to the cached lists under `queryKey`. The answer to a running request may
 * predate the change, so it is updated too: `update` must be idempotent.
 */
export function updatePagedLists<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Pages<Item>) => Pages<Item>,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = (): void => {
      queryClient.setQueryData<Pages<Item>>(
        query.queryKey,
        (data) => data && update(data),
      );
    };
    applyUpdate();
    if (query.state.fetchStatus === "fetching") {
      void Promise.allSettled([query.promise]).then(applyUpdate);
    }
  }
}

export function removeItems<Item>(
  data: Pages<Item>,
  isRemoved: (item: Item) => boolean,
): Pages<Item> {
  const pages = data.pages.map((page) =>
    page.items.some(isRemoved)
      ? { ...page, items: page.items.filter((item) => !isRemoved(item)) }
      : page,
  );
  return { ...data, pages };
}

/** Does nothing if the list has the item, which both a response and the socket deliver. */
export function prependItem<Item extends { id: string }>(
  data: Pages<Item>,
  item: Item,
): Pages<Item> {
  if (data.pages.some(({ items }) => items.some(({ id }) => id === item.id))) {
    return data;
  }
  const [firstPage, ...laterPages] = data.pages;
  const items = [item, ...firstPage.items];
  return { ...data, pages: [{ ...firstPage, items }, ...laterPages] };
}
