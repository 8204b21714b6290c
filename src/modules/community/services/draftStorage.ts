import { createStoredValue, type StoredValue } from '@/lib/storage';

import { type PostFormValues, postFormValuesSchema } from './postForm';

/** Each account has one draft, so a member never sees what another wrote on the same phone. */
export function createDraftStorage(accountKey: string): StoredValue<PostFormValues> {
  return createStoredValue({
    key: `postDraft:${accountKey}`,
    version: 1,
    schema: postFormValuesSchema,
  });
}
