import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Card, DetailScreen, EmptyState } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppSelector } from '@/lib/redux';
import { hasKind, type QueueItem } from '@/lib/write-queue';

import { PostPreview } from '../components/PostPreview';
import { QueuedChangeStatus } from '../components/QueuedChangeStatus';
import { QueuedCommentCard } from '../components/QueuedCommentCard';
import { QueuedPostCard } from '../components/QueuedPostCard';
import { selectUnsentItems } from '../services/queuedContent';

/** Lists all pending and failed items, including a comment whose post can no longer be opened. */
export function UnsentItemsScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useAppSelector(selectUnsentItems, shallowEqual);

  return (
    <DetailScreen title={t('community.unsent.title')} scrollable>
      {items.length === 0 && <EmptyState icon={CircleCheck} title={t('community.unsent.empty')} />}
      {items.map((item) => (
        <UnsentItemCard key={item.id} item={item} />
      ))}
    </DetailScreen>
  );
}

function UnsentItemCard({ item }: { item: QueueItem }): ReactNode {
  const { write } = item;
  if (hasKind(item, 'createPost')) return <QueuedPostCard item={item} />;
  if (hasKind(item, 'createComment')) return <QueuedCommentCard item={item} />;

  return (
    <Card variant="outline">
      {write.kind === 'updatePost' && <PostPreview post={write.post} excerpt={write.post.body} />}
      <QueuedChangeStatus item={item} />
    </Card>
  );
}
