import { skipToken } from '@reduxjs/toolkit/query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';

import { PagedList } from '@/components/PagedList';
import { AppText, DetailScreen, EmptyState, ListRow, SectionHeading } from '@/components/ui';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useRegionNames } from '@/lib/regions';
import { usePagedQuery, useServerQuery } from '@/lib/server-data';
import { useKoreaDate } from '@/lib/useKoreaDate';
import { MemberOnly } from '@/modules/auth';

import { IncentiveCard } from '../components/IncentiveCard';
import { useAlertPrefsQuery } from '../hooks/useAlertPrefs';

type IncentiveNoticesProps = ScreenProps<'IncentiveNotices'>;

export function IncentiveNoticesScreen(props: IncentiveNoticesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('notifications.incentives.title')}>
      <MemberOnly message={t('notifications.incentives.signInMessage')}>
        <NoticeList {...props} />
      </MemberOnly>
    </DetailScreen>
  );
}

function NoticeList({ navigation, route }: IncentiveNoticesProps): ReactNode {
  const { t } = useTranslation();
  const today = useKoreaDate();
  const getRegionName = useRegionNames();
  const alertPrefs = useAlertPrefsQuery().data;
  const linkedNotice = useServerQuery(api.endpoints.getIncentive, route.params ?? skipToken).data;
  const query = usePagedQuery(
    api.endpoints.listIncentives,
    {},
    { tag: 'incentives', isCached: true },
  );
  // A cached page can hold notices that have expired since.
  const notices = query.items.filter(
    ({ id, validDate }) => id !== linkedNotice?.id && validDate >= today,
  );

  const header = (
    <>
      <ListRow
        icon={BellRing}
        title={t('notifications.types.incentive')}
        value={alertPrefs && t(`notifications.incentives.${alertPrefs.incentives ? 'on' : 'off'}`)}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      {linkedNotice && (
        <>
          <SectionHeading title={t('notifications.incentives.linkedNotice')} />
          <IncentiveCard notice={linkedNotice} regionName={getRegionName(linkedNotice.region)} />
        </>
      )}
      {notices.length > 0 && <SectionHeading title={t('notifications.incentives.validNotices')} />}
    </>
  );

  return (
    <PagedList
      query={{ ...query, items: notices }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <IncentiveCard notice={item} regionName={getRegionName(item.region)} />
      )}
      header={header}
      footer={
        <AppText variant="caption" color="textSecondary" align="center">
          {t('notifications.incentives.disclaimer')}
        </AppText>
      }
      empty={
        linkedNotice ? null : (
          <EmptyState
            icon={Coins}
            title={t('notifications.incentives.emptyTitle')}
            message={t('notifications.incentives.emptyMessage')}
          />
        )
      }
    />
  );
}
