import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Notice } from '@/components/ui';
import { useHideContentMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { countCodePoints } from '@/lib/text';
import { useSingleFlight } from '@/lib/useSingleFlight';

import type { ActionFormProps } from '../types';
import { FormRadioList } from './FormRadioList';

const HIDE_REASONS = ['spam', 'abuse', 'personalInfo', 'takedown', 'other'] as const;
const MAX_NOTE_LENGTH = 300;

interface HideFormProps extends ActionFormProps {
  onUnsavedNoteChange(hasUnsavedNote: boolean): void;
}

export function HideForm({
  target: { targetType, targetId },
  onComplete,
  onUnsavedNoteChange,
}: HideFormProps): ReactNode {
  const { t, describeError } = useTranslation();
  const [hideContent, { error, isLoading }] = useHideContentMutation();
  const schema = z.object({
    reason: z.enum(HIDE_REASONS, t('moderation.reasonRequired')),
    note: z
      .string()
      .refine(
        (text) => countCodePoints(text) <= MAX_NOTE_LENGTH,
        t('moderation.hide.noteTooLong', { maximum: MAX_NOTE_LENGTH }),
      ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { note: '' },
  });
  const [reason, note] = useWatch({ control, name: ['reason', 'note'] });
  const hasNote = note.trim() !== '';

  useEffect(() => onUnsavedNoteChange(hasNote), [hasNote, onUnsavedNoteChange]);

  const submitHide = useSingleFlight(
    handleSubmit(async (values) => {
      const result = await hideContent({ hideInput: { targetType, targetId, ...values } });
      if (!result.error) onComplete(t('moderation.hide.done'));
    }),
  );

  return (
    <>
      <FormRadioList
        control={control}
        name="reason"
        label={t('moderation.hide.reasonLabel')}
        options={HIDE_REASONS.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
      />
      {reason === 'takedown' && <Notice message={t('moderation.hide.takedownNotice')} />}
      <FormTextField
        control={control}
        name="note"
        label={t('moderation.hide.noteLabel')}
        hint={t('moderation.hide.noteHint')}
      />
      {error && <Notice tone="error" message={describeError(error)} />}
      <Button
        size="large"
        variant="danger"
        label={t('moderation.hide.action')}
        loading={isLoading}
        onPress={submitHide}
        testID="hide-submit"
      />
    </>
  );
}
