import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  ChipGroup,
  DetailScreen,
  Field,
  FormTextField,
  Notice,
  useDiscardGuard,
  useToast,
} from '@/components/ui';
import { getRefusedFields } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { useSingleFlight } from '@/lib/useSingleFlight';

import { getCategoryOptions } from '../categories';
import { ImageField } from '../components/ImageField';
import { useSaveItem } from '../hooks/useSaveItem';
import { createItemSchema, type ItemValues } from '../services/itemSchema';

export function EssentialFormScreen({
  navigation,
  route,
}: ScreenProps<'EssentialForm'>): ReactNode {
  const { category, item } = route.params;
  const { t, describeError } = useTranslation();
  const showToast = useToast();
  const saveItem = useSaveItem(item?.id);
  const { control, handleSubmit, setError, formState } = useForm<ItemValues>({
    resolver: zodResolver(createItemSchema(t, item !== undefined)),
    defaultValues: {
      category,
      name: item?.name ?? '',
      affiliateUrl: item?.affiliateUrl ?? '',
      photoName: null,
    },
  });
  const allowLeave = useDiscardGuard(formState.isDirty);
  const errorMessage = formState.errors.root?.message;

  const submitItem = useSingleFlight(
    handleSubmit(async (values) => {
      try {
        await saveItem(values);
      } catch (error) {
        const [fieldName] = getRefusedFields(error, ['name', 'affiliateUrl']);
        setError(fieldName ?? 'root', { message: describeError(error) });
        return;
      }
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t('essentials.form.saved') });
    }),
  );

  return (
    <DetailScreen
      title={t(item ? 'essentials.form.editTitle' : 'essentials.form.addTitle')}
      scrollable
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            size="large"
            label={t('common.save')}
            loading={formState.isSubmitting}
            onPress={submitItem}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Field label={t('essentials.form.category')}>
            <ChipGroup
              options={getCategoryOptions(t)}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <ImageField control={control} savedImageUrl={item?.imageUrl} />
      <FormTextField control={control} name="name" label={t('essentials.form.name')} />
      <FormTextField
        control={control}
        name="affiliateUrl"
        label={t('essentials.form.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </DetailScreen>
  );
}
