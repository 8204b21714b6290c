import UserX from 'lucide-react-native/icons/user-x';
import { memo, type ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { QueueItemStatus } from '@/components/QueueItemStatus';
import {
  AppText,
  Button,
  Card,
  DetailScreen,
  EmptyState,
  ListRow,
  useToast,
} from '@/components/ui';
import { api, type Block } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { useAppDispatch } from '@/lib/redux';
import { usePagedQuery } from '@/lib/server-data';
import { type QueueItem, submitWrite, useQueueItems } from '@/lib/write-queue';
import { MemberOnly } from '@/modules/auth';

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('moderation.blockedUsers.title')}>
      <MemberOnly>
        <BlockList />
      </MemberOnly>
    </DetailScreen>
  );
}

function BlockList(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listBlocks, {}, { tag: 'blocks', isCached: true });
  const queuedBlocks = useQueueItems('createBlock');
  const hasQueuedBlocks = queuedBlocks.length > 0;

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BlockedUserRow block={item} />}
      header={
        hasQueuedBlocks &&
        queuedBlocks.map((item) => (
          <QueuedChangeCard
            key={item.id}
            title={t('moderation.block.action', { nickname: item.write.nickname })}
            item={item}
          />
        ))
      }
      empty={
        hasQueuedBlocks ? null : (
          <EmptyState
            icon={UserX}
            title={t('moderation.blockedUsers.emptyTitle')}
            message={t('moderation.blockedUsers.emptyMessage')}
          />
        )
      }
    />
  );
}

const BlockedUserRow = memo(function BlockedUserRow({ block }: { block: Block }): ReactNode {
  const { t, language, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const queuedUnblock = useQueueItems('deleteBlock').find(
    ({ write }) => write.blockId === block.id,
  );
  const { nickname } = block;
  const unblockLabel = t('moderation.blockedUsers.unblockMember', { nickname });

  async function unblockUser(): Promise<void> {
    const result = await dispatch(submitWrite({ kind: 'deleteBlock', blockId: block.id }));
    if (result.status === 'refused') showToast({ message: describeError(result.error) });
    if (result.status === 'sent')
      showToast({ message: t('moderation.blockedUsers.unblocked', { nickname }) });
  }

  if (queuedUnblock) {
    return <QueuedChangeCard title={unblockLabel} item={queuedUnblock} />;
  }
  return (
    <ListRow
      title={nickname}
      subtitle={t('moderation.blockedUsers.blockedOn', {
        date: formatKoreaTime(block.createdAt, 'date', language),
      })}
      trailing={
        <Button
          size="small"
          variant="outline"
          label={t('moderation.blockedUsers.unblock')}
          accessibilityLabel={unblockLabel}
          onPress={unblockUser}
        />
      }
    />
  );
});

function QueuedChangeCard({ title, item }: { title: string; item: QueueItem }): ReactNode {
  return (
    <Card>
      <AppText variant="bodyStrong">{title}</AppText>
      <QueueItemStatus item={item} />
    </Card>
  );
}
