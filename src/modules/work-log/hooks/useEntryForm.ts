import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { useTranslation } from '@/lib/i18n';

import { createEntryFormSchema } from '../services/entryFormSchema';
import type { EntryFormValues } from '../services/entryFormValues';
import type { WorkEntryDraft } from '../services/workEntry';

export type EntryForm = UseFormReturn<EntryFormValues, unknown, WorkEntryDraft>;
export type EntryFormControl = Control<EntryFormValues, unknown, WorkEntryDraft>;

function useEntryFormSchema(): ReturnType<typeof createEntryFormSchema> {
  const translator = useTranslation();
  return useMemo(() => createEntryFormSchema(translator), [translator]);
}

export function useEntryForm(defaultValues: EntryFormValues): EntryForm {
  return useForm({ defaultValues, resolver: zodResolver(useEntryFormSchema()) });
}

/** Returns the entry that saving would store now, or null while any field is invalid. */
export function useValidDraft(control: EntryFormControl): WorkEntryDraft | null {
  const values = useWatch({ control });
  return useEntryFormSchema().safeParse(values).data ?? null;
}
