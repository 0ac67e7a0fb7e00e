import type { FlashListRef } from "@shopify/flash-list";
import {
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";

import type { Crew, Post } from "@/lib/crew/crew-types";
import { usePosts } from "@/lib/crew/post-queries";

import { Composer } from "./Composer";
import { PagedListView, type Row } from "./PagedListView";
import { PostCard } from "./PostCard";
import { PostMenuSheet } from "./PostMenuSheet";

type PostFeedProps = {
  crew: Crew;
  /** Undefined for the board. */
  thread?: { key: string; title: string | null };
  header: ReactElement;
  emptyState: ReactElement;
  bottomInset?: number;
};

const getPostKey = (post: Post): string => post.id;
const getPostType = (post: Post): string => (post.attachment ? "note" : "text");

export function PostFeed({
  crew,
  thread,
  header,
  emptyState,
  bottomInset,
}: PostFeedProps): ReactNode {
  const feed = { crewId: crew.id, threadKey: thread?.key ?? null };
  const listRef = useRef<FlashListRef<Row<Post>>>(null);
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  const posts = usePosts(feed);
  const targetPostId = thread ? undefined : posts.items.at(0)?.id;
  const renderPost = useCallback(
    (post: Post) => (
      <PostCard
        crewId={crew.id}
        post={post}
        menuTarget={
          post.id === targetPostId ? "crew.board.postMenu" : undefined
        }
        onOpenMenu={setMenuPost}
      />
    ),
    [crew.id, targetPostId],
  );
  return (
    <>
      <PagedListView
        ref={listRef}
        list={posts}
        renderItem={renderPost}
        getKey={getPostKey}
        getType={getPostType}
        header={header}
        emptyState={emptyState}
      />
      <Composer
        feed={feed}
        threadTitle={thread?.title ?? null}
        bottomInset={bottomInset}
        onSent={() =>
          listRef.current?.scrollToOffset({ offset: 0, animated: true })
        }
      />
      {menuPost && (
        <PostMenuSheet
          crew={crew}
          post={menuPost}
          onClose={() => setMenuPost(null)}
        />
      )}
    </>
  );
}
