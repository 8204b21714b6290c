import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, StarRating } from '@/components/ui';
import { colors, iconSizes, radii, spacing } from '@/theme';

const THUMBNAIL_SIZE = 64;

interface PostPreviewProps {
  post: { title?: string; siteName?: string | null; rating?: number | null };
  excerpt: string | undefined;
  thumbnail?: ImageSource;
}

/** The text and thumbnail of a post in a list, for a published post and a queued one alike. */
export function PostPreview({ post, excerpt, thumbnail }: PostPreviewProps): ReactNode {
  return (
    <View style={styles.preview}>
      {post.siteName ? (
        <View style={styles.siteRow}>
          <AppText variant="label" color="primary" numberOfLines={2} style={styles.siteName}>
            {post.siteName}
          </AppText>
          {post.rating ? <StarRating rating={post.rating} size={iconSizes.xs} /> : null}
        </View>
      ) : null}
      <View style={styles.contentRow}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" weight="bold" numberOfLines={2}>
            {post.title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {excerpt?.replace(/\s+/g, ' ')}
          </AppText>
        </View>
        {thumbnail && (
          <Image
            source={thumbnail}
            recyclingKey={thumbnail.uri}
            style={styles.thumbnail}
            testID="post-thumbnail"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.xs },
  siteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  siteName: { flex: 1 },
  contentRow: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    marginTop: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
});
