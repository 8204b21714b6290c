import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import type { Option } from './option';

interface ChipLayoutProps {
  /** The group's accessibility label. */
  label?: string;
  /** One horizontally scrolling line that extends over the screen gutter, instead of wrapping. */
  scrollable?: boolean;
  testID?: string;
}

interface ChipGroupProps<Value> extends ChipLayoutProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface MultiChipGroupProps<Value> extends ChipLayoutProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ChipGroup<Value>({
  options,
  value,
  onChange,
  ...layoutProps
}: ChipGroupProps<Value>): ReactNode {
  return (
    <ChipLayout role="radiogroup" {...layoutProps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipLayout>
  );
}

export function MultiChipGroup<Value>({
  options,
  values,
  onChange,
  ...layoutProps
}: MultiChipGroupProps<Value>): ReactNode {
  function toggleValue(toggledValue: Value) {
    onChange(
      values.includes(toggledValue)
        ? values.filter((value) => value !== toggledValue)
        : [...values, toggledValue],
    );
  }

  return (
    <ChipLayout role="group" {...layoutProps}>
      {options.map(({ value, label }) => (
        <Chip
          key={String(value)}
          role="checkbox"
          label={label}
          icon={values.includes(value) ? Check : undefined}
          selected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipLayout>
  );
}

function ChipLayout({ label, scrollable, ...viewProps }: ChipLayoutProps & ViewProps): ReactNode {
  if (!scrollable) return <View aria-label={label} style={styles.wrappingRow} {...viewProps} />;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View aria-label={label} style={styles.scrollingRow} {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollingRow: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
