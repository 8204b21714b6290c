import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo } from 'react';

import { useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { formatWon } from '@/lib/money';
import { useAppDispatch, type AppThunk } from '@/lib/redux';

import { describeWorkLogError } from '../services/errorMessages';
import { sumGrossPay } from '../services/totals';
import type { WorkEntry } from '../services/workEntry';
import { deleteEntry, saveEntry, setPaidStatus } from '../services/workLogSlice';

type Change = AppThunk<Promise<void>>;

/** Each method shows a toast with Undo or with the error, and resolves to whether it succeeded. */
interface UndoableChanges {
  deleteWithUndo(entry: WorkEntry): Promise<boolean>;
  markPaidWithUndo(entries: readonly WorkEntry[]): Promise<boolean>;
}

export function useUndoableChanges(): UndoableChanges {
  const translator = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  return useMemo(() => {
    const { t, language } = translator;

    // A dialog does not time out like a toast, and `undo` holds the only copy of a deleted entry.
    async function applyUndo(undo: Change): Promise<void> {
      try {
        await dispatch(undo);
      } catch (error) {
        const shouldRetry = await confirm({
          title: t('workLog.errors.undoFailed'),
          message: describeWorkLogError(error, translator),
          confirmLabel: t('common.retry'),
        });
        if (shouldRetry) {
          await applyUndo(undo);
        }
      }
    }

    async function applyWithUndo(change: Change, undo: Change, message: string): Promise<boolean> {
      try {
        await dispatch(change);
      } catch (error) {
        showToast({ message: describeWorkLogError(error, translator) });
        return false;
      }
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({ message, action: { label: t('common.undo'), onPress: () => applyUndo(undo) } });
      return true;
    }

    return {
      deleteWithUndo: (entry) =>
        applyWithUndo(deleteEntry(entry), saveEntry(entry), t('workLog.entry.deleted')),
      markPaidWithUndo: (entries) =>
        applyWithUndo(
          setPaidStatus(entries, true),
          setPaidStatus(entries, false),
          t('workLog.unpaid.markedPaid', { amount: formatWon(sumGrossPay(entries), language) }),
        ),
    };
  }, [confirm, dispatch, showToast, translator]);
}
