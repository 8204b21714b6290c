import { useNavigation } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import Gift from 'lucide-react-native/icons/gift';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { SuspensionNotice } from '@/components/SuspensionNotice';
import { AppText, EmptyState, ListRow, SectionHeading } from '@/components/ui';
import { api, type Prize, type TicketWeek } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { type QueryState, usePagedQuery, useServerQuery } from '@/lib/server-data';

import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { useDrawEvents } from '../hooks/useDrawEvents';
import { DrawCard } from './DrawCard';
import { PrizePanel } from './PrizePanel';
import { TodayCard } from './TodayCard';
import { WeekCard } from './WeekCard';

interface TicketsOverviewProps {
  week: QueryState<TicketWeek>;
}

/** A prize stays at the top of the tab until a day after its claim. */
function isPinned({ claimedAt }: Prize, now: number): boolean {
  return claimedAt === null || now - Date.parse(claimedAt) < millisecondsInDay;
}

export function TicketsOverview({ week }: TicketsOverviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const currentDraw = useServerQuery(api.endpoints.getCurrentDraw, undefined, { isCached: true });
  const prizes = useServerQuery(api.endpoints.listPrizes, {});
  const pastDraws = usePagedQuery(api.endpoints.listDraws, {}, { tag: 'draws', isCached: true });
  useDrawEvents();

  // One banner, one Retry and one pull-to-refresh serve all four requests.
  const queries = [week, currentDraw, prizes, pastDraws];
  const sharedState = {
    error: queries.find((query) => query.error)?.error,
    savedAt: week.savedAt,
    async refresh(): Promise<void> {
      await Promise.all(queries.map((query) => query.refresh()));
    },
  };
  if (!week.data) return <QueryFallback query={{ ...week, ...sharedState }} />;

  const ownPrizes = prizes.data?.items ?? [];
  return (
    <PagedList
      query={{ ...pastDraws, ...sharedState }}
      keyExtractor={(draw) => draw.weekId}
      renderItem={({ item }) => <DrawCard draw={item} />}
      header={
        <>
          <SuspensionNotice />
          {ownPrizes
            .filter((prize) => isPinned(prize, now))
            .map((prize) => (
              <PrizePanel key={prize.id} prize={prize} />
            ))}
          <WeekCard week={week.data} draw={currentDraw.data} />
          <TodayCard week={week.data} />
          {ownPrizes.length > 0 && (
            <ListRow
              icon={Gift}
              title={t('tickets.prize.listTitle')}
              onPress={() => navigation.navigate('MyPrizes')}
              testID="tickets-my-prizes"
            />
          )}
          <AppText variant="caption" color="textSecondary">
            {t('tickets.freeNotice')}
          </AppText>
          <SectionHeading title={t('tickets.draw.pastTitle')} />
        </>
      }
      empty={
        <EmptyState
          compact
          icon={Ticket}
          title={t('tickets.draw.emptyTitle')}
          message={t('tickets.draw.emptyMessage')}
        />
      }
    />
  );
}
