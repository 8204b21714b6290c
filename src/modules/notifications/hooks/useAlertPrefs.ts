import { useState } from 'react';

import { type AlertPrefs, api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useAppDispatch } from '@/lib/redux';
import { type QueryState, useServerQuery } from '@/lib/server-data';
import { type QueueItem, submitWrite, useQueueItems } from '@/lib/write-queue';

/** Resolves to the message of a refusal, or to null if the change was sent or queued. */
export type SaveAlertPrefs = (changes: Partial<AlertPrefs>) => Promise<string | null>;

interface AlertPrefsEditor {
  /** The saved preferences, or the latest queued ones. */
  alertPrefs: AlertPrefs;
  /** The latest queued change, if it has failed or is waiting for a connection. */
  unsentItem: QueueItem | undefined;
  saveAlertPrefs: SaveAlertPrefs;
}

export function useAlertPrefsQuery(): QueryState<AlertPrefs> {
  return useServerQuery(api.endpoints.getAlertPrefs, undefined, { isCached: true });
}

export function useAlertPrefsEditor(savedPrefs: AlertPrefs): AlertPrefsEditor {
  const { describeError } = useTranslation();
  const dispatch = useAppDispatch();
  const [activeSaveCount, setActiveSaveCount] = useState(0);
  const latestItem = useQueueItems('updateAlertPrefs').at(-1);
  const alertPrefs = latestItem?.write.alertPrefs ?? savedPrefs;

  return {
    alertPrefs,
    unsentItem: activeSaveCount === 0 ? latestItem : undefined,
    async saveAlertPrefs(changes) {
      setActiveSaveCount((count) => count + 1);
      const result = await dispatch(
        submitWrite(
          { kind: 'updateAlertPrefs', alertPrefs: { ...alertPrefs, ...changes } },
          { failedItemId: latestItem?.failure ? latestItem.id : undefined },
        ),
      );
      setActiveSaveCount((count) => count - 1);
      return result.status === 'refused' ? describeError(result.error) : null;
    },
  };
}
