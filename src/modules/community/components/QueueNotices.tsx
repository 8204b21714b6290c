import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice, useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { discardUnreadableQueue, loadWriteQueue } from '@/lib/write-queue';
import { useSignInFlow } from '@/modules/auth';

export function FailedItemsNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Notice
      tone="error"
      message={t('community.unsent.notice', { count })}
      action={{
        label: t('community.unsent.open'),
        onPress: () => navigation.navigate('UnsentItems'),
      }}
    />
  );
}

export function PausedQueueNotice({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { openSignIn } = useSignInFlow();

  return (
    <Notice
      tone="warning"
      message={t('community.unsent.signedOut', { count })}
      action={{ label: t('auth.signIn.action'), onPress: openSignIn }}
    />
  );
}

/** Offers to discard the queue only after a retry has failed as well. */
export function UnreadableQueueNotice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  async function retryRead(): Promise<void> {
    const isLoaded = await dispatch(loadWriteQueue());
    if (isLoaded) return;
    const isConfirmed = await confirm({
      title: t('community.unsent.discardUnreadableTitle'),
      message: t('community.unsent.discardUnreadableMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(discardUnreadableQueue()).catch(() =>
      showToast({ message: t('common.unknownError') }),
    );
  }

  return (
    <Notice
      tone="error"
      message={t('common.apiErrors.queue_unreadable')}
      action={{ label: t('common.retry'), onPress: retryRead }}
    />
  );
}
