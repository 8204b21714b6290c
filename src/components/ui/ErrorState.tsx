import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  compact?: boolean;
  testID?: string;
}

export function ErrorState({ title, onRetry, ...emptyStateProps }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
