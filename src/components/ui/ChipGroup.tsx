import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
        />
      ))}
    </View>
  );
  if (!scrollable) return chips;

  return (
    <ScrollView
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
