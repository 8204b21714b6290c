import type { ReactNode } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { IndustryField } from '@/components/IndustryField';
import { StarRatingInput } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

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
          <IndustryField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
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
