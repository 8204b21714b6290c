import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/QueryView';
import {
  AppText,
  Card,
  DetailScreen,
  Divider,
  KeyValueRow,
  Notice,
  ScreenScrollView,
  SectionHeading,
} from '@/components/ui';
import { api, type DrawDetail } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useServerQuery } from '@/lib/server-data';

import { DrawSummary } from '../components/DrawSummary';
import { EntriesHashCard } from '../components/EntriesHashCard';
import { FormulaCard } from '../components/FormulaCard';
import { MyTicketsCard } from '../components/MyTicketsCard';
import { PrizePanel } from '../components/PrizePanel';
import { WinnersCard } from '../components/WinnersCard';
import { useDrawEvents } from '../hooks/useDrawEvents';
import { formatPrize, formatTicketCount } from '../services/drawLabels';

export function DrawDetailScreen({ route }: ScreenProps<'DrawDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useServerQuery(api.endpoints.getDraw, route.params, { isCached: true });
  useDrawEvents();

  return (
    <DetailScreen title={t('tickets.detail.title')}>
      <QueryView query={query}>
        {(draw) => (
          <ScreenScrollView onRefresh={query.refresh} refreshing={query.isRefreshing}>
            <DrawSections draw={draw} />
          </ScreenScrollView>
        )}
      </QueryView>
    </DetailScreen>
  );
}

function DrawSections({ draw }: { draw: DrawDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weekId, status, ticketCount, entriesHash, closedAt, myTicketIndices } = draw;
  const winningIndices = draw.winners.map((winner) => winner.ticketIndex);
  const hasWon = winningIndices.some((index) => myTicketIndices.includes(index));

  return (
    <>
      {hasWon && <WeekPrizes weekId={weekId} />}
      <Card>
        <DrawSummary draw={draw} />
        {draw.isEnteredByOperator && (
          <AppText variant="bodySmall" color="textSecondary">
            {t('tickets.detail.enteredNotice')}
          </AppText>
        )}
        <Divider />
        <KeyValueRow label={t('tickets.detail.prize')} value={formatPrize(draw, t)} />
        {ticketCount !== null && (
          <KeyValueRow
            label={t('tickets.detail.totalTickets')}
            value={formatTicketCount(ticketCount, t)}
          />
        )}
      </Card>
      {status === 'settled' ? (
        <WinnersCard draw={draw} />
      ) : (
        <Notice message={t(`tickets.detail.${status}Notice`)} />
      )}
      {winningIndices.length > 0 && <SectionHeading title={t('tickets.formula.title')} />}
      <FormulaCard draw={draw} />
      {entriesHash !== null && closedAt !== null && (
        <>
          <MyTicketsCard ticketIndices={myTicketIndices} winningIndices={winningIndices} />
          <EntriesHashCard
            entriesHash={entriesHash}
            closedAt={closedAt}
            onOpenEntries={() => navigation.navigate('DrawEntries', { weekId, winningIndices })}
          />
        </>
      )}
    </>
  );
}

function WeekPrizes({ weekId }: { weekId: string }): ReactNode {
  const query = useServerQuery(api.endpoints.listPrizes, { weekId });

  return (
    <QueryView compact query={query}>
      {({ items }) => items.map((prize) => <PrizePanel key={prize.id} prize={prize} />)}
    </QueryView>
  );
}
