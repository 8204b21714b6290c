import type { Comment, PostSummary } from '@/lib/api';
import type { RootState } from '@/lib/redux';
import { selectMember } from '@/lib/session';
import { hasKind, type QueueItem, selectQueueItems, selectStoredItems } from '@/lib/write-queue';

import type { Board } from './boards';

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

/** Likes are never shown as pending or failed. */
function omitLikes(items: QueueItem[]): QueueItem[] {
  return items.filter(({ write }) => write.kind !== 'setLike');
}

export function selectUnsentItems(state: RootState): QueueItem[] {
  return omitLikes(selectQueueItems(state));
}

/** Counts the failed items other than the new posts of `board`, which its feed lists. */
export function selectUnlistedFailureCount(state: RootState, board: Board): number {
  return selectQueueItems(state).filter(
    ({ write, failure }) => failure && (write.kind !== 'createPost' || write.post.board !== board),
  ).length;
}

/** Counts the items that wait for a sign-in after the session was lost. */
export function selectPausedItemCount(state: RootState): number {
  if (selectMember(state)) return 0;
  return omitLikes(selectStoredItems(state) ?? []).filter(({ failure }) => !failure).length;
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
