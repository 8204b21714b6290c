import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useTranslation } from '@/lib/i18n';

import { createPostFormSchema, type PostFormValues } from '../services/postForm';

export type PostForm = UseFormReturn<PostFormValues>;

export function usePostForm(defaultValues: PostFormValues): PostForm {
  const { t } = useTranslation();
  const resolver = useMemo(() => zodResolver(createPostFormSchema(t)), [t]);
  // PostFormView reveals the first error itself, because chips and stars cannot take focus.
  return useForm({ defaultValues, resolver, shouldFocusError: false });
}
