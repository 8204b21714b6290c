import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { Button, DetailScreen, EmptyState } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { usePagedQuery } from '@/lib/server-data';
import { useMember } from '@/lib/session';

import { AnnouncementCard } from '../components/AnnouncementCard';

export function AnnouncementsScreen({ navigation }: ScreenProps<'Announcements'>): ReactNode {
  const { t } = useTranslation();
  const isModerator = useMember()?.role === 'moderator';
  const query = usePagedQuery(
    api.endpoints.listAnnouncements,
    {},
    { tag: 'announcements', isCached: true },
  );

  return (
    <DetailScreen
      title={t('settings.announcements.title')}
      footer={
        isModerator && (
          <Button
            size="large"
            label={t('settings.announcementForm.title')}
            onPress={() => navigation.navigate('AnnouncementForm')}
          />
        )
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AnnouncementCard announcement={item} canDelete={isModerator} />}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('settings.announcements.emptyTitle')}
            message={t('settings.announcements.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}
