import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

const MIN_FIELD_WIDTH = 110;

/** Two fields side by side, or stacked when the text is large. */
export function FieldPair({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

  return (
    <View style={styles.row}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
