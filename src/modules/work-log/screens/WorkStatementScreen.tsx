import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';

import {
  AppText,
  Button,
  Card,
  ChipGroup,
  DetailScreen,
  EmptyState,
  LoadingState,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import { UnreadableMonthState } from '../components/UnreadableMonthState';
import { useMonths } from '../hooks/useMonths';
import { useSelectedMonth } from '../hooks/useSelectedMonth';
import { useShare } from '../hooks/useShare';
import { groupBySite } from '../services/sites';
import { buildCsvStatement, buildTextStatement } from '../services/statement';

/** Previews the selected month's statement. The site filter keeps other employers out of it. */
export function WorkStatementScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { shareText, shareFile } = useShare();
  const month = useSelectedMonth();
  const { entries: monthEntries, isLoading, unreadableMonths, reload } = useMonths(month);
  const [siteKey, setSiteKey] = useState<string | null>(null);
  const sites = groupBySite(monthEntries);
  const entries = sites.find((site) => site.siteKey === siteKey)?.entries ?? monthEntries;
  const statement = buildTextStatement(month, entries, translator);

  function shareCsv(): Promise<void> {
    return shareFile({
      // The name omits the app, so that an employer does not learn that the worker uses it.
      fileName: `work-${month}.csv`,
      mimeType: 'text/csv',
      content: buildCsvStatement(entries, t),
    });
  }

  function renderContent(): ReactNode {
    if (isLoading) {
      return <LoadingState />;
    }
    if (unreadableMonths.length > 0) {
      return <UnreadableMonthState onRetry={reload} />;
    }
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={ReceiptText}
          title={t('workLog.month.emptyTitle')}
          message={t('workLog.statement.emptyMessage')}
        />
      );
    }
    return (
      <>
        <AppText variant="bodySmall" color="textSecondary">
          {t('workLog.statement.memoNote')}
        </AppText>
        <Card>
          <AppText variant="bodySmall" selectable>
            {statement}
          </AppText>
        </Card>
      </>
    );
  }

  return (
    <DetailScreen
      scrollable
      title={t('workLog.statement.title')}
      toolbar={
        sites.length > 1 && (
          <ChipGroup
            scrollable
            label={t('workLog.form.site')}
            options={[
              { value: null, label: t('workLog.statement.allSites') },
              ...sites.map((site) => ({ value: site.siteKey, label: site.site })),
            ]}
            value={siteKey}
            onChange={setSiteKey}
          />
        )
      }
      footer={
        entries.length > 0 && (
          <>
            <Button
              icon={MessageSquareText}
              label={t('workLog.statement.shareText')}
              onPress={() => shareText(statement)}
            />
            <Button
              variant="outline"
              icon={FileSpreadsheet}
              label={t('workLog.statement.shareCsv')}
              onPress={shareCsv}
            />
          </>
        )
      }
    >
      {renderContent()}
    </DetailScreen>
  );
}
