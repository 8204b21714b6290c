import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueueItemStatus } from '@/components/QueueItemStatus';
import { Card } from '@/components/ui';
import type { QueueItem } from '@/lib/write-queue';
import { usePlatform } from '@/platform';

import { PostPreview } from './PostPreview';

/** A post that is not on the server yet, so it cannot be opened, liked or commented on. */
export function QueuedPostCard({ item }: { item: QueueItem<'createPost'> }): ReactNode {
  const navigation = useNavigation();
  const { photos } = usePlatform();
  const {
    post,
    photoNames: [photoName],
  } = item.write;

  return (
    <Card variant="outline" testID="queued-post">
      <PostPreview
        post={post}
        excerpt={post.body}
        thumbnail={photoName ? { uri: photos.getUri(photoName) } : undefined}
      />
      <QueueItemStatus
        item={item}
        onEdit={() => navigation.navigate('EditFailedPost', { failedItem: item })}
      />
    </Card>
  );
}
