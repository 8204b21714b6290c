import type { ReactNode } from 'react';

import { LoadingState, TabScreen } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { MemberOnly } from '@/modules/auth';

import { MonthOverview } from '../components/MonthOverview';
import { useWorkLogAccess } from '../hooks/useWorkLogAccess';

export function WorkLogScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useWorkLogAccess();

  if (access === 'granted') {
    return <MonthOverview />;
  }
  return (
    <TabScreen title={t('workLog.title')}>
      {access === 'checking' ? (
        <LoadingState />
      ) : (
        <MemberOnly message={t('workLog.signInMessage')} />
      )}
    </TabScreen>
  );
}
