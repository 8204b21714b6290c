import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import type { Option } from './option';

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The group's accessibility label. */
  label?: string;
  /** One horizontally scrolling line that extends over the screen gutter, instead of wrapping. */
  scrollable?: boolean;
  testID?: string;
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  label,
  scrollable = false,
  testID,
}: ChipGroupProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centersByValue, setCentersByValue] = useState(new Map<unknown, number>());
  const selectedCenter = centersByValue.get(value);

  // A selection that was restored or set by another screen can lie outside the viewport.
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  function recordCenter(optionValue: Value, { x, width }: LayoutRectangle): void {
    setCentersByValue((centers) => new Map(centers).set(optionValue, x + width / 2));
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={scrollable ? styles.scrollingRow : styles.wrappingRow}
      testID={testID}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={
            scrollable ? (event) => recordCenter(option.value, event.nativeEvent.layout) : undefined
          }
        />
      ))}
    </View>
  );
  if (!scrollable) return chips;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollingRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
