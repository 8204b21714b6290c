import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { useSingleFlight } from '@/lib/useSingleFlight';
import { submitWrite } from '@/lib/write-queue';

import type { ActionFormProps } from '../types';
import { FormRadioList } from './FormRadioList';

const REPORT_REASONS = ['spam', 'abuse', 'personalInfo', 'other'] as const;

export function ReportForm({
  target: { targetType, targetId },
  onComplete,
}: ActionFormProps): ReactNode {
  const { t, describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const schema = z.object({ reason: z.enum(REPORT_REASONS, t('moderation.reasonRequired')) });
  const { control, handleSubmit, setError, formState } = useForm({ resolver: zodResolver(schema) });
  const errorMessage = formState.errors.root?.message;

  const submitReport = useSingleFlight(
    handleSubmit(async ({ reason }) => {
      const report = { targetType, targetId, reason };
      const result = await dispatch(submitWrite({ kind: 'createReport', report }));
      if (result.status === 'refused') setError('root', { message: describeError(result.error) });
      else onComplete(t(`moderation.report.${result.status}`));
    }),
  );

  return (
    <>
      <FormRadioList
        control={control}
        name="reason"
        label={t('moderation.report.reasonLabel')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        size="large"
        label={t('moderation.report.submit')}
        loading={formState.isSubmitting}
        onPress={submitReport}
        testID="report-submit"
      />
    </>
  );
}
