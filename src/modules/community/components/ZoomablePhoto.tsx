import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText, Button } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, spacing } from '@/theme';

import { useZoomGesture } from '../hooks/useZoomGesture';

interface ZoomablePhotoProps {
  source: ImageSource;
  label: string;
  /** Called with 1 or -1 after a horizontal swipe on the photo at its original scale. */
  onSwipe: (indexOffset: number) => void;
}

/** A photo that zooms by pinch or double tap and pans while zoomed. */
export function ZoomablePhoto({ source, label, onSwipe }: ZoomablePhotoProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const zoom = useZoomGesture(onSwipe);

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
    <GestureDetector gesture={zoom.gesture}>
      <View collapsable={false} style={styles.viewport}>
        {status === 'loading' && (
          <ActivityIndicator
            size="large"
            color={colors.onInverse}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Animated.View style={[styles.photo, zoom.style]}>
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
