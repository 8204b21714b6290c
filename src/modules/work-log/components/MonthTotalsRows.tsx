import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { formatMonth } from '../services/formatting';
import { computeTotals } from '../services/totals';
import { groupByMonth, sortNewestFirst, type WorkEntry } from '../services/workEntry';
import { TotalsRow } from './TotalsRow';

/** One row for each month of `entries`, newest first. */
export function MonthTotalsRows({ entries }: { entries: readonly WorkEntry[] }): ReactNode {
  const { language } = useTranslation();
  const entriesByMonth = groupByMonth(sortNewestFirst(entries));

  return Array.from(entriesByMonth, ([month, monthEntries]) => (
    <TotalsRow
      key={month}
      title={formatMonth(month, language)}
      totals={computeTotals(monthEntries)}
    />
  ));
}
