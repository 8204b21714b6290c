import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useMemo } from 'react';

import { useToast } from '@/components/ui';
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
  const showToast = useToast();

  return useMemo(() => {
    const { t, language } = translator;

    async function tryChange(change: Change): Promise<boolean> {
      try {
        await dispatch(change);
        return true;
      } catch (error) {
        const action = { label: t('common.retry'), onPress: () => tryChange(change) };
        showToast({ message: describeWorkLogError(error, translator), action });
        return false;
      }
    }

    async function applyWithUndo(change: Change, undo: Change, message: string): Promise<boolean> {
      const hasSucceeded = await tryChange(change);
      if (hasSucceeded) {
        void notificationAsync(NotificationFeedbackType.Success);
        showToast({ message, action: { label: t('common.undo'), onPress: () => tryChange(undo) } });
      }
      return hasSucceeded;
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
  }, [dispatch, showToast, translator]);
}
