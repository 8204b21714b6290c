import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { usePlatform } from '@/platform';

import type { PermissionStatus } from '../hooks/useNotificationPermission';

interface PermissionNoticeProps {
  status: PermissionStatus;
  onRequest(): void;
}

export function PermissionNotice({ status, onRequest }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { notificationPresenter } = usePlatform();
  if (status === 'loading' || status === 'granted') return null;

  const action =
    status === 'refused'
      ? {
          label: t('notifications.permission.openSettings'),
          onPress: () => notificationPresenter.openSystemSettings(),
        }
      : { label: t('notifications.permission.turnOn'), onPress: onRequest };

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.permission.offTitle')}
      message={t('notifications.permission.offMessage')}
      action={action}
    />
  );
}
