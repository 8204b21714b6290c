import { useState } from 'react';

import { useToast } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { usePlatform } from '@/platform';

import { InvalidBackupError, readBackupFile } from '../services/backup';
import { describeWorkLogError } from '../services/errorMessages';
import { findMissingEntries } from '../services/monthChanges';
import type { WorkEntry } from '../services/workEntry';
import { restoreEntries } from '../services/workLogSlice';

export interface RestorePreview {
  missingEntries: WorkEntry[];
  existingEntryCount: number;
}

interface Restore {
  preview: RestorePreview | null;
  errorMessage: string | null;
  isBusy: boolean;
  pickBackup(): Promise<void>;
  confirmRestore(entries: WorkEntry[]): Promise<void>;
  closePreview(): void;
}

export function useRestore(): Restore {
  const translator = useTranslation();
  const { files } = usePlatform();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runStep(step: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await step();
    } catch (error) {
      setPreview(null);
      setErrorMessage(describeWorkLogError(error, translator));
    }
    setIsBusy(false);
  }

  async function previewPickedFile(): Promise<void> {
    const file = await files.pickFile().catch(() => {
      throw new InvalidBackupError({ code: 'unreadableFile' });
    });
    if (file) {
      const entries = await readBackupFile(file);
      const missingEntries = await findMissingEntries(entries);
      setPreview({ missingEntries, existingEntryCount: entries.length - missingEntries.length });
    }
  }

  async function addEntries(entries: WorkEntry[]): Promise<void> {
    await dispatch(restoreEntries(entries));
    setPreview(null);
    showToast({ message: translator.t('workLog.backup.restored', { count: entries.length }) });
  }

  return {
    preview,
    errorMessage,
    isBusy,
    pickBackup: () => runStep(previewPickedFile),
    confirmRestore: (entries) => runStep(() => addEntries(entries)),
    closePreview: () => setPreview(null),
  };
}
