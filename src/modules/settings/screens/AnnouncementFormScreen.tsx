import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  DetailScreen,
  FormTextField,
  Notice,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { getRefusedFields, usePublishAnnouncementMutation } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useIdempotencyKey } from '@/lib/useIdempotencyKey';
import { useSingleFlight } from '@/lib/useSingleFlight';

import { createAnnouncementSchema } from '../services/announcementSchema';

export function AnnouncementFormScreen({ navigation }: ScreenProps<'AnnouncementForm'>): ReactNode {
  const { t, describeError } = useTranslation();
  const showToast = useToast();
  const getIdempotencyKey = useIdempotencyKey();
  const [publishAnnouncement] = usePublishAnnouncementMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createAnnouncementSchema(t)),
    defaultValues: { title: '', body: '' },
  });
  const allowLeave = useDiscardGuard(formState.isDirty);
  const errorMessage = formState.errors.root?.message;

  const submitAnnouncement = useSingleFlight(
    handleSubmit(async (announcementInput) => {
      const { error } = await publishAnnouncement({
        'Idempotency-Key': getIdempotencyKey(announcementInput),
        announcementInput,
      });
      if (error) {
        const [fieldName] = getRefusedFields(error, ['title', 'body']);
        setError(fieldName ?? 'root', { message: describeError(error) });
        return;
      }
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t('settings.announcementForm.published') });
    }),
  );

  return (
    <DetailScreen
      title={t('settings.announcementForm.title')}
      scrollable
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            size="large"
            label={t('settings.announcementForm.submit')}
            loading={formState.isSubmitting}
            onPress={submitAnnouncement}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('settings.announcementForm.titleLabel')}
      />
      <FormTextField
        control={control}
        name="body"
        label={t('settings.announcementForm.bodyLabel')}
        multiline
      />
      <Notice message={t('settings.announcementForm.noticePeriods')} />
    </DetailScreen>
  );
}
