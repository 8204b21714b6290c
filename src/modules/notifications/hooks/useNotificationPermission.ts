import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '@/platform';

/** Android does not report whether it will still prompt, so `refused` is known only after asking. */
export type PermissionStatus = 'loading' | 'granted' | 'missing' | 'refused';

interface NotificationPermission {
  status: PermissionStatus;
  requestPermission(): Promise<void>;
}

/** Reads the system permission, again on each return from the phone's settings. */
export function useNotificationPermission(): NotificationPermission {
  const { notificationPresenter } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus>('loading');

  useEffect(() => {
    function readPermission(): void {
      void notificationPresenter.hasPermission().then((isGranted) => {
        if (isGranted) setStatus('granted');
        else setStatus((previousStatus) => (previousStatus === 'refused' ? 'refused' : 'missing'));
      });
    }

    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notificationPresenter]);

  return {
    status,
    async requestPermission() {
      const isGranted = await notificationPresenter.requestPermission().catch(() => false);
      setStatus(isGranted ? 'granted' : 'refused');
    },
  };
}
