import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Card, Divider, Touchable } from '@/components/ui';
import type { PostSummary } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { formatInteger } from '@/lib/money';
import { useAppSelector } from '@/lib/redux';
import { colors, iconSizes, opacities, sizes, spacing } from '@/theme';

import { useImageSource } from '../hooks/useImageSource';
import { BOARD_HUES } from '../services/boards';
import { selectPostChange } from '../services/queuedContent';
import { Byline } from './Byline';
import { LikeButton } from './LikeButton';
import { PostPreview } from './PostPreview';
import { QueuedChangeStatus } from './QueuedChangeStatus';

interface PostCardProps {
  post: PostSummary;
  /** For a list that mixes boards. */
  showBoard?: boolean;
}

export const PostCard = memo(function PostCard({
  post,
  showBoard = false,
}: PostCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHidden = post.status === 'hidden';
  const getImageSource = useImageSource(isHidden);
  const change = useAppSelector((state) => selectPostChange(state, post.id));
  const edit = change?.write.kind === 'updatePost' ? change.write.post : undefined;
  const [imageUrl] = post.imageUrls;
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });

  // The like button is a sibling of the post's touchables, so that a screen reader can reach it.
  return (
    <Card padding="none" style={styles.card} testID="post-card">
      <Touchable
        onPress={openPost}
        style={[styles.content, change?.write.kind === 'deletePost' && styles.deleted]}
      >
        {(showBoard || isHidden) && (
          <View style={styles.badges}>
            {showBoard && (
              <Badge hue={BOARD_HUES[post.board]} label={t(`community.boards.${post.board}`)} />
            )}
            {isHidden && <Badge tone="warning" icon={EyeOff} label={t('community.hidden.badge')} />}
          </View>
        )}
        <PostPreview
          post={edit ?? post}
          excerpt={edit?.body ?? post.excerpt}
          thumbnail={imageUrl ? getImageSource(imageUrl, 'thumbnail') : undefined}
        />
      </Touchable>
      <View style={styles.footer}>
        <Touchable onPress={openPost} style={styles.details}>
          <Byline content={post} />
          <MessageCircle size={iconSizes.sm} color={colors.textSecondary} />
          <AppText
            variant="label"
            color="textSecondary"
            aria-label={t('community.comments.count', { count: post.commentCount })}
          >
            {formatInteger(post.commentCount)}
          </AppText>
        </Touchable>
        <LikeButton post={post} />
      </View>
      {change && (
        <View style={styles.change}>
          <Divider />
          <QueuedChangeStatus item={change} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  deleted: { opacity: opacities.disabled },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  footer: { flexDirection: 'row' },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  change: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
