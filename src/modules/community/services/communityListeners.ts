import { api } from '@/lib/api';
import type { AppThunk, StartListening } from '@/lib/redux';
import { accountDeleted, selectAccountKey } from '@/lib/session';
import { type Write, type WriteResponse, writeSent } from '@/lib/write-queue';

import { deleteUnqueuedPhotos } from './deleteUnqueuedPhotos';
import { createDraftStorage } from './draftStorage';
import {
  insertCommentRow,
  insertPostRow,
  refetchPost,
  removeCommentRow,
  removePostRows,
  toPostSummary,
  updatePostDetail,
  updatePostRows,
} from './postCache';

/** Applies an acknowledged write to the loaded data, which then is right even if a refetch fails. */
function applySentWrite(write: Write, response: unknown): AppThunk {
  return (dispatch) => {
    switch (write.kind) {
      case 'createPost':
        dispatch(insertPostRow(response as WriteResponse<'createPost'>));
        break;
      case 'updatePost': {
        const post = response as WriteResponse<'updatePost'>;
        dispatch(updatePostDetail(post.id, post));
        dispatch(updatePostRows(post.id, toPostSummary(post)));
        break;
      }
      case 'deletePost':
        dispatch(removePostRows(write.postId));
        break;
      case 'setLike': {
        const likeState = response as WriteResponse<'setLike'>;
        dispatch(updatePostDetail(write.postId, likeState));
        dispatch(updatePostRows(write.postId, likeState));
        break;
      }
      case 'createComment':
        dispatch(insertCommentRow(response as WriteResponse<'createComment'>));
        void dispatch(refetchPost(write.comment.postId));
        break;
      case 'deleteComment':
        dispatch(removeCommentRow(write.commentId));
        break;
    }
  };
}

export function startCommunityListeners(startListening: StartListening): void {
  startListening({
    actionCreator: writeSent,
    effect: ({ payload }, { dispatch }) =>
      dispatch(applySentWrite(payload.item.write, payload.response)),
  });

  startListening({
    matcher: api.endpoints.getPost.matchFulfilled,
    effect({ payload: { id, commentCount, likeCount, isLiked } }, { dispatch }) {
      dispatch(updatePostRows(id, { commentCount, likeCount, isLiked }));
    },
  });

  startListening({
    actionCreator: accountDeleted,
    async effect(_action, { dispatch, getOriginalState }) {
      const accountKey = selectAccountKey(getOriginalState());
      if (accountKey === null) return;
      const draftStorage = createDraftStorage(accountKey);
      const draft = await draftStorage.read().catch(() => null);
      await draftStorage.remove();
      dispatch(deleteUnqueuedPhotos(draft?.photoNames ?? []));
    },
  });
}
