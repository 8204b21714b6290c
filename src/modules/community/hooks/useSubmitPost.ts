import { StackActions, useNavigation } from '@react-navigation/native';

import { useDiscardGuard, useToast } from '@/components/ui';
import type { ApiError } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { submitWrite, type WriteOf } from '@/lib/write-queue';

import { boardSelected } from '../services/communitySlice';

interface SubmitPostOptions {
  /** Asks for confirmation before the screen is left without submitting. */
  hasUnsavedInput: boolean;
  /** The failed queue item that the write replaces. */
  failedItemId?: string;
  onQueued?: () => void;
}

type SubmitPost = (write: WriteOf<'createPost' | 'updatePost'>) => Promise<ApiError | null>;

/** Returns a function that submits a post and leaves the form, or resolves to the refusal. */
export function useSubmitPost({
  hasUnsavedInput,
  failedItemId,
  onQueued,
}: SubmitPostOptions): SubmitPost {
  const { t, describeError } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const allowLeave = useDiscardGuard(hasUnsavedInput);

  return async (write) => {
    const result = await dispatch(submitWrite(write, failedItemId, onQueued));
    const isFormOpen = navigation.isFocused();

    if (result.status === 'refused') {
      if (!isFormOpen) showToast({ message: describeError(result.error) });
      return result.error;
    }

    if (write.kind === 'createPost') dispatch(boardSelected(write.post.board));
    if (result.status === 'pending') showToast({ message: t('community.composer.queued') });
    if (isFormOpen) {
      allowLeave();
      if (write.kind === 'createPost' && result.status === 'sent') {
        navigation.dispatch(StackActions.replace('PostDetail', { postId: result.response.id }));
      } else {
        navigation.goBack();
      }
    }
    return null;
  };
}
