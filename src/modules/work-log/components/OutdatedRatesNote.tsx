import type { ReactNode } from 'react';

import { AppText } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { isPastLatestRates, LATEST_PAY_RATES } from '../services/payRates';
import type { EntryPay } from '../services/totals';

/** Names the year of the rates when `entries` are dated after the rate table. */
export function OutdatedRatesNote({ entries }: { entries: readonly EntryPay[] }): ReactNode {
  const { t } = useTranslation();
  if (!entries.some((entry) => isPastLatestRates(entry.date))) {
    return null;
  }
  return (
    <AppText variant="bodySmall" color="textSecondary">
      {t('workLog.netPay.outdatedRates', { year: LATEST_PAY_RATES.year })}
    </AppText>
  );
}
