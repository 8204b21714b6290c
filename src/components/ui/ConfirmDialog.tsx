import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n';
import { colors, radii, shadows, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { useAnnouncement } from './useAnnouncement';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Confirmation extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  resolve,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      resolve(false);
      return true;
    });
    return () => subscription.remove();
  }, [resolve]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => resolve(false)}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        onAccessibilityEscape={() => resolve(false)}
        style={styles.dialog}
        testID="confirm-dialog"
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <AppText role="heading" variant="heading" weight="bold">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
        </ScrollView>
        <ButtonRow>
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => resolve(false)}
            testID="confirm-dialog-cancel"
          />
          <Button
            label={confirmLabel ?? t('common.confirm')}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
            testID="confirm-dialog-confirm"
          />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.dialog,
  },
  texts: { gap: spacing.sm },
});
