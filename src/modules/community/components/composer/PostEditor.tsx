import { type ReactNode, useEffect, useState } from 'react';

import type { Post } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import type { QueueItem } from '@/lib/write-queue';

import { usePostForm } from '../../hooks/usePostForm';
import { useSubmitPost } from '../../hooks/useSubmitPost';
import { deleteUnqueuedPhotos } from '../../services/deleteUnqueuedPhotos';
import { type PostFormValues, toCreatePostWrite, toUpdatePostWrite } from '../../services/postForm';
import { PostFormView } from './PostFormView';

interface PostEditorProps {
  initialValues: PostFormValues;
  /** Omitted when correcting a new post that the server refused. */
  publishedPost?: Post;
  failedItem?: QueueItem;
}

/** Edits a published post or a failed queue item. Neither uses the stored draft. */
export function PostEditor(props: PostEditorProps): ReactNode {
  // Submitting changes the queue and the cached post, which must not reach the open form.
  const [{ initialValues, publishedPost, failedItem }] = useState(props);
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = usePostForm(initialValues);
  const { getValues } = form;
  const submitPost = useSubmitPost(form, {
    hasUnsavedInput: form.formState.isDirty,
    failedItemId: failedItem?.id,
  });

  useEffect(
    () => () =>
      dispatch(deleteUnqueuedPhotos([...initialValues.photoNames, ...getValues('photoNames')])),
    [dispatch, getValues, initialValues],
  );

  return (
    <PostFormView
      title={t('community.composer.editTitle')}
      form={form}
      publishedPost={publishedPost}
      initialRefusal={failedItem?.failure}
      onSubmit={(values) =>
        submitPost(
          publishedPost ? toUpdatePostWrite(publishedPost.id, values) : toCreatePostWrite(values),
        )
      }
    />
  );
}
