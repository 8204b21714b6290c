import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';

import { findSocialInsuranceThresholds } from '../services/notices';
import type { WorkEntry } from '../services/workEntry';

interface SocialInsuranceNoticeProps {
  monthEntries: readonly Pick<WorkEntry, 'date' | 'site'>[];
}

export function SocialInsuranceNotice({ monthEntries }: SocialInsuranceNoticeProps): ReactNode {
  const { t, language } = useTranslation();
  const messages = findSocialInsuranceThresholds(monthEntries).map(({ site, date }) =>
    t('workLog.notices.socialInsurance', {
      site,
      date: formatKoreaTime(date, 'monthDay', language),
    }),
  );

  if (messages.length === 0) {
    return null;
  }
  return <Notice title={t('workLog.notices.socialInsuranceTitle')} message={messages.join('\n')} />;
}
