import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useImageUrl } from '@/lib/api';
import { colors, radii } from '@/theme';

interface ProductImageProps {
  /** A path from the API or a local URI. */
  uri: string;
  size: number;
}

/** Decorative: the product's name is always next to it. */
export function ProductImage({ uri, size }: ProductImageProps): ReactNode {
  const getImageUrl = useImageUrl();
  return (
    <Image
      aria-hidden
      source={{ uri: getImageUrl(uri) }}
      recyclingKey={uri}
      contentFit="cover"
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
});
