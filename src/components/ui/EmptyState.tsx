import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, iconSizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonAction;
  /** A smaller layout for use inside a card or below other content. */
  compact?: boolean;
  testID?: string;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
  compact = false,
  testID,
}: EmptyStateProps): ReactNode {
  const content = (
    <View style={[styles.container, !compact && styles.fullSize]} testID={testID}>
      <Icon
        size={compact ? iconSizes.xl : iconSizes.xxl}
        color={colors.borderStrong}
        strokeWidth={1.5}
      />
      <AppText variant={compact ? 'bodyStrong' : 'heading'} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} size={compact ? 'small' : 'medium'} style={styles.action} />}
    </View>
  );
  if (compact) return content;

  // With large text, the content can be taller than the screen.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  fullSize: { flexGrow: 1, paddingHorizontal: spacing.xxl, paddingVertical: spacing.section },
  action: { marginTop: spacing.sm },
});
