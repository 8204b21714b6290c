import type { Comment, PostSummary } from '@/lib/api';
import type { RootState } from '@/lib/redux';
import { hasKind, type QueueItem, selectQueueItems } from '@/lib/write-queue';

/** Selects the latest queued edit or deletion of a post. */
export function selectPostChange(state: RootState, postId: string): QueueItem | undefined {
  return selectQueueItems(state).findLast(
    ({ write }) =>
      (write.kind === 'updatePost' || write.kind === 'deletePost') && write.postId === postId,
  );
}

export function selectCommentDeletion(state: RootState, commentId: string): QueueItem | undefined {
  return selectQueueItems(state).find(
    ({ write }) => write.kind === 'deleteComment' && write.commentId === commentId,
  );
}

/** Selects `isLiked` of the latest queued like of a post, or undefined if there is none. */
export function selectQueuedLike(state: RootState, postId: string): boolean | undefined {
  return selectQueueItems(state)
    .filter((item) => hasKind(item, 'setLike'))
    .findLast(({ write }) => write.postId === postId)?.write.isLiked;
}

/** Selects every item except likes, which are never shown as pending or failed. */
export function selectUnsentItems(state: RootState): QueueItem[] {
  return selectQueueItems(state).filter(({ write }) => write.kind !== 'setLike');
}

/**
 * True if `content` can be the server's copy of `item`. After a dropped response an item stays
 * pending although lists already include it; callers also compare the text, and show it once.
 */
export function isPossibleCopy(content: PostSummary | Comment, item: QueueItem): boolean {
  return (
    item.failure === null && content.isAuthor && Date.parse(content.createdAt) >= item.createdAt
  );
}
