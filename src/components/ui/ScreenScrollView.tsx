import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { colors, spacing } from '@/theme';

interface ScreenScrollViewProps extends ScrollViewProps {
  /** Enables pull-to-refresh. */
  onRefresh?: () => void;
  refreshing?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body, with the gutter and the standard gap between its children. */
export function ScreenScrollView({
  onRefresh,
  refreshing = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            colors={[colors.primary]}
            tintColor={colors.primary}
          />
        )
      }
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
