import type { ReactNode } from 'react';

import type { ScreenProps } from '@/lib/navigation';

import { PostEditor } from '../components/composer/PostEditor';
import { createFormValues } from '../services/postForm';

export function EditFailedPostScreen({ route }: ScreenProps<'EditFailedPost'>): ReactNode {
  const { failedItem } = route.params;
  const { post, photoNames } = failedItem.write;

  return (
    <PostEditor initialValues={{ ...createFormValues(post), photoNames }} failedItem={failedItem} />
  );
}
