import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { colors, spacing } from '@/theme';

import { useScrollToFocusedInput } from './useScrollToFocusedInput';

interface ScreenScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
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
  ref,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const focusedInputProps = useScrollToFocusedInput(scrollRef);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  return (
    <ScrollView
      ref={scrollRef}
      {...focusedInputProps}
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
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
});
