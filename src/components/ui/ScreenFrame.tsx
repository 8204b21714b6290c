import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/theme';

import { Footer } from './Footer';
import { PinnedBar } from './PinnedBar';
import { ScreenScrollView } from './ScreenScrollView';
import { useToastAnchor } from './ToastProvider';

const FLOATING_BUTTON_OFFSET = spacing.gutter + sizes.floatingButton;

export interface ScreenProps {
  children: ReactNode;
  /** Wraps `children` in a `ScreenScrollView`. Leave it off for a screen that holds a list. */
  scrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => void;
  refreshing?: boolean;
  /** Pinned below the body, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  testID?: string;
}

export interface TitledScreenProps extends ScreenProps {
  title: string;
  /** Buttons at the end of the title bar. */
  actions?: ReactNode;
  /** Pinned below the title bar. */
  toolbar?: ReactNode;
}

interface ScreenFrameProps extends ScreenProps {
  titleBar?: ReactNode;
  toolbar?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isAboveTabBar?: boolean;
}

/** The safe areas, keyboard avoidance and regions that every screen shares. */
export function ScreenFrame({
  titleBar,
  toolbar,
  isAboveTabBar = false,
  scrollable = false,
  scrollRef,
  onRefresh,
  refreshing,
  footer,
  floatingButton,
  children,
  testID,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const anchorToasts = useToastAnchor(floatingButton ? FLOATING_BUTTON_OFFSET : 0);

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use
  // padding. The negative offset lets the keyboard cover the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
      testID={testID}
    >
      <PinnedBar style={[Boolean(titleBar) && styles.header, { paddingTop: insets.top }]}>
        {titleBar}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      </PinnedBar>
      <View onLayout={anchorToasts} style={styles.body}>
        {scrollable ? (
          <ScreenScrollView
            ref={scrollRef}
            onRefresh={onRefresh}
            refreshing={refreshing}
            contentContainerStyle={Boolean(floatingButton) && styles.floatingButtonClearance}
          >
            {children}
          </ScreenScrollView>
        ) : (
          children
        )}
        {floatingButton}
      </View>
      {footer ? <Footer>{footer}</Footer> : null}
      <View style={[Boolean(footer) && styles.footerInset, { height: bottomInset }]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  body: { flex: 1 },
  floatingButtonClearance: { paddingBottom: sizes.floatingButtonClearance },
  footerInset: { backgroundColor: colors.surface },
});
