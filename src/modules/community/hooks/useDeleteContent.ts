import { useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { submitWrite, type WriteOf } from '@/lib/write-queue';

type DeleteContent = (write: WriteOf<'deletePost' | 'deleteComment'>) => Promise<boolean>;

/** Returns a function that confirms a deletion and resolves to whether it was sent or queued. */
export function useDeleteContent(): DeleteContent {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  return async (write) => {
    const isConfirmed = await confirm({
      title: t(`community.deletion.${write.kind}`),
      message: t('community.deletion.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return false;

    const result = await dispatch(submitWrite(write));
    showToast({
      message:
        result.status === 'refused'
          ? describeError(result.error)
          : t(`community.deletion.${result.status}`),
    });
    return result.status !== 'refused';
  };
}
