import { InfiniteQueryObserver } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";

import { createQueryClient } from "@/lib/api/query-client";

import { PAGE_SIZE } from "./paged-list";
import { addCachedPost, getFeedKey, removeCachedPosts } from "./post-cache";
import { getThreadsKey } from "./thread-queries";

const CREW_ID = "crew-1";
const BOARD_KEY = getFeedKey({ crewId: CREW_ID, threadKey: null });
const THREAD_KEY = getFeedKey({ crewId: CREW_ID, threadKey: "song" });

function createPost(id, threadKey = null) {
  return { id, threadKey };
}

function createPage(ids) {
  return { items: ids.map((id) => createPost(id)), nextCursor: null };
}

function createClient() {
  const client = createQueryClient();
  const setPages = (key, pages) =>
    client.setQueryData(key, { pages, pageParams: pages.map(() => null) });
  setPages(BOARD_KEY, [createPage(["c", "b"]), createPage(["a"])]);
  setPages(THREAD_KEY, [createPage(["t"])]);
  setPages(getThreadsKey(CREW_ID), [
    { items: [{ id: "song", lastPost: createPost("t") }] },
  ]);
  return client;
}

function getIds(client, key) {
  return client
    .getQueryData(key)
    .pages.flatMap(({ items }) => items.map(({ id }) => id));
}

/** Starts the board's first request, and returns a function that answers it. */
function startBoardRequest(client) {
  let answerRequest;
  const response = new Promise((resolve) => (answerRequest = resolve));
  void new InfiniteQueryObserver(client, {
    queryKey: BOARD_KEY,
    queryFn: () => response,
    initialPageParam: null,
    getNextPageParam: () => null,
  }).refetch();
  return answerRequest;
}

test("puts a new post first in its own feed only", () => {
  const client = createClient();
  addCachedPost(client, CREW_ID, createPost("u", "song"));
  expect(getIds(client, THREAD_KEY)).toEqual(["u", "t"]);
  expect(getIds(client, BOARD_KEY)).toEqual(["c", "b", "a"]);
});

test("ignores a post that any page already has", () => {
  const client = createClient();
  addCachedPost(client, CREW_ID, createPost("a"));
  expect(getIds(client, BOARD_KEY)).toEqual(["c", "b", "a"]);
});

test("does not start a feed from one live post", () => {
  const client = createQueryClient();
  addCachedPost(client, CREW_ID, createPost("a"));
  expect(client.getQueryData(BOARD_KEY)).toBeUndefined();
});

test("removes posts from later pages, threads and thread previews", () => {
  const client = createClient();
  removeCachedPosts(client, CREW_ID, ({ id }) => id === "a" || id === "t");
  expect(getIds(client, BOARD_KEY)).toEqual(["c", "b"]);
  expect(getIds(client, THREAD_KEY)).toEqual([]);
  expect(getIds(client, getThreadsKey(CREW_ID))).toEqual([]);
});

test("applies live changes to the answer of a request that was already running", async () => {
  const client = createQueryClient();
  const answerRequest = startBoardRequest(client);
  addCachedPost(client, CREW_ID, createPost("c"));
  removeCachedPosts(client, CREW_ID, ({ id }) => id === "a");
  answerRequest(createPage(["b", "a"]));
  await waitFor(() => expect(getIds(client, BOARD_KEY)).toEqual(["c", "b"]));
});

test("refetches a first page that live posts have outgrown", async () => {
  const client = createQueryClient();
  startBoardRequest(client)(createPage(["a"]));
  await waitFor(() => expect(getIds(client, BOARD_KEY)).toEqual(["a"]));
  for (let index = 0; index < 2 * PAGE_SIZE; index++) {
    addCachedPost(client, CREW_ID, createPost(`live-${index}`));
  }
  expect(client.isFetching({ queryKey: BOARD_KEY })).toBe(1);
});
