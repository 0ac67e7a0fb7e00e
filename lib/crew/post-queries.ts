import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useMemo } from "react";

import { useSessionScope, type SessionScope } from "@/lib/account/session";
import { getData } from "@/lib/api/client";
import { useApi } from "@/lib/api/use-api";
import { readSlotNote } from "@/lib/notes/note-slots";

import { uploadNote } from "./attachment-queries";
import type { Feed, Post } from "./crew-types";
import {
  getDraftAtom,
  getPostBody,
  submitDraft,
  subtractSentDraft,
} from "./drafts";
import { usePagedList, type PagedList } from "./paged-list";
import { addCachedPost, getFeedKey, removeCachedPosts } from "./post-cache";

export function usePosts({ crewId, threadKey }: Feed): PagedList<Post> {
  const api = useApi();
  const queryKey = useMemo(
    () => getFeedKey({ crewId, threadKey }),
    [crewId, threadKey],
  );
  return usePagedList(queryKey, (pageQuery) => {
    const query = { ...pageQuery, threadKey: threadKey ?? undefined };
    return getData(
      api.GET("/crews/{crewId}/posts", { params: { path: { crewId }, query } }),
    );
  });
}

/** Posts the feed's draft, which stays saved until the server has confirmed the post. */
async function sendDraft(
  { api, store, queryClient }: SessionScope,
  feed: Feed,
  threadTitle: string | null,
): Promise<void> {
  const { crewId, threadKey } = feed;
  const draftAtom = getDraftAtom(feed);
  const draft = submitDraft(store.get(draftAtom));
  store.set(draftAtom, draft);
  const note =
    draft.slot && readSlotNote(store, draft.slot.songId, draft.slot.slotNumber);
  const attachment = note && (await uploadNote(api, crewId, note));
  const post = await getData(
    api.POST("/crews/{crewId}/posts", {
      params: { path: { crewId } },
      body: {
        clientId: draft.attempt.clientId,
        body: getPostBody(draft),
        threadKey,
        threadTitle,
        attachmentId: attachment?.id,
      },
    }),
  );
  store.set(draftAtom, (current) => subtractSentDraft(current, draft));
  addCachedPost(queryClient, crewId, post);
}

export function useSendDraft(
  feed: Feed,
  threadTitle: string | null,
): UseMutationResult<void, Error, void> {
  const scope = useSessionScope();
  return useMutation({ mutationFn: () => sendDraft(scope, feed, threadTitle) });
}

export function useDeletePost(
  crewId: string,
  postId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.DELETE("/crews/{crewId}/posts/{postId}", {
        params: { path: { crewId, postId } },
      }),
    onSuccess: () =>
      removeCachedPosts(queryClient, crewId, ({ id }) => id === postId),
  });
}
