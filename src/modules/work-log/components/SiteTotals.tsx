import { useState, type ReactNode } from 'react';

import { AppText, Card, SegmentedControl } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { formatMonth } from '../services/formatting';
import { getMonthOfDate } from '../services/months';
import { groupBySite } from '../services/sites';
import { computeTotals, sumGrossPay } from '../services/totals';
import type { WorkEntry } from '../services/workEntry';
import { TotalsRow } from './TotalsRow';

interface SiteTotalsProps {
  month: string;
  yearEntries: readonly WorkEntry[];
}

export function SiteTotals({ month, yearEntries }: SiteTotalsProps): ReactNode {
  const { t, language } = useTranslation();
  const [period, setPeriod] = useState<'month' | 'year'>('month');
  const entries = yearEntries.filter(
    (entry) => period === 'year' || getMonthOfDate(entry.date) === month,
  );
  const periodGrossWon = sumGrossPay(entries);
  const sites = groupBySite(entries)
    .map((group) => ({ ...group, totals: computeTotals(group.entries) }))
    .sort((left, right) => right.totals.grossWon - left.totals.grossWon);

  return (
    <Card testID="work-log-site-totals">
      <SegmentedControl
        label={t('workLog.statistics.period')}
        options={[
          { value: 'month', label: formatMonth(month, language) },
          { value: 'year', label: t('workLog.statistics.twelveMonths') },
        ]}
        value={period}
        onChange={setPeriod}
      />
      {sites.map(({ siteKey, site, totals }) => (
        <TotalsRow key={siteKey} title={site} totals={totals} periodGrossWon={periodGrossWon} />
      ))}
      {sites.length === 0 && (
        <AppText color="textSecondary" align="center">
          {t('workLog.month.emptyTitle')}
        </AppText>
      )}
    </Card>
  );
}
