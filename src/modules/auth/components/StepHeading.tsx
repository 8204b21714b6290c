import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { spacing } from '@/theme';

interface StepHeadingProps {
  title: string;
  message: string;
}

export function StepHeading({ title, message }: StepHeadingProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginBottom: spacing.sm },
});
