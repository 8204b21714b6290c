import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
  testID?: string;
}

export function Stat({ label, value, color, testID }: StatProps): ReactNode {
  return (
    <View accessible style={styles.stat} testID={testID}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="heading" weight="bold" color={color}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { maxWidth: '100%' },
});
