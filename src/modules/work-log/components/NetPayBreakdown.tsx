import type { ReactNode } from 'react';

import { AppText, Divider, KeyValueRow } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';

import { FIRST_RATES_YEAR } from '../services/payRates';
import { estimateTotalNetPay, sumGrossPay, type EntryPay } from '../services/totals';
import { OutdatedRatesNote } from './OutdatedRatesNote';

const DEDUCTIONS = ['incomeTax', 'localTax', 'employmentInsurance'] as const;

export function NetPayBreakdown({ entries }: { entries: readonly EntryPay[] }): ReactNode {
  const { t, language } = useTranslation();
  const estimate = estimateTotalNetPay(entries);

  if (estimate === null) {
    return (
      <AppText color="textSecondary">
        {t('workLog.netPay.unavailable', { year: FIRST_RATES_YEAR })}
      </AppText>
    );
  }
  return (
    <>
      <KeyValueRow
        label={t('workLog.totals.gross')}
        value={formatWon(sumGrossPay(entries), language)}
      />
      {DEDUCTIONS.map((deduction) => {
        const won = estimate[`${deduction}Won`];
        return (
          <KeyValueRow
            key={deduction}
            label={t(`workLog.netPay.${deduction}`)}
            value={`${won > 0 ? '−' : ''}${formatWon(won, language)}`}
          />
        );
      })}
      <Divider />
      <KeyValueRow label={t('workLog.totals.net')} value={formatWon(estimate.netWon, language)} />
      <AppText variant="bodySmall" color="textSecondary">
        {t('workLog.netPay.assumptions')}
      </AppText>
      <OutdatedRatesNote entries={entries} />
    </>
  );
}
