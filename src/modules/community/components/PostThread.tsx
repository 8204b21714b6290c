import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, type Ref, useCallback, useImperativeHandle, useRef } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { PagedList } from '@/components/PagedList';
import { EmptyState, SectionHeading } from '@/components/ui';
import type { Comment, Post } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useQueueItems } from '@/lib/write-queue';

import type { ThreadQueries } from '../hooks/useThreadQueries';
import { isPossibleCopy } from '../services/queuedContent';
import { CommentRow } from './CommentRow';
import { PostArticle } from './PostArticle';
import { QueuedCommentCard } from './QueuedCommentCard';

export interface PostThreadHandle {
  /** Keeps the end of the list in view, while further pages load, until the member touches it. */
  followEnd(): void;
}

interface PostThreadProps extends ThreadQueries {
  post: Post;
  onOpenActions: (targetType: 'comment', comment: Comment) => void;
  ref: Ref<PostThreadHandle>;
}

const getCommentKey = (comment: Comment): string => comment.id;

/** A post above its comments, followed by the member's queued comments. */
export function PostThread({
  post,
  postQuery,
  commentsQuery,
  onOpenActions,
  ref,
}: PostThreadProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const isFollowingEndRef = useRef(false);
  const queuedItems = useQueueItems('createComment')
    .filter(({ write }) => write.comment.postId === post.id)
    .filter(
      (item) =>
        !commentsQuery.items.some(
          (comment) => isPossibleCopy(comment, item) && comment.body === item.write.comment.body,
        ),
    );

  function scrollIfFollowingEnd(): void {
    if (isFollowingEndRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd();
  }

  useImperativeHandle(ref, () => ({
    followEnd() {
      isFollowingEndRef.current = true;
      scrollIfFollowingEnd();
    },
  }));

  const renderComment = useCallback(
    ({ item }: { item: Comment }) => (
      <CommentRow
        comment={item}
        isByPostAuthor={item.authorNickname !== null && item.authorNickname === post.authorNickname}
        onOpenActions={onOpenActions}
      />
    ),
    [onOpenActions, post.authorNickname],
  );

  return (
    <>
      {commentsQuery.data === undefined && <OfflineBanner query={postQuery} />}
      <PagedList
        ref={listRef}
        query={commentsQuery}
        renderItem={renderComment}
        keyExtractor={getCommentKey}
        onContentSizeChange={scrollIfFollowingEnd}
        onTouchStart={() => {
          isFollowingEndRef.current = false;
        }}
        header={
          <>
            <PostArticle post={post} />
            <SectionHeading title={t('community.comments.count', { count: post.commentCount })} />
          </>
        }
        empty={
          queuedItems.length > 0 ? null : (
            <EmptyState compact icon={MessageCircle} title={t('community.comments.empty')} />
          )
        }
        footer={queuedItems.map((item) => (
          <QueuedCommentCard key={item.id} item={item} />
        ))}
        testID="post-thread"
      />
    </>
  );
}
