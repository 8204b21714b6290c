import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { StoredValue } from '@/lib/storage';

import type { PostFormValues } from '../services/postForm';
import type { PostForm } from './usePostForm';

interface DraftAutosave {
  /** True if the form holds input that could not be stored. */
  hasUnsavedInput: boolean;
  /** Removes the draft and stops saving, once the write queue holds the post. */
  suspendAutosave(): void;
  /** Resolves once the form's input is stored as the draft again. */
  resumeAutosave(): Promise<void>;
}

/** Selecting a board is not input worth restoring. */
function hasInput(values: PostFormValues, blankValues: PostFormValues): boolean {
  const names = Object.keys(blankValues) as (keyof PostFormValues)[];
  return names.some(
    (name) =>
      name !== 'board' && JSON.stringify(values[name]) !== JSON.stringify(blankValues[name]),
  );
}

/** Stores each change of `form`. A null `storage` holds an unreadable draft and is not written. */
export function useDraftAutosave(
  form: PostForm,
  storage: StoredValue<PostFormValues> | null,
  blankValues: PostFormValues,
): DraftAutosave {
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const isSuspendedRef = useRef(false);

  async function saveDraft(values: PostFormValues): Promise<void> {
    const shouldStore = hasInput(values, blankValues);
    try {
      await (shouldStore ? storage?.write(values) : storage?.remove());
      setHasUnsavedInput(shouldStore && storage === null);
    } catch {
      setHasUnsavedInput(shouldStore);
    }
  }

  const handleChange = useEffectEvent(() => {
    if (!isSuspendedRef.current) void saveDraft(form.getValues());
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  return {
    hasUnsavedInput,
    suspendAutosave() {
      isSuspendedRef.current = true;
      void saveDraft(blankValues);
    },
    resumeAutosave() {
      isSuspendedRef.current = false;
      return saveDraft(form.getValues());
    },
  };
}
