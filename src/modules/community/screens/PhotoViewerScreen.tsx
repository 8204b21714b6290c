import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, IconButton } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation';
import { colors, spacing } from '@/theme';

import { ZoomablePhoto } from '../components/ZoomablePhoto';
import { useImageSource } from '../hooks/useImageSource';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { imageUrls, initialIndex, isPostHidden } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const getImageSource = useImageSource(isPostHidden);
  const [index, setIndex] = useState(initialIndex);
  const imageUrl = imageUrls[index];

  // The iOS back swipe would compete with the swipe to the previous photo.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function moveIndex(offset: number): void {
    if (imageUrls[index + offset]) setIndex(index + offset);
  }

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      testID="photo-viewer"
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon={X}
          color="onInverse"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      {imageUrl && (
        <ZoomablePhoto
          key={imageUrl}
          source={getImageSource(imageUrl, 'full')}
          label={t('community.photos.position', { number: index + 1, total: imageUrls.length })}
          onSwipe={moveIndex}
        />
      )}
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          color="onInverse"
          label={t('community.photos.previous')}
          disabled={index === 0}
          onPress={() => moveIndex(-1)}
        />
        <AppText variant="bodyStrong" color="onInverse">
          {index + 1} / {imageUrls.length}
        </AppText>
        <IconButton
          icon={ChevronRight}
          color="onInverse"
          label={t('community.photos.next')}
          disabled={index === imageUrls.length - 1}
          onPress={() => moveIndex(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
});
