import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';

import { PagedList } from '@/components/PagedList';
import type { PostSummary } from '@/lib/api';
import type { PagedQueryState } from '@/lib/server-data';
import { useQueueItems } from '@/lib/write-queue';

import type { Board } from '../services/boards';
import { isPossibleCopy } from '../services/queuedContent';
import { PostCard } from './PostCard';
import { QueuedPostCard } from './QueuedPostCard';

interface PostListProps {
  query: PagedQueryState<PostSummary>;
  /** Omitted for a list of all boards. */
  board?: Board;
  /** Keyed elements above the posts. */
  notices?: ReactElement[];
  empty: ReactElement;
  contentContainerStyle?: ViewStyle;
}

const getPostKey = (post: PostSummary): string => post.id;

/** The posts of `query`, below the member's queued posts. */
export function PostList({
  query,
  board,
  notices = [],
  empty,
  contentContainerStyle,
}: PostListProps): ReactNode {
  const listRef = useRef<FlashListRef<PostSummary>>(null);
  const queuedItems = useQueueItems('createPost').filter(
    ({ write }) => board === undefined || write.post.board === board,
  );
  const newestItemId = queuedItems.at(-1)?.id;

  useScrollToTop(listRef);
  useEffect(() => {
    if (newestItemId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestItemId]);

  const queuedCards = queuedItems
    .filter(
      (item) =>
        !query.items.some(
          (post) => isPossibleCopy(post, item) && post.title === item.write.post.title,
        ),
    )
    .map((item) => <QueuedPostCard key={item.id} item={item} />)
    .reverse();
  const headerElements = [...notices, ...queuedCards];

  const renderPost = useCallback(
    ({ item }: { item: PostSummary }) => <PostCard post={item} showBoard={board === undefined} />,
    [board],
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      renderItem={renderPost}
      keyExtractor={getPostKey}
      header={headerElements.length > 0 && headerElements}
      empty={queuedCards.length > 0 ? null : empty}
      contentContainerStyle={contentContainerStyle}
      testID="post-list"
    />
  );
}
