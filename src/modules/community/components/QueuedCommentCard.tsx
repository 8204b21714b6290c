import { type ReactNode, useState } from 'react';

import { QueueItemStatus } from '@/components/QueueItemStatus';
import { AppText, Card, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useIsSuspended } from '@/lib/session';
import type { QueueItem } from '@/lib/write-queue';

import { CommentForm } from './CommentForm';

/** A comment that is not on the server yet. A failed one is edited in place. */
export function QueuedCommentCard({ item }: { item: QueueItem<'createComment'> }): ReactNode {
  const { describeError } = useTranslation();
  const isSuspended = useIsSuspended();
  const [isEditing, setIsEditing] = useState(false);
  const { postId, body } = item.write.comment;
  const stopEditing = (): void => setIsEditing(false);

  return (
    <Card variant="outline" testID="queued-comment">
      {isEditing && item.failure && !isSuspended ? (
        <>
          <Notice tone="error" message={describeError(item.failure)} />
          <CommentForm
            postId={postId}
            failedItem={item}
            onQueued={stopEditing}
            onCancel={stopEditing}
          />
        </>
      ) : (
        <>
          <AppText selectable>{body}</AppText>
          <QueueItemStatus
            item={item}
            onEdit={isSuspended ? undefined : () => setIsEditing(true)}
          />
        </>
      )}
    </Card>
  );
}
