import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { colors, spacing } from '@/theme';

interface LoadingStateProps {
  compact?: boolean;
  testID?: string;
}

export function LoadingState({ compact = false, testID }: LoadingStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      size={compact ? 'small' : 'large'}
      color={colors.primary}
      style={compact ? styles.compact : styles.fullSize}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  compact: { padding: spacing.lg },
  fullSize: { flexGrow: 1, padding: spacing.section },
});
