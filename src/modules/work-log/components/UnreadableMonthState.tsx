import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';

export function UnreadableMonthState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorState
      title={t('workLog.month.unreadableTitle')}
      message={t('workLog.month.unreadableMessage')}
      onRetry={onRetry}
    />
  );
}
