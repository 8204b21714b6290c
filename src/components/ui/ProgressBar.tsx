import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

interface ProgressBarProps {
  /** The filled share, from 0 to 1. */
  fraction: number;
  /** A theme color value, such as `hues.blue.dot`. */
  color?: string;
}

/** Decorative: the caller states the same figure in text. */
export function ProgressBar({ fraction, color = colors.primary }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 1,
    height: spacing.sm,
    maxHeight: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
