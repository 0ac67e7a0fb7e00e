import { QueryObserver } from "@tanstack/react-query";

import {
  clearQueryCache,
  createQueryClient,
  persistQueryCache,
} from "./query-client";

const queryKey = ["posts"];
const POSTS = [{ body: "Rehearsal at 7" }];

const flushTimers = () => jest.runAllTimersAsync();

async function startApp(accountId) {
  const queryClient = createQueryClient();
  persistQueryCache(queryClient, accountId);
  await flushTimers();
  return queryClient;
}

async function startAppWithPosts(options = {}) {
  const queryClient = await startApp("account-1");
  await queryClient.fetchQuery({ queryKey, queryFn: () => POSTS, ...options });
  await flushTimers();
  return queryClient;
}

async function readPostsAfterRestart(accountId = "account-1") {
  await flushTimers();
  return (await startApp(accountId)).getQueryData(queryKey);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("restores the cache after a restart", async () => {
  await startAppWithPosts();
  expect(await readPostsAfterRestart()).toEqual(POSTS);
});

test("keeps data whose last refetch failed", async () => {
  const queryClient = await startAppWithPosts();
  const queryFn = () => Promise.reject(new Error("offline"));
  await queryClient.prefetchQuery({ queryKey, queryFn });
  expect(await readPostsAfterRestart()).toEqual(POSTS);
});

test("restores nothing for another account", async () => {
  await startAppWithPosts();
  expect(await readPostsAfterRestart("account-2")).toBeUndefined();
});

test("leaves out a query that opts out", async () => {
  await startAppWithPosts({ meta: { isPersisted: false } });
  expect(await readPostsAfterRestart()).toBeUndefined();
});

test("does not let a throttled save bring back a cleared cache", async () => {
  const queryClient = await startAppWithPosts();
  queryClient.setQueryData(queryKey, [...POSTS, ...POSTS]);
  queryClient.setQueryData(queryKey, POSTS);
  clearQueryCache(queryClient);
  expect(await readPostsAfterRestart()).toBeUndefined();
});

test("removes restored data from a mounted screen when cleared", async () => {
  await startAppWithPosts();
  const queryClient = await startApp("account-1");
  const observer = new QueryObserver(queryClient, { queryKey, enabled: false });
  observer.subscribe(() => {});
  expect(observer.getCurrentResult().data).toEqual(POSTS);
  clearQueryCache(queryClient);
  expect(observer.getCurrentResult().data).toBeUndefined();
});
