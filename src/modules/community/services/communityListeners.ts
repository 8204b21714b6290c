import { api } from '@/lib/api';
import type { AppThunk, StartListening } from '@/lib/redux';
import { accountDeleted, selectAccountKey } from '@/lib/session';
import { type Write, type WriteResponse, writeSent } from '@/lib/write-queue';

import { deleteUnqueuedPhotos } from './deleteUnqueuedPhotos';
import { createDraftStorage } from './draftStorage';
import {
  insertComment,
  insertPost,
  refetchPost,
  removeAuthorContent,
  removeComment,
  removePost,
  replacePost,
  updatePostCounts,
} from './postCache';

/** No refetch follows a like, so it is applied again over each response that may predate it. */
function applyLike(postId: string, likeState: WriteResponse<'setLike'>): AppThunk {
  return (dispatch) => {
    const updateLike = (): void => dispatch(updatePostCounts(postId, likeState));
    updateLike();
    for (const query of dispatch(api.util.getRunningQueriesThunk())) void query.then(updateLike);
  };
}

/** Applies an acknowledged write to loaded and cached data, which then is right without a refetch. */
function applySentWrite(write: Write, response: unknown): AppThunk {
  return (dispatch) => {
    switch (write.kind) {
      case 'createPost':
        dispatch(insertPost(response as WriteResponse<'createPost'>));
        break;
      case 'updatePost':
        dispatch(replacePost(response as WriteResponse<'updatePost'>));
        break;
      case 'deletePost':
        dispatch(removePost(write.postId));
        break;
      case 'setLike':
        dispatch(applyLike(write.postId, response as WriteResponse<'setLike'>));
        break;
      case 'createComment':
        dispatch(insertComment(response as WriteResponse<'createComment'>));
        void dispatch(refetchPost(write.comment.postId));
        break;
      case 'deleteComment':
        dispatch(removeComment(write.commentId));
        break;
      case 'createBlock':
        dispatch(removeAuthorContent(write.nickname));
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
      dispatch(updatePostCounts(id, { commentCount, likeCount, isLiked }));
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
