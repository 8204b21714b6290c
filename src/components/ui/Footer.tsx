import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import { PinnedBar } from './PinnedBar';

/** The bar that holds the main action of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <PinnedBar style={styles.footer}>{children}</PinnedBar>;
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
