import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';

import { Button, Card, Notice, useToast } from '@/components/ui';
import { type DrawFetchState, useRetryDrawFetchMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

import { useErrorToast } from '../hooks/useErrorToast';
import { DrawSummary } from './DrawSummary';

interface ClosedDrawCardProps {
  draw: DrawFetchState;
}

/** The operator's view of a draw that awaits its lottery result. */
export function ClosedDrawCard({ draw }: ClosedDrawCardProps): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const [retryDrawFetch, { isLoading }] = useRetryDrawFetchMutation();
  const { weekId, lotteryRound, lastFetchAt, lastFetchError } = draw;

  async function retryFetch(): Promise<void> {
    const { status } = await retryDrawFetch({ weekId }).unwrap();
    showToast({
      message: t(
        status === 'settled' ? 'tickets.manage.settled' : 'tickets.manage.stillUnavailable',
      ),
    });
  }

  return (
    <Card>
      <DrawSummary draw={draw} />
      {lastFetchAt && lastFetchError ? (
        <Notice
          tone="error"
          title={t('tickets.manage.fetchFailed', {
            time: formatKoreaTime(lastFetchAt, 'monthDayTime', language),
          })}
          message={`${t('tickets.manage.fetchFailedHint')}\n(${lastFetchError})`}
        />
      ) : (
        <Notice message={t('tickets.manage.notFetched')} />
      )}
      <Button
        icon={RefreshCw}
        label={t('tickets.manage.retryFetch')}
        loading={isLoading}
        onPress={() => retryFetch().catch(showError)}
      />
      <Button
        variant="outline"
        label={t('tickets.resultForm.title')}
        onPress={() => navigation.navigate('EnterDrawResult', { weekId, lotteryRound })}
        testID="manage-enter-result"
      />
    </Card>
  );
}
