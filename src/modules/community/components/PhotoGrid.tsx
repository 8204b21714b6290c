import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui';
import { useTranslation } from '@/lib/i18n';
import { colors, radii, spacing } from '@/theme';

import { useImageSource } from '../hooks/useImageSource';

interface PhotoGridProps {
  imageUrls: string[];
  isPostHidden: boolean;
}

/** Two columns of photos. With an odd count, the first photo spans both. */
export function PhotoGrid({ imageUrls, isPostHidden }: PhotoGridProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getImageSource = useImageSource(isPostHidden);

  return (
    <View style={styles.grid}>
      {imageUrls.map((imageUrl, index) => {
        const isWide = index === 0 && imageUrls.length % 2 === 1;
        return (
          <Touchable
            key={imageUrl}
            aria-label={t('community.photos.position', {
              number: index + 1,
              total: imageUrls.length,
            })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { imageUrls, initialIndex: index, isPostHidden })
            }
            style={isWide ? styles.wideCell : styles.cell}
          >
            <Image
              source={getImageSource(imageUrl, isWide ? 'full' : 'thumbnail')}
              style={styles.photo}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, flexBasis: '45%', height: 120 },
  wideCell: { width: '100%', height: 200 },
  photo: { flex: 1, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
