import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { PermissionPrimer, Sheet } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

interface PermissionSheetProps {
  visible: boolean;
  onAllow(): Promise<void>;
  onClose(): void;
}

export function PermissionSheet({ visible, onAllow, onClose }: PermissionSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={t('notifications.permission.sheetTitle')} onClose={onClose}>
      <PermissionPrimer
        icon={BellRing}
        title={t('notifications.permission.title')}
        message={t('notifications.permission.message')}
        privacyNote={t('notifications.permission.privacyNote')}
        allowLabel={t('notifications.permission.allow')}
        skipLabel={t('notifications.permission.skip')}
        onAllow={() => onAllow().then(onClose)}
        onSkip={onClose}
      />
    </Sheet>
  );
}
