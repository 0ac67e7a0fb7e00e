import type { DehydratedState, InfiniteData } from "@tanstack/react-query";

export const MAX_PERSISTED_QUERY_COUNT = 60;
const MAX_RETAINED_PAGE_COUNT = 2;

type PersistedQuery = DehydratedState["queries"][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

/** Drops the later pages of a list. The last remaining page's cursor loads them again. */
export function trimPages<Page>({
  pages,
  pageParams,
}: InfiniteData<Page>): InfiniteData<Page> {
  return {
    pages: pages.slice(0, MAX_RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
  };
}

/** Bounds the saved cache, which is serialized on every change and parsed at start-up. */
export function limitPersistedQueries(
  queries: PersistedQuery[],
): PersistedQuery[] {
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map((query) => {
      const { data } = query.state;
      if (!isInfiniteData(data)) return query;
      return { ...query, state: { ...query.state, data: trimPages(data) } };
    });
}
