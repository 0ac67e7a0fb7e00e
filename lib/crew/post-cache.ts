import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { getCrewKey } from "./crew-queries";
import type { Feed, Post, Thread } from "./crew-types";
import {
  PAGE_SIZE,
  prependItem,
  removeItems,
  updatePagedLists,
  type Pages,
} from "./paged-list";
import { getThreadsKey } from "./thread-queries";

/** Live posts join the first page. Past this size a refetch splits it, which bounds the saved cache. */
const MAX_FIRST_PAGE_SIZE = 2 * PAGE_SIZE;

function getPostsKey(crewId: string): QueryKey {
  return [...getCrewKey(crewId), "posts"];
}

export function getFeedKey({ crewId, threadKey }: Feed): QueryKey {
  return [...getPostsKey(crewId), threadKey];
}

export function addCachedPost(
  queryClient: QueryClient,
  crewId: string,
  post: Post,
): void {
  const queryKey = getFeedKey({ crewId, threadKey: post.threadKey });
  updatePagedLists<Post>(queryClient, queryKey, (data) =>
    prependItem(data, post),
  );
  const firstPage = queryClient.getQueryData<Pages<Post>>(queryKey)?.pages[0];
  if (firstPage && firstPage.items.length > MAX_FIRST_PAGE_SIZE) {
    void queryClient.invalidateQueries(
      { queryKey, refetchType: "all" },
      { cancelRefetch: false },
    );
  }
  if (post.threadKey) {
    void queryClient.invalidateQueries({ queryKey: getThreadsKey(crewId) });
  }
}

/** Removes the posts from every feed of the crew, and from the previews of its threads. */
export function removeCachedPosts(
  queryClient: QueryClient,
  crewId: string,
  isRemoved: (post: Post) => boolean,
): void {
  updatePagedLists<Post>(queryClient, getPostsKey(crewId), (data) =>
    removeItems(data, isRemoved),
  );
  const threadsKey = getThreadsKey(crewId);
  updatePagedLists<Thread>(queryClient, threadsKey, (data) =>
    removeItems(data, ({ lastPost }) => isRemoved(lastPost)),
  );
  void queryClient.invalidateQueries({ queryKey: threadsKey });
}
