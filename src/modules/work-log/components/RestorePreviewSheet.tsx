import type { ReactNode } from 'react';

import { AppText, Button, Divider, KeyValueRow, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

import type { RestorePreview } from '../hooks/useRestore';
import type { WorkEntry } from '../services/workEntry';
import { MonthTotalsRows } from './MonthTotalsRows';

interface RestorePreviewSheetProps {
  preview: RestorePreview;
  isRestoring: boolean;
  onConfirm: (entries: WorkEntry[]) => void;
  onClose: () => void;
}

export function RestorePreviewSheet({
  preview: { missingEntries, existingEntryCount },
  isRestoring,
  onConfirm,
  onClose,
}: RestorePreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const count = missingEntries.length;

  return (
    <Sheet
      visible
      title={t('workLog.backup.previewTitle')}
      onClose={onClose}
      footer={
        count > 0 && (
          <Button
            size="large"
            label={t('workLog.backup.confirmRestore', { count })}
            loading={isRestoring}
            onPress={() => onConfirm(missingEntries)}
          />
        )
      }
      testID="work-log-restore-preview"
    >
      <KeyValueRow
        label={t('workLog.backup.newEntries')}
        value={t('workLog.format.entries', { count })}
      />
      <KeyValueRow
        label={t('workLog.backup.existingEntries')}
        value={t('workLog.format.entries', { count: existingEntryCount })}
      />
      <Divider />
      {count === 0 && <AppText>{t('workLog.backup.nothingToAdd')}</AppText>}
      <MonthTotalsRows entries={missingEntries} />
    </Sheet>
  );
}
