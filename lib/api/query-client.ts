import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, type Query } from "@tanstack/react-query";
import {
  persistQueryClient,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";

import { mmkv } from "@/lib/storage/mmkv";

import { limitPersistedQueries } from "./cache-limits";

const CACHE_KEY = "query-cache";
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Requests run even when the device reports no network, and are not retried: the user gets a
 * prompt within the client's timeout, and no write is queued to run by surprise later.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnReconnect: true,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always" },
    },
  });
}

/** Unlike the library's default, keeps the data of a query whose last refetch failed. */
function shouldPersistQuery({ state, meta }: Query): boolean {
  return (
    meta?.isPersisted !== false &&
    state.data !== undefined &&
    Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS
  );
}

/** Saves each query as a success, because an `ApiError` does not survive JSON. */
function serializeCache(client: PersistedClient): string {
  const queries = limitPersistedQueries(client.clientState.queries).map(
    (query) => ({
      ...query,
      state: {
        ...query.state,
        status: "success",
        error: null,
        fetchFailureReason: null,
      },
    }),
  );
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/**
 * Restores the cache if `accountId` saved it, and saves later changes. A query opts out with
 * `meta: { isPersisted: false }`. Returns a function that stops saving.
 */
export function persistQueryCache(
  queryClient: QueryClient,
  accountId: string,
): () => void {
  const [unsubscribe] = persistQueryClient({
    queryClient,
    buster: accountId,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      serialize: serializeCache,
      storage: {
        getItem: (key) => mmkv.getString(key),
        setItem: (key, json) => mmkv.set(key, json),
        removeItem: (key) => void mmkv.remove(key),
      },
    }),
  });
  return unsubscribe;
}

export function clearQueryCache(queryClient: QueryClient): void {
  // Unlike `queryClient.clear`, a reset notifies mounted screens, which then drop their data.
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
  queryClient.getMutationCache().clear();
  mmkv.remove(CACHE_KEY);
}
