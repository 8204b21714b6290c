import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n';
import { colors, radii, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { useHostedConfirmation } from './ConfirmProvider';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { IsInPinnedBarContext, PinnedBar } from './PinnedBar';
import { ScreenScrollView } from './ScreenScrollView';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 300;

interface SheetPanelProps {
  title: string;
  /** Called by the backdrop, the close button and Android back. Only `visible` closes the sheet. */
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
  testID?: string;
}

interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * A bottom sheet sized to its content. RBSheet's own animation needs a fixed height and runs on the
 * JavaScript thread, so its durations are 0 and the panel slides on the native driver.
 */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactNode {
  const sheetRef = useRef<ComponentRef<typeof RBSheet>>(null);
  const insets = useSafeAreaInsets();
  const confirmation = useHostedConfirmation(visible);

  useEffect(() => {
    if (!visible) return;
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.open();
    return () => sheet?.close();
  }, [visible]);

  return (
    <RBSheet
      ref={sheetRef}
      openDuration={0}
      closeDuration={0}
      customStyles={{ wrapper: styles.wrapper, container: styles.container }}
      customAvoidingViewProps={{ behavior: 'padding', keyboardVerticalOffset: -insets.bottom }}
      customModalProps={{
        animationType: 'fade',
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        onRequestClose: () => (confirmation ? confirmation.resolve(false) : panelProps.onClose()),
      }}
    >
      <View aria-hidden={confirmation !== null} style={styles.content}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => panelProps.onClose()}
          style={[styles.backdrop, { height: insets.top + spacing.xxxl }]}
          testID="sheet-backdrop"
        />
        {/* A sheet that a toolbar renders would otherwise inherit its font scale limit. */}
        <IsInPinnedBarContext value={false}>
          <SheetPanel {...panelProps} />
        </IsInPinnedBarContext>
      </View>
      {confirmation && <ConfirmDialog {...confirmation} />}
    </RBSheet>
  );
}

function SheetPanel({ title, onClose, footer, children, testID }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  async function startSlide() {
    const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
    Animated.timing(translateY, {
      toValue: 0,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }

  return (
    <Animated.View
      onLayout={startSlide}
      onAccessibilityEscape={onClose}
      style={[styles.panel, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      testID={testID}
    >
      <PinnedBar style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} color="textSecondary" label={t('common.close')} onPress={onClose} />
      </PinnedBar>
      <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
        {children}
      </ScreenScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wrapper: { backgroundColor: colors.backdrop },
  container: { height: '100%', backgroundColor: colors.transparent },
  content: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingTop: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  body: { paddingTop: spacing.sm },
});
