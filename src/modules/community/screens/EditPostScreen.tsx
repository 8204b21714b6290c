import { type ReactNode, useState } from 'react';

import { QueryFallback } from '@/components/QueryView';
import { DetailScreen } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useServerQuery } from '@/lib/server-data';
import { useQueueItems } from '@/lib/write-queue';

import { PostEditor } from '../components/composer/PostEditor';
import { createEditFormValues } from '../services/postForm';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { t } = useTranslation();
  const { postId } = route.params;
  const query = useServerQuery(api.endpoints.getPost, { postId }, { isCached: true });
  const failedItem = useQueueItems('updatePost').find(
    ({ write, failure }) => write.postId === postId && failure !== null,
  );

  // Keeps the first response, so that the form and its input outlive a lost session.
  const [post, setPost] = useState(query.data);
  if (!post && query.data) setPost(query.data);

  if (!post) {
    return (
      <DetailScreen title={t('community.composer.editTitle')}>
        <QueryFallback query={query} />
      </DetailScreen>
    );
  }
  return (
    <PostEditor
      initialValues={createEditFormValues(post, failedItem?.write)}
      publishedPost={post}
      failedItem={failedItem}
    />
  );
}
