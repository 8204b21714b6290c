import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DateTimeField } from '@/components/DateTimeField';
import { IndustryField } from '@/components/IndustryField';
import { RegionPicker } from '@/components/RegionPicker';
import {
  Button,
  DetailScreen,
  FormTextField,
  Notice,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { getRefusedFields } from '@/lib/api';
import { useIsOnline } from '@/lib/app-status';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useKoreaDate } from '@/lib/useKoreaDate';

import { usePublishNotice } from '../hooks/usePublishNotice';
import { createNoticeFormSchema } from '../services/formSchemas';

const FIELD_NAMES = ['site', 'industry', 'region', 'amountWon', 'validDate'] as const;

export function PublishIncentiveScreen({ navigation }: ScreenProps<'PublishIncentive'>): ReactNode {
  const translator = useTranslation();
  const today = useKoreaDate();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const publishNotice = usePublishNotice();
  const { t, describeError } = translator;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createNoticeFormSchema(today, translator)),
    defaultValues: { site: '', industry: null, region: null, amountWon: '', validDate: today },
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  function showRefusal(error: unknown): void {
    const message = describeError(error);
    const refusedFields = getRefusedFields(error, FIELD_NAMES);
    refusedFields.forEach((fieldName) => setError(fieldName, { message }, { shouldFocus: true }));
    if (refusedFields.length === 0) showToast({ message });
  }

  const submitNotice = handleSubmit(async (notice) => {
    const isPublished = await publishNotice(notice).catch(showRefusal);
    if (!isPublished) return;
    allowLeave();
    navigation.goBack();
    showToast({ message: t('notifications.publish.published') });
  });

  return (
    <DetailScreen
      scrollable
      title={t('notifications.publish.title')}
      footer={
        <Button
          size="large"
          label={t('notifications.publish.review')}
          loading={formState.isSubmitting}
          disabled={!isOnline}
          onPress={submitNotice}
        />
      }
    >
      {!isOnline && <Notice tone="warning" message={t('notifications.publish.offline')} />}
      <FormTextField control={control} name="site" label={t('notifications.publish.site')} />
      <Controller
        control={control}
        name="industry"
        render={({ field, fieldState }) => (
          <IndustryField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="region"
        render={({ field, fieldState }) => (
          <RegionPicker
            value={field.value}
            onChange={field.onChange}
            placeholder={t('common.select')}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="amountWon"
        label={t('notifications.amount')}
        suffix={t('notifications.won')}
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="validDate"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={t('notifications.publish.validDate')}
            hint={t('notifications.publish.validDateHint')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </DetailScreen>
  );
}
