import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hues, iconSizes, radii, spacing, tones, type Hue, type Tone } from '@/theme';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  /** A status color. */
  tone?: Tone;
  /** A category color; takes precedence over `tone`. */
  hue?: Hue;
  icon?: LucideIcon;
  testID?: string;
}

export function Badge({ label, tone = 'neutral', hue, icon: Icon, testID }: BadgeProps): ReactNode {
  const { fill, text } = hue ? hues[hue] : tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: fill }]} testID={testID}>
        {Icon && <Icon size={iconSizes.xs} color={text} />}
        <AppText variant="caption" weight="semibold" style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Sizes the badge to its label in a column without overriding a parent row's `alignItems`.
  container: { flexDirection: 'row', alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
