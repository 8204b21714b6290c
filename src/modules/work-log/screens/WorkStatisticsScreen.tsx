import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';

import {
  AppText,
  Card,
  DetailScreen,
  Divider,
  EmptyState,
  LoadingState,
  SectionHeading,
  SpreadRow,
  Stat,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';

import { IncomeChart } from '../components/IncomeChart';
import { MonthTotalsRows } from '../components/MonthTotalsRows';
import { SiteTotals } from '../components/SiteTotals';
import { UnreadableMonthsNotice } from '../components/UnreadableMonthsNotice';
import { useMonths } from '../hooks/useMonths';
import { useSelectedMonth } from '../hooks/useSelectedMonth';
import { formatMonth } from '../services/formatting';
import { listMonthsThrough } from '../services/months';
import { sumGrossPay } from '../services/totals';
import { groupByMonth, type WorkEntry } from '../services/workEntry';

const MONTH_COUNT = 12;

export function WorkStatisticsScreen(): ReactNode {
  const { t } = useTranslation();
  const lastMonth = useSelectedMonth();
  const months = useMonths(lastMonth, MONTH_COUNT);

  function renderContent(): ReactNode {
    if (months.isLoading) {
      return <LoadingState />;
    }
    if (months.entries.length === 0) {
      return (
        <EmptyState
          icon={ChartColumn}
          title={t('workLog.statistics.emptyTitle')}
          message={t('workLog.statistics.emptyMessage')}
        />
      );
    }
    return (
      <>
        <IncomeCard lastMonth={lastMonth} entries={months.entries} />
        <SectionHeading title={t('workLog.statistics.bySite')} />
        <SiteTotals month={lastMonth} yearEntries={months.entries} />
        <SectionHeading title={t('workLog.statistics.byMonth')} />
        <Card>
          <MonthTotalsRows entries={months.entries} />
        </Card>
      </>
    );
  }

  return (
    <DetailScreen scrollable title={t('workLog.statistics.title')}>
      <UnreadableMonthsNotice state={months} />
      {renderContent()}
    </DetailScreen>
  );
}

interface IncomeCardProps {
  lastMonth: string;
  entries: readonly WorkEntry[];
}

function IncomeCard({ lastMonth, entries }: IncomeCardProps): ReactNode {
  const { t, language } = useTranslation();
  const entriesByMonth = groupByMonth(entries);
  const grossWon = sumGrossPay(entries);
  const incomes = listMonthsThrough(lastMonth, MONTH_COUNT).map((month) => ({
    month,
    grossWon: sumGrossPay(entriesByMonth.get(month) ?? []),
  }));

  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('workLog.statistics.chartTitle', { month: formatMonth(lastMonth, language) })}
      </AppText>
      <IncomeChart incomes={incomes} />
      <Divider />
      <SpreadRow>
        <Stat
          label={t('workLog.totals.gross')}
          value={formatWon(grossWon, language)}
          color="primary"
        />
        <Stat
          label={t('workLog.statistics.monthlyAverage')}
          value={formatWon(Math.round(grossWon / entriesByMonth.size), language)}
        />
      </SpreadRow>
    </Card>
  );
}
