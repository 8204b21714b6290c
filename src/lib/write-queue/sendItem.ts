import { api, toApiError, type UploadImageApiArg } from '@/lib/api';
import { createLocalError } from '@/lib/api/apiError';
import type { AppThunk } from '@/lib/redux';
import { selectAccountKey } from '@/lib/session';

import { updateItem } from './queueStorage';
import type { QueueItem } from './writeQueueSlice';
import { getPhotoNames } from './writes';

type Mutation<Response = unknown> = AppThunk<{ unwrap(): Promise<Response> }>;

const UNTRACKED = { track: false };

function createMutation({ id, write }: QueueItem, newImageIds: string[]): Mutation {
  const { endpoints } = api;
  const key = { 'Idempotency-Key': id };
  switch (write.kind) {
    case 'createPost': {
      const postInput = { ...write.post, imageIds: newImageIds };
      return endpoints.createPost.initiate({ ...key, postInput }, UNTRACKED);
    }
    case 'updatePost': {
      const postUpdate = { ...write.post, imageIds: [...write.post.imageIds, ...newImageIds] };
      return endpoints.updatePost.initiate({ postId: write.postId, postUpdate }, UNTRACKED);
    }
    case 'deletePost':
      return endpoints.deletePost.initiate({ postId: write.postId }, UNTRACKED);
    case 'setLike': {
      const endpoint = write.isLiked ? endpoints.likePost : endpoints.unlikePost;
      return endpoint.initiate({ postId: write.postId }, UNTRACKED);
    }
    case 'createComment':
      return endpoints.createComment.initiate({ ...key, commentInput: write.comment }, UNTRACKED);
    case 'deleteComment':
      return endpoints.deleteComment.initiate({ commentId: write.commentId }, UNTRACKED);
    case 'createReport':
      return endpoints.createReport.initiate({ ...key, reportInput: write.report }, UNTRACKED);
    case 'createBlock':
      return endpoints.createBlock.initiate({ ...key, blockInput: write.block }, UNTRACKED);
    case 'deleteBlock':
      return endpoints.deleteBlock.initiate({ blockId: write.blockId }, UNTRACKED);
    case 'updateAlertPrefs':
      return endpoints.updateAlertPrefs.initiate({ alertPrefs: write.alertPrefs }, UNTRACKED);
  }
}

/** Runs `mutation` only if the author of `item` is still the one who is signed in. */
function runAsAuthor<Response>(
  item: QueueItem,
  mutation: Mutation<Response>,
): AppThunk<Promise<Response>> {
  return async (dispatch, getState) => {
    if (selectAccountKey(getState()) !== item.accountKey) throw createLocalError('unauthorized');
    return dispatch(mutation).unwrap();
  };
}

/** Uploads the photos of `item` that have no image id yet, and returns all ids in order. */
function uploadPhotos(item: QueueItem): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { services }) => {
    let { uploadedImageIds } = item;
    const imageIds: string[] = [];
    for (const photoName of getPhotoNames(item.write)) {
      let imageId = uploadedImageIds[photoName];
      if (!imageId) {
        const body = await services.photos.createUploadBody(photoName).catch(() => {
          throw createLocalError('photo_missing');
        });
        // The generator types a multipart body as a plain object.
        const argument = { imageUpload: body } as unknown as UploadImageApiArg;
        const upload = api.endpoints.uploadImage.initiate(argument, UNTRACKED);
        imageId = (await dispatch(runAsAuthor(item, upload))).id;
        uploadedImageIds = { ...uploadedImageIds, [photoName]: imageId };
        await dispatch(updateItem(item.id, { uploadedImageIds }));
      }
      imageIds.push(imageId);
    }
    return imageIds;
  };
}

/** Makes one attempt at `item`. Resolves to the response body or rejects with an `ApiError`. */
export function sendItem(item: QueueItem): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const imageIds = await dispatch(uploadPhotos(item));
    try {
      return await dispatch(runAsAuthor(item, createMutation(item, imageIds)));
    } catch (error) {
      const hasEarlierUploads = Object.keys(item.uploadedImageIds).length > 0;
      if (toApiError(error).code !== 'image_not_found' || !hasEarlierUploads) throw error;
      // The server has purged the uploads of an earlier attempt.
      return dispatch(sendItem({ ...item, uploadedImageIds: {} }));
    }
  };
}
