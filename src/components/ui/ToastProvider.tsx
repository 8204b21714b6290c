import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar or a pinned footer, and a floating button above it. */
const BOTTOM_OFFSET = 152;

export interface ToastOptions {
  message: string;
  action?: ButtonAction;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

function Toast({
  message,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <View
      role="status"
      style={[
        styles.toast,
        !action && styles.nonInteractive,
        { marginBottom: insets.bottom + BOTTOM_OFFSET },
      ]}
      testID="toast"
    >
      <AppText variant="label" color="onInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" weight="bold" color="primaryOnInverse" align="center">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  nonInteractive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});
