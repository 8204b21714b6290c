import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';

import { Button, Card } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { SiteEntries } from '../services/sites';
import { computeTotals } from '../services/totals';
import { groupByMonth, sortOldestFirst, type WorkEntry } from '../services/workEntry';
import { TotalsRow } from './TotalsRow';
import { UnpaidMonthSection } from './UnpaidMonthSection';

interface UnpaidSiteCardProps {
  siteEntries: SiteEntries;
  onMarkPaid: (entries: readonly WorkEntry[]) => void;
}

export const UnpaidSiteCard = memo(function UnpaidSiteCard({
  siteEntries: { site, entries },
  onMarkPaid,
}: UnpaidSiteCardProps) {
  const { t } = useTranslation();
  const entriesByMonth = groupByMonth(sortOldestFirst(entries));

  return (
    <Card testID={`work-log-unpaid-site-${site}`}>
      <TotalsRow title={site} totals={computeTotals(entries)} />
      {Array.from(entriesByMonth, ([month, monthEntries]) => (
        <UnpaidMonthSection
          key={month}
          month={month}
          entries={monthEntries}
          isOnlyMonth={entriesByMonth.size === 1}
          onMarkPaid={onMarkPaid}
        />
      ))}
      <Button
        variant="outline"
        icon={Check}
        label={t(entries.length === 1 ? 'workLog.unpaid.markPaid' : 'workLog.unpaid.markAllPaid')}
        onPress={() => onMarkPaid(entries)}
      />
    </Card>
  );
});
