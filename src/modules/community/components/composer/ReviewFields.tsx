import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { ChipGroup, Field, StarRatingInput } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { INDUSTRIES } from '@/lib/industries';

import type { PostFormValues } from '../../services/postForm';

/** The required industry and rating of a review. */
export function ReviewFields({ control }: { control: Control<PostFormValues> }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Controller
        control={control}
        name="industry"
        render={({ field, fieldState }) => (
          <Field label={t('community.composer.industry')} error={fieldState.error?.message}>
            <ChipGroup
              label={t('community.composer.industry')}
              options={INDUSTRIES.map((value) => ({
                value,
                label: t(`common.industries.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="rating"
        render={({ field, fieldState }) => (
          <StarRatingInput
            label={t('community.composer.rating')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </>
  );
}
