import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText, Button } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, spacing } from '@/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  source: ImageSource;
  label: string;
  /** Called with 1 or -1 after a horizontal swipe on the photo at its original scale. */
  onSwipe: (indexOffset: number) => void;
}

/** A photo that zooms by pinch or double tap and pans while zoomed. */
export function ZoomablePhoto({ source, label, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function constrainOffsets(targetScale: number): void {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflow, height * overflow)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => constrainOffsets(scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      constrainOffsets(scale.get());
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      constrainOffsets(targetScale);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  if (status === 'failed') {
    return (
      <View style={styles.failure}>
        <AppText color="onInverse" align="center">
          {t('common.loadFailed')}
        </AppText>
        <Button label={t('common.retry')} onPress={() => setStatus('loading')} />
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={styles.viewport}>
        {status === 'loading' && (
          <ActivityIndicator
            size="large"
            color={colors.onInverse}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Animated.View style={[styles.photo, transformStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            contentFit="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={styles.photo}
            testID="viewer-photo"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
});
