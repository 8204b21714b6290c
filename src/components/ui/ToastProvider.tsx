import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { PinnedBar } from './PinnedBar';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 8000;

export interface ToastOptions {
  message: string;
  action?: ButtonAction;
}

type ShowToast = (options: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);
const SetAnchorContext = createContext<((anchorY: number) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [anchorY, setAnchorY] = useState<number>();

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
      <SetAnchorContext value={setAnchorY}>{children}</SetAnchorContext>
      {toast && (
        <View style={[styles.overlay, { height: anchorY ?? '100%' }]} testID="toast-overlay">
          <Toast {...toast} onDismiss={() => setToast(null)} />
        </View>
      )}
    </ToastContext>
  );
}

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

/**
 * Returns the `onLayout` handler of a screen's body. While the screen is focused, toasts end
 * `bottomOffset` above the body's lower edge, and therefore above its bars and the keyboard.
 */
export function useToastAnchor(bottomOffset: number): (event: LayoutChangeEvent) => void {
  const setAnchorY = use(SetAnchorContext);
  const [bodyBottom, setBodyBottom] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (bodyBottom > 0) setAnchorY?.(bodyBottom - bottomOffset);
    }, [bodyBottom, bottomOffset, setAnchorY]),
  );

  return ({ nativeEvent: { layout } }) => setBodyBottom(layout.y + layout.height);
}

function Toast({
  message,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  useAnnouncement(message);

  return (
    <PinnedBar
      role="status"
      style={[styles.toast, !action && styles.nonInteractive]}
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
    </PinnedBar>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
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
