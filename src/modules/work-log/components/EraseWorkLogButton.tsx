import type { ReactNode } from 'react';

import { Button, useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';

import { eraseWorkLog } from '../services/workLogSlice';

/** Also removes an unreadable month, which otherwise blocks every restore. */
export function EraseWorkLogButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  async function confirmErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('workLog.erase.title'),
      message: t('workLog.erase.message'),
      confirmLabel: t('workLog.erase.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(eraseWorkLog());
      showToast({ message: t('workLog.erase.done') });
    } catch {
      showToast({ message: t('common.unknownError') });
    }
  }

  return <Button variant="dangerText" label={t('workLog.erase.action')} onPress={confirmErase} />;
}
