import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect } from 'react';

import { PagedList } from '@/components/PagedList';
import { Button, DetailScreen, EmptyState } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useAppDispatch } from '@/lib/redux';
import { useRegionNames } from '@/lib/regions';
import { usePagedQuery } from '@/lib/server-data';

import { PublishedIncentiveCard } from '../components/PublishedIncentiveCard';

const SENDING_POLLING_INTERVAL_MS = 3000;

export function ManageIncentivesScreen({ navigation }: ScreenProps<'ManageIncentives'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getRegionName = useRegionNames();
  const query = usePagedQuery(api.endpoints.listIncentiveHistory, {}, { tag: 'incentives' });
  const isSending = query.items.some(({ recipientCount }) => recipientCount === null);

  useEffect(() => {
    if (!isSending) return;
    const timer = setInterval(
      () => dispatch(api.util.invalidateTags(['incentives'])),
      SENDING_POLLING_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [dispatch, isSending]);

  return (
    <DetailScreen
      title={t('notifications.manage.title')}
      footer={
        <Button
          size="large"
          icon={Plus}
          label={t('notifications.publish.title')}
          onPress={() => navigation.navigate('PublishIncentive')}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PublishedIncentiveCard notice={item} regionName={getRegionName(item.region)} />
        )}
        empty={
          <EmptyState
            icon={Coins}
            title={t('notifications.manage.emptyTitle')}
            message={t('notifications.manage.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}
