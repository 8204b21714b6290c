import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatKoreaTime } from '@/lib/korea-time';
import { formatWon } from '@/lib/money';

import { findMinimumWageShortfall } from '../services/notices';
import type { WorkEntryDraft } from '../services/workEntry';

/** Describes the first of `entries` that pays below the minimum wage, if any. */
export function MinimumWageNotice({ entries }: { entries: readonly WorkEntryDraft[] }): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const entry = entries.find(findMinimumWageShortfall);
  const shortfall = entry && findMinimumWageShortfall(entry);

  if (!shortfall) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t('workLog.notices.minimumWageTitle')}
      message={t('workLog.notices.minimumWage', {
        date: formatKoreaTime(entry.date, 'monthDay', language),
        hourly: formatWon(shortfall.hourlyWon, language),
        year: shortfall.rates.year,
        minimum: formatWon(shortfall.rates.minimumHourlyWageWon, language),
      })}
      action={{
        label: t('workLog.notices.openRights'),
        onPress: () => navigation.navigate('LaborRights'),
      }}
    />
  );
}
