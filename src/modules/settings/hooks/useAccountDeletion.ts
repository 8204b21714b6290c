import { useNavigation } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { Image } from 'expo-image';
import { useState } from 'react';
import { z } from 'zod';

import { useConfirm, useToast } from '@/components/ui';
import { api, isServerUnavailable, toApiError } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { accountDeleted } from '@/lib/session';
import { eraseWorkLog } from '@/modules/work-log';

export const deletionChoicesSchema = z.object({
  posts: z.enum(['keep', 'delete']),
  workLog: z.enum(['keep', 'delete']),
});

export type DeletionChoices = z.infer<typeof deletionChoicesSchema>;

interface AccountDeletion {
  /** Asks for confirmation first. Erases device data only after the server has acknowledged. */
  deleteAccount(choices: DeletionChoices): Promise<void>;
  error: unknown;
  /** True once a request has gone unanswered, so the server may have deleted the account. */
  hasUnansweredRequest: boolean;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteMe, { error }] = api.endpoints.deleteMe.useMutation();
  const [hasUnansweredRequest, setHasUnansweredRequest] = useState(false);

  function confirmDeletion({ posts, workLog }: DeletionChoices): Promise<boolean> {
    const consequences = [t(`settings.deletion.posts.${posts}Hint`)];
    if (workLog === 'delete') consequences.push(t('settings.deletion.workLog.deleteHint'));
    return confirm({
      title: t('settings.deletion.confirmTitle'),
      message: consequences.join('\n'),
      confirmLabel: t('settings.deletion.confirm'),
      destructive: true,
    });
  }

  /** Resolves to true once `accountDeleted` has been dispatched. */
  async function requestDeletion(deletePosts: boolean): Promise<boolean> {
    // After a lost response the base query dispatches the action, which aborts this mutation.
    let isDeleted = false;
    const listener = {
      actionCreator: accountDeleted,
      effect(): void {
        isDeleted = true;
      },
    };
    dispatch(addListener(listener));
    const result = await deleteMe({ deletePosts });
    if (!result.error) dispatch(accountDeleted());
    else if (isServerUnavailable(toApiError(result.error))) setHasUnansweredRequest(true);
    dispatch(removeListener(listener));
    return isDeleted;
  }

  async function deleteAccount(choices: DeletionChoices): Promise<void> {
    if (!(await confirmDeletion(choices))) return;
    if (!(await requestDeletion(choices.posts === 'delete'))) return;

    if (navigation.isFocused()) navigation.goBack();
    void Image.clearDiskCache();
    try {
      if (choices.workLog === 'delete') await dispatch(eraseWorkLog());
      showToast({ message: t('settings.deletion.done') });
    } catch {
      showToast({ message: t('settings.deletion.workLogNotErased') });
    }
  }

  return { deleteAccount, error, hasUnansweredRequest };
}
