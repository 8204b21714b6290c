import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';

import { PagedList } from '@/components/PagedList';
import { DetailScreen, EmptyState, IconButton } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { usePagedQuery } from '@/lib/server-data';
import { MemberOnly } from '@/modules/auth';

import { NotificationRow } from '../components/NotificationRow';
import { UnreadSummary } from '../components/UnreadSummary';
import { useUnreadCount } from '../hooks/useUnreadCount';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen
      title={t('notifications.inbox.title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('notifications.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <MemberOnly>
        <NotificationList />
      </MemberOnly>
    </DetailScreen>
  );
}

function NotificationList(): ReactNode {
  const { t } = useTranslation();
  const [openedAt] = useState(Date.now);
  const unreadCount = useUnreadCount();
  const query = usePagedQuery(
    api.endpoints.listNotifications,
    {},
    { tag: 'notifications', isCached: true },
  );
  const now = Math.max(openedAt, query.savedAt ?? 0);

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NotificationRow notification={item} now={now} />}
      header={unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
      empty={
        <EmptyState
          icon={Bell}
          title={t('notifications.inbox.emptyTitle')}
          message={t('notifications.inbox.emptyMessage')}
        />
      }
    />
  );
}
