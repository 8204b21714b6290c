import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { DetailScreen, EmptyState } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { usePagedQuery } from '@/lib/server-data';

import { PrizePanel } from '../components/PrizePanel';

export function MyPrizesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listPrizes, {}, { tag: 'draws' });

  return (
    <DetailScreen title={t('tickets.prize.listTitle')}>
      <PagedList
        query={query}
        keyExtractor={(prize) => prize.id}
        renderItem={({ item }) => <PrizePanel prize={item} />}
        empty={<EmptyState icon={Gift} title={t('tickets.prize.emptyTitle')} />}
      />
    </DetailScreen>
  );
}
