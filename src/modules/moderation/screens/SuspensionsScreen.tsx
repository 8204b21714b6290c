import UserCheck from 'lucide-react-native/icons/user-check';
import { memo, type ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { DetailScreen, EmptyState, ListRow } from '@/components/ui';
import { api, type Suspension, useDeleteSuspensionMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { usePagedQuery } from '@/lib/server-data';

import { ConfirmedActionButton } from '../components/ConfirmedActionButton';

export function SuspensionsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(api.endpoints.listSuspensions, {}, { tag: 'moderation' });

  return (
    <DetailScreen title={t('moderation.suspensions.title')}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SuspensionRow suspension={item} />}
        empty={
          <EmptyState
            icon={UserCheck}
            title={t('moderation.suspensions.emptyTitle')}
            message={t('moderation.suspensions.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}

const SuspensionRow = memo(function SuspensionRow({
  suspension,
}: {
  suspension: Suspension;
}): ReactNode {
  const { t, language } = useTranslation();
  const [deleteSuspension] = useDeleteSuspensionMutation();
  const { id, nickname, suspendedUntil } = suspension;
  const period = suspendedUntil
    ? t('moderation.suspensions.until', {
        time: formatKoreaTime(suspendedUntil, 'monthDayTime', language),
      })
    : t('moderation.durations.indefinite');

  return (
    <ListRow
      title={nickname}
      subtitle={period}
      trailing={
        <ConfirmedActionButton
          key={id}
          action="lift"
          accessibilityLabel={t('moderation.suspensions.liftMember', { nickname })}
          sendRequest={() => deleteSuspension({ suspensionId: id })}
        />
      }
    />
  );
});
