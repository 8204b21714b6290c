import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface KeyValueRowProps {
  label: string;
  value: string;
  testID?: string;
}

/** `value` wraps below `label` when both do not fit on one line. */
export function KeyValueRow({ label, value, testID }: KeyValueRowProps): ReactNode {
  return (
    <View accessible style={styles.row} testID={testID}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
