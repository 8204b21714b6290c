import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueueItemStatus } from '@/components/QueueItemStatus';
import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { QueueItem } from '@/lib/write-queue';

/** Names a queued write and shows whether it is pending or has failed. */
export function QueuedChangeStatus({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { write } = item;
  const isEdit = write.kind === 'updatePost';

  return (
    <>
      <AppText variant="label">{t(`community.unsent.kinds.${write.kind}`)}</AppText>
      <QueueItemStatus
        item={item}
        onEdit={
          isEdit ? () => navigation.navigate('EditPost', { postId: write.postId }) : undefined
        }
      />
    </>
  );
}
