import type { ReactNode } from 'react';

import { Button, useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';

import { formatMonths } from '../services/formatting';
import type { MergedMonths } from '../services/monthStorage';
import { eraseUnreadableMonths, eraseWorkLog } from '../services/workLogSlice';

/**
 * Erases only the unreadable months while there are any, because they refuse new entries and block
 * every restore. Otherwise erases the whole log.
 */
export function EraseWorkLogButton({ months }: { months: MergedMonths }): ReactNode {
  const { t, language } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { entries, unreadableMonths } = months;
  const scope = unreadableMonths.length > 0 ? 'unreadable' : 'all';

  async function confirmErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`workLog.erase.${scope}.title`, {
        entries: t('workLog.format.entries', { count: entries.length }),
        months: formatMonths(unreadableMonths, language),
      }),
      message: t(`workLog.erase.${scope}.message`),
      confirmLabel: t('workLog.erase.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(scope === 'all' ? eraseWorkLog() : eraseUnreadableMonths(unreadableMonths));
      showToast({ message: t(`workLog.erase.${scope}.done`) });
    } catch {
      showToast({ message: t('workLog.erase.failed') });
    }
  }

  if (scope === 'all' && entries.length === 0) {
    return null;
  }
  return (
    <Button
      variant="dangerText"
      label={t(`workLog.erase.${scope}.action`)}
      onPress={confirmErase}
    />
  );
}
