import { zodResolver } from '@hookform/resolvers/zod';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { SuspensionNotice } from '@/components/SuspensionNotice';
import {
  Button,
  FormTextField,
  IconButton,
  useConfirmDiscard,
  useDiscardGuard,
} from '@/components/ui';
import { type Translate, useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';
import { useAppDispatch } from '@/lib/redux';
import { useIsSuspended } from '@/lib/session';
import { countCodePoints, normalizeText } from '@/lib/text';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { type QueueItem, submitWrite } from '@/lib/write-queue';
import { useRequireMember } from '@/modules/auth';
import { sizes, spacing } from '@/theme';

const MAX_COMMENT_LENGTH = 1000;
const MAX_VISIBLE_LINES = 4;

interface CommentFormProps {
  postId: string;
  /** The failed comment that this form corrects. */
  failedItem?: QueueItem<'createComment'>;
  /** Called once the comment is in the queue, before the server has answered. */
  onQueued?: () => void;
  /** Adds a Cancel button. */
  onCancel?: () => void;
}

function createCommentSchema(t: Translate): z.ZodObject<{ body: z.ZodString }> {
  return z.object({
    body: z
      .string()
      .refine((body) => countCodePoints(body) > 0, t('community.errors.comment'))
      .refine(
        (body) => countCodePoints(body) <= MAX_COMMENT_LENGTH,
        t('community.errors.maxLength', { max: formatInteger(MAX_COMMENT_LENGTH) }),
      ),
  });
}

export function CommentForm({
  postId,
  failedItem,
  onQueued,
  onCancel,
}: CommentFormProps): ReactNode {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const confirmDiscard = useConfirmDiscard();
  const isSuspended = useIsSuspended();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { body: failedItem?.write.comment.body ?? '' },
    resolver: zodResolver(createCommentSchema(t)),
  });
  const { isDirty, isSubmitting } = formState;
  useDiscardGuard(isDirty, isSubmitting);

  async function sendComment({ body }: { body: string }): Promise<void> {
    const comment = { postId, body: normalizeText(body) };
    const result = await dispatch(
      submitWrite({ kind: 'createComment', comment }, { failedItemId: failedItem?.id, onQueued }),
    );
    if (result.status === 'refused') setError('body', { message: describeError(result.error) });
    else reset();
  }

  const submitForm = useSingleFlight(handleSubmit(sendComment));

  async function cancelEditing(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onCancel?.();
  }

  if (isSuspended) return <SuspensionNotice />;

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <FormTextField
          control={control}
          name="body"
          label={t(failedItem ? 'community.comments.editLabel' : 'community.comments.label')}
          hideLabel
          placeholder={t('community.comments.placeholder')}
          multiline
          numberOfLines={isDirty || failedItem ? MAX_VISIBLE_LINES : 1}
          autoFocus={failedItem !== undefined}
          editable={!isSubmitting}
          style={styles.input}
          testID="comment-input"
        />
        {onCancel && (
          <Button
            variant="text"
            size="small"
            label={t('common.cancel')}
            onPress={cancelEditing}
            style={styles.cancel}
          />
        )}
      </View>
      <IconButton
        icon={SendHorizontal}
        variant="filled"
        label={t('community.comments.send')}
        disabled={isSubmitting}
        onPress={() => requireMember(submitForm)}
        testID="comment-send"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
  cancel: { alignSelf: 'flex-start' },
  input: { minHeight: sizes.touchTarget, maxHeight: 120 },
});
