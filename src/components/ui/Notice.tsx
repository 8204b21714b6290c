import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { iconSizes, radii, sizes, spacing, tones, type Tone } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon: Icon = TONE_ICONS[tone],
  action,
  children,
  testID,
}: NoticeProps): ReactNode {
  const { fill, accent, text } = tones[tone];
  const isError = tone === 'error';
  // iOS has no live regions.
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'off' : 'polite'}
      style={[styles.box, { backgroundColor: fill, borderLeftColor: accent }]}
      testID={testID}
    >
      <Icon size={iconSizes.md} color={accent} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" weight="bold" style={{ color: text }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" style={{ color: text }}>
          {message}
        </AppText>
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" weight="bold" style={[styles.actionLabel, { color: text }]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderLeftWidth: 4,
    borderRadius: radii.control,
  },
  content: { flex: 1, gap: spacing.xs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
