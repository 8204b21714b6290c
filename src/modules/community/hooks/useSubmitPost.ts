import { StackActions, useNavigation } from '@react-navigation/native';

import { useDiscardGuard, useToast } from '@/components/ui';
import type { ApiError } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { type SubmitOptions, submitWrite, type WriteOf } from '@/lib/write-queue';

import { boardSelected } from '../services/communitySlice';
import type { PostForm } from './usePostForm';

interface SubmitPostOptions extends SubmitOptions {
  /** Asks for confirmation before the screen is left without submitting. */
  hasUnsavedInput: boolean;
}

type SubmitPost = (write: WriteOf<'createPost' | 'updatePost'>) => Promise<ApiError | null>;

/** Returns a function that submits a post and leaves the form, or resolves to the refusal. */
export function useSubmitPost(
  form: PostForm,
  { hasUnsavedInput, ...submitOptions }: SubmitPostOptions,
): SubmitPost {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const allowLeave = useDiscardGuard(hasUnsavedInput, form.formState.isSubmitting);

  return async (write) => {
    const result = await dispatch(submitWrite(write, submitOptions));
    if (result.status === 'refused') return result.error;

    if (write.kind === 'createPost') dispatch(boardSelected(write.post.board));
    if (result.status === 'pending') showToast({ message: t('community.composer.queued') });

    const leaveAction =
      write.kind === 'createPost' && result.status === 'sent'
        ? StackActions.replace('PostDetail', { postId: result.response.id })
        : StackActions.pop();
    allowLeave();
    // `target` applies the action to this screen even if a notification has opened another above it.
    navigation.dispatch((state) => ({ ...leaveAction, target: state.key }));
    return null;
  };
}
