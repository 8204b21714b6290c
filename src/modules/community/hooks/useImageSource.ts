import type { ImageSource } from 'expo-image';

import { useImageUrl } from '@/lib/api';
import { useAppSelector } from '@/lib/redux';
import { selectAccessToken } from '@/lib/session';

type GetImageSource = (imageUrl: string, size: 'full' | 'thumbnail') => ImageSource;

/** Resolves a post's image paths. Only those of a hidden post are requested with the token. */
export function useImageSource(isPostHidden: boolean): GetImageSource {
  const getImageUrl = useImageUrl();
  const accessToken = useAppSelector((state) => (isPostHidden ? selectAccessToken(state) : null));

  return (imageUrl, size) => ({
    uri: `${getImageUrl(imageUrl)}?size=${size}`,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined,
  });
}
