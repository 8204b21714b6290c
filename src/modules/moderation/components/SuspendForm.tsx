import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { AppText, Button, Notice } from '@/components/ui';
import { useCreateSuspensionMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useSingleFlight } from '@/lib/useSingleFlight';

import type { ActionFormProps } from '../types';
import { FormRadioList } from './FormRadioList';

const DURATIONS = ['oneDay', 'sevenDays', 'thirtyDays', 'indefinite'] as const;

export function SuspendForm({
  target: { targetType, targetId, authorNickname },
  onComplete,
}: ActionFormProps): ReactNode {
  const { t, describeError } = useTranslation();
  const [createSuspension, { error, isLoading }] = useCreateSuspensionMutation();
  const schema = z.object({
    duration: z.enum(DURATIONS, t('moderation.suspend.durationRequired')),
  });
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema) });
  const nickname = authorNickname ?? t('community.deletedUser');

  const submitSuspension = useSingleFlight(
    handleSubmit(async ({ duration }) => {
      const result = await createSuspension({
        suspensionInput: { targetType, targetId, duration },
      });
      if (!result.error) onComplete(t('moderation.suspend.done', { nickname }));
    }),
  );

  return (
    <>
      <AppText color="textSecondary">{t('moderation.suspend.explanation', { nickname })}</AppText>
      <FormRadioList
        control={control}
        name="duration"
        label={t('moderation.suspend.durationLabel')}
        options={DURATIONS.map((value) => ({ value, label: t(`moderation.durations.${value}`) }))}
      />
      {error && <Notice tone="error" message={describeError(error)} />}
      <Button
        size="large"
        variant="danger"
        label={t('moderation.suspend.submit')}
        loading={isLoading}
        onPress={submitSuspension}
        testID="suspend-submit"
      />
    </>
  );
}
