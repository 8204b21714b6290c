import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The group's accessibility label. */
  label?: string;
  testID?: string;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
  testID,
}: SegmentedControlProps<Value>): ReactNode {
  // Segments are equally wide until a label needs more, and wrap when the labels do not fit.
  const minWidth = `${80 / options.length}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.track} testID={testID}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'primary' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    borderRadius: radii.control,
  },
  // Outlined, so that the only filled green bar on a screen is its main action.
  selectedSegment: { borderColor: colors.primary, backgroundColor: colors.surface },
});
