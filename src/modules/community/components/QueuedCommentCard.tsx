import { type ReactNode, useState } from 'react';

import { QueueItemStatus } from '@/components/QueueItemStatus';
import { AppText, Button, Card, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { QueueItem } from '@/lib/write-queue';

import { CommentForm } from './CommentForm';

/** A comment that is not on the server yet. A failed one is edited in place. */
export function QueuedCommentCard({ item }: { item: QueueItem<'createComment'> }): ReactNode {
  const { t, describeError } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { postId, body } = item.write.comment;
  const stopEditing = (): void => setIsEditing(false);

  return (
    <Card variant="outline" testID="queued-comment">
      {isEditing && item.failure ? (
        <>
          <Notice tone="error" message={describeError(item.failure)} />
          <CommentForm postId={postId} failedItem={item} onQueued={stopEditing} />
          <Button variant="text" size="small" label={t('common.cancel')} onPress={stopEditing} />
        </>
      ) : (
        <>
          <AppText selectable>{body}</AppText>
          <QueueItemStatus item={item} onEdit={() => setIsEditing(true)} />
        </>
      )}
    </Card>
  );
}
