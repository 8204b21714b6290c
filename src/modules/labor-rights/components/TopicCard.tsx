import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { colors, iconSizes, spacing } from '@/theme';

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  /** The statute or notice. */
  source?: string;
  children: ReactNode;
}

export function TopicCard({ icon: Icon, title, source, children }: TopicCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <Icon size={iconSizes.lg} color={colors.primary} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
      {source !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {source}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
