import type { LucideIcon } from 'lucide-react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';

const ICON_SIZE = 40;

interface PermissionPrimerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  privacyNote: string;
  allowLabel: string;
  skipLabel: string;
  onAllow: () => void;
  onSkip: () => void;
  loading?: boolean;
  testID?: string;
}

/** Explains a permission before the system prompt. Render it in a `Sheet` or a scrollable screen. */
export function PermissionPrimer({
  icon: Icon,
  title,
  message,
  privacyNote,
  allowLabel,
  skipLabel,
  onAllow,
  onSkip,
  loading,
  testID,
}: PermissionPrimerProps): ReactNode {
  return (
    <View style={styles.container} testID={testID}>
      <View style={styles.explanation}>
        <View style={styles.iconCircle}>
          <Icon size={ICON_SIZE} color={colors.primary} />
        </View>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        <Notice tone="success" icon={ShieldCheck} message={privacyNote} />
      </View>
      <Button label={allowLabel} size="large" loading={loading} onPress={onAllow} />
      <Button label={skipLabel} variant="text" onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.sm },
  explanation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  iconCircle: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
