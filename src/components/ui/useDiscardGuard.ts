import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useTranslation } from '@/lib/i18n';

import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks whether to discard unsaved input and resolves to the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedInput` is true.
 * While `isSubmitting` is true the screen cannot be removed, so that it can show a refusal.
 * Returns `allowLeave`, which disables the guard; call it before navigating after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, isSubmitting = false): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput || isSubmitting, async ({ data }) => {
    if (isSubmitting && !isLeaveAllowedRef.current) return;
    if (isLeaveAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
