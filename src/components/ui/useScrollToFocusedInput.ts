import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

import { spacing } from '@/theme';

/** Leaves room for the hint or error below the input. */
const INPUT_MARGIN = spacing.xxxl;

/**
 * Scrolls the focused input into view when the keyboard opens, which iOS does not do for a
 * multiline input. Returns the props that the scroll view of `scrollRef` must receive.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): Pick<ScrollViewProps, 'innerViewRef' | 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) return;
      // The callback runs only if the input is inside this scroll view.
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const requiredOffset = Math.min(top, top + height + INPUT_MARGIN - viewport.height);
        if (requiredOffset > viewport.offset) scrollRef.current?.scrollTo({ y: requiredOffset });
      });
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return {
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
