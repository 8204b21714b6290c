import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import {
  AppText,
  Button,
  Card,
  DetailScreen,
  ErrorState,
  KeyValueRow,
  LoadingState,
  Notice,
} from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { getKoreaDate } from '@/lib/korea-time';

import { EraseWorkLogButton } from '../components/EraseWorkLogButton';
import { RestorePreviewSheet } from '../components/RestorePreviewSheet';
import { UnreadableMonthsNotice } from '../components/UnreadableMonthsNotice';
import { useRestore } from '../hooks/useRestore';
import { useShare } from '../hooks/useShare';
import { useStoredMonths, type StoredMonthsState } from '../hooks/useStoredMonths';
import { serializeBackup } from '../services/backup';

export function WorkLogBackupScreen(): ReactNode {
  const { t } = useTranslation();
  const months = useStoredMonths();

  return (
    <DetailScreen scrollable title={t('workLog.backup.title')}>
      <Notice tone="warning" message={t('workLog.notices.reinstall')} />
      <ExportCard months={months} />
      <RestoreCard />
      {!months.isLoading && !months.hasFailed && <EraseWorkLogButton months={months} />}
    </DetailScreen>
  );
}

function ExportCard({ months }: { months: StoredMonthsState }): ReactNode {
  const { t } = useTranslation();
  const { shareFile } = useShare();

  function shareBackup(): Promise<void> {
    const exportedAt = new Date();
    return shareFile({
      fileName: `harupum-backup-${getKoreaDate(exportedAt)}.json`,
      mimeType: 'application/json',
      content: serializeBackup(months.entries, exportedAt),
    });
  }

  if (months.isLoading) {
    return <LoadingState compact />;
  }
  if (months.hasFailed) {
    return <ErrorState compact onRetry={months.reload} />;
  }
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('workLog.backup.exportTitle')}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t('workLog.backup.exportMessage')}
      </AppText>
      <KeyValueRow
        label={t('workLog.backup.storedEntries')}
        value={t('workLog.format.entries', { count: months.entries.length })}
      />
      <UnreadableMonthsNotice state={months} />
      <Button
        icon={Share2}
        label={t('workLog.backup.exportAction')}
        disabled={months.entries.length === 0}
        onPress={shareBackup}
      />
    </Card>
  );
}

function RestoreCard(): ReactNode {
  const { t } = useTranslation();
  const { preview, errorMessage, isBusy, pickBackup, confirmRestore, closePreview } = useRestore();

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('workLog.backup.restoreTitle')}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t('workLog.backup.restoreMessage')}
      </AppText>
      {errorMessage !== null && (
        <Notice tone="error" title={t('workLog.backup.failedTitle')} message={errorMessage} />
      )}
      <Button
        variant="outline"
        icon={FolderOpen}
        label={t('workLog.backup.pickFile')}
        loading={isBusy}
        onPress={pickBackup}
      />
      {preview && (
        <RestorePreviewSheet
          preview={preview}
          isRestoring={isBusy}
          onConfirm={confirmRestore}
          onClose={closePreview}
        />
      )}
    </Card>
  );
}
