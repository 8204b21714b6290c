import { useEffect, useMemo, useState } from 'react';

import { useConfirm, useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import type { StoredValue } from '@/lib/storage';

import { deleteUnqueuedPhotos } from '../services/deleteUnqueuedPhotos';
import { createDraftStorage } from '../services/draftStorage';
import type { PostFormValues } from '../services/postForm';

interface DraftReadResult {
  /** The draft as it was when the composer opened, or null if there was none. */
  values: PostFormValues | null;
  isUnreadable: boolean;
}

export interface StoredDraft extends DraftReadResult {
  storage: StoredValue<PostFormValues>;
  /** Asks for confirmation, then removes the draft and deletes `photoNames`. */
  confirmDiscard(photoNames: string[]): Promise<void>;
}

/** Reads the draft of `accountKey`. Returns null until the read has finished. */
export function useStoredDraft(accountKey: string): StoredDraft | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const storage = useMemo(() => createDraftStorage(accountKey), [accountKey]);
  const [readResult, setReadResult] = useState<DraftReadResult | null>(null);

  useEffect(() => {
    storage.read().then(
      (values) => setReadResult({ values, isUnreadable: false }),
      () => setReadResult({ values: null, isUnreadable: true }),
    );
  }, [storage]);

  async function confirmDiscard(photoNames: string[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.draft.discardTitle'),
      message: t('common.queue.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await storage.remove();
      dispatch(deleteUnqueuedPhotos(photoNames));
      setReadResult({ values: null, isUnreadable: false });
    } catch {
      showToast({ message: t('common.unknownError') });
    }
  }

  return readResult && { ...readResult, storage, confirmDiscard };
}
